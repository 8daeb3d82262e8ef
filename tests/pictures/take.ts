// Photographs every screen of the web build, in both themes and on two phones, and refreshes the
// README's pictures from them. With `--strained` the names are long and the text is at 200%.
import { copyFileSync, mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium';
import { serveSite } from '../../scripts/site';
import { doubleTextSize } from '../support/accessibility';

import { DEMO_NOW, demoLog } from './demo-log';
import { dressAs, PHONES } from './phone-bars';
import { tour } from './tour';

const isStrained = process.argv.includes('--strained');
const ALL = isStrained ? '.cache/screenshots/strained' : '.cache/screenshots';
const IN_README = {
  board: 'light',
  'brew-day': 'light',
  gravity: 'dark',
  packaging: 'light',
  figures: 'light',
  compare: 'dark',
};

function logToShow() {
  const log = demoLog();
  if (!isStrained) return log;
  for (const batch of Object.values(log)) {
    batch.name += ' with Donaudampfschifffahrts oak, the third attempt';
    batch.style &&= `Imperial barrel-aged ${batch.style}`;
  }
  return log;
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

  const devtools = await page.context().newCDPSession(page);
  if (isStrained) await doubleTextSize(page);

  await tour(page, logToShow(), async (name) => {
    await page.waitForLoadState('networkidle');
    for (const phone of PHONES) {
      await dressAs(page, devtools, phone, DEMO_NOW.slice(11, 16));
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(300);
        await page.screenshot({ path: `${ALL}/${phone.width}-${colorScheme}/${name}.png` });
      }
    }
    // A screen that opened on the small phone would stay scrolled on the large one.
    await page.setViewportSize(PHONES[0]);
  });
  await browser.close();
  site.close();

  console.log(`Every screen is in ${ALL}`);
  if (isStrained) return;
  mkdirSync('docs/screenshots', { recursive: true });
  for (const [name, theme] of Object.entries(IN_README)) {
    copyFileSync(`${ALL}/390-${theme}/${name}.png`, `docs/screenshots/${name}.png`);
  }
}

void main();
