import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { changePlan } from '@/domain/edits';
import { addDays } from '@/domain/time';
import { listSnapshots } from '@/store/snapshots/list';

import { numberedBatch, numberedBatches } from '../../support/safety/operations';
import { connectTo, testLog, testSetup, withNoRoomIn } from '../../support/sqlite';

const listIn = async (log) => (await log.snapshots()).list;
const batchesIn = async (log) => (await log.readAll()).batches;
const replace = (log, batches) => log.restore({ batches, settings: {} }, 'replace');

function zeroFirstPageOf(table, file) {
  const db = connectTo(file);
  const root = db.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table);
  db.close();
  writeFileSync(file, readFileSync(file).fill(0, (root - 1) * 16_384, root * 16_384));
}

async function logWithClock(batches = numberedBatches(0, 2)) {
  const setup = testSetup();
  const log = await testLog(batches, setup);
  const editOn = async (day, id = 'batch0') => {
    setup.env.time = `${day}T12:00:00+01:00`;
    await log.update(id, changePlan({ notes: day }));
    await log.takeDailySnapshot();
  };
  const days = async () => (await listIn(log)).map(({ takenAt }) => takenAt.slice(0, 10));
  return { setup, log, editOn, days, file: join(setup.disk.folder, 'snapshots.db') };
}

test('there is one daily snapshot a day, and only when something changed', async () => {
  const { setup, log, editOn, days } = await logWithClock();
  await editOn('2026-03-20');
  setup.env.time = '2026-03-21T12:00:00+01:00';
  await log.takeDailySnapshot();
  await editOn('2026-03-22');
  await editOn('2026-03-22');
  expect(await days()).toEqual(['2026-03-22', '2026-03-20']);
});

test('half a year thins to a week of dailies and four monthlies, in little more room than one', async () => {
  const { editOn, days, file } = await logWithClock(numberedBatches(0, 50));
  await editOn('2026-01-01');
  const one = statSync(file).size;
  for (let day = 1; day < 170; day++) await editOn(addDays('2026-01-01', day));
  expect(await days()).toEqual([
    ...[19, 18, 17, 16, 15, 14, 13].map((day) => `2026-06-${day}`),
    ...['06', '05', '04', '03'].map((month) => `2026-${month}-01`),
  ]);
  expect(statSync(file).size).toBeLessThan(one * 1.5);
});

test('a clock that jumps years ahead does not empty the list', async () => {
  const { editOn, days } = await logWithClock();
  for (const day of ['2026-03-20', '2026-03-21', '2040-01-01']) await editOn(day);
  expect(await days()).toHaveLength(3);
});

test('going back, even to the oldest, can itself be undone', async () => {
  const { log } = await logWithClock([]);
  for (const batch of numberedBatches(0, 10)) await log.import([batch]);
  await log.changeSettings({ tempUnit: 'F' });
  const full = await log.readAll();

  const undo = await log.goBack((await listIn(log)).at(-1).id);
  expect(await batchesIn(log)).toEqual([]);
  expect((await log.settings()).tempUnit).toBe('C');
  await log.goBack(undo.id);
  expect(await log.readAll()).toEqual(full);
  expect((await log.settings()).tempUnit).toBe('F');
});

test.each(
  Object.entries({
    'eight rounds of Go back and Undo': async ({ log }, daily) => {
      for (let round = 0; round < 8; round++) await log.goBack((await log.goBack(daily.id)).id);
      expect(await listIn(log)).toHaveLength(3);
    },
    'twelve small imports': async ({ log }) => {
      for (const batch of numberedBatches(20, 12)) await log.import([batch]);
    },
    'half a year of use': async ({ editOn }) => {
      for (let day = 33; day < 200; day += 11) await editOn(addDays('2026-03-20', day), 'batch9');
    },
    'a day with the clock a year ahead': ({ editOn }) => editOn('2027-03-20', 'batch9'),
  }),
)('the only copy of a replaced log outlasts %s', async (_, carryOn) => {
  const context = await logWithClock();
  const { log, editOn } = context;
  await editOn('2026-03-20');
  const [daily] = await listIn(log);
  await log.update('batch1', changePlan({ notes: 'Only here' }));
  const replaced = await batchesIn(log);
  const { id } = await replace(log, [numberedBatch(9)]);

  await carryOn(context, daily);
  expect(await listIn(log)).toContainEqual(expect.objectContaining({ id, isHeld: true }));
  await log.goBack(id);
  expect(await batchesIn(log)).toEqual(replaced);
});

test('a snapshot shows what it holds and how it differs, and one batch comes back alone', async () => {
  const { log, editOn } = await logWithClock(numberedBatches(0, 3, 4));
  await editOn('2026-03-20');
  const [before, [{ id }]] = [await batchesIn(log), await listIn(log)];
  await log.delete('batch1');
  await log.update('batch2', (batch) => ({ ...batch, readings: batch.readings.slice(0, 1) }));
  await log.add(numberedBatch(3, 2));

  const { batches, changes, lostCount } = await log.viewSnapshot(id);
  expect([batches.map(({ name }) => name), lostCount]).toEqual([
    ['Porter 0', 'Porter 1', 'Porter 2'],
    0,
  ]);
  expect(changes).toMatchObject([
    { name: 'Porter 3', outcome: 'removed', removed: { reading: 2 } },
    { name: 'Porter 1', outcome: 'added', added: { reading: 4 } },
    {
      name: 'Porter 2',
      outcome: 'changed',
      added: { reading: 3 },
      abv: { before: null, after: '0.4' },
    },
  ]);

  await log.bringBack(id, 'batch1');
  expect(await log.get('batch1')).toEqual(before[1]);
  expect((await batchesIn(log)).map(({ readings }) => readings.length)).toEqual([4, 4, 1, 2]);
  const undo = await log.bringBack(id, 'batch2');
  expect([await log.get('batch2'), undo.isHeld]).toEqual([before[2], true]);

  await log.removeSnapshot(id);
  await expect(log.bringBack(id, 'batch1')).rejects.toThrow('no longer on this device');
  await log.goBack(undo.id);
  expect((await log.get('batch2')).readings).toHaveLength(1);
});

test.each([2, 40])(
  'whichever page of the file is zeroed, a snapshot with %i readings a batch comes back or is called damaged',
  async (readings) => {
    const states = [numberedBatches(0, 6, readings), [numberedBatch(7, readings * 9)]];
    const prepared = async () => {
      const context = await logWithClock(states[0]);
      const ids = [
        (await replace(context.log, states[1])).id,
        (await replace(context.log, [numberedBatch(8)])).id,
      ];
      return { ...context, ids };
    };
    const pages = statSync((await prepared()).file).size / 16_384;
    let wholeCount = 0;
    for (let page = 0; page < pages; page++) {
      const { log, file, ids } = await prepared();
      writeFileSync(file, readFileSync(file).fill(0, page * 16_384, (page + 1) * 16_384));
      for (const [at, id] of ids.entries()) {
        const view = await log.viewSnapshot(id).catch((error) => error);
        if (view instanceof Error) {
          expect(view.message).toMatch('damaged');
          const before = await batchesIn(log);
          await expect(log.goBack(id)).rejects.toThrow('damaged');
          expect(await batchesIn(log)).toEqual(before);
          continue;
        }
        await log.goBack(id);
        const back = await batchesIn(log);
        expect(states[at]).toEqual(expect.arrayContaining(back));
        expect(back.length + view.lostCount).toBe(states[at].length);
        if (view.lostCount === 0) wholeCount++;
      }
      await log.close();
    }
    expect(wholeCount).toBeGreaterThanOrEqual(pages);
  },
);

test('with the list of snapshots lost, their batches are still offered, under ids never used before', async () => {
  const { log, file } = await logWithClock();
  const replaced = await batchesIn(log);
  const { id } = await replace(log, [numberedBatch(8)]);
  zeroFirstPageOf('snapshots', file);

  const { list, repairedAt } = await log.snapshots();
  expect([list, repairedAt]).toMatchObject([
    [{ reason: 'salvaged', batchCount: 2 }],
    expect.any(String),
  ]);
  expect((await log.goBack(list[0].id)).id).toBeGreaterThan(Math.max(id, list[0].id));
  expect(await batchesIn(log)).toEqual(replaced);
});

test('a spoilt list of members blocks no import, and its batches outlast the thinning', async () => {
  const { log, editOn, file } = await logWithClock();
  const replaced = await batchesIn(log);
  await log.import([numberedBatch(7)]);
  const { id } = await replace(log, [numberedBatch(8)]);
  connectTo(file).exec(`UPDATE snapshots SET members = '[1,' || char(0, 0) WHERE id = ${id}`);

  for (const batch of numberedBatches(20, 12)) await log.import([batch]);
  for (let month = 4; month < 10; month++) await editOn(`2026-0${month}-01`, 'batch8');
  const { list, repairedAt } = await log.snapshots();
  expect(repairedAt).not.toBeNull();
  await expect(log.goBack(id)).rejects.toThrow('That snapshot is damaged');
  await log.goBack(list.at(-1).id);
  expect(await batchesIn(log)).toEqual(replaced);
});

test('a repair that finds no room loses no snapshot, and is done once there is', async () => {
  const { setup, log, file } = await logWithClock();
  const replaced = await batchesIn(log);
  const { id } = await replace(log, [numberedBatch(8)]);
  zeroFirstPageOf('repairs', file);
  const full = { ...setup, disk: withNoRoomIn('snapshots.db', setup.disk) };
  await expect(listSnapshots(full)).rejects.toThrow('disk is full');

  expect((await log.snapshots()).list).toMatchObject([{ id }]);
  await log.goBack(id);
  expect(await batchesIn(log)).toEqual(replaced);
});

test('a snapshot that does not read back costs no older one, and stops the import', async () => {
  const { log, editOn, file } = await logWithClock();
  await editOn('2026-03-20');
  const before = await log.snapshots();
  connectTo(file).exec(`CREATE TRIGGER lossy AFTER INSERT ON snapshots BEGIN
    UPDATE snapshots SET members = json_remove(members, '$[1]') WHERE id = new.id; END`);
  await expect(log.import([numberedBatch(7)])).rejects.toThrow('did not read back');
  expect(await log.snapshots()).toEqual(before);
  expect(await log.get('batch7')).toBeNull();
});

test('after Clear snapshots, no file holds a word of a deleted batch', async () => {
  const { setup, log, editOn, file } = await logWithClock();
  const { folder } = setup.disk;
  const holders = () =>
    readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes('secret'));
  await log.update('batch1', changePlan({ notes: 'A secret. '.repeat(1000), style: 'secret' }));
  await editOn('2026-03-20');
  writeFileSync(file, readFileSync(file).fill(0, 0, 100));
  await editOn('2026-03-21');
  const [{ id }] = await listIn(log);
  await log.delete('batch1');
  expect(holders()).toHaveLength(3);

  await log.clearSnapshots();
  expect(holders()).toEqual([]);
  expect(await batchesIn(log)).toHaveLength(1);
  await expect(log.goBack(id)).rejects.toThrow('no longer on this device');
});
