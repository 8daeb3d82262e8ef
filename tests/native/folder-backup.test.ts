import { join } from 'node:path';

import { caughtUp } from '@/features/backups/folder-backup';
import { folders } from '@/platform/files/folders';
import { LOG_FILE } from '@/store/setup';

import { aBatch } from '../support/batches';
import { folder } from '../support/native/file-system';
import { phone } from '../support/native/phone';
import { connectTo, testDisk, testLog, testSetup } from '../support/sqlite';

const names = () =>
  Object.keys(folder.files()).map((name) => name.replace(/^batch-log-backup-/, ''));

/** Gives the way to add a batch at a time and back up. */
async function startKeeping(batches = []) {
  jest.useFakeTimers();
  const log = await testLog(batches, testSetup({ disk: testDisk(phone.databaseFolder) }));
  let backup = { folder: await folders.pick(), files: [] };
  return async (clock, { isChanged = true } = {}) => {
    jest.setSystemTime(new Date(clock));
    if (isChanged) await log.add(aBatch());
    backup = await caughtUp(log, backup);
    expect(backup.failure).toBeUndefined();
  };
}

test('each day keeps its last backup, old ones are thinned, and no other file is deleted', async () => {
  const backUpAt = await startKeeping();
  await backUpAt('2025-10-01T09:00', { isChanged: false });
  expect(names()).toEqual([]);

  folder.put('batch-log-backup-2020-01-01-120000.json', 'From another phone');
  for (const month of ['2025-11', '2025-12', '2026-01', '2026-02', '2026-03']) {
    for (const day of ['03', '04', '05', '06', '07']) await backUpAt(`${month}-${day}T12:00`);
    if (month === '2026-01') folder.put('batch-log-backup-2026-01-05-120000.json', 'Edited');
  }
  await backUpAt('2026-03-07T18:30');
  await backUpAt('2026-03-08T12:00', { isChanged: false });

  expect(
    names()
      .sort()
      .map((name) => name.slice(0, 15)),
  ).toEqual([
    '2020-01-01-1200',
    '2025-12-03-1200',
    '2026-01-03-1200',
    '2026-01-05-1200',
    ...['03', '06', '07'].map((day) => `2026-02-${day}-1200`),
    ...['03', '04', '05', '06'].map((day) => `2026-03-${day}-1200`),
    '2026-03-07-1830',
  ]);
});

test('the last backup from before a batch was damaged stays', async () => {
  const backUpAt = await startKeeping([aBatch({ name: 'Mild' })]);
  await backUpAt('2026-03-07T09:00');
  connectTo(join(phone.databaseFolder, LOG_FILE)).exec(
    `UPDATE batches SET json = '{' WHERE json LIKE '%Mild%'`,
  );
  await backUpAt('2026-03-07T10:00');
  await backUpAt('2026-03-07T11:00');
  expect(names()).toEqual(['2026-03-07-090000.json', '2026-03-07-110000.json']);
});
