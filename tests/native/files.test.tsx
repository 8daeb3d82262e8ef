import { join } from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { strFromU8 } from 'fflate';
import { Platform } from 'react-native';

import { FILE_LIMIT_BYTES } from '@/formats/limits';
import { printer } from '@/platform/print';
import { LOG_FILE } from '@/store/setup';

import { backupText, readBackup } from '../support/backups';
import { aBatch } from '../support/batches';
import { fake } from '../support/fake-billing';
import { find, findText, launch, openWith, setAppState, tap, wait } from '../support/native/app';
import { appFiles, folder, putFile } from '../support/native/file-system';
import { phone } from '../support/native/phone';
import { connectTo } from '../support/sqlite';

const TABLE =
  'Name,Date,OG,FG,Bottled\nKölsch,2019-05-14,1.050,1.010,2019-06-01\nMild,2019-06-14,1.036,,2019-07-01';

async function importFile(name, content) {
  phone.fileToPick = { name, content };
  await launch('/import');
  await tap('Choose file');
}

async function importTable() {
  await importFile('brews.csv', TABLE);
  await tap('Import');
  await find(/^Kölsch,/);
}

const goTo = (path) => act(async () => router.push(path));

async function exportTable() {
  await importTable();
  await goTo('/export');
}

async function expectLastExport(words) {
  await goTo('/settings');
  await findText(words);
  await act(async () => router.back());
}

test('a picked file is imported, and each format reaches the share sheet', async () => {
  await exportTable();
  expect(appFiles()).toEqual([]);
  for (const format of ['CSV', 'Workbook', 'JSON']) {
    await tap(format);
    await findText(`${format} ready: 2 batches, 3 readings`);
  }

  const [csv, workbook, backup] = phone.shared;
  expect(phone.shared.map(({ name }) => name.replace(/\d{4}-\d\d-\d\d/, 'DAY'))).toEqual([
    'batch-log-DAY.csv',
    'batch-log-DAY.xlsx',
    'batch-log-backup-DAY.json',
  ]);
  expect([csv.mimeType, ...csv.bytes.subarray(0, 3)]).toEqual(['text/csv', 0xef, 0xbb, 0xbf]);
  expect(strFromU8(csv.bytes)).toContain(
    'Kölsch,,,packaged,2019-06-01,1.010,,fg,,1.050,1.010,5.3,80',
  );
  expect((await readBackup(strFromU8(backup.bytes))).batches).toHaveLength(2);

  await expectLastExport('Never exported');
  await tap('It is saved');
  await expectLastExport(/^Last exported/);

  await importFile(workbook.name, workbook.bytes);
  await findText('2 batches already here');
  expect(await find('Nothing new to import')).toBeDisabled();
});

test('a damaged batch is named, and the rest are exported', async () => {
  await exportTable();
  connectTo(join(phone.databaseFolder, LOG_FILE)).exec(
    `UPDATE batches SET json = '{' WHERE json LIKE '%Mild%'`,
  );
  await tap('CSV');
  await findText('CSV ready: 1 batch, 2 readings');
  await findText(/Left out because of damage: 1 batch \(“Mild”\)/);
});

test('a file that is too large is refused with no copy made or left', async () => {
  await importFile('film.mov', new Uint8Array(FILE_LIMIT_BYTES + 1));
  await findText(/and the limit is/);
  expect([phone.copies, appFiles()]).toEqual([0, []]);
});

test('the log counts as backed up only once the file has read back from the folder', async () => {
  await exportTable();
  folder.put('notes.txt', 'Mine');
  phone.picksFolder = false;
  await tap('Save to a folder');
  expect(screen.queryByText(/failed/)).toBeNull();

  Object.assign(phone, { picksFolder: true, losesLastByte: true });
  await tap('Save to a folder');
  await findText(/did not read back from “Brewing”/);
  Object.assign(phone, { losesLastByte: false, fullAt: 'folder' });
  await tap('Save to a folder');
  await findText(/The storage may be full/);
  phone.fullAt = 'everywhere';
  await tap('JSON');
  await findText(/The storage may be full/);
  expect(phone).toMatchObject({ hasCrashed: false, shared: [] });
  expect([Object.keys(folder.files()), appFiles()]).toEqual([['notes.txt'], []]);

  phone.fullAt = null;
  await tap('Save to a folder as CSV');
  await findText('CSV saved in “Brewing”: 2 batches, 3 readings');
  await expectLastExport('Never exported');
  await tap('Save to a folder');
  await tap('Save to a folder');
  await expectLastExport(/^Last exported/);
  const backups = Object.entries(folder.files()).filter(([name]) => name.endsWith('.json'));
  expect(backups).toHaveLength(2);
  expect((await readBackup(strFromU8(backups[1][1]))).batches).toHaveLength(2);
});

test('a file from another app lands on its preview, a backup after the paywall', async () => {
  await openWith({ name: 'brews.csv', content: TABLE }, { isRunning: false });
  await tap('Import');
  await find(/^Kölsch,/);

  const batches = [aBatch({ name: 'Porter' })];
  const content = backupText({ exportedAt: '2026-04-01T12:00:00Z', batches });
  await openWith({ name: 'from my old phone.txt', content }, { isRunning: true });
  await tap('Buy');
  await act(async () => fake.billing.pay());
  for (const step of ['Merge', 'Confirm', 'Go to the board']) await tap(step);
  await find(/^Porter,/);
  expect(appFiles()).toEqual([]);
});

test('Clear snapshots erases what was set aside, and the copies of what was shared and printed', async () => {
  const setAside = new File(putFile(`file://${phone.databaseFolder}/set-aside-1-log.db`, 'Mild'));
  await exportTable();
  await tap('JSON');
  await findText(/^JSON ready/);
  await printer.print('<p>Kölsch</p>', { name: 'kolsch.pdf', paper: 'A4' });
  expect(appFiles()).toHaveLength(2);
  await goTo('/snapshots');
  await tap('Clear snapshots');
  await tap('Clear');
  expect(appFiles()).toEqual([]);
  expect(setAside.exists).toBe(false);
});

if (Platform.OS === 'android') {
  test('a file that cannot be copied in is refused, and an address in the app is not opened', async () => {
    phone.fullAt = 'everywhere';
    await openWith({ name: 'brews.csv', content: TABLE }, { isRunning: false });
    await findText(/This file could not be opened/);
    expect(appFiles()).toEqual([]);

    phone.launchAddress = putFile('file:///mock/document/log.csv', TABLE);
    await launch(null);
    await findText('No batches yet');
    expect(appFiles()).toEqual([phone.launchAddress]);
  });

  const backedUp = async () => {
    const [newest, ...others] = Object.values(folder.files()).reverse();
    expect(others).toEqual([]);
    return (await readBackup(strFromU8(newest))).batches.map(({ name }) => name);
  };

  async function importAndLeave(name) {
    await wait(1000);
    phone.fileToPick = { name: 'more.csv', content: `Name,OG\n${name},1.040` };
    await goTo('/import');
    await tap('Choose file');
    await tap('Import');
    await setAppState('background');
    await setAppState('active');
  }

  test('the board names a batch that the automatic backup left out, until it is sound again', async () => {
    await importTable();
    await tap('Choose folder');
    const change = (from, to) =>
      connectTo(join(phone.databaseFolder, LOG_FILE)).exec(
        `UPDATE batches SET json = replace(json, '"sg":${from}', '"sg":${to}')`,
      );
    change(1.036, 7.036);
    await importAndLeave('Cider');
    await findText(/automatic backup is not whole.*1 batch \(“Mild”\)/);
    change(7.036, 1.036);
    await importAndLeave('Perry');
    await wait(300);
    expect(screen.queryByText(/is not whole/)).toBeNull();
  });

  test('a folder is offered after packaging, kept up to date, and its failures show', async () => {
    await launch();
    await findText('No batches yet');
    expect(screen.queryByLabelText('Choose folder')).toBeNull();
    await importTable();
    await tap('Choose folder');
    expect(await backedUp()).toEqual(['Kölsch', 'Mild']);
    await importAndLeave('Cider');
    expect(await backedUp()).toHaveLength(3);

    phone.fullAt = 'folder';
    await importAndLeave('Perry');
    await findText(/Automatic backup has stopped.*storage may be full/);
    expect(await backedUp()).toHaveLength(3);
    phone.fullAt = null;
    await tap('Try again');
    expect(await backedUp()).toHaveLength(4);

    phone.mayUseFolder = false;
    await launch();
    await wait(5000);
    await findText(/Automatic backup has stopped.*may no longer use it/);
    await tap('Choose folder');
    expect(screen.queryByText(/has stopped/)).toBeNull();

    await goTo('/settings');
    await tap('Automatic backup');
    await tap('Turn off');
    await act(async () => router.back());
    await importAndLeave('Mead');
    expect(await backedUp()).toHaveLength(4);
    expect(screen.queryByLabelText('Choose folder')).toBeNull();
  });
}
