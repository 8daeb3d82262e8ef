import type { Batch } from '../batch';
import { batchSchema, KINDS, pathOf, type Place, recordsAt } from '../records';
import type { Fields, Kind } from '../records/kind';

import { type Fault, shown } from './fault';
import { type IdRegister, repeatedIdIn } from './id-register';
import { shapeFault } from './shape';

function repeatIn(records: Fields[], field: string): number {
  const seen = new Set<unknown>();
  return records.findIndex(
    ({ [field]: value }) => value !== 'none' && seen.size === seen.add(value).size,
  );
}

function faultAt(place: Place, index: number, field: string, problem: string): Fault {
  return { path: `${pathOf(place, index)}.${field}`, problem };
}

function ruleFault(batch: Batch, place: Place, kind: Kind): Fault | null {
  const records = recordsAt(batch, place);
  for (let index = 0; index < records.length; index++) {
    const record = records[index]!;
    if (record.batchId !== batch.id) {
      const problem = `must be its batch's id, ${JSON.stringify(batch.id)}`;
      return faultAt(place, index, 'batchId', `${problem}, is ${shown(record.batchId)}`);
    }
    const fault = kind.faultIn?.(record);
    if (fault) return faultAt(place, index, fault.field, fault.problem);
  }
  for (const field of records.length > 1 ? [kind.key, kind.marker] : []) {
    const index = field ? repeatIn(records, field) : -1;
    if (!field || index < 0) continue;
    const value = shown(records[index]?.[field]);
    return faultAt(place, index, field, `only one may be ${value}, and this is the second`);
  }
  return null;
}

/** The first thing that keeps a value from being a batch. The store and Restore both go by it. */
export function faultIn(batch: unknown, ids?: IdRegister): Fault | null {
  if (!batchSchema.allows(batch)) return shapeFault(batch);
  let fault = ids ? ids.claim(batch) : repeatedIdIn(batch);
  for (const [place, kind] of KINDS) fault ??= ruleFault(batch, place, kind);
  return fault;
}
