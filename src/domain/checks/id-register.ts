import type { Batch } from '../batch';
import { KINDS, pathOf, recordsAt } from '../records';

import { type Fault, shown } from './fault';

const taken = (path: string, id: unknown): Fault => ({
  path: `${path}.id`,
  problem: `must be unique, but ${shown(id)} is used twice`,
});

/** The ids met so far in a log. Each may be used once among the records of its kind. */
export class IdRegister {
  private readonly batches = new Set<string>();
  private readonly records = KINDS.map(([place]) => ({ place, ids: new Set<unknown>() }));

  /** Notes the batch's ids, and names the first that was already taken. */
  claim(batch: Batch): Fault | null {
    if (this.batches.size === this.batches.add(batch.id).size) return taken('', batch.id);
    for (const { place, ids } of this.records) {
      if (place === 'packaging') continue;
      const records = recordsAt(batch, place);
      const index = records.findIndex(({ id }) => ids.size === ids.add(id).size);
      if (index >= 0) return taken(pathOf(place, index), records[index]?.id);
    }
    return null;
  }
}
