import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup } from '@/formats/backup/read';
import { openLog } from '@/store/open';
import { rescue } from '@/store/recovery';
import { listSnapshots } from '@/store/snapshots';

import { RESHAPE } from '../../support/safety/operations';
import { connectTo, testLog, testSetup } from '../../support/sqlite';

const FROZEN_DB = 'tests/fixtures/version-1.db';
const backupText = readFileSync('tests/fixtures/version-1-backup.json', 'utf8');
const { batches, settings } = JSON.parse(backupText);

function frozen(...upgrades) {
  const setup = testSetup();
  const path = join(setup.disk.folder, 'log.db');
  copyFileSync(FROZEN_DB, path);
  return { ...setup, path, upgrades: [...setup.upgrades, ...upgrades] };
}

const isUntouched = ({ path }) => readFileSync(path).equals(readFileSync(FROZEN_DB));

test('this release opens the version 1 database and reads the version 1 backup', async () => {
  const log = await openLog(frozen());
  expect(batches).toHaveLength(3);
  expect((await log.readAll()).batches).toMatchObject(batches);
  expect(await log.list({ stage: 'all', sort: 'name' }, { offset: 0, limit: 9 })).toHaveLength(3);
  expect(await readBackup(backupText)).toMatchObject({ batches, settings });
});

test('acceptance 7: an update with a schema change keeps all 3 batches and their readings', async () => {
  const setup = frozen(RESHAPE);
  const log = await openLog(setup);
  const upgraded = batches.map(RESHAPE.batch);
  expect(await log.readAll()).toEqual({ batches: upgraded, damaged: [] });
  expect(await log.settings()).toEqual({ ...settings, theme: 'system' });
  expect(await log.countByStage()).toMatchObject({ fermenting: 2, packaged: 1 });
  expect(JSON.parse((await log.exportBackup()).text).schemaVersion).toBe(2);

  const [snapshot] = await log.snapshots();
  expect(snapshot).toMatchObject({ reason: 'migration', batchCount: 3 });
  await log.goBack(snapshot.id);
  expect((await log.readAll()).batches).toEqual(upgraded);
  expect((await readBackup(backupText, undefined, setup.upgrades)).batches).toEqual(upgraded);
});

const onPorter = (change) => ({
  ...RESHAPE,
  batch: (old) => (old.name === 'Porter 3' ? change(old) : RESHAPE.batch(old)),
});

test.each([
  [
    'throws',
    () => {
      throw new Error('a slip in the step');
    },
    'a slip in the step',
  ],
  [
    'drops a reading',
    (old) => ({ ...old, readings: old.readings.slice(1) }),
    'lost part of "Porter 3"',
  ],
  ['drops a reading in place', (old) => (old.readings.pop(), old), 'lost part of "Porter 3"'],
  ['changes the id', (old) => ({ ...old, id: 'other' }), 'lost part of "Porter 3"'],
  ['spoils a field', (old) => ({ ...old, stage: 'gone' }), 'stage in "Porter 3"'],
])('a step that %s leaves the file as it was, and its export restores', async (_, change, why) => {
  const setup = frozen(onPorter(change));
  for (let launch = 0; launch < 2; launch++) {
    await expect(openLog(setup)).rejects.toMatchObject({
      kind: 'migration',
      message: expect.stringContaining(why),
    });
  }
  expect(isUntouched(setup)).toBe(true);
  expect(await listSnapshots(setup)).toHaveLength(1);

  const elsewhere = await testLog();
  await elsewhere.restore(await readBackup((await rescue(setup)).text), 'replace');
  expect((await elsewhere.readAll()).batches).toEqual(batches);
  expect(await elsewhere.settings()).toEqual(settings);
});

test('a damaged batch and one awaiting its purge both come through as they were', async () => {
  const setup = frozen(RESHAPE);
  const [kept, damaged, deleted] = batches;
  const old = await openLog({ ...setup, upgrades: [] });
  await old.delete(deleted.id);
  await old.close();
  const db = connectTo(setup.path);
  db.prepare("UPDATE batches SET json = replace(json, '1.06', '9.06') WHERE id = ?").run(
    damaged.id,
  );

  const log = await openLog(setup);
  expect(await log.readAll()).toEqual({
    batches: [RESHAPE.batch(kept)],
    damaged: ['Damaged batch'],
  });
  expect(db.prepare('SELECT json FROM batches WHERE id = ?').pluck().get(damaged.id)).toMatch(
    '9.06',
  );
  await log.undelete(deleted.id);
  expect(await log.get(deleted.id)).toEqual(RESHAPE.batch(deleted));
});

test('a log from a newer app is left untouched', async () => {
  const setup = frozen(RESHAPE);
  await (await openLog(setup)).close();
  const bytes = readFileSync(setup.path);
  await expect(openLog({ ...setup, upgrades: [] })).rejects.toMatchObject({ kind: 'newer' });
  expect(readFileSync(setup.path).equals(bytes)).toBe(true);
});
