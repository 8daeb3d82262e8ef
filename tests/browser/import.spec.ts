import { expectAccessible } from '../support/accessibility';
import {
  button,
  card,
  checkbox,
  chooseFromMenu,
  createBatch,
  chooseFile,
  expect,
  heading,
  radio,
  sheet,
  shown,
  test,
} from '../support/browser';

test.use({ viewport: { width: 320, height: 1400 } });

const choose = (page, name, content) => chooseFile(page, { name, content });

const BEERSMITH_TABLE = `Name,Date,Measured OG,At bottling,Meas Pre-Boil Gravity
Harvest Bitter,06/05/2019,1.046,1.011,1.036
Smoked Bock,02/11/2019,1.071,lost,1.055`;

const TILT_LOG = 'Timepoint,SG\n12/31/2024 15:42:49,1.001\n12/14/2024 19:50:21,1.084';

test('a spreadsheet is corrected, imported, found in the archive and undone', async ({ page }) => {
  await page.goto('/');
  await chooseFromMenu(page, 'Import');
  await choose(page, 'brews.csv', BEERSMITH_TABLE);

  await expect(button(page, 'Answer to go on')).toBeDisabled();
  await radio(page, 'Day first').click();
  await button(page, 'At bottling: Batch notes').click();
  await button(sheet(page), 'FG').click();
  await expect(shown(page, '“lost” is not a gravity.')).toBeVisible();
  await expect(checkbox(page, 'Harvest Bitter: OG 1.046')).not.toBeChecked();
  await checkbox(page, 'Harvest Bitter: OG 1.046').click();
  await expect(page.getByText('4.6%')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import').click();

  await expect(shown(page, 'Imported 2 batches, 3 readings')).toBeVisible();
  await expect(shown(page, '2 finished batches from the import went to Archived.')).toBeVisible();
  await button(page, 'Show archived').click();
  await expect(card(page, 'Harvest Bitter')).toContainText(/6 May 2019.*4\.6%/s);
  await button(page, 'Undo').click();
  await expect(heading(page, 'No batches yet')).toBeVisible();
});

test('a hydrometer’s log goes into an existing batch', async ({ page }) => {
  await page.goto('/');
  await createBatch(page, 'Mead');
  await button(page, 'Back').click();
  await chooseFromMenu(page, 'Import');

  await choose(page, 'backup.csv', '{"schemaVersion":1,"batches":[]}');
  await expect(button(page, 'Go to Restore')).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'red.csv', TILT_LOG);
  await button(page, 'Add to an existing batch').click();
  await checkbox(page, 'Mead').click();
  await expect(shown(page, 'Adds to 1 batch of yours')).toBeVisible();
  await button(page, 'Import').click();
  await expect(card(page, 'Mead')).toContainText('1.001');
  await expect(card(page, 'red')).toHaveCount(0);

  // The grown file finds its batch by itself, whatever it is called now.
  await chooseFromMenu(page, 'Import');
  await choose(page, 'red (1).csv', `${TILT_LOG}\n1/2/2025 9:00:00,1.000\n1/3/2025 9:00:00,0.998`);
  await expect(shown(page, 'Adds 2 readings.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(card(page, 'Mead')).toContainText('0.998');

  // Undo puts the whole log back, so it must not outlast the next write.
  await expect(button(page, 'Undo')).toBeVisible();
  await createBatch(page, 'Cider');
  await expect(button(page, 'Undo')).toHaveCount(0, { timeout: 1_500 });
});
