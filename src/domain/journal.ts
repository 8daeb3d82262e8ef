import { bisector } from 'd3-array';

import type { Batch, Entry, Reading } from './batch';
import { EVENT_NAMES } from './events';
import { dayZeroOf } from './figures';
import { clockOf, type Dated, ledgerOf, placeInTime } from './ledger';
import { dayOf, daysBetween } from './time';

/** `day` is the day of fermentation: null for an undated record, or one from before day 0. */
export type JournalLine = { day: number | null } & (
  | { reading: Reading; previous: Reading | undefined; entry?: undefined }
  | { entry: Entry; reading?: undefined }
);

/** "Dry hop", or what a plain entry mainly holds. */
export function entryTitle({ event, note, ph, tempC }: Entry): string {
  if (event) return EVENT_NAMES[event];
  if (!note && ph != null) return 'pH';
  return !note && tempC != null ? 'Temperature' : 'Note';
}

/** Counts once for each date, since a logger puts a hundred readings on it. */
function dayCounterOf(batch: Batch): (record: Dated) => number | null {
  const zero = dayZeroOf(batch);
  let date = '';
  let count = 0;
  return ({ takenAt }) => {
    if (!zero || !takenAt) return null;
    if (!date || !takenAt.startsWith(date)) {
      date = dayOf(takenAt);
      count = daysBetween(zero, date);
    }
    return count < 0 ? null : count;
  };
}

/** Readings and entries together, oldest first. At one instant, the readings come first. */
export function journalOf(batch: Batch): JournalLine[] {
  const ledger = ledgerOf(batch);
  const dayOfRecord = dayCounterOf(batch);
  const entries = batch.journal ?? [];
  const clock = clockOf(ledger.length > 0 ? batch.readings : entries);
  const placeOf = (record: Dated): number => placeInTime(record, clock);
  const readingsUpTo = bisector(placeOf).right;

  const lines: JournalLine[] = [];
  let next = 0;
  const addReadings = (until: number): void => {
    for (; next < until; next++) {
      const reading = ledger[next]!;
      lines.push({ reading, previous: ledger[next - 1], day: dayOfRecord(reading) });
    }
  };
  const placed = entries.map((entry, order) => ({ entry, order, place: placeOf(entry) }));
  for (const { entry, place } of placed.sort((a, b) => a.place - b.place || a.order - b.order)) {
    addReadings(readingsUpTo(ledger, place, next));
    lines.push({ entry, day: dayOfRecord(entry) });
  }
  addReadings(ledger.length);
  return lines;
}
