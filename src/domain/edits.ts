import {
  type Batch,
  type Env,
  type Packaging,
  type Plan,
  type Reading,
  type Stage,
  STAGES,
  type Step,
  STEP_KINDS,
  type StepKind,
  stepOf,
  type Tasting,
} from './batch';
import { followOg } from './ledger';

/** Turns a batch into the next batch, without changing it in place. */
export type Edit = (batch: Batch) => Batch;

/** How long a stamp, a delete or an import can be undone. */
export const UNDO_MS = 10_000;

export function newBatch(plan: Plan, env: Env): Batch {
  const id = env.newId();
  const now = env.now();
  return {
    id,
    ...plan,
    stage: 'planned',
    createdAt: now,
    updatedAt: now,
    steps: STEP_KINDS.map((kind) => ({ id: env.newId(), batchId: id, kind })),
    readings: [],
    packaging: null,
  };
}

export function laterStage(a: Stage, b: Stage): Stage {
  return STAGES.indexOf(a) >= STAGES.indexOf(b) ? a : b;
}

export function stageFromRecords(batch: Batch): Stage {
  if (batch.packaging) return 'packaged';
  if (batch.readings.length > 0 || stepOf(batch, 'pitch')?.stampedAt) return 'fermenting';
  return batch.steps.some(({ stampedAt }) => stampedAt) ? 'brewing' : 'planned';
}

// Archived is the last stage, so this never leaves it either.
function advanced(batch: Batch): Batch {
  return { ...batch, stage: laterStage(batch.stage, stageFromRecords(batch)) };
}

function restaged(batch: Batch, atLeast: Stage = 'planned'): Batch {
  return batch.stage === 'archived' ? batch : advanced({ ...batch, stage: atLeast });
}

function upsert<T extends { id: string }>(items: T[], item: T): T[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((old) => (old.id === item.id ? item : old))
    : [...items, item];
}

export const changePlan =
  (plan: Partial<Plan>): Edit =>
  (batch) => ({ ...batch, ...plan });

export const archive: Edit = (batch) => {
  // A file can call a batch packaged without a docket. A blank one keeps that fact, and so the FG.
  const blank = { batchId: batch.id, container: null, priming: null, packagedAt: null };
  const packaging = batch.packaging ?? (batch.stage === 'packaged' ? blank : batch.packaging);
  return { ...batch, stage: 'archived', packaging };
};

export const unarchive: Edit = (batch) => ({ ...batch, stage: stageFromRecords(batch) });

export const changeStep =
  (kind: StepKind, change: Pick<Step, 'stampedAt' | 'note'>, env: Env): Edit =>
  (batch) => {
    const step = stepOf(batch, kind) ?? { id: env.newId(), batchId: batch.id, kind };
    return advanced(followOg({ ...batch, steps: upsert(batch.steps, { ...step, ...change }) }));
  };

/** Unlike clearing a stamp, this also takes back the change of stage that the stamp made. */
export const undoStamp =
  (kind: StepKind, stageBefore: Stage, env: Env): Edit =>
  (batch) =>
    restaged(changeStep(kind, { stampedAt: undefined }, env)(batch), stageBefore);

/** Adds the reading, or replaces the one with its id. Its marker leaves any other reading. */
export const saveReading =
  (reading: Reading): Edit =>
  (batch) => {
    const unmarked = batch.readings.map((other): Reading =>
      other.role !== 'none' && other.role === reading.role ? { ...other, role: 'none' } : other,
    );
    return advanced(followOg({ ...batch, readings: upsert(unmarked, reading) }));
  };

export const deleteReading =
  (id: string): Edit =>
  (batch) =>
    followOg({ ...batch, readings: batch.readings.filter((reading) => reading.id !== id) });

/** Puts a deleted reading back at its place in entry order. A marker set since then stays. */
export const undeleteReading =
  (reading: Reading, entry: number): Edit =>
  (batch) => {
    const readings = batch.readings.filter(({ id }) => id !== reading.id);
    const isMarkerTaken = readings.some(({ role }) => role === reading.role);
    readings.splice(entry, 0, isMarkerTaken ? { ...reading, role: 'none' } : reading);
    return followOg({ ...batch, readings });
  };

export const savePackaging =
  (packaging: Packaging): Edit =>
  (batch) =>
    advanced({ ...batch, packaging });

export const removePackaging: Edit = (batch) => restaged({ ...batch, packaging: null });

export const saveTasting =
  (tasting: Tasting): Edit =>
  (batch) => ({ ...batch, tastings: upsert(batch.tastings ?? [], tasting) });

export const deleteTasting =
  (id: string): Edit =>
  (batch) => ({ ...batch, tastings: batch.tastings?.filter((tasting) => tasting.id !== id) });
