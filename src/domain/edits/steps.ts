import { type Env, type Stage, type Step, type StepKind, stepOf } from '../batch';
import { stepUnderWay } from '../countdown';
import { followOg } from '../ledger';
import { instantOf, MINUTE_MS, type Moment } from '../time';

import type { Edit } from './edit';
import { upsert } from './records';
import { advanced, restaged } from './stage';

export const EXTRA_MINUTES = 5;

export const changeStep =
  (kind: StepKind, change: Omit<Step, 'id' | 'batchId' | 'kind'>, env: Env): Edit =>
  (batch) => {
    const old = stepOf(batch, kind) ?? { id: env.newId(), batchId: batch.id, kind };
    const step = { ...old, ...change };
    // Added minutes belong to one countdown, and must not lengthen the next.
    if (!step.stampedAt) delete step.extraMinutes;
    return advanced(followOg({ ...batch, steps: upsert(batch.steps, step) }));
  };

/** Unlike clearing a stamp, this also takes back the change of stage that the stamp made. */
export const undoStamp =
  (kind: StepKind, stageBefore: Stage, env: Env): Edit =>
  (batch) =>
    restaged(changeStep(kind, { stampedAt: undefined }, env)(batch), stageBefore);

/** Five more minutes for a countdown. One that has run out gets them from now. */
export const extendStep =
  (kind: StepKind, env: Env): Edit =>
  (batch) => {
    const underWay = stepUnderWay(batch);
    if (underWay?.kind !== kind || underWay.endsAt === null) return batch;
    const over = Math.max(0, Math.floor((instantOf(env.now()) - underWay.endsAt) / MINUTE_MS));
    const extraMinutes = (stepOf(batch, kind)?.extraMinutes ?? 0) + over + EXTRA_MINUTES;
    return changeStep(kind, { extraMinutes }, env)(batch);
  };

/** Logs when ingredients went in, or with no time takes that back. */
export const markAdded =
  (ids: string[], addedAt: Moment | undefined): Edit =>
  (batch) => ({
    ...batch,
    ingredients: batch.ingredients?.map((old) =>
      ids.includes(old.id) ? { ...old, addedAt } : old,
    ),
  });
