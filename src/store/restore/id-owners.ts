import type { Batch } from '@/domain/batch';
import { KINDS, LINKS, type Place, recordsAt, withRecordsAt } from '@/domain/records';
import type { Fields } from '@/domain/records/kind';

/** The same each time, so that a second merge finds the record. */
const aliasOf = (batch: Batch, id: unknown): string =>
  `${batch.id.slice(-31)}-${String(id).slice(-32)}`;

function withAliases(batch: Batch, place: Place, field: string, ids: Set<unknown>): Batch {
  const records = recordsAt(batch, place);
  if (records.length === 0) return batch;
  const renamed = records.map((record) =>
    ids.has(record[field]) ? { ...record, [field]: aliasOf(batch, record[field]) } : record,
  );
  return withRecordsAt(batch, place, renamed);
}

/** Which batch of the log has each id that the file uses. */
export class IdOwners {
  private readonly batches = new Set<string>();
  private readonly places = KINDS.filter(([place]) => place !== 'packaging').map(([place]) => ({
    place,
    ownerOf: new Map<unknown, string | null>(),
  }));

  /** Call it for the file's batches first. */
  lookFor(given: Batch): void {
    for (const { place, ownerOf } of this.places) {
      for (const { id } of recordsAt(given, place)) ownerOf.set(id, null);
    }
  }

  /** Whether a stored batch, which need not be sound, has any of the ids looked for. */
  isSought(stored: Fields): boolean {
    return this.places.some(({ place, ownerOf }) => {
      const records = stored[place];
      return Array.isArray(records) && records.some((record?: Fields) => ownerOf.has(record?.id));
    });
  }

  note(batch: Batch): void {
    this.batches.add(batch.id);
    for (const { place, ownerOf } of this.places) {
      for (const { id } of recordsAt(batch, place)) ownerOf.set(id, batch.id);
    }
  }

  /** The batch, with an alias for each id that another batch has, or had at an earlier merge. */
  fitted(given: Batch): Batch {
    const isInLog = this.batches.has(given.id);
    let batch = given;
    for (const { place, ownerOf } of this.places) {
      if (ownerOf.size === 0) continue;
      const taken = new Set<unknown>();
      for (const { id } of recordsAt(given, place)) {
        const owner = ownerOf.get(id);
        const hasAlias = !owner && isInLog && ownerOf.get(aliasOf(given, id)) === given.id;
        if (hasAlias || (owner && owner !== given.id)) taken.add(id);
      }
      if (taken.size === 0) continue;
      batch = withAliases(batch, place, 'id', taken);
      for (const { from, field, to } of LINKS) {
        if (to === place) batch = withAliases(batch, from, field, taken);
      }
    }
    return batch;
  }
}
