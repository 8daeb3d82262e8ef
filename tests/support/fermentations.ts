import { aBatch } from './batches';

const PITCHED = Date.parse('2026-03-02T14:30:00Z');

/** A fermentation from `og` to `fg`, with so many readings spread evenly over so many days. */
export function fermentation(count, { og = 1.05, fg = 1.01, days = 14 } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const progress = count === 1 ? 0 : index / (count - 1);
    const clock = new Date(PITCHED + progress * days * 86_400_000).toISOString().slice(0, 19);
    return {
      takenAt: `${clock}+01:00`,
      sg: Number((fg + (og - fg) * (1 - progress) ** 3).toFixed(3)),
      tempC: Number((18 + 3 * Math.sin(progress * 3)).toFixed(1)),
      role: 'none',
    };
  });
}

/** Like `aBatch`, but quick with thousands of readings. */
export function aLongBatch({ readings, ...fields }) {
  const batch = aBatch({ stage: fields.packaging ? 'packaged' : 'fermenting', ...fields });
  const withIds = readings.map((reading, index) => ({
    id: `${batch.id}r${index}`,
    batchId: batch.id,
    role: 'none',
    ...reading,
  }));
  return { ...batch, readings: withIds };
}
