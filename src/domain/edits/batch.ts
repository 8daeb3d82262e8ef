import { type Batch, type Env, type Ingredient, type Plan, STEP_KINDS } from '../batch';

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

/** A new line, or a stored one's id with whatever has changed in it. */
export type IngredientChange = Partial<Omit<Ingredient, 'batchId'>>;

/** Makes these lines the batch's list. A stored one keeps what is not given, such as when it was added. */
export const changeIngredients =
  (lines: IngredientChange[], env: Env): Edit =>
  (batch) => ({
    ...batch,
    ingredients: lines.map((line) => ({
      text: '',
      ...batch.ingredients?.find(({ id }) => id === line.id),
      ...line,
      id: line.id ?? env.newId(),
      batchId: batch.id,
    })),
  });
