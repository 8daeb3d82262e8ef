import { daysBetween } from '@/domain/time';

import type { Snapshot } from './types';

const DAILIES = 7;
const MONTHLIES = 4;
const OTHERS = 10;
const OTHERS_DAYS = 31;

/**
 * Which snapshots to keep, of those given newest first. It counts snapshots and not days, so a
 * season without brewing or a wrong clock cannot empty the list.
 */
export function worthKeeping(snapshots: Snapshot[]): Snapshot[] {
  const [newest] = snapshots;
  if (!newest) return [];
  const dailies = snapshots.filter(({ reason }) => reason === 'daily');
  const others = snapshots.filter(
    ({ reason, takenAt }) =>
      reason !== 'daily' && daysBetween(takenAt, newest.takenAt) <= OTHERS_DAYS,
  );
  const firstOfMonth = new Map(
    snapshots
      .filter(({ batchCount }) => batchCount > 0)
      .map((snapshot) => [snapshot.takenAt.slice(0, 7), snapshot]),
  );
  const kept = new Set([
    ...dailies.slice(0, DAILIES),
    ...others.slice(0, OTHERS),
    ...[...firstOfMonth.values()].slice(0, MONTHLIES),
  ]);
  return snapshots.filter((snapshot) => kept.has(snapshot));
}
