import type { Batch } from './batch';
import { riseBetween } from './gravity';
import { ledgerOf } from './ledger';
import { daysBetween } from './time';

// Two readings either side of one midnight can be minutes apart.
const LEAST_STEADY_DAYS = 2;

export function steadyDaysOf(batch: Batch): number {
  const ledger = ledgerOf(batch);
  const latest = ledger.at(-1);
  let since = latest?.takenAt;
  for (let index = ledger.length - 2; latest && index >= 0; index--) {
    if (riseBetween(ledger[index]!, latest) !== 0) break;
    since = ledger[index]!.takenAt ?? since;
  }
  const days = since && latest?.takenAt ? daysBetween(since, latest.takenAt) : 0;
  return days >= LEAST_STEADY_DAYS ? days : 0;
}
