import { join } from 'node:path';

import { strFromU8 } from 'fflate';

import { readBackup } from '@/formats/backup/read';
import { LOG_FILE } from '@/store/setup';

import { find, findText, launch, tap } from '../support/native/app';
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
  await find(/^Kölsch,.* Packaged/);
  await tap('Menu');
  await tap('Export');
}

test('a picked file is imported, and each format reaches the share sheet', async () => {
  await importTable();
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

  await importFile(workbook.name, workbook.bytes);
  await findText('2 batches already here');
  expect(await find('Nothing new to import')).toBeDisabled();
});

test('a damaged batch is named, and the rest are exported', async () => {
  await importTable();
  connectTo(join(phone.databaseFolder, LOG_FILE)).exec(
    `UPDATE batches SET json = '{' WHERE json LIKE '%Mild%'`,
  );
  await tap('CSV');
  await findText('CSV ready: 1 batch, 2 readings');
  await findText(/Left out because of damage: 1 batch \(“Mild”\)/);
});
