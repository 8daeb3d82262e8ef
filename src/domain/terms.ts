export const INSTRUMENTS = ['hydrometer', 'refractometer'] as const;
export const STAGES = ['planned', 'brewing', 'fermenting', 'packaged', 'archived'] as const;
export const METHODS = ['extract', 'partial', 'allgrain'] as const;
export const STEP_KINDS = ['mash', 'sparge', 'boil', 'chill', 'pitch', 'clean'] as const;
export const CONTAINERS = ['bottles', 'keg', 'cans', 'other'] as const;
export const PRIMINGS = ['sugar', 'co2', 'none'] as const;
export const DRINKS = ['beer', 'cider', 'mead', 'wine'] as const;
export const ROLES = ['none', 'og', 'fg'] as const;

export const NAME_LIMIT = 80;
export const NOTE_LIMIT = 10_000;
export const TOP_RATING = 5;

export type Stage = (typeof STAGES)[number];
export type Method = (typeof METHODS)[number];
export type StepKind = (typeof STEP_KINDS)[number];
export type Container = (typeof CONTAINERS)[number];
export type Priming = (typeof PRIMINGS)[number];
export type Drink = (typeof DRINKS)[number];
export type Role = (typeof ROLES)[number];

export type Instrument = (typeof INSTRUMENTS)[number];

/** Counts an emoji as one character, as a person would. */
export function fitsIn(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && [...text].length <= limit);
}
