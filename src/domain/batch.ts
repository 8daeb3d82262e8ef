import type { batchSchema } from './schema';

export const STAGES = ['planned', 'brewing', 'fermenting', 'packaged', 'archived'] as const;
export const METHODS = ['extract', 'partial', 'allgrain'] as const;
export const STEP_KINDS = ['mash', 'sparge', 'boil', 'chill', 'pitch', 'clean'] as const;
export const CONTAINERS = ['bottles', 'keg', 'cans', 'other'] as const;
export const PRIMINGS = ['sugar', 'co2', 'none'] as const;
export const ROLES = ['none', 'og', 'fg'] as const;

export const NAME_LIMIT = 80;
export const NOTE_LIMIT = 10_000;
export const TOP_RATING = 5;

export type Stage = (typeof STAGES)[number];
export type Method = (typeof METHODS)[number];
export type StepKind = (typeof STEP_KINDS)[number];
export type Container = (typeof CONTAINERS)[number];
export type Priming = (typeof PRIMINGS)[number];
export type Role = (typeof ROLES)[number];

/** A batch with all its records, in the same shape in memory, the database and a backup. */
export type Batch = typeof batchSchema.infer;
export type Step = Batch['steps'][number];
export type Reading = Batch['readings'][number];
export type Packaging = NonNullable<Batch['packaging']>;
export type Tasting = NonNullable<Batch['tastings']>[number];

/** What the New batch sheet takes, and Brew again copies. */
export type Plan = Pick<
  Batch,
  'name' | 'style' | 'method' | 'volumeL' | 'volumeTyped' | 'targetOg' | 'targetOgTyped' | 'notes'
>;

/** The time and new ids, handed in so that the rules run anywhere. */
export interface Env {
  now(): string;
  newId(): string;
}

export function stepOf(batch: Batch, kind: StepKind): Step | undefined {
  return batch.steps.find((step) => step.kind === kind);
}

export function readingCountOf(batches: Batch[]): number {
  return batches.reduce((sum, { readings }) => sum + readings.length, 0);
}

/** Counts an emoji as one character, as a person would. */
export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);
}

export function planOf(batch: Batch): Plan {
  const { name, style, method, volumeL, volumeTyped, targetOg, targetOgTyped, notes } = batch;
  return { name, style, method, volumeL, volumeTyped, targetOg, targetOgTyped, notes };
}
