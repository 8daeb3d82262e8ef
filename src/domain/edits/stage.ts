import { type Batch, type Stage, STAGES, stepOf } from '../batch';

import type { Edit } from './edit';

export function laterStage(a: Stage, b: Stage): Stage {
  return STAGES.indexOf(a) >= STAGES.indexOf(b) ? a : b;
}

export function stageFromRecords(batch: Batch): Stage {
  if (batch.packaging) return 'packaged';
  if (batch.readings.length > 0 || stepOf(batch, 'pitch')?.stampedAt) return 'fermenting';
  return batch.steps.some(({ stampedAt }) => stampedAt) ? 'brewing' : 'planned';
}

// Archived is the last stage, so this never leaves it either.
export function advanced(batch: Batch): Batch {
  return { ...batch, stage: laterStage(batch.stage, stageFromRecords(batch)) };
}

export function restaged(batch: Batch, atLeast: Stage = 'planned'): Batch {
  return batch.stage === 'archived' ? batch : advanced({ ...batch, stage: atLeast });
}

export const archive: Edit = (batch) => {
  // A file can call a batch packaged without a docket. A blank one keeps that fact, and so the FG.
  const blank = { batchId: batch.id, container: null, priming: null, packagedAt: null };
  const packaging = batch.packaging ?? (batch.stage === 'packaged' ? blank : batch.packaging);
  return { ...batch, stage: 'archived', packaging };
};

export const unarchive: Edit = (batch) => ({ ...batch, stage: stageFromRecords(batch) });
