import {
  addReading,
  button,
  card,
  checkbox,
  chooseFromMenu,
  createBatch,
  expect,
  figure,
  heading,
  ledgerRows,
  saveSheet,
  sheet,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';

test.beforeEach(({ page }) => page.goto('/'));

test('1: a fresh install shows the empty board, and asks for no sign-in', async ({ page }) => {
  await expect(heading(page, 'No batches yet')).toBeVisible();
  await expect(button(page, 'New batch')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByText(/sign.?in|log.?in/i)).toHaveCount(0);
});

test('2: the first stamp shows the time and makes the batch brewing', async ({ page }) => {
  await createBatch(page, 'Kitchen Pale');
  await expect(shown(page, 'Planned')).toBeVisible();
  await page.clock.setFixedTime('2026-07-04T08:41:00Z');
  await button(page, 'Stamp Mash').click();
  await expect(shown(page, '09:41')).toBeVisible();
  await expect(shown(page, 'Brewing')).toBeVisible();
});

test('3: marking the FG gives ABV and attenuation, which a restart keeps', async ({ page }) => {
  await createBatch(page, 'Kitchen Pale');
  await addReading(page, '1.050', { marker: 'Is OG' });
  await addReading(page, '1.010');
  await expect(figure(page, 'ABV unknown')).toBeVisible();
  await expect(figure(page, 'FG unknown')).toBeVisible();
  await expect(figure(page, 'Current 1.010')).toBeVisible();
  await expect(figure(page, 'ABV so far 5.3%')).toBeVisible();
  await expect(figure(page, 'Attenuation so far 80%')).toBeVisible();

  await ledgerRows(page).first().click();
  await checkbox(page, 'Is FG').click();
  await saveSheet(page);
  await expect(figure(page, 'ABV 5.3%')).toBeVisible();
  await expect(figure(page, 'ABV so far 5.3%')).toBeHidden();
  await page.reload();
  await expect(figure(page, 'ABV 5.3%')).toBeVisible();
  await expect(figure(page, 'Attenuation 80%')).toBeVisible();
});

test('4: a new row shows its change', async ({ page }) => {
  await createBatch(page, 'Kitchen Pale');
  for (const sg of ['1.050', '1.030', '1.018']) await addReading(page, sg);
  await expect(ledgerRows(page)).toHaveText([/1\.018−0\.012/, /1\.030−0\.020/, /1\.050—/]);
});

test('5: a gravity out of range disables Save and gives the range', async ({ page }) => {
  await createBatch(page, 'Kitchen Pale');
  await tab(page, 'Gravity').click();
  await button(page, 'Add reading').click();
  await textbox(page, 'SG').fill('1.250');
  await expect(sheet(page).getByRole('alert')).toContainText('between 0.990 and 1.200');
  await expect(button(page, 'Save')).toBeDisabled();
  await textbox(page, 'SG').press('Enter');
  await expect(textbox(page, 'SG')).toHaveValue('1.250');
});

test('11: Undo brings a deleted batch back with its readings', async ({ page }) => {
  await createBatch(page, 'Porter 3');
  for (const sg of ['1.060', '1.020']) await addReading(page, sg);
  await chooseFromMenu(page, 'Delete');
  await textbox(page, 'Batch name').fill('Porter');
  await expect(button(page, 'Delete')).toBeDisabled();
  await textbox(page, 'Batch name').fill('Porter 3');
  await button(page, 'Delete').click();
  await expect(heading(page, 'No batches yet')).toBeVisible();

  await button(page, 'Undo').click();
  await card(page, 'Porter 3').click();
  await expect(ledgerRows(page)).toHaveText([/1\.020/, /1\.060/]);
});

test('12: a ready date before the packaged date is refused', async ({ page }) => {
  await createBatch(page, 'Kitchen Pale');
  await addReading(page, '1.050');
  await tab(page, 'Packaging').click();
  await textbox(page, 'Packaged').fill('2026-03-16');
  await page.getByLabel('Ready to drink').fill('2026-03-15');
  await expect(page.getByRole('alert')).toHaveText('Must be on or after the packaged date.');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.reload();
  await expect(shown(page, 'Fermenting')).toBeVisible();
});
