import { changeStep, newBatch, saveReading } from '@/domain/edits';

let ids = 0;

/** A clock that a test can set, and ids that never repeat. */
export function testEnv(now = '2026-03-20T12:00:00+01:00') {
  const env = {
    time: now,
    now: () => env.time,
    newId: () => `id${String(++ids).padStart(19, '0')}`,
  };
  return env;
}

export function aReading(batch, fields) {
  const takenAt = '2026-03-02T12:00:00+01:00';
  return { id: testEnv().newId(), batchId: batch.id, takenAt, role: 'none', ...fields };
}

/** Builds a batch through the real edits. `stamps` maps a step's kind to its time. */
export function aBatch({ readings = [], stamps = {}, packaging, ...fields } = {}) {
  const env = testEnv();
  let batch = newBatch({ name: 'Kitchen Pale', method: 'allgrain' }, env);
  for (const [kind, stampedAt] of Object.entries(stamps)) {
    batch = changeStep(kind, { stampedAt }, env)(batch);
  }
  for (const reading of readings) batch = saveReading(aReading(batch, reading))(batch);
  if (packaging) {
    const docket = { batchId: batch.id, container: 'bottles', priming: 'none', ...packaging };
    batch = { ...batch, stage: 'packaged', packaging: docket };
  }
  return { ...batch, ...fields };
}
