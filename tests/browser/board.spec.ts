import { DEMO_NOW, demoLog } from '../pictures/demo-log';
import { expectAccessible } from '../support/accessibility';
import { aBatch } from '../support/batches';
import {
  addReading,
  button,
  card,
  chooseFromMenu,
  createBatch,
  expect,
  figure,
  heading,
  ledgerRows,
  radio,
  saveSheet,
  sheet,
  shown,
  tab,
  test,
  textbox,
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
  await expect(radio(page, 'Archived')).toBeInViewport({ ratio: 1 });

  await radio(page, 'All').click();
  await page.getByLabel('Search', { exact: true }).fill('stout');
  await expect(heading(page, 'No batches here')).toBeVisible();
  await expect(button(page, 'Look in Archived')).toBeHidden();

  await radio(page, 'Packaged').click();
  await createBatch(page, 'Bitter');
  await button(page, 'Back').click();
  const byStage = ['Bitter', 'Porter 2', 'Ale', 'Ärger', 'Porter 10'];
  await expectNames(page, byStage);
  await expect(radio(page, 'All')).toBeInViewport({ ratio: 1 });
  await page.reload();
  await expectNames(page, byStage);
});

/** The names of the controls that a toast lies over. */
const coveredControls = (page) =>
  page.locator('button, input, [role=link]').evaluateAll((controls) => {
    const toasts = [...document.querySelectorAll('[role=status]')];
    return controls
      .filter((control) => !control.closest('[role=status]'))
      .filter((control) => {
        const { left, right, top, bottom } = control.getBoundingClientRect();
        const stack = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
        return stack.includes(control) && toasts.some((toast) => stack.includes(toast));
      })
      .map((control) => control.ariaLabel);
  });

test('cards say where each batch stands, and a toast covers none of them', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.setFixedTime(DEMO_NOW);
  const { pale, porter, kolsch, mead } = demoLog();
  await openWithPro(page, [pale, porter, kolsch, mead]);
  await expect(card(page, 'Kitchen Pale')).toHaveAccessibleName(
    'Kitchen Pale, 7 May, American pale ale, 1.011, 5.4% so far, Fermenting, Day 9, Cold crash · in 2 days',
  );
  await radio(page, 'Ready').click();
  await expectNames(page, ['Smoked Porter']);
  await expect(card(page, 'Smoked Porter')).toHaveAccessibleName(
    /6\.3% ABV, Packaged, Ready, 4 stars, 18 of 40 left$/,
  );

  await card(page, 'Smoked Porter').click();
  await chooseFromMenu(page, 'Delete');
  await expect(sheet(page)).toContainText(/5 readings.* 1 docket.* 1 tasting/);
  await textbox(page, 'Batch name').fill('smoked porter');
  await button(page, 'Delete').click();
  await radio(page, 'All').click();
  await expect(button(page, 'Undo')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'New batch')).toBeInViewport({ ratio: 1 });
  expect(await coveredControls(page)).toEqual([]);

  await radio(page, 'Fermenting').click();
  await card(page, 'Bramble Mead').click();
  await expect(figure(page, 'Current 1.012')).toBeVisible();
  await expect(shown(page, '7 days ago')).toBeVisible();
  await expect(page.getByText('ABV includes additions')).toBeVisible();
  await expectAccessible(page);
});

test('deleting a copy leads back to the docket that was being typed', async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Pale');
  await tab(page, 'Packaging').click();
  await textbox(page, 'Count').fill('40');
  await chooseFromMenu(page, 'Brew again');
  await textbox(page, 'Name').fill('Copy');
  await saveSheet(page);
  await chooseFromMenu(page, 'Delete');
  await textbox(page, 'Batch name').fill('Copy');
  await button(page, 'Delete').click();
  await button(page, 'Keep editing').click();
  await expect(textbox(page, 'Count')).toHaveValue('40');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expectNames(page, ['Pale']);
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
      () => document.activeElement.closest('[data-index]').offsetTop,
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

test('a sheet rings its first button for a keyboard, and not for a finger', async ({ page }) => {
  const ringed = page.locator('button:focus-visible');
  await page.goto('/');
  await button(page, 'Menu').click();
  await expect(sheet(page).locator('button:focus')).toHaveCount(1);
  await expect(ringed).toHaveCount(0);

  await page.goto('/');
  await button(page, 'Menu').press('Enter');
  await expect(sheet(page).locator(ringed)).toHaveCount(1);
});
