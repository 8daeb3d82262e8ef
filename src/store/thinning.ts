import type { Day, Moment } from '@/domain/time';

const DAILIES = 7;
const MONTHLIES = 4;
const OTHERS = 10;

function monthlies<Item>(items: Item[], dayOf: (item: Item) => Day | Moment): Item[] {
  const firstOfMonth = new Map(items.map((item) => [dayOf(item).slice(0, 7), item]));
  return [...firstOfMonth.values()].slice(0, MONTHLIES);
}

/**
 * Which daily copies to keep, of those given newest first. It counts copies and not days, so neither
 * a season without brewing nor a wrong clock can empty the list.
 */
export function thinnedByDate<Item>(items: Item[], dayOf: (item: Item) => Day | Moment): Item[] {
  const kept = new Set([...items.slice(0, DAILIES), ...monthlies(items, dayOf)]);
  return items.filter((item) => kept.has(item));
}

interface Candidate {
  takenAt: Moment;
  reason: string;
  batchCount: number;
  isHeld: boolean;
}

/** Which snapshots to keep, of those given newest first. */
export function worthKeeping<Item extends Candidate>(snapshots: Item[]): Item[] {
  const filled = snapshots.filter(({ batchCount }) => batchCount > 0);
  const kept = new Set([
    ...snapshots.filter(({ reason }) => reason === 'daily').slice(0, DAILIES),
    ...snapshots.filter(({ reason, isHeld }) => reason !== 'daily' && !isHeld).slice(0, OTHERS),
    ...monthlies(filled, ({ takenAt }) => takenAt),
  ]);
  return snapshots.filter((snapshot) => snapshot.isHeld || kept.has(snapshot));
}
