import type { Display } from '@/domain/display';

import type { Doubt } from './types';

/** "OG 1.046", "1.000 in row 3", or "1.000 on 7 Mar 2024 and 11 more". */
export function doubtText({ readings }: Doubt, display: Display): string {
  const { role, row, takenAt, ...gravity } = readings[0]!;
  const value = display.gravity(gravity);
  if (role !== 'none') return `${role.toUpperCase()} ${value}`;
  const where = row ? ` in row ${row}` : takenAt ? ` on ${display.day(takenAt)}` : '';
  return value + where + (readings.length > 1 ? ` and ${readings.length - 1} more` : '');
}
