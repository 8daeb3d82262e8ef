import type { Point } from '@/domain/curve';
import type { Display } from '@/domain/display';
import { symbolOf } from '@/domain/units';

const MOST_SPOKEN = 6;

export const gravityTitle = ({ settings }: Display): string =>
  `Gravity, ${symbolOf(settings.gravityUnit)}`;

/** A line in words: "1.050 on day 0, 1.030 on day 3". A long one gives its ends and a sample. */
export function spokenGravity(points: Point[], { settings, number }: Display): string {
  const count = Math.min(points.length, MOST_SPOKEN);
  const step = (points.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }, (_, index) => {
    const { x, y } = points[Math.round(index * step)]!;
    const value = settings.gravityUnit === 'SG' ? number(y.toFixed(3)) : `${number(y)} °P`;
    return `${value} on day ${Math.round(x)}`;
  }).join(', ');
}
