import type { Batch } from './batch';
import { ledgerOf } from './ledger';
import { instantOf } from './time';

/** A card's small curve. Time runs from 0 to 100, and gravity from 0 at its lowest to 100. */
export type Sketch = [time: number, gravity: number][];

const MOST_POINTS = 16;
// So that a ledger that has hardly moved draws nearly flat.
const LEAST_SPAN = 0.01;

/** Null unless the batch is fermenting and has readings from two different times. */
export function sketchOf(batch: Batch): Sketch | null {
  if (batch.stage !== 'fermenting') return null;
  const dated = ledgerOf(batch).filter(({ takenAt }) => takenAt !== null);
  const count = Math.min(dated.length, MOST_POINTS);
  if (count < 2) return null;

  const sample = Array.from({ length: count }, (_, at) => {
    const { takenAt, sg } = dated[Math.round((at * (dated.length - 1)) / (count - 1))]!;
    return { instant: instantOf(takenAt!), sg };
  });
  const start = sample[0]!.instant;
  const length = sample.at(-1)!.instant - start;
  if (length <= 0) return null;
  const gravities = sample.map(({ sg }) => sg);
  const low = Math.min(...gravities);
  const span = Math.max(Math.max(...gravities) - low, LEAST_SPAN);
  let time = 0;
  return sample.map(({ instant, sg }) => {
    // A reading with only a date keeps its place in the ledger, so the line never doubles back.
    time = Math.min(100, Math.max(time, Math.round((100 * (instant - start)) / length)));
    return [time, Math.round((100 * (sg - low)) / span)];
  });
}
