import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { changePlan } from '@/domain/edits';
import { addDays } from '@/domain/time';

import { numberedBatch, numberedBatches } from '../../support/safety/operations';
import { connectTo, testLog, testSetup } from '../../support/sqlite';

async function logWithClock(batches = numberedBatches(0, 2)) {
  const setup = testSetup();
  const log = await testLog(batches, setup);
  const editOn = async (day) => {
    setup.env.time = `${day}T12:00:00+01:00`;
    await log.update('batch0', changePlan({ notes: day }));
    await log.takeDailySnapshot();
  };
  const days = async () => (await log.snapshots()).map(({ takenAt }) => takenAt.slice(0, 10));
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

  const undo = await log.goBack((await log.snapshots()).at(-1).id);
  expect((await log.readAll()).batches).toEqual([]);
  expect((await log.settings()).tempUnit).toBe('C');
  await log.goBack(undo.id);
  expect(await log.readAll()).toEqual(full);
  expect((await log.settings()).tempUnit).toBe('F');
});

test('a snapshot that does not read back costs no older one, and stops the import', async () => {
  const { log, editOn, file } = await logWithClock();
  await editOn('2026-03-20');
  const before = await log.snapshots();
  connectTo(file).exec(`CREATE TRIGGER lossy AFTER INSERT ON members WHEN new.place = 2 BEGIN
    DELETE FROM members WHERE snapshot = new.snapshot AND place = 2; END`);
  await expect(log.import([numberedBatch(7)])).rejects.toThrow('did not read back');
  expect(await log.snapshots()).toEqual(before);
  expect(await log.get('batch7')).toBeNull();
});

test('clearing the snapshots erases what a deleted batch left in them', async () => {
  const { log, editOn, file } = await logWithClock();
  await editOn('2026-03-20');
  const [{ id }] = await log.snapshots();
  expect(readFileSync(file).includes('batch1')).toBe(true);
  await log.clearSnapshots();
  expect(readFileSync(file).includes('batch1')).toBe(false);
  await expect(log.goBack(id)).rejects.toThrow('no longer on this device');
});
