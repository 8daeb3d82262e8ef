import type { Place, RecordAt } from '../records';

import type { Edit } from './edit';

/** A place whose records have no rule of their own for saving. */
type PlainList = Exclude<Place, 'packaging' | 'steps' | 'readings'>;

export function upsert<T extends { id: string }>(items: T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((old) => (old.id === item.id ? item : old))
    : [...items, item];
}

/** Adds the record, or replaces the one with its id. */
export const saveRecord =
  <At extends PlainList>(place: At, record: RecordAt<At> & { id: string }): Edit =>
  (batch) => ({ ...batch, [place]: upsert<{ id: string }>(batch[place] ?? [], record) });

export const deleteRecord =
  (place: PlainList, id: string): Edit =>
  (batch) => ({ ...batch, [place]: batch[place]?.filter((record) => record.id !== id) });
