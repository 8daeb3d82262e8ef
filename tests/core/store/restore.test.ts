import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { changePlan, saveReading } from '@/domain/edits';
import { figuresOf } from '@/domain/figures';
import { describeConflict } from '@/domain/merge/wording';
import { outcomeText } from '@/features/changes/words';
import { readBackupFile } from '@/formats/backup/read';

import { exportedText, readBackup } from '../../support/backups';
import { aBatch } from '../../support/batches';
import { aDisplay } from '../../support/display';
import { actions, play } from '../../support/safety/actions';
import { numberedBatch, numberedBatches } from '../../support/safety/operations';
import { removeTestDisks, testLog, testSetup } from '../../support/sqlite';

afterEach(removeTestDisks);

const batchesIn = async (log) => (await log.readAll()).batches;
const backupOf = async (log) => readBackup(await exportedText(log));
const summariesIn = (log) => log.list({ stage: 'all', sort: 'newest' }, { offset: 0, limit: 99 });
const readingIdsIn = (batches) => batches.flatMap(({ readings }) => readings.map(({ id }) => id));

const AGENDA = { comingFrom: '2026-01-01', alarmsAround: 0 };

async function logAfter(list, backup) {
  const setup = testSetup();
  const log = await testLog([], setup);
  if (backup) await log.restore(backup, 'replace');
  await play(log, setup.env, list);
  return log;
}

test('whatever a brewer does, its backup restores to identical batches and figures', async () => {
  const property = fc.asyncProperty(
    actions,
    fc.constantFrom('keepPhones', 'replace'),
    async (list, mode) => {
      const old = await logAfter(list);
      const fresh = await testLog();
      await fresh.restore(await backupOf(old), mode);
      const [before, after] = [await batchesIn(old), await batchesIn(fresh)];
      expect(after).toStrictEqual(before);
      expect(after.map(figuresOf)).toStrictEqual(before.map(figuresOf));
      expect(await summariesIn(fresh)).toEqual(await summariesIn(old));
      expect(await fresh.totals({})).toMatchObject({ batches: (await old.totals({})).batches });
      expect(await fresh.agenda(AGENDA)).toEqual(await old.agenda(AGENDA));
      expect(await fresh.settings()).toEqual(await old.settings());
    },
  );
  await fc.assert(property, { seed: 9, numRuns: 50 });
});

test('merging twice equals merging once, removes no reading, and leaves a log that exports', async () => {
  const property = fc.asyncProperty(actions, actions, actions, async (shared, here, there) => {
    const start = await backupOf(await logAfter(shared));
    const phone = await logAfter(here, start);
    const file = await backupOf(await logAfter(there, start));
    const before = await batchesIn(phone);

    await phone.restore(file, 'takeBackups');
    const once = (await backupOf(phone)).batches;
    expect(readingIdsIn(once)).toEqual(
      expect.arrayContaining(readingIdsIn([...before, ...file.batches])),
    );
    expect(await phone.previewRestore(file)).toMatchObject({
      conflictCount: 0,
      merge: { file: { changes: [] } },
    });
    await phone.restore(file, 'takeBackups');
    expect(await batchesIn(phone)).toStrictEqual(once);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

test('the backup in the shape of the specification restores field for field', async () => {
  const text = readFileSync('tests/fixtures/spec-shaped-backup.json', 'utf8');
  const log = await testLog();
  await log.restore(await readBackup(text), 'takeBackups');
  expect(await batchesIn(log)).toEqual(JSON.parse(text).batches);
});

test.each([
  [
    'escapes and trailing zeros',
    (text) => text.replaceAll('P', '\\u0050').replace(/("sg":1\.\d+)/g, '$100'),
  ],
  ['indents', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('a backup spelt with %s counts as the same, and is stored compactly', async (_, respelt) => {
  const batches = numberedBatches(0, 3, 2);
  const phone = await testLog(batches);
  const text = await exportedText(phone);
  const backup = await readBackup(respelt(text));
  expect(await phone.previewRestore(backup)).toMatchObject({ replace: [], conflictCount: 0 });

  await phone.restore(backup, 'replace');
  expect(await batchesIn(phone)).toEqual(batches);
  expect((await exportedText(phone)).split('\n')).toHaveLength(text.split('\n').length);
});

describe('with four batches on the phone and four in the file', () => {
  const [same, changed, ahead, onlyHere, onlyThere] = numberedBatches(0, 5, 2);
  const phone = [
    same,
    changed,
    { ...ahead, notes: 'Later', updatedAt: '2026-01-01T00:00:00Z' },
    onlyHere,
  ];
  const backup = {
    batches: [same, { ...changed, name: 'Renamed' }, ahead, onlyThere],
    settings: { tempUnit: 'F' },
  };

  test('the preview counts what each way would do', async () => {
    const { merge, replace, conflictCount } = await (await testLog(phone)).previewRestore(backup);
    expect([merge.phone.changes, merge.file.changes, replace].map(outcomeText)).toEqual([
      '1 batch added, 0 updated. 6 steps, 2 readings added.',
      '1 batch added, 1 updated. 6 steps, 2 readings added.',
      '1 batch added, 2 updated, 1 removed. 6 steps, 2 readings added; 6 steps, 2 readings removed.',
    ]);
    expect(conflictCount).toBe(1);
  });

  test.each([
    ['keepPhones', [...phone, onlyThere], 'C'],
    ['takeBackups', [same, backup.batches[1], phone[2], onlyHere, onlyThere], 'C'],
    ['replace', backup.batches, 'F'],
  ])('%s does it, reports progress and can be undone', async (mode, expected, tempUnit) => {
    const log = await testLog(phone);
    const fractions = [];
    const snapshot = await log.restore(backup, mode, (fraction) => void fractions.push(fraction));
    expect(await batchesIn(log)).toEqual(expected);
    expect(await log.settings()).toMatchObject({ tempUnit, clock24: true });
    expect((await log.countByStage()).fermenting).toBe(expected.length);
    expect(fractions.at(-1)).toBe(1);

    await log.goBack(snapshot.id);
    expect(await batchesIn(log)).toEqual(phone);
    expect((await log.settings()).tempUnit).toBe('C');
  });
});

test('a reading whose id another batch has here is merged under a new id, and only once', async () => {
  const [here, there] = numberedBatches(0, 2, 1);
  there.readings[0].id = here.readings[0].id;
  const log = await testLog([here]);
  for (let turn = 0; turn < 2; turn++)
    await log.restore({ batches: [there], settings: {} }, 'takeBackups');
  expect(readingIdsIn((await backupOf(log)).batches)).toEqual([
    'batch0reading0',
    'batch1-batch0reading0',
  ]);
});

test('an import is refused whole for a bad batch or an id used twice', async () => {
  const [here, good, other] = numberedBatches(0, 3, 1);
  const log = await testLog([here]);
  await expect(log.import([good, { ...other, name: '' }])).rejects.toThrow('name: must be');
  other.readings[0].id = good.readings[0].id;
  await expect(log.import([good, other])).rejects.toThrow(
    'readings[0].id in "Porter 2": must be unique',
  );
  expect(await batchesIn(log)).toEqual([here]);
});

const onDay = (day, sg, fields) => ({ takenAt: `2026-03-${day}T12:00:00+01:00`, sg, ...fields });

test('a merge shows the note and the marker that it would overwrite, and follows the choice', async () => {
  const readings = [onDay('02', 1.052), onDay('06', 1.022, { role: 'fg' }), onDay('12', 1.01)];
  const batch = aBatch({ notes: 'Crisp', readings });
  const log = await testLog([batch, aBatch({ name: 'Untouched' })]);
  const backup = await backupOf(log);
  await log.update(batch.id, changePlan({ notes: 'Crisp and dry' }));
  await log.update(batch.id, saveReading({ ...batch.readings[2], role: 'fg' }));

  const { conflicts, merge } = await log.previewRestore(backup);
  expect(
    conflicts.map(({ name, conflict }) => [name, describeConflict(conflict, aDisplay())]),
  ).toEqual([
    ['Kitchen Pale', { subject: 'Notes', phone: 'Crisp and dry', file: 'Crisp' }],
    [
      'Kitchen Pale',
      {
        subject: 'FG marker',
        phone: '1.010, 12 Mar 2026, 12:00',
        file: '1.022, 6 Mar 2026, 12:00',
      },
    ],
  ]);
  expect(merge.phone.changes).toEqual([]);
  expect(merge.file.changes).toMatchObject([
    { name: 'Kitchen Pale', loses: true, abv: { before: '5.5', after: '3.9' } },
  ]);

  for (const [mode, notes, abv] of [
    ['keepPhones', 'Crisp and dry', '5.5'],
    ['takeBackups', 'Crisp', '3.9'],
  ]) {
    const { isHeld } = await log.restore(backup, mode);
    const merged = await log.get(batch.id);
    expect([merged.notes, figuresOf(merged).abv, isHeld]).toEqual([
      notes,
      abv,
      mode === 'takeBackups',
    ]);
  }
});

test('Replace all says that 3 of a batch’s 4 readings go', async () => {
  const batch = numberedBatch(0, 4);
  const backup = { batches: [{ ...batch, readings: batch.readings.slice(0, 1) }], settings: {} };
  const { replace } = await (await testLog([batch])).previewRestore(backup);
  expect(outcomeText(replace)).toBe('0 batches added, 1 updated. 3 readings removed.');
  expect(replace).toMatchObject([{ name: 'Porter 0', loses: true }]);
});

test('a batch whose Brix would be corrected out of range is named, and holds up nothing else', async () => {
  const brix = { refractometer: { brix: 5, wortFactor: 1.04 } };
  const batch = aBatch({ readings: [onDay('02', 1.04), onDay('09', 1.007, brix)] });
  const rival = { ...batch, readings: [{ ...batch.readings[0], id: 'og', sg: 1.15, role: 'og' }] };
  const backup = { batches: [rival, numberedBatch(1)], settings: {} };
  const log = await testLog([batch]);

  const { merge, replace } = await log.previewRestore(backup);
  expect(merge.phone.obstacles).toEqual([
    { name: 'Kitchen Pale', reason: expect.stringContaining('out of range') },
  ]);
  expect(replace).toHaveLength(2);
  await log.restore(backup, 'keepPhones');
  expect(await batchesIn(log)).toEqual([batch, backup.batches[1]]);
  await log.restore(backup, 'replace');
  expect(await batchesIn(log)).toEqual(backup.batches);
});

test('an import stops at 100 MB, and the log that notes take past that still restores', async () => {
  const note = 'n'.repeat(10_000);
  const huge = numberedBatches(1, 105, 100).map((batch) => ({
    ...batch,
    readings: batch.readings.map((reading) => ({ ...reading, note })),
  }));
  const log = await testLog();
  await log.import(huge.slice(0, 103));
  await expect(log.import(huge.slice(103))).rejects.toThrow('past 100 MB');
  for (const batch of huge.slice(103)) await log.add(batch);

  const { pieces } = await log.exportBackup();
  const size = pieces.reduce((sum, { length }) => sum + length, 0);
  expect(size).toBeGreaterThan(100 * 2 ** 20);
  const read = async (take) => pieces.forEach((piece) => take(piece, 1));
  const fresh = await testLog();
  await fresh.restore(await readBackupFile({ size, read }), 'keepPhones');
  expect((await fresh.countByStage()).fermenting).toBe(105);
  expect(await fresh.get('batch105')).toEqual(huge.at(-1));
});
