// Batches made from the record declaration alone, so that a new field or kind is in them unasked.
import fc from 'fast-check';

import { faultIn } from '@/domain/checks';
import { BATCH_KIND, KINDS, withRecordsAt } from '@/domain/records';

// A field takes those of these that its schema allows, in this order.
const POOL = [
  ...['Kölsch 🍺, "crisp"', '=1+1\n<b>[second]</b> \\ line', '12.0', '5', '#E9A126', '#3B1E0E'],
  ...['2026-03-02T20:40:00+01:00', '2026-03-09T23:30:00-08:00', '2026-03-05T00:15:00Z'],
  ...['2026-03-14', '2026-03-28'],
  ...[12, 14, 3, 4, 1.05, 1.012],
];

function valuesOf(schema) {
  const branches = schema.exclude('null | undefined').distribute((branch) => branch);
  return branches.flatMap((branch) => {
    if ('unit' in branch.json) return [branch.json.unit];
    if (branch.extends('unknown[]')) {
      const items = valuesOf(branch.get(0));
      return [items.slice(0, 1), items.slice(1, 3)];
    }
    if (branch.extends('object'))
      return [0, 1].map((turn) => recordOf(branch, (values) => values[turn % values.length]));
    const allowed = POOL.filter((value) => branch.allows(value));
    if (allowed.length === 0) throw new Error(`Add a value to the pool for ${branch.expression}`);
    return allowed;
  });
}

const choices = new Map();

/** `choose` picks each field's value, or leaves an optional one out by giving undefined. */
function recordOf(schema, choose) {
  if (!choices.has(schema)) {
    const fields = schema.props.map(({ key, kind, value }) => [key, valuesOf(value), kind]);
    choices.set(schema, fields);
  }
  const entries = choices
    .get(schema)
    .map(([key, values, kind]) => [key, choose(values, kind === 'optional')]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** Leaves out what would break a rule between fields or records. */
function lawful(kind, records) {
  const seen = new Set();
  const isFirst = (field, value) => seen.size < seen.add(`${field} ${value}`).size;
  return records
    .filter((record) => !kind.key || isFirst(kind.key, record[kind.key]))
    .map((record) => {
      const { marker } = kind;
      const fault = kind.faultIn?.(record);
      const isRepeat = marker && !isFirst(marker, record[marker]);
      return {
        ...record,
        ...(isRepeat && { [marker]: 'none' }),
        ...(fault && { [fault.field]: null }),
      };
    });
}

function batchOf(id, countOf, choose) {
  let batch = { ...recordOf(BATCH_KIND.schema, choose), id, deletedAt: null };
  for (const [place, kind] of KINDS) {
    const records = Array.from({ length: countOf() }, (_, index) => {
      const record = recordOf(kind.schema, choose);
      const mark = kind.key
        ? [...record[kind.key]].reduce((sum, letter) => sum + letter.codePointAt(0), 0)
        : index;
      return { ...record, ...('id' in record && { id: `${id}-${place}${mark}` }), batchId: id };
    });
    batch = withRecordsAt(batch, place, lawful(kind, records));
  }
  const fault = faultIn(batch);
  if (fault) throw new Error(`The declared batch is not valid: ${fault.path} ${fault.problem}`);
  return batch;
}

/** One record of every kind, with every field set. Turns 0 and 1 differ in each field that can. */
export function everyField(id, turn = 0) {
  return batchOf(
    id,
    () => 1,
    (values) => values[turn % values.length],
  );
}

/** A valid batch with any of the fields. Two with one id are copies of each other that differ. */
export function anyBatch(id) {
  return fc.infiniteStream(fc.noBias(fc.nat(1000))).map((stream) => {
    const below = (limit) => stream.next().value % limit;
    const choose = (values, isOptional) =>
      isOptional && below(2) ? undefined : values[below(values.length)];
    return batchOf(id, () => below(4), choose);
  });
}
