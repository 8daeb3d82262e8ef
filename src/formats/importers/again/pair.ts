import type { Batch, Reading } from '@/domain/batch';
import { fgReadingOf, ogReadingOf } from '@/domain/ledger';
import { type Place, recordsAt } from '@/domain/records';
import type { Fields, Kind } from '@/domain/records/kind';
import { dayOf, hasTime } from '@/domain/time';

import { listAt } from '../draft';
import type { Draft, DraftReading } from '../types';

import { identityFieldsOf, secondsOf } from './prints';

/** The reading that a batch's OG or FG comes from, marked or not. */
export const readingFor = (batch: Batch, role: 'og' | 'fg'): Reading | undefined =>
  (role === 'og' ? ogReadingOf : fgReadingOf)(batch);

/** A file may know less of an OG's or FG's time than the log does, or learn its date later. */
function markedTwinOf(known: Batch, { role, sg, takenAt }: DraftReading): Reading | undefined {
  if (role === 'none') return undefined;
  const own = readingFor(known, role);
  if (own?.sg === sg) return own;
  const isOfThatDay = (one: Reading): boolean => !!one.takenAt && dayOf(one.takenAt) === takenAt;
  return known.readings.find((one) => one.sg === sg && isOfThatDay(one));
}

/** For each of a draft's records in one place, the batch's record that is the same one, if any. */
export function twinsOf(known: Batch, draft: Draft, place: Place, kind: Kind): Map<Fields, Fields> {
  const identity = identityFieldsOf(place, kind);
  const twins = new Map<Fields, Fields>();
  const free = new Set(recordsAt(known, place));
  const pairBy = (keyOf: (record: Fields) => string): void => {
    const waiting = new Map<string, Fields[]>();
    for (const record of [...free].reverse()) {
      const key = keyOf(record);
      if (!waiting.get(key)?.push(record)) waiting.set(key, [record]);
    }
    for (const given of free.size > 0 ? listAt(draft, place) : []) {
      const twin = !twins.has(given) && waiting.get(keyOf(given))?.pop();
      if (twin && free.delete(twin)) twins.set(given, twin);
    }
  };
  const onClock = (isInstant: boolean) => (record: Fields) => {
    const when = record.takenAt as string | null | undefined;
    const time =
      when && hasTime(when)
        ? secondsOf(when, isInstant) + (isInstant ? '' : when.replace(/[^Z]/g, ''))
        : when;
    return `${time} ${identity.map((key) => record[key] ?? '').join(' ')}`;
  };

  // The same text can go in twice, so those that agree in when pair off first.
  if (place === 'ingredients')
    pairBy(({ text, use, minutesLeft, day }) => [text, use, minutesLeft, day].join());
  // A file without offsets reads the same on the wall after the phone has travelled.
  if (!draft.provenance.hasInstants && !draft.provenance.isOurs) pairBy(onClock(false));
  pairBy(onClock(true));
  for (const given of place === 'readings' ? draft.readings : []) {
    const twin = !twins.has(given) && markedTwinOf(known, given);
    if (twin && free.delete(twin)) twins.set(given, twin);
  }
  return twins;
}
