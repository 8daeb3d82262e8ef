import { doubleTextSize, expectAccessible } from '../support/accessibility';
import { aBatch } from '../support/batches';
import {
  button,
  chooseFromMenu,
  expect,
  heading,
  openFold,
  radio,
  sheet,
  tab,
  test,
  textbox,
} from '../support/browser';
import { openWithPro } from '../support/pro';

const at = (time) => `2026-03-${time}:00+01:00`;
const NAME = 'Donaudampfschifffahrts-Doppelbock with toasted oak, the third attempt';

const batches = () => [
  aBatch({
    name: NAME,
    style: 'Wood-aged Doppelbock',
    notes: 'Decoction',
    stamps: { mash: at('02T09:00'), boil: at('02T11:30') },
    readings: [
      { sg: 1.06, takenAt: at('02T11:00'), tempC: 30, note: 'Before the boil' },
      { sg: 1.07, takenAt: at('09T11:00'), role: 'fg' },
    ],
  }),
  aBatch({
    name: 'Pale',
    readings: [{ sg: 1.05 }, { sg: 1.01 }],
    packaging: { packagedAt: '2026-03-16' },
  }),
];

async function checkSheet(page) {
  await expect(sheet(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  if (await button(page, 'Discard').isVisible()) await button(page, 'Discard').click();
}

async function checkSheetBehind(page, name) {
  const opener = page.getByRole('button', { name }).first();
  // A scroll that ends during a press cancels it.
  await opener.scrollIntoViewIfNeeded();
  await opener.click();
  await checkSheet(page);
}

test.use({ viewport: { width: 320, height: 568 } });

for (const size of ['100%', '200%']) {
  test.describe(`at ${size} text`, () => {
    test.beforeEach(({ page }) => size === '200%' && doubleTextSize(page));

    test('the board and settings are accessible', async ({ page }) => {
      await page.goto('/');
      await expect(heading(page, 'No batches yet')).toBeVisible();
      await expectAccessible(page);
      await checkSheetBehind(page, 'New batch');
      await openWithPro(page, batches());
      await expect(page.getByRole('link').first()).toBeVisible();
      await expectAccessible(page);
      await checkSheetBehind(page, 'Sort');
      await checkSheetBehind(page, 'Menu');
      await chooseFromMenu(page, 'Settings');
      await expectAccessible(page);
      await checkSheetBehind(page, 'Wort factor');
    });

    test('a batch is accessible', async ({ page }) => {
      const [bock, pale] = batches();
      await openWithPro(page, [bock, pale]);
      await page.goto(`/batch/${bock.id}`);
      await button(page, 'Add reading').click();
      await textbox(page, 'SG').fill('1.099');
      await openFold(page);
      await textbox(page, 'Temperature').fill('30');
      await page.getByLabel('Time', { exact: true }).fill('');
      await checkSheet(page);
      await expectAccessible(page);
      await checkSheetBehind(page, 'Mark the OG');
      await chooseFromMenu(page, 'Delete');
      await checkSheet(page);

      await tab(page, 'Brew day').click();
      await button(page, 'Stamp Chill').click();
      await expectAccessible(page);
      await checkSheetBehind(page, 'Edit Mash');
      await tab(page, 'Packaging').click();
      await radio(page, 'Sugar').click();
      await expectAccessible(page);
      await checkSheetBehind(page, 'Work out the sugar');

      await page.goto(`/batch/${pale.id}`);
      await checkSheetBehind(page, 'Add tasting note');
      await expectAccessible(page);
    });
  });
}
