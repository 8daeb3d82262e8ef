import { expectAccessible } from '../support/accessibility';
import {
  addReading,
  button,
  checkbox,
  chooseFromMenu,
  createBatch,
  downloadOf,
  expect,
  shown,
  test,
} from '../support/browser';

const exported = (page, format) => downloadOf(page, () => button(page, format).click());

test('check 6: with no network, a batch is made, read and exported', async ({ page, context }) => {
  await page.goto('/');
  await expect(button(page, 'New batch')).toBeVisible();
  await context.setOffline(true);

  await createBatch(page, 'Kölsch');
  await addReading(page, '1.050', { time: '2026-07-02T20:40', note: '=cloudy' });
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Export');
  const { name, bytes } = await exported(page, 'CSV');

  expect(name).toMatch(/^batch-log-\d{4}-\d\d-\d\d\.csv$/);
  expect(String(bytes)).toMatch(
    /^\uFEFFbatch_id,.*\r\n\w{21},Kölsch,,\w+,fermenting,2026-07-02T19:40:00Z,1\.050,,\w+,'=cloudy,1\.050,,,\r\n$/,
  );
  await expect(shown(page, 'CSV ready: 1 batch, 1 reading')).toBeVisible();
});

test('a spreadsheet covers the batch on screen or chosen ones, and a backup covers all', async ({
  page,
}) => {
  await page.goto('/');
  for (const name of ['Mild', 'Stout']) {
    await createBatch(page, name);
    await button(page, 'Back').click();
  }
  await createBatch(page, 'Porter 3');
  await button(page, 'Menu').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Export/ })
    .click();
  await expect(page.getByText('restoring a backup needs Pro')).toBeVisible();
  await expectAccessible(page);

  expect((await exported(page, 'Workbook')).name).toMatch(/^porter-3-.*\.xlsx$/);
  await button(page, 'Choose batches').click();
  await checkbox(page, 'Mild').click();
  await button(page, 'Use 2 batches').click();
  const rows = String((await exported(page, 'CSV')).bytes)
    .trim()
    .split('\r\n')
    .slice(1);
  expect(rows.map((row) => row.split(',')[1]).sort()).toEqual(['Mild', 'Porter 3']);
  expect(JSON.parse(String((await exported(page, 'JSON')).bytes)).batches).toHaveLength(3);
  await expectAccessible(page);
  await button(page, 'It is saved').click();
  await expect(button(page, 'It is saved')).toBeHidden();
});
