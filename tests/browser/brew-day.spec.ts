import { expectAccessible } from '../support/accessibility';
import {
  button,
  card,
  checkbox,
  chooseFromMenu,
  createBatch,
  expect,
  figure,
  radio,
  saveSheet,
  shown,
  test,
  textbox,
} from '../support/browser';

const step = (page, name) => page.getByRole('button', { name: `Edit ${name}` });
const setClock = (page, time) => page.clock.setFixedTime(`2026-03-${time}Z`);

test('a list is planned once, and brew day counts down to each line', async ({ page }) => {
  await setClock(page, '02T10:00:00');
  await page.goto('/');
  await button(page, 'New batch').click();
  await textbox(page, 'Name').fill('Citra Pale');
  await button(page, 'Colour, yeast and fermenter').click();
  await radio(page, 'Gold').click();
  await textbox(page, 'Yeast').fill('US-05');
  await button(page, 'Ingredients').click();
  await textbox(page, 'Ingredient').fill('- 25 g Citra at 15 min\n- 1 kg sugar');
  await button(page, 'Remove 1 kg sugar').click();
  await page
    .getByRole('textbox', { name: 'Ingredient' })
    .pressSequentially('Oak, day 5\n50 g Mosaic');
  await radio(page, 'After the boil').click();
  await expectAccessible(page);
  await saveSheet(page);
  await expect(shown(page, 'Fermenter, day 5')).toBeVisible();
  await expect(shown(page, 'US-05')).toBeVisible();

  await button(page, 'Stamp Boil').click();
  await setClock(page, '02T10:40:48');
  await expect(shown(page, '25 g Citra in 4:12')).toBeVisible();
  await button(page, '+5 min').click();
  await expect(page.getByRole('timer')).toHaveText('Boil24:12 left');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(shown(page, 'Boil · 24:12 left')).toBeVisible();
  await card(page, 'Citra Pale').click();
  await button(page, 'Added: 25 g Citra').click();
  await expect(shown(page, 'Boil, 15 min left · Added 2 Mar, 10:40')).toBeVisible();
  await expect(shown(page, '50 g Mosaic in 24:12')).toBeVisible();

  await step(page, 'Boil').click();
  await textbox(page, 'Pre-boil gravity').fill('1040');
  await saveSheet(page);
  await expect(step(page, 'Boil')).toContainText('Pre-boil 1.040');
  await button(page, 'Stamp Pitch').click();
  await expect(step(page, 'Boil')).toContainText('40 min until pitch');
  await button(page, 'Log the OG').click();
  await textbox(page, 'SG').fill('1050');
  await saveSheet(page);
  await expect(figure(page, 'OG 1.050')).toBeVisible();
  await expect(button(page, 'Log the OG')).toHaveCount(0);

  await chooseFromMenu(page, 'Brew again');
  await saveSheet(page);
  await expect(checkbox(page, '25 g Citra')).not.toBeChecked();
});

test('a second tap stamps nothing, Undo spares a correction, and a forgotten clock stops', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.clock.install({ time: new Date('2026-03-02T10:00:00Z') });
  await page.goto('/');
  await createBatch(page, 'Porter');
  await expect(button(page, 'Stamp Boil')).toBeInViewport({ ratio: 0.95 });
  const { x, y, width, height } = await button(page, 'Stamp Boil').boundingBox();
  const spot = [x + width / 2, y + height / 2];
  // With the clock stopped, the second tap is in time however slow this computer is.
  await page.clock.pauseAt('2026-03-02T10:30:00Z');
  await page.mouse.click(...spot);
  await expect.poll(() => page.clock.runFor(10).then(() => button(page, 'Undo').count())).toBe(1);
  await page.clock.runFor(650);
  await page.mouse.click(...spot);
  await page.clock.resume();
  await expect(button(page, 'Stamp Chill')).toBeInViewport({ ratio: 0.95 });

  await step(page, 'Boil').click();
  await page.getByLabel('Time', { exact: true }).fill('2026-03-02T10:20');
  await saveSheet(page);
  await expect(step(page, 'Boil')).toContainText('10:20');
  expect(await button(page, 'Undo').count()).toBe(0);

  await page.clock.fastForward('14:00:00');
  await expect(page.getByRole('timer')).toHaveCount(0);
  await button(page, 'Set the pitch time').click();
  await page.getByLabel('Time', { exact: true }).fill('2026-03-02T12:00');
  await saveSheet(page);
  await expect(button(page, 'Log the OG')).toBeVisible();
  await expect(button(page, 'Stamp Chill')).toHaveCount(1);
});
