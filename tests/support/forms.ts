import { readingValuesOf, readReading } from '@/features/gravity/reading-form';

import { aReading, testEnv } from './batches';
import { aDisplay } from './display';

/** Opens the reading sheet, on `reading` or on a new one, and types over what it shows. */
export function fillReading(batch, typed, { reading, display = aDisplay(), takenAt } = {}) {
  const env = testEnv();
  const original = reading ?? aReading(batch, { takenAt: takenAt ?? env.now() });
  const form = { batch, original, display, now: env.now, spareId: env.newId() };
  const draft = readReading({ ...readingValuesOf(form), ...typed }, form);
  return { ...draft, saved: draft.outcome?.edit(batch) };
}
