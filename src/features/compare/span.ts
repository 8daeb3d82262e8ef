import { least } from 'd3-array';

import type { Point } from '@/domain/curve';

const LEAST_GAP_DAYS = 14;

/** The points worth making room for: all but a few that come long after the rest. */
export function mainSpanOf(points: Point[]): Point[] {
  const sorted = [...points].sort((a, b) => a.x - b.x);
  const fewest = Math.max(2, Math.floor(sorted.length * 0.75));
  const end = sorted.findIndex(
    ({ x }, at) => at >= fewest && x > 2 * sorted[at - 1]!.x + LEAST_GAP_DAYS,
  );
  return end < 0 ? sorted : sorted.slice(0, end);
}

export const nearest = (points: Point[], day: number): Point | undefined =>
  least(points, ({ x }) => Math.abs(x - day));
