import { aBatch } from '../support/batches';
import {
  addReading,
  button,
  card,
  expect,
  ledgerRows,
  radio,
  sheet,
  test,
} from '../support/browser';
import { openWithPro } from '../support/pro';

const brewed = (name, day, fields) =>
  aBatch({ name, readings: [{ sg: 1.05, takenAt: `2026-03-${day}T12:00:00Z` }], ...fields });

/** In the page, where Tab and a screen reader meet them, and on the screen. */
const expectNames = (page, names) =>
  expect
    .poll(() =>
      page.getByRole('link').evaluateAll((cards) => {
        const top = (node) => node.getBoundingClientRect().top;
        const orders = [cards, [...cards].sort((a, b) => top(a) - top(b))];
        return orders.map((order) => order.map((node) => node.ariaLabel.split(',')[0]));
      }),
    )
    .toEqual([names, names]);

async function sortBy(page, order) {
  await button(page, 'Sort').click();
  await button(sheet(page), order).click();
}

test('the board sorts, filters by stage and searches', async ({ page }) => {
  await openWithPro(page, [
    brewed('Porter 10', '04', { stage: 'packaged' }),
    brewed('Ärger', '01', { style: 'Kölsch' }),
    aBatch({ name: 'Porter 2', notes: 'Like the KOLSCH, but dark' }),
    brewed('Ale', '03'),
    brewed('Old Kölsch', '02', { stage: 'archived' }),
  ]);
  await expectNames(page, ['Porter 2', 'Porter 10', 'Ale', 'Ärger']);
  await sortBy(page, 'Name');
  await expectNames(page, ['Ale', 'Ärger', 'Porter 2', 'Porter 10']);
  await sortBy(page, 'Stage');
  await expectNames(page, ['Porter 2', 'Ale', 'Ärger', 'Porter 10']);

  await radio(page, 'Fermenting').click();
  await expectNames(page, ['Ale', 'Ärger']);
  await radio(page, 'All').click();
  await page.getByLabel('Search', { exact: true }).fill('kolsch');
  await expectNames(page, ['Porter 2', 'Ärger']);
  await expect(page.getByText('This search also finds archived batches.')).toBeVisible();
  await page.getByLabel('Search', { exact: true }).fill('old');
  await button(page, 'Look in Archived').click();
  await expectNames(page, ['Old Kölsch']);
});

test('a long board and a long ledger scroll to their ends with few rows mounted', async ({
  page,
}) => {
  const readings = Array.from({ length: 400 }, (_, hour) => ({
    sg: hour === 0 ? 1.099 : 1.02,
    takenAt: new Date(Date.UTC(2026, 0, 1, hour)).toISOString(),
  }));
  const others = Array.from({ length: 200 }, (_, index) => brewed(`Ale ${index}`, '02'));
  await openWithPro(page, [aBatch({ name: 'Mead', readings }), ...others]);

  const scrollUntil = (rows, last) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 20_000);
      await expect(last).toBeInViewport({ timeout: 300 });
      expect(await rows.count()).toBeLessThan(40);
    }).toPass({ intervals: [50], timeout: 60_000 });

  await page.getByRole('link').first().focus();
  let previous = -Infinity;
  for (let step = 0; step < 50; step++) {
    await page.keyboard.press('Tab');
    const place = await page.evaluate(
      () => document.activeElement.closest('[style*=top]').offsetTop,
    );
    expect(place).toBeGreaterThanOrEqual(previous);
    previous = place;
  }
  expect(previous).toBeGreaterThan(3000);

  await scrollUntil(page.getByRole('link'), card(page, 'Mead'));
  await card(page, 'Mead').click();
  await scrollUntil(ledgerRows(page), ledgerRows(page).filter({ hasText: '1.099' }));

  // The board redraws behind the batch, and must keep its place and its few rows.
  await addReading(page, '1.019');
  await button(page, 'Back').click();
  await expect(card(page, 'Mead')).toContainText('1.019');
  expect(await page.getByRole('link').count()).toBeLessThan(40);
});
