import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { button, card, createBatch, expect, test } from '../support/browser';

// Text that is in the source of each part that launch must not pay for.
const HEAVY = {
  workbook: 'xl/workbook.xml',
  zip: 'incorrect header check',
  xml: 'onopentagname',
  billing: 'stand-in-store',
};

function builtScripts() {
  const folder = 'dist/web/_expo/static/js/web';
  return readdirSync(folder).map((name) => readFileSync(join(folder, name), 'utf8'));
}

/** The source of every function that ran. Each of Metro's modules is one function. */
function sourcesRun(coverage) {
  return coverage.flatMap(({ source, functions }) =>
    functions
      .map(({ ranges: [whole] }) => whole)
      .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
      .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
  );
}

test('no workbook, XML or billing code runs before the first card', async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Pale');
  await button(page, 'Back').click();

  // Billing starts on a timer after the first card, so long timers are held from that moment.
  await page.addInitScript(() => {
    const schedule = window.setTimeout;
    window.setTimeout = (work, delay, ...rest) => {
      const isAfterFirstCard = () => delay >= 500 && document.querySelector('[role=link]');
      return schedule(() => isAfterFirstCard() || work(...rest), delay);
    };
  });
  await page.coverage.startJSCoverage({ resetOnNavigation: true });
  await page.goto('/');
  await expect(card(page, 'Pale')).toBeVisible();
  const coverage = await page.coverage.stopJSCoverage();

  const mentionedIn = (sources) =>
    Object.keys(HEAVY).filter((part) => sources.some((source) => source.includes(HEAVY[part])));
  const ran = sourcesRun(coverage);
  expect(ran.some((source) => source.includes('No batches yet'))).toBe(true);
  expect(mentionedIn(ran)).toEqual([]);

  // The marks are still in the build, so the check above could have failed.
  expect(mentionedIn(builtScripts())).toEqual(Object.keys(HEAVY));
});

test('a browser can hold the scripts at one byte for each letter', () => {
  const wide = builtScripts().flatMap((script) => script.match(/[\u0100-\uffff].{0,40}/g) ?? []);
  expect(wide).toEqual([]);
});

test('the batch screen’s code runs while even an empty board is idle, and none of it is shown', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { setAttribute } = Element.prototype;
    Element.prototype.setAttribute = function (name, value) {
      if (value === 'Stamp Boil') window.isRendered = true;
      setAttribute.call(this, name, value);
    };
    new MutationObserver(() => {
      window.wasShown ||= !!document.querySelector('[aria-label="Stamp Boil"]');
    }).observe(document, { subtree: true, childList: true });
  });
  await page.goto('/');
  await page.waitForFunction('window.isRendered');
  await button(page, 'Menu').click();
  await expect(button(page, 'Settings')).toBeVisible();
  expect(await page.evaluate('wasShown')).toBe(false);
});
