import type { Reading } from '@/domain/batch';
import { ledgerOf } from '@/domain/ledger';
import { DAY_MS, hasTime, HOUR_MS, instantOf } from '@/domain/time';

import type { DraftReading } from '../types';

// In gravity points. No yeast is quicker than this, and no instrument further off.
const WORST_ERROR = 8;
const FASTEST_FALL_AN_HOUR = 2;

export const inTimeOrder = (readings: DraftReading[]): DraftReading[] =>
  ledgerOf({ readings: readings as Reading[] });

/** In gravity points, below zero for a fall. */
export const riseFrom = (earlier: DraftReading, later: DraftReading): number =>
  Math.round((later.sg - earlier.sg) * 1000);

export const isBeyondError = (points: number): boolean => Math.abs(points) > WORST_ERROR;

/** In milliseconds. Undated readings are taken to be far apart. */
export function gapBetween(
  { takenAt: one }: DraftReading,
  { takenAt: other }: DraftReading,
): number {
  return one && other ? Math.abs(instantOf(other) - instantOf(one)) : Infinity;
}

/** Whether two neighbours differ by more than fermentation could manage between them. */
export function isSudden(one: DraftReading, other: DraftReading): boolean {
  const points = Math.abs(riseFrom(one, other));
  if (points <= WORST_ERROR) return false;
  const areTimed = hasTime(one.takenAt ?? '') && hasTime(other.takenAt ?? '');
  const longest = gapBetween(one, other) + (areTimed ? 0 : DAY_MS);
  return points > WORST_ERROR + (FASTEST_FALL_AN_HOUR * longest) / HOUR_MS;
}

/** "1.044 in row 4", or "1.044 on 2024-03-25". */
export function readingInFile({ sg, row, takenAt }: DraftReading): string {
  const where = row ? ` in row ${row}` : takenAt ? ` on ${takenAt.slice(0, 10)}` : '';
  return sg.toFixed(3) + where;
}
