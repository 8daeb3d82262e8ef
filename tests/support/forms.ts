import { entryValuesOf, readEntry } from '@/features/gravity/entry-form';
import { readingValuesOf, readReading } from '@/features/gravity/reading-form';

import { aReading, testEnv } from './batches';
import { aDisplay } from './display';

/** Opens the reading sheet, on `reading` or on a new one, and types over what it shows. */
export function fillReading(batch, typed, { reading, display = aDisplay(), takenAt, now } = {}) {
  const env = testEnv(now);
  const original = reading ?? aReading(batch, { takenAt: takenAt ?? env.now() });
  const form = { batch, original, display, env, spareId: env.newId() };
  const draft = readReading({ ...readingValuesOf(form), ...typed }, form);
  return { ...draft, saved: draft.outcome?.edit(batch) };
}

/** The same for the sheet behind "Add note". */
export function fillEntry(batch, typed, { entry, display = aDisplay(), now } = {}) {
  const env = testEnv(now);
  const original = entry ?? { id: env.newId(), batchId: batch.id, takenAt: env.now() };
  const form = { batch, original, display, env, spareIds: [env.newId(), env.newId()] };
  const draft = readEntry({ ...entryValuesOf(form), ...typed }, form);
  return { ...draft, saved: draft.edit?.(batch) };
}
