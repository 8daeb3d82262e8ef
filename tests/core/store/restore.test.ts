import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { figuresOf } from '@/domain/figures';
import { readBackup } from '@/formats/backup/read';

import { actions, play } from '../../support/safety/actions';
import { numberedBatch, numberedBatches } from '../../support/safety/operations';
import { removeTestDisks, testLog, testSetup } from '../../support/sqlite';

afterEach(removeTestDisks);

const batchesIn = async (log) => (await log.readAll()).batches;
const backupOf = async (log) => readBackup((await log.exportBackup()).text);
const summariesIn = (log) => log.list({ stage: 'all', sort: 'newest' }, { offset: 0, limit: 99 });
const readingIdsIn = (batches) => batches.flatMap(({ readings }) => readings.map(({ id }) => id));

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
    fc.constantFrom('merge', 'replace'),
    async (list, mode) => {
      const old = await logAfter(list);
      const fresh = await testLog();
      await fresh.restore(await backupOf(old), mode);
      const [before, after] = [await batchesIn(old), await batchesIn(fresh)];
      expect(after).toStrictEqual(before);
      expect(after.map(figuresOf)).toStrictEqual(before.map(figuresOf));
      expect(await summariesIn(fresh)).toEqual(await summariesIn(old));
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

    await phone.restore(file, 'merge');
    const once = (await backupOf(phone)).batches;
    expect(readingIdsIn(once)).toEqual(
      expect.arrayContaining(readingIdsIn([...before, ...file.batches])),
    );
    expect(await phone.previewRestore(file)).toMatchObject({ added: 0, updated: { merge: 0 } });
    await phone.restore(file, 'merge');
    expect(await batchesIn(phone)).toStrictEqual(once);
  });
  await fc.assert(property, { seed: 4, numRuns: 60 });
});

test('the backup in the shape of the specification restores field for field', async () => {
  const text = readFileSync('tests/fixtures/spec-shaped-backup.json', 'utf8');
  const log = await testLog();
  await log.restore(await readBackup(text), 'merge');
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
  const { text } = await phone.exportBackup();
  const backup = await readBackup(respelt(text));
  expect((await phone.previewRestore(backup)).updated).toEqual({ merge: 0, replace: 0 });

  await phone.restore(backup, 'replace');
  expect(await batchesIn(phone)).toEqual(batches);
  expect((await phone.exportBackup()).text.split('\n')).toHaveLength(text.split('\n').length);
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
    expect(await (await testLog(phone)).previewRestore(backup)).toEqual({
      added: 1,
      updated: { merge: 1, replace: 2 },
      removed: 1,
      newerOnPhone: 1,
    });
  });

  test.each([
    ['merge', [same, backup.batches[1], phone[2], onlyHere, onlyThere], 'C'],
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
    await log.restore({ batches: [there], settings: {} }, 'merge');
  expect(readingIdsIn((await backupOf(log)).batches)).toEqual([
    'batch0reading0',
    'batch1-batch0reading0',
  ]);
});

test('an import is refused whole for a bad batch or a taken id', async () => {
  const [here, good, other] = numberedBatches(0, 3, 1);
  const log = await testLog([here]);
  await expect(log.import([good, { ...other, name: '' }])).rejects.toThrow('name: must be');
  other.readings[0].id = here.readings[0].id;
  await expect(log.import([good, other])).rejects.toThrow(
    'readings[0].id in "Porter 2": must be unique',
  );
  expect(await batchesIn(log)).toEqual([here]);
});

test('an import that would take the log past what Restore reads is refused', async () => {
  const note = 'n'.repeat(10_000);
  const huge = numberedBatches(1, 106, 100).map((batch) => ({
    ...batch,
    readings: batch.readings.map((reading) => ({ ...reading, note })),
  }));
  const log = await testLog([numberedBatch(0)]);
  await expect(log.import(huge)).rejects.toThrow('past 100 MB');
  expect(await batchesIn(log)).toHaveLength(1);
});
