import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { LOG_FILE } from '@/store/setup';

import { find, findText, launch, pick, tap, type, wait } from '../support/native/app';
import { phone } from '../support/native/phone';
import { connectTo } from '../support/sqlite';

async function startBatch(name) {
  await launch();
  await tap('New batch');
  await type('Name', name);
  await tap('Save');
}

async function addReading(sg, time) {
  await tap('Add reading');
  await type('SG', sg);
  await tap('More');
  await pick('Time', time);
  await tap('Save');
}

test('a batch goes from the kettle to the bottle, and is there after a restart', async () => {
  await startBatch('Kitchen Pale');
  await tap('Stamp Boil');
  await findText('Brewing');
  expect(phone).toMatchObject({ buzzes: 2, wakeLocks: 1 });

  await tap('Gravity');
  expect(phone.wakeLocks).toBe(0);
  await addReading('1050', '2026-03-02T19:40');
  await addReading('1,010', '2026-03-14T08:05');
  await find('Edit reading, 14 Mar 2026, 08:05, 1.010, −0.040, Day 12');

  await tap('Packaging');
  await pick('Packaged', '2026-03-16T12:00');
  await pick('Ready to drink', '2026-03-15T12:00');
  await findText('Must be on or after the packaged date.');
  expect(await find('Save')).toBeDisabled();
  await tap('Ready in 2 weeks');
  await tap('Save');
  await screen.findAllByText('30 Mar 2026');

  await launch();
  await tap(/^Kitchen Pale,.* Packaged/);
  await find('ABV 5.3%');
  await find('Attenuation 80%');
});

test('a stamp that cannot be saved shows nowhere, and Undo stays with the one before it', async () => {
  await startBatch('Kitchen Pale');
  await tap('Stamp Sparge');
  const file = connectTo(join(phone.databaseFolder, LOG_FILE));
  file.exec(`CREATE TRIGGER refuse BEFORE UPDATE ON batches BEGIN SELECT RAISE(ABORT, 'No'); END`);
  await tap('Stamp Boil');
  await findText(/could not be written/);
  await find('Stamp Boil');

  file.exec('DROP TRIGGER refuse');
  await tap('Undo');
  await find('Stamp Sparge');
  expect(screen.queryByLabelText('Undo')).toBeNull();
});

test('the board’s warm-up leaves no trace, and a shelf that was read ahead follows a change', async () => {
  await startBatch('Kitchen Pale');
  await launch();
  await wait(2000);
  expect(phone).toMatchObject({ buzzes: 1, wakeLocks: 0 });
  expect(screen.queryByText('Ale', { includeHiddenElements: true })).toBeNull();

  await tap(/^Kitchen Pale, Planned/);
  await tap('Stamp Boil');
  await tap('Back');
  await tap('Brewing');
  await find(/^Kitchen Pale,.* Brewing/);
  await tap('Planned');
  expect(screen.queryByLabelText(/^Kitchen Pale/)).toBeNull();
});

test('a delete can be undone for ten seconds, and is final after them', async () => {
  const remove = async () => {
    await tap('Menu');
    await tap('Delete');
    await type('Batch name', ' porter 3');
    await tap('Delete');
    await findText('No batches yet');
  };
  await startBatch('Porter 3');
  await remove();
  await tap('Undo');
  await tap(/^Porter 3, Planned/);

  await remove();
  await wait(12_000);
  expect(screen.queryByLabelText('Undo')).toBeNull();
  await launch();
  await findText('No batches yet');
});

test('the first settings come from the phone, and a frost can be typed on a pad with no minus', async () => {
  phone.locale = {
    languageTag: 'en-US',
    regionCode: 'US',
    decimalSeparator: '.',
    temperatureUnit: 'fahrenheit',
  };
  phone.uses24hourClock = false;
  await launch('/settings');
  expect(await find('°F')).toBeChecked();
  expect(await find('12 hours')).toBeChecked();
  await tap('°C');

  await startBatch('Eisbock');
  await tap('Gravity');
  await tap('Add reading');
  await type('SG', '1.020');
  await tap('More');
  await type('Temperature', '2');
  await tap('Change the sign of Temperature');
  await pick('Time', '2026-03-02T19:40');
  await tap('Save');
  await find('Edit reading, Mar 2, 2026, 7:40 PM, −2 °C, 1.020, —, Day 0');
});
