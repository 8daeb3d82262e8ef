import { type Type, type } from 'arktype';

import { batchSchema, KINDS, pathOf } from '../records';
import { isObject } from '../records/kind';

import { type Fault, shown } from './fault';

function valueAt(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce((value, key) => (value as Record<PropertyKey, unknown> | null)?.[key], root);
}

/** Where in the file's own order of fields a path starts. A missing field comes last. */
function placeOf(record: unknown, key: PropertyKey | undefined): number {
  const place = isObject(record) ? Object.keys(record).indexOf(String(key)) : 0;
  return place < 0 ? Infinity : place;
}

function schemaFault(schema: Type, value: unknown): Fault | null {
  const errors = schema(value);
  if (!(errors instanceof type.errors)) return null;
  const first = [...errors].reduce((best, error) =>
    placeOf(value, error.path[0]) < placeOf(value, best.path[0]) ? error : best,
  );
  const expected = first.expected
    .replace(/\s*◦\s*/g, ' ')
    .replace(/, undefined|undefined, /, '')
    .trim();
  return {
    path: [...first.path].map((key) => `.${String(key)}`).join(''),
    problem: `must be ${expected}, is ${shown(valueAt(value, first.path))}`,
  };
}

/** The first field that the schema refuses. Call it only for a value that it does refuse. */
export function shapeFault(batch: unknown): Fault | null {
  if (!isObject(batch)) return { path: '', problem: `must be a batch, is ${shown(batch)}` };
  // A record at a time, as a ledger of a million bad readings would give a million errors at once.
  const lists = KINDS.filter(([place]) => place !== 'packaging' && Array.isArray(batch[place]));
  const bare = { ...batch, ...Object.fromEntries(lists.map(([place]) => [place, []])) };
  const own = schemaFault(batchSchema, bare);
  if (own && placeOf(batch, own.path.split('.')[1]) < placeOf(batch, lists[0]?.[0])) return own;
  for (const [place, { schema }] of lists) {
    const records = batch[place] as unknown[];
    const index = records.findIndex((record) => !schema.allows(record));
    const fault = index >= 0 && schemaFault(schema, records[index]);
    if (fault) return { ...fault, path: pathOf(place, index) + fault.path };
  }
  return own;
}
