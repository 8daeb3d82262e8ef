import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { disk } from '@/platform/sqlite';

import { fake } from '../support/fake-billing';
import { find, findText, launch, tap, type, wait } from '../support/native/app';
import { phone } from '../support/native/phone';
import { connectTo } from '../support/sqlite';

const BACKUP = readFileSync('tests/fixtures/version-1-backup.json', 'utf8');

test('after the upgrade from release 1, the log is whole and Pro is still unlocked', async () => {
  copyFileSync('tests/fixtures/version-1.db', join(phone.databaseFolder, 'log.db'));
  const asRelease1SavedIt =
    '{"pro":true,"verifiedAt":"2026-03-20T12:00:00+01:00","source":"purchase"}';
  fake.savedValues.set('entitlement', asRelease1SavedIt);
  fake.billing.network = 'offline';
  await launch('/figures');
  for (const row of [/^Kölsch 🍺,/, /^Porter 3,/, /^Old kit,/])
    await screen.findAllByLabelText(row);
  await find('ABV 5.3%,');
  expect(screen.queryByLabelText('Buy')).toBeNull();
});

test('a backup is restored from the picker, and undone', async () => {
  fake.savedValues.set('entitlement', '{"pro":true,"source":"purchase"}');
  await launch('/restore');
  phone.fileToPick = { name: 'backup.json', content: BACKUP };
  await tap('Choose file');
  await findText('3 batches, 7 readings');
  await tap('Merge');
  await tap('Confirm');
  await findText(/^3 batches added, 0 updated/);
  await tap('Undo');
  await findText('Restore a backup');
  await launch();
  await findText('No batches yet');
});

test.each([
  [
    'a new batch',
    ['New batch'],
    async () => {
      await type('Name', 'Cider');
      await tap('Save');
    },
  ],
  ['a setting', ['Menu', 'Settings'], () => tap('°F')],
])(
  'the Undo of going back to a snapshot ends with %s, which it would take away',
  async (_, way, write) => {
    const undo = () => screen.queryByText('Undo', { includeHiddenElements: true });
    writeFileSync(
      join(phone.databaseFolder, 'log.db'),
      readFileSync('tests/fixtures/version-1.db'),
    );
    await launch('/snapshots');
    await wait(21_000);
    await launch('/snapshots');
    for (const control of [/[0-9]:[0-9][0-9]$/, 'Go back', 'Back', ...way]) await tap(control);
    expect(undo()).not.toBeNull();
    await write();
    await wait(1_000);
    expect(undo()).toBeNull();
  },
);

test('the Undo of an import ends with a restore, which has an Undo of its own', async () => {
  const undos = () => screen.queryAllByText('Undo', { includeHiddenElements: true });
  fake.savedValues.set('entitlement', '{"pro":true,"source":"purchase"}');
  await launch('/import');
  phone.fileToPick = { name: 'brews.csv', content: 'Name,OG\nCider,1.050' };
  for (const control of ['Choose file', 'Import', 'Menu', 'Restore']) await tap(control);
  phone.fileToPick = { name: 'backup.json', content: BACKUP };
  for (const control of ['Choose file', 'Merge']) await tap(control);
  expect(undos()).toHaveLength(1);
  await tap('Confirm');
  await findText('Backup restored');
  await wait(1_000);
  expect(undos()).toHaveLength(1);
});

test('a log that will not open is exported from the recovery screen', async () => {
  const path = join(phone.databaseFolder, 'log.db');
  writeFileSync(path, readFileSync('tests/fixtures/version-1.db'));
  connectTo(path).exec('DROP TABLE state').close();
  await launch();
  await findText('Your log is damaged');
  await tap('Export');
  await findText('JSON ready: 3 batches.');
  const { batches } = JSON.parse(new TextDecoder().decode(phone.shared[0].bytes));
  expect(batches).toEqual(JSON.parse(BACKUP).batches);
  await find('Choose file');
});

test('a file is set aside with its journal, and can be put back', async () => {
  const file = (name) => new File(`file://${phone.databaseFolder}`, name);
  for (const name of ['log.db', 'log.db-journal']) {
    file(name).create({ intermediates: true });
    file(name).write(name);
  }
  await disk.setAside('log.db', 'old.db');
  expect(file('log.db').exists || file('log.db-journal').exists).toBe(false);
  expect([await file('old.db').text(), await file('old.db-journal').text()]).toEqual([
    'log.db',
    'log.db-journal',
  ]);

  file('log.db').write('half of a new one');
  await disk.putBack('log.db', 'old.db');
  expect([await file('log.db').text(), file('old.db').exists]).toEqual(['log.db', false]);
});
