import { expectAccessible } from '../support/accessibility';
import {
  addReading,
  button,
  createBatch,
  expect,
  saveSheet,
  shown,
  test,
  textbox,
} from '../support/browser';

const alarm = (page) => page.getByRole('alert', { name: 'Alarm' });

/** Counts the times that a sound has really started. */
const listen = (page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    window.rings = 0;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void window.rings++);
    };
  });
const expectRings = (page, count) =>
  expect.poll(() => page.evaluate(() => window.rings)).toBe(count);

test('a boil with three additions rings for each and at its end, through a reload', async ({
  page,
}) => {
  await listen(page);
  await page.clock.install({ time: new Date('2026-03-02T12:00') });
  await page.goto('/');
  await createBatch(page, 'Kitchen Pale');
  await button(page, 'Add ingredients').click();
  await textbox(page, 'Ingredient').fill(
    '20 g Magnum at 45 min\n25 g Citra at 15 min\nIrish moss at 15 min\n30 g Mosaic at 5 min\n',
  );
  await saveSheet(page);
  await button(page, 'Stamp Boil').click();
  await expect(shown(page, 'The alarm rings only while this page is open.')).toBeVisible();

  await page.clock.fastForward('14:00');
  await expect(alarm(page)).toBeHidden();
  await page.clock.fastForward('01:00');
  await expect(alarm(page)).toContainText('Add 20 g Magnum');
  await expectRings(page, 1);
  await expectAccessible(page);
  await button(page, 'Stop alarm').click();

  await page.reload();
  await button(page, 'Added: 20 g Magnum').click();
  await expect(alarm(page)).toBeHidden();
  await expectRings(page, 0);

  await page.clock.fastForward('30:00');
  await expect(alarm(page)).toContainText('Add 25 g Citra, Irish moss');
  await button(page, 'Added, stop alarm').click();
  await expect(alarm(page)).toBeHidden();

  await button(page, 'Back').click();
  await page.clock.fastForward('10:00');
  await alarm(page).getByRole('link', { name: 'Add 30 g Mosaic' }).click();
  await button(page, 'Added: 30 g Mosaic').click();
  await expect(alarm(page)).toBeHidden();

  await page.clock.fastForward('05:00');
  await expect(alarm(page)).toContainText('The boil is done');
  await expectRings(page, 3);
  await button(page, 'Stamp Chill').click();
  await expect(alarm(page)).toBeHidden();
});

test('a reminder comes to the board, waits for Later, and Done puts it in the journal', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2026-03-02T12:00') });
  await page.goto('/');
  await createBatch(page, 'Kitchen Pale');
  await addReading(page, '1.050');
  await button(page, 'Remind me').click();
  await textbox(page, 'What').fill('Swirl the yeast');
  await textbox(page, 'Day').fill('2');
  await expectAccessible(page);
  await saveSheet(page);
  await button(page, 'Back').click();
  const due = page.getByRole('group', { name: 'Due' });
  await expect(due).toBeHidden();

  await page.clock.fastForward('48:00:00');
  await expect(due).toContainText('Swirl the yeast');
  await expectAccessible(page);
  await button(due, 'Later: Swirl the yeast').click();
  await expect(due).toBeHidden();
  await page.clock.fastForward('24:00:00');
  await button(due, 'Done: Swirl the yeast').click();
  await expect(due).toBeHidden();
  await page.getByRole('link', { name: 'Kitchen Pale,' }).click();
  await expect(page.getByRole('button', { name: /^Edit .*Swirl the yeast.*Day 3/ })).toBeVisible();
});
