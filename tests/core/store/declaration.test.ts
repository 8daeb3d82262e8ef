import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { changeOf } from '@/domain/changes';
import { faultIn } from '@/domain/checks';
import { mergeBatch } from '@/domain/merge';
import { describeConflict } from '@/domain/merge/wording';
import { BATCH_KIND, keyOf, KINDS, recordsAt, withRecordsAt } from '@/domain/records';
import { isValue } from '@/domain/records/kind';
import { upgraded } from '@/formats/backup/versions/upgrade';

import { exportedText, readBackup } from '../../support/backups';
import { aDisplay } from '../../support/display';
import { anyBatch, everyField } from '../../support/safety/declared';
import { testLog } from '../../support/sqlite';

const display = aDisplay();
const plain = (batch) => ({
  ...batch,
  // Brix would be worked out anew by every merge.
  readings: batch.readings.map((reading) => ({ ...reading, refractometer: null })),
});
const full = everyField('full');
const [one, other] = [0, 1].map((turn) => plain(everyField('full', turn)));

const FIELDS = [[null, BATCH_KIND], ...KINDS].flatMap(([place, kind]) =>
  Object.entries(kind.fields).map(([key, field]) => ({
    place,
    kind,
    key,
    field,
    name: `${place ?? 'batch'}.${key}`,
  })),
);
const ENTERED = FIELDS.filter(({ kind, key, field }) => isValue(field) && key !== kind.key);
const recordIn = (batch, place) => (place ? recordsAt(batch, place)[0] : batch);

const isSet = ({ place, key }) => recordIn(full, place)[key] != null;

function withField(batch, { place, key }, value) {
  const record = { ...recordIn(batch, place), [key]: value };
  return place ? withRecordsAt(batch, place, [record]) : record;
}

test('a batch with every declared field goes through the store, a backup and a snapshot', async () => {
  // A reminder goes by a day or by a date, never both.
  expect(FIELDS.filter((entry) => !isSet(entry)).map(({ name }) => name)).toEqual([
    'batch.deletedAt',
    'reminders.dueOn',
  ]);

  const fresh = await testLog();
  await fresh.restore(await readBackup(await exportedText(await testLog([full]))), 'keepPhones');
  expect((await fresh.readAll()).batches).toStrictEqual([full]);
  const { id } = await fresh.restore({ batches: [], settings: {} }, 'replace');
  await fresh.goBack(id);
  expect((await fresh.readAll()).batches).toStrictEqual([full]);
});

test.each(KINDS.map(([place]) => place))('a merge keeps the %s that only one side has', (place) => {
  const without = withRecordsAt(one, place, []);
  for (const winner of ['phone', 'file']) {
    expect(mergeBatch(one, without, winner)).toEqual({ batch: one, conflicts: [] });
    expect(mergeBatch(without, one, winner)).toEqual({ batch: one, conflicts: [] });
  }
});

test('a merge asks about each entered field that differs, and about none that one side lacks', () => {
  for (const entry of ENTERED) {
    const { place, kind, key } = entry;
    const values = { phone: recordIn(one, place)[key], file: recordIn(other, place)[key] };
    if (key === kind.marker) Object.assign(values, { phone: 'og', file: 'fg' });
    const [phone, file] = [values.phone, values.file].map((value) => withField(one, entry, value));
    if (faultIn(file) || values.phone === values.file) continue;
    for (const winner of ['phone', 'file']) {
      const { batch, conflicts } = mergeBatch(phone, file, winner);
      expect([entry.name, recordIn(batch, place)[key]]).toEqual([entry.name, values[winner]]);
      expect(conflicts.map(({ field }) => field)).toEqual([key]);
      expect(describeConflict(conflicts[0], display).subject).toContain(entry.field.label);
      expect(mergeBatch(withField(phone, entry, null), phone, winner)).toEqual({
        batch: phone,
        conflicts: [],
      });
    }
    expect([entry.name, changeOf(phone, file).loses]).toEqual([entry.name, true]);
  }
});

test('the migration guard stops a step that drops any field, or any kind of record', () => {
  const losses = [
    ...FIELDS.filter(isSet).map((entry) => (old) => withField(old, entry, undefined)),
    ...KINDS.map(
      ([place]) =>
        (old) =>
          withRecordsAt(old, place, []),
    ),
  ];
  for (const batch of losses) {
    expect(() => upgraded(full, [{ accepts: () => true, batch }])).toThrow('would have lost it');
  }
});

test('the backup’s manual names each field in the row of its kind', () => {
  const rows = readFileSync('docs/backup-format.md', 'utf8').split('\n');
  for (const [place, { fields }] of [['Batch', BATCH_KIND], ...KINDS]) {
    const row = rows.find((line) => line.replace(/`/g, '').startsWith(`| ${place} `));
    expect(Object.keys(fields).filter((key) => !row.includes(`\`${key}\``))).toEqual([]);
  }
});

test('search finds each field of free text', async () => {
  const texts = FIELDS.filter(({ field }) => field.isText && !field.names);
  const batches = texts.map((entry, at) =>
    withField(everyField(`b${at}`), entry, `a Nëedle${at}x`),
  );
  const log = await testLog(batches);
  for (const at of texts.keys()) {
    const found = await log.list(
      { stage: 'all', sort: 'name', search: `needle${at}x` },
      { offset: 0, limit: 9 },
    );
    expect(found.map(({ id }) => id)).toEqual([`b${at}`]);
  }
  expect(texts.length).toBeGreaterThan(10);
});

test('any two copies merge into a valid batch with every record of both, and a second merge changes nothing', () => {
  const copy = anyBatch('any').map(plain);
  const property = fc.property(
    copy,
    copy,
    fc.constantFrom('phone', 'file'),
    (phone, file, winner) => {
      const { batch } = mergeBatch(phone, file, winner);
      expect(faultIn(batch)).toBeNull();
      for (const [place, kind] of KINDS) {
        const keysIn = (side) => recordsAt(side, place).map((record) => keyOf(kind, record));
        expect(new Set(keysIn(batch))).toEqual(new Set([...keysIn(phone), ...keysIn(file)]));
      }
      expect(changeOf(batch, mergeBatch(batch, file, winner).batch)).toBeNull();
    },
  );
  fc.assert(property, { seed: 11, numRuns: 300 });
});
