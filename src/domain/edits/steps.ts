import { type Env, type Stage, type Step, type StepKind, stepOf } from '../batch';
import { followOg } from '../ledger';

import type { Edit } from './edit';
import { upsert } from './records';
import { advanced, restaged } from './stage';

export const changeStep =
  (kind: StepKind, change: Omit<Step, 'id' | 'batchId' | 'kind'>, env: Env): Edit =>
  (batch) => {
    const step = stepOf(batch, kind) ?? { id: env.newId(), batchId: batch.id, kind };
    return advanced(followOg({ ...batch, steps: upsert(batch.steps, { ...step, ...change }) }));
  };

/** Unlike clearing a stamp, this also takes back the change of stage that the stamp made. */
export const undoStamp =
  (kind: StepKind, stageBefore: Stage, env: Env): Edit =>
  (batch) =>
    restaged(changeStep(kind, { stampedAt: undefined }, env)(batch), stageBefore);
