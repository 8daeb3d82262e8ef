import type { batchSchema } from './records';
import type { StepKind } from './terms';

export * from './terms';

/** A batch with all its records, in the same shape in memory, the database and a backup. */
export type Batch = typeof batchSchema.infer;
export type Step = Batch['steps'][number];
export type Reading = Batch['readings'][number];
export type Packaging = NonNullable<Batch['packaging']>;
export type Tasting = NonNullable<Batch['tastings']>[number];
/** A line of the journal: something that happened, with no gravity. */
export type Entry = NonNullable<Batch['journal']>[number];
export type Ingredient = NonNullable<Batch['ingredients']>[number];
export type Reminder = NonNullable<Batch['reminders']>[number];

const PLAN_FIELDS = [
  'name',
  'style',
  'drink',
  'method',
  'colour',
  'yeast',
  'fermenter',
  'volumeL',
  'volumeTyped',
  'targetOg',
  'targetOgTyped',
  'mashMinutes',
  'boilMinutes',
  'notes',
] as const;

/** What the New batch sheet takes, and Brew again copies. */
export type Plan = Pick<Batch, (typeof PLAN_FIELDS)[number]>;

/** The time and new ids, handed in so that the rules run anywhere. */
export interface Env {
  now(): string;
  newId(): string;
}

export function stepOf(batch: Batch, kind: StepKind): Step | undefined {
  return batch.steps.find((step) => step.kind === kind);
}

export function planOf(batch: Batch): Plan {
  return Object.fromEntries(PLAN_FIELDS.map((field) => [field, batch[field]])) as Plan;
}
