import type { Batch, Stage } from './batch';
import { type Figures, figuresOf } from './figures';
import { riseBetween } from './gravity';
import { ledgerOf } from './ledger';
import { type Day, daysBetween } from './time';

/** All that a list shows of a batch, so that no list has to read the batches themselves. */
export interface Summary {
  id: string;
  name: string;
  style: string | null;
  stage: Stage;
  figures: Figures;
  /** Days from the first to the last of the equal readings that end the ledger, or 0. */
  steadyDays: number;
  readyOn: Day | null;
  readingCount: number;
}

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

export function summaryOf(batch: Batch): Summary {
  return {
    id: batch.id,
    name: batch.name,
    style: batch.style ?? null,
    stage: batch.stage,
    figures: figuresOf(batch),
    steadyDays: steadyDaysOf(batch),
    readyOn: batch.packaging?.readyOn ?? null,
    readingCount: batch.readings.length,
  };
}
