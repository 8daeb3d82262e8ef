import { type Batch, stepOf } from './batch';
import { type Dated, isBeforeStamp, ledgerOf } from './ledger';
import {
  addDays,
  DAY_MS,
  hasTime,
  instantOf,
  MINUTE_MS,
  type Moment,
  offsetOf,
  withWallClock,
} from './time';

// Where in time a record goes when the brewer has not said exactly.

const SECOND_MS = 1000;

const isOverADayOld = (when: Dated['takenAt'] | undefined, now: Moment): boolean =>
  !!when && instantOf(now) - instantOf(when) > DAY_MS;

/** Whether an OG that is entered now must have been taken some time ago. */
export function isLateForOg(batch: Batch, now: Moment): boolean {
  return (
    isOverADayOld(stepOf(batch, 'pitch')?.stampedAt, now) ||
    isOverADayOld(ledgerOf(batch)[0]?.takenAt, now) ||
    batch.readings.some(({ role }) => role === 'fg')
  );
}

function minuteBefore(when: Moment): Moment {
  if (!hasTime(when)) return withWallClock(null, `${addDays(when, -1)}T23:59`);
  const clock = new Date(instantOf(`${when.slice(0, 16)}Z`) - MINUTE_MS).toISOString();
  return `${clock.slice(0, 19)}${offsetOf(when)}`;
}

/** The pitch, else just before the first reading. A pitch stamped after the FG is no guide. */
export function lateOgTimeOf(batch: Batch): Moment | null {
  const pitchedAt = stepOf(batch, 'pitch')?.stampedAt;
  const fgAt = batch.readings.find(({ role }) => role === 'fg')?.takenAt;
  if (pitchedAt && !(fgAt && instantOf(fgAt) <= instantOf(pitchedAt))) return pitchedAt;
  const first = ledgerOf(batch)[0]?.takenAt;
  return first ? minuteBefore(first) : null;
}

/** Whether a sample taken then can have come from the kettle. */
export function isBeforeChill(batch: Batch, record: Dated): boolean {
  const cooledAt = stepOf(batch, 'chill')?.stampedAt ?? stepOf(batch, 'pitch')?.stampedAt;
  if (cooledAt) return isBeforeStamp(record, cooledAt);
  const first = ledgerOf(batch)[0];
  return !first || !record.takenAt || !isOverADayOld(first.takenAt, record.takenAt);
}

/**
 * A typed time has no seconds. This gives it those that put the record after every other one that
 * shows the same minute.
 */
export function lastInItsMinute(
  typed: Moment,
  batch: Batch,
  own: { place: 'readings' | 'journal'; id: string },
): Moment {
  const start = instantOf(typed);
  let late = 0;
  // At one instant readings come before entries, and each keep their entry order.
  let winsTies = true;
  for (const place of ['readings', 'journal'] as const) {
    for (const { id, takenAt } of batch[place] ?? []) {
      if (id === own.id) winsTies = false;
      if (id === own.id || !takenAt || !hasTime(takenAt)) continue;
      const since = instantOf(takenAt) - start;
      if (since >= 0 && since < MINUTE_MS) late = Math.max(late, winsTies ? since : since + 1);
    }
    if (place === own.place) winsTies = false;
  }
  const second = Math.ceil(late / SECOND_MS);
  const withFraction = (Math.min(late, MINUTE_MS - 1) / SECOND_MS).toFixed(3);
  const seconds = second < 60 ? String(second).padStart(2, '0') : withFraction;
  return `${typed.slice(0, 17)}${seconds}${offsetOf(typed)}`;
}
