// Runs on Node only. Both engines are handed the same logs.
import fc from 'fast-check';

import type { Batch, Reading } from '@/domain/batch';
import { DAY_MS, HOUR_MS } from '@/domain/time';

// The tests' own generator walks the record declaration, so a new field is checked unasked.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { anyBatch } = require('../../tests/support/safety/declared') as {
  anyBatch(id: string): fc.Arbitrary<Batch>;
};

const START = Date.UTC(2026, 2, 2, 20);

const sample = fc.record({
  hoursLater: fc.integer({ min: 0, max: 70 }),
  fall: fc.integer({ min: -3, max: 12 }),
  tenthsC: fc.integer({ min: -20, max: 350 }),
});

/** The generator's few gravities would leave most of the arithmetic untried. */
function fermented(batch: Batch): fc.Arbitrary<Batch> {
  const course = fc.array(sample, { minLength: 2, maxLength: 12 });
  return fc.tuple(fc.integer({ min: 1030, max: 1120 }), course).map(([og, samples]) => {
    let [points, instant] = [og, START];
    const readings = samples.map(({ hoursLater, fall, tenthsC }, index): Reading => {
      points = Math.max(992, points - fall);
      instant += index === 0 ? DAY_MS : hoursLater * HOUR_MS;
      return {
        id: `${batch.id}-readings${index}`,
        batchId: batch.id,
        takenAt: new Date(instant).toISOString().replace('.000Z', index % 3 ? '+05:45' : 'Z'),
        sg: points / 1000,
        tempC: tenthsC / 10,
        role: index === 0 ? 'og' : 'none',
        addition: fall < 0 ? batch.readings.find((one) => one.addition)?.addition : undefined,
      };
    });
    return { ...batch, readings };
  });
}

/** Two logs of the same batches, in copies that differ. */
export function randomLogs(batchCount: number, seed: number): [Batch[], Batch[]] {
  const batches = Array.from({ length: batchCount }, (_, index) =>
    index % 2 ? anyBatch(`batch${index}`) : anyBatch(`batch${index}`).chain(fermented),
  );
  return fc.sample(fc.noBias(fc.tuple(...batches)), { seed, numRuns: 2 }) as [Batch[], Batch[]];
}
