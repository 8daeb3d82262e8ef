import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { changePlan } from '@/domain/edits';
import { openLog } from '@/store/open';
import { recoverFromBackup, recoverFromSnapshot, rescue } from '@/store/recovery';
import { listSnapshots } from '@/store/snapshots/list';

import { readBackup, textIn } from '../../support/backups';
import { numberedBatches } from '../../support/safety/operations';
import { connectTo, testLog, testSetup, withNoRoomIn } from '../../support/sqlite';

async function closedLog(count = 3) {
  const setup = testSetup();
  const batches = numberedBatches(0, count, 5);
  const log = await testLog(batches, setup);
  await log.takeDailySnapshot();
  await log.close();
  return { setup, batches, path: join(setup.disk.folder, 'log.db') };
}

function setAsideIn({ disk }) {
  const names = readdirSync(disk.folder).filter((name) => /^set-aside.*db$/.test(name));
  return names.map((name) => readFileSync(join(disk.folder, name), 'latin1'));
}

test.each([
  ['overwritten', 'damaged', (bytes) => bytes.fill(7)],
  ['cut short', 'damaged', (bytes) => bytes.subarray(0, 20_000)],
  ['emptied', 'missing', (bytes) => bytes.subarray(0, 0)],
])('a file that was %s is reported, kept, and replaced from a snapshot', async (_, kind, spoil) => {
  const { setup, batches, path } = await closedLog();
  const spoilt = spoil(readFileSync(path));
  writeFileSync(path, spoilt);
  await expect(openLog(setup)).rejects.toMatchObject({ kind });
  await expect(rescue(setup)).rejects.toThrow('No batch can be read');

  const [snapshot] = (await listSnapshots(setup)).list;
  await recoverFromSnapshot(setup, snapshot.id);
  expect((await (await openLog(setup)).readAll()).batches).toEqual(batches);
  expect(setAsideIn(setup)).toEqual([spoilt.toString('latin1')]);
});

test.each([
  ['log.db', ''],
  ['snapshots.db', 'not a database '.repeat(400)],
])('a %s with no table left is given up at once, not row by row', async (name, content) => {
  const { setup, batches } = await closedLog();
  writeFileSync(join(setup.disk.folder, name), content);
  const statements = [];
  const open = async (file) => {
    const db = await setup.disk.open(file);
    return { ...db, query: (sql, values) => statements.push(sql) && db.query(sql, values) };
  };
  await recoverFromBackup({ ...setup, disk: { ...setup.disk, open } }, { batches, settings: {} });
  expect((await (await openLog(setup)).readAll()).batches).toEqual(batches);
  expect(statements.length).toBeLessThan(100);
});

test('a log that is gone never starts empty by itself, and a backup brings it back', async () => {
  const { setup, batches, path } = await closedLog();
  rmSync(path);
  for (let launch = 0; launch < 2; launch++) {
    await expect(openLog(setup)).rejects.toMatchObject({ kind: 'missing' });
  }
  await recoverFromBackup(setup, { batches, settings: { tempUnit: 'F' } });
  const log = await openLog(setup);
  expect((await log.readAll()).batches).toEqual(batches);
  expect((await log.settings()).tempUnit).toBe('F');
});

test('recovering from a log that can be read leaves a snapshot of it', async () => {
  const { setup, batches } = await closedLog();
  await recoverFromBackup(setup, { batches: [], settings: {} });
  const log = await openLog(setup);
  expect((await log.readAll()).batches).toEqual([]);
  await log.goBack((await log.snapshots()).list[0].id);
  expect((await log.readAll()).batches).toEqual(batches);
});

test('a damaged page is noticed in use, and the export saves the batches around it', async () => {
  const { setup, batches, path } = await closedLog(500);
  const bytes = readFileSync(path);
  const size = bytes.readUInt16BE(16);
  const page = Math.floor(bytes.indexOf('batch250reading0') / size) * size;
  writeFileSync(path, bytes.fill(255, page, page + size));

  const onTrouble = jest.fn();
  const log = await openLog(setup, { onTrouble });
  await expect(log.get('batch250')).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
  await log.close();
  expect(onTrouble).toHaveBeenCalledWith(expect.objectContaining({ kind: 'damaged' }));

  const { pieces, isWhole } = await rescue(setup);
  const saved = (await readBackup(textIn(pieces))).batches;
  expect(isWhole).toBe(false);
  expect(saved.length).toBeGreaterThanOrEqual(485);
  expect(batches).toEqual(expect.arrayContaining(saved));
});

test('going back from a damaged log keeps the newer work that could be read, in a snapshot', async () => {
  const { setup, path } = await closedLog(100);
  const [daily] = (await listSnapshots(setup)).list;
  const before = await openLog(setup);
  const newer = await before.update('batch99', changePlan({ notes: 'Since the snapshot' }));
  await before.close();
  const bytes = readFileSync(path);
  const page = Math.floor(bytes.indexOf('batch50reading0') / 16_384) * 16_384;
  writeFileSync(path, bytes.fill(255, page, page + 16_384));

  await recoverFromSnapshot(setup, daily.id);
  const log = await openLog(setup);
  const [held] = (await log.snapshots()).list;
  expect(held).toMatchObject({ reason: 'rescued', isHeld: true });
  await log.bringBack(held.id, 'batch99');
  expect(await log.get('batch99')).toEqual(newer);
  expect((await log.readAll()).batches).toHaveLength(100);

  await log.clearSnapshots();
  expect(setAsideIn(setup)).toEqual([]);
});

test.each(['snapshots.db', 'log.db'])(
  'a recovery with no room in %s leaves the log in its place',
  async (name) => {
    const { setup, batches } = await closedLog();
    const full = { ...setup, disk: withNoRoomIn(name, setup.disk) };
    const backup = { batches: numberedBatches(7, 1), settings: {} };
    await expect(recoverFromBackup(full, backup)).rejects.toThrow('storage is full');
    expect((await (await openLog(setup)).readAll()).batches).toEqual(batches);
    expect(setAsideIn(setup)).toEqual([]);
  },
);

test.each([
  ['cut-off JSON', 'substr(json, 1, 90)'],
  ['a bad field', "replace(json, '1.06', '9.06')"],
  ['two batches in one row', "json || ',' || replace(json, 'batch1', 'batch9')"],
])('a batch with %s hides no other and blocks no export', async (_, spoilt) => {
  const { setup, batches, path } = await closedLog();
  connectTo(path).exec(`UPDATE batches SET json = ${spoilt} WHERE id = 'batch1'`);
  const sound = [batches[0], batches[2]];
  const log = await openLog(setup);
  expect(await log.list({ stage: 'all', sort: 'name' }, { offset: 0, limit: 9 })).toHaveLength(3);
  await expect(log.get('batch1')).rejects.toThrow('This batch is damaged');
  expect(await log.readAll()).toEqual({ batches: sound, damaged: ['Porter 1'] });
  const { pieces, damaged } = await log.exportBackup();
  expect([(await readBackup(textIn(pieces))).batches, damaged]).toEqual([sound, ['Porter 1']]);

  const { id } = await log.restore({ batches, settings: {} }, 'keepPhones');
  expect(await log.readAll()).toEqual({ batches, damaged: [] });
  expect((await log.viewSnapshot(id)).lostCount).toBe(1);
});

test("a batch whose name sounds like SQLite's complaint is not taken for damage", async () => {
  const onTrouble = jest.fn();
  const log = await openLog(testSetup(), { onTrouble });
  const [batch] = numberedBatches(0, 1);
  await expect(log.add({ ...batch, name: 'no such table', stage: 7 })).rejects.toThrow('stage');
  expect(onTrouble).not.toHaveBeenCalled();
});

test('damaged settings or a damaged summary keep no batch from showing', async () => {
  const { setup, batches, path } = await closedLog();
  connectTo(path).exec(
    `UPDATE state SET settings = '{"tempUnit":7}'; UPDATE summaries SET json = '{'`,
  );
  const log = await openLog(setup);
  expect(await log.settings()).toEqual(setup.firstSettings);
  const listed = await log.list({ stage: 'all', sort: 'name' }, { offset: 0, limit: 9 });
  expect(listed.map(({ id }) => id)).toEqual(batches.map(({ id }) => id));
});

test('damaged snapshots are set aside, the list says so, and new ones are taken', async () => {
  const { setup } = await closedLog();
  writeFileSync(join(setup.disk.folder, 'snapshots.db'), 'x'.repeat(9000));
  const log = await openLog(setup);
  await log.update('batch0', changePlan({ name: 'Renamed' }));
  await log.takeDailySnapshot();
  expect(await log.snapshots()).toMatchObject({
    list: [{ batchCount: 3 }],
    repairedAt: setup.env.time,
  });
  expect(setAsideIn(setup)).toEqual(['x'.repeat(9000)]);
});
