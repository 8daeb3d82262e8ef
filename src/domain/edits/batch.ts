import { type Batch, type Env, type Plan, STEP_KINDS } from '../batch';

import type { Edit } from './edit';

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

export const changePlan =
  (plan: Partial<Plan>): Edit =>
  (batch) => ({ ...batch, ...plan });
