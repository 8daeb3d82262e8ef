// Photographs every screen of the web build, in both themes and at two sizes, and refreshes the
// README's pictures from them.
import { copyFileSync, mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium';
import { serveSite } from '../../scripts/site';
import {
  button,
  card,
  checkbox,
  chooseBackup,
  chooseFile,
  chooseFromMenu,
  tab,
  textbox,
} from '../support/browser';
import { openWithPro } from '../support/pro';
import { frozenLog, overwriteLog } from '../support/safety/browser-files';

import { DEMO_NOW, demoLog } from './demo-log';

const ALL = '.cache/screenshots';
const IN_README = {
  board: 'light',
  'brew-day': 'light',
  gravity: 'dark',
  packaging: 'light',
  figures: 'light',
  compare: 'dark',
};
const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const OLD_SHEET =
  'Beer;Brewed;OG;FG;Hops\nOld Stout;14.02.2019;1,058;1,014;Fuggle\nWit;03.06.2019;1,047;lost;Saaz';

async function tour(page, shoot) {
  for (const route of ['', 'export', 'import', 'figures', 'snapshots']) {
    await page.goto(`/${route}`);
    await shoot(`first-${route || 'board'}`);
  }

  const batches = demoLog();
  await openWithPro(page, batches);
  await shoot('board');
  await button(page, 'Add reading to Kitchen Pale').click();
  await textbox(page, 'SG').fill('1010');
  await shoot('reading');
  await page.goto('/');
  await card(page, 'Summer Saison').click();
  await shoot('brew-day');
  await tab(page, 'Packaging').click();
  await shoot('packaging-form');
  await page.goto(`/batch/${batches[1].id}`);
  await shoot('gravity');
  await page.goto(`/batch/${batches[2].id}`);
  await shoot('packaging');
  await chooseFromMenu(page, 'Print brew sheet');
  await shoot('brew-sheet');

  for (const route of ['figures', 'export', 'settings', 'snapshots', 'restore']) {
    await page.goto(`/${route}`);
    await shoot(route);
  }
  await chooseBackup(page, JSON.stringify({ schemaVersion: 1, batches: demoLog().slice(3) }));
  await shoot('restore-preview');
  await page.goto('/import');
  await chooseFile(page, { name: 'Brews 2019.csv', content: OLD_SHEET });
  await shoot('import-preview');
  await page.goto('/compare');
  for (const { name } of batches.slice(1, 4)) await checkbox(page, name).click();
  await shoot('compare-picker');
  await page.getByRole('button', { name: /^Compare/ }).click();
  await shoot('compare');

  await page.goto('/restore');
  await chooseBackup(page, '{"schemaVersion":1,"batches":[');
  await shoot('restore-refused');
  await page.goto('/');
  await page.getByLabel('Search', { exact: true }).fill('er');
  await shoot('search');
  await button(page, 'New batch').click();
  await shoot('new-batch');
  await page.goto(`/batch/${batches[2].id}`);
  await button(page, 'Menu').click();
  await shoot('batch-menu');

  const damage = { recovery: 'DROP TABLE summaries', crash: "UPDATE summaries SET json = '{}'" };
  for (const [name, sql] of Object.entries(damage)) {
    await overwriteLog(page, frozenLog(sql));
    await page.goto('/');
    await shoot(name);
  }
}

async function main() {
  const site = await serveSite();
  const { executablePath, args } = launchOptions();
  // Left alone, the headless shell spaces letters by whole pixels, as no phone does.
  const browser = await chromium.launch({
    executablePath,
    args: [...args, '--font-render-hinting=none'],
  });
  const page = await browser.newPage({
    baseURL: site.url,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    deviceScaleFactor: 2,
  });
  await page.clock.setFixedTime(DEMO_NOW);

  await tour(page, async (name) => {
    await page.waitForLoadState('networkidle');
    for (const size of SIZES) {
      await page.setViewportSize(size);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(500);
        await page.screenshot({ path: `${ALL}/${size.width}-${colorScheme}/${name}.png` });
      }
    }
  });
  await browser.close();
  site.close();

  mkdirSync('docs/screenshots', { recursive: true });
  for (const [name, theme] of Object.entries(IN_README)) {
    copyFileSync(`${ALL}/390-${theme}/${name}.png`, `docs/screenshots/${name}.png`);
  }
  console.log(`Every screen is in ${ALL}`);
}

void main();
