import type { Batch, Tasting } from './batch';
import { daysBetween } from './time';

/** Oldest first, and those of one day in the order of entry. */
export function tastingsOf({ tastings }: Batch): Tasting[] {
  return [...(tastings ?? [])].sort((a, b) => daysBetween(b.tastedOn, a.tastedOn));
}

/** The latest that was given, since a beer changes in the bottle. */
export function ratingOf(batch: Batch): number | null {
  return tastingsOf(batch).findLast(({ rating }) => rating)?.rating ?? null;
}

/** What each tasting said to do differently, oldest first. */
export function lessonsOf(batch: Batch): string[] {
  return tastingsOf(batch).flatMap(({ nextTime }) => nextTime || []);
}
