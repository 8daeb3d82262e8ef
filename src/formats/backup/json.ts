import type { Batch } from '@/domain/batch';

// Batches are never changed in place, so the text that one was read from stays true of it.
const sources = new WeakMap<Batch, string>();

/** Spares a restore from writing the batch out again. Indented text would only bloat the log. */
export function noteSource(batch: Batch, json: string): void {
  if (!json.includes('\n')) sources.set(batch, json);
}

export function jsonOf(batch: Batch): string {
  return sources.get(batch) ?? JSON.stringify(batch);
}
