import { KINDS, pathOf } from '../records';
import type { Fields } from '../records/kind';

import { type Fault, shown } from './fault';

const taken = (path: string, id: unknown): Fault => ({
  path: `${path}.id`,
  problem: `must be unique, but ${shown(id)} is used twice`,
});

const FEW = 64;

/** The first id that one batch uses twice. */
export function repeatedIdIn(batch: Fields): Fault | null {
  // A few ids are compared in less time than they are hashed.
  const isPlainlySound = KINDS.every(([place]) => {
    const records = batch[place] as Fields[] | null | undefined;
    if (!Array.isArray(records)) return true;
    const ids = records.map(({ id }) => id);
    return ids.length <= FEW && ids.every((id, at) => !ids.includes(id, at + 1));
  });
  return isPlainlySound ? null : new IdRegister().claim(batch);
}

/** The ids met so far in a log. Each may be used once among the records of its kind. */
export class IdRegister {
  private readonly batches = new Set<unknown>();
  private readonly records = KINDS.map(([place]) => ({ place, ids: new Set<unknown>() }));

  /** Notes the batch's ids, and names the first that was already taken. */
  claim(batch: Fields): Fault | null {
    if (this.batches.size === this.batches.add(batch.id).size) return taken('', batch.id);
    for (const { place, ids } of this.records) {
      const records = batch[place] as Fields[] | null | undefined;
      if (!Array.isArray(records)) continue;
      for (let index = 0; index < records.length; index++) {
        const { id } = records[index]!;
        if (ids.size === ids.add(id).size) return taken(pathOf(place, index), id);
      }
    }
    return null;
  }
}
