import { expectAccessible } from '../support/accessibility';
import { aBatch } from '../support/batches';
import {
  button,
  checkbox,
  expect,
  figure,
  ledgerRows,
  radio,
  saveSheet,
  tab,
  test,
  textbox,
} from '../support/browser';
import { aLongBatch, fermentation } from '../support/fermentations';
import { openWithPro } from '../support/pro';

const on = (day) => `2026-03-${day}T12:00:00+00:00`;

async function open(page, batch) {
  await page.clock.setFixedTime('2026-03-20T12:00:30Z');
  await openWithPro(page, [batch]);
  await page.goto(`/batch/${batch.id}`);
  await tab(page, 'Gravity').click();
}

test('a mead is fed, racked and sweetened, and its ABV follows', async ({ page }) => {
  const stored = [1.1, 1.01, 1.04].map((sg, index) => ({ sg, takenAt: on(10 + index) }));
  await open(page, aBatch({ drink: 'mead', readings: stored }));
  await expect(page.getByText('rose from 1.010 to 1.040 on 12 Mar')).toBeVisible();
  await button(page, 'Yes, something was added').click();

  await button(page, 'Add note').click();
  await checkbox(page, 'Added').click();
  await textbox(page, 'Gravity before').fill('1018');
  await textbox(page, 'Gravity after').fill('1028');
  await expectAccessible(page);
  await saveSheet(page);

  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill('1010');
  await saveSheet(page);

  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill('1022');
  await radio(page, 'Yes').click();
  await checkbox(page, 'Is FG').click();
  await saveSheet(page);

  await button(page, 'Add note').click();
  await checkbox(page, 'Racked').click();
  await textbox(page, 'pH').fill('3.6');
  await saveSheet(page);

  await page.reload();
  await expect(figure(page, 'ABV 17.1%')).toBeVisible();
  await expect(page.getByText(/includes additions/)).toBeVisible();
  await expect(page.getByText(/Was something added/)).toHaveCount(0);
  await expectAccessible(page);

  const racked = button(page, 'Edit note, 20 Mar, 12:00, Racked, pH 3.6, Day 10');
  await racked.click();
  await button(page, 'Delete note').click();
  await ledgerRows(page).first().click();
  await button(page, 'Delete reading').click();
  await expect(page.getByText('Deleted the reading: 1.022, 20 Mar, 12:00')).toBeVisible();
  await expect(racked).toHaveCount(0);
  await button(page.getByRole('status').filter({ hasText: 'Racked' }), 'Undo').click();
  await expect(racked).toBeVisible();
});

test('the newest row is in sight on a small phone, and a late OG shows its time', async ({
  page,
}) => {
  // Less a status bar and a home bar.
  await page.setViewportSize({ width: 320, height: 568 - 20 - 34 });
  const stamps = { pitch: '2026-02-27T15:00:00+00:00' };
  await open(page, aLongBatch({ stamps, readings: fermentation(60, { og: 1.04 }) }));
  await expect(ledgerRows(page).first()).toHaveAccessibleName(/16 Mar.*Day 17$/);
  await expect(ledgerRows(page).first()).toBeInViewport({ ratio: 0.9 });

  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill('1050');
  await expect(checkbox(page, 'Is FG')).toBeInViewport();
  await checkbox(page, 'Is OG').click();
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('2026-02-27T15:00');
  await saveSheet(page);
  await expect(figure(page, 'OG 1.050')).toBeVisible();
});
