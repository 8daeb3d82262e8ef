import type { Container, Drink, Instrument, Method, Priming, Stage, StepKind } from './terms';

export const UNKNOWN = '—';

export const STAGE_NAMES: Record<Stage, string> = {
  planned: 'Planned',
  brewing: 'Brewing',
  fermenting: 'Fermenting',
  packaged: 'Packaged',
  archived: 'Archived',
};

export const METHOD_NAMES: Record<Method, string> = {
  extract: 'Extract',
  partial: 'Partial',
  allgrain: 'All-grain',
};

export const DRINK_NAMES: Record<Drink, string> = {
  beer: 'Beer',
  cider: 'Cider',
  mead: 'Mead',
  wine: 'Wine',
};

export const STEP_NAMES: Record<StepKind, string> = {
  mash: 'Mash',
  sparge: 'Sparge',
  boil: 'Boil',
  chill: 'Chill',
  pitch: 'Pitch',
  clean: 'Clean',
};

export const CONTAINER_NAMES: Record<Container, string> = {
  bottles: 'Bottles',
  keg: 'Keg',
  cans: 'Cans',
  other: 'Other',
};

export const PRIMING_NAMES: Record<Priming, string> = {
  sugar: 'Sugar',
  co2: 'Forced CO₂',
  none: 'None',
};

export const INSTRUMENT_NAMES: Record<Instrument, string> = {
  hydrometer: 'Hydrometer',
  refractometer: 'Refractometer',
};

/** "1 batch", "12 batches". */
export function counted(count: number, noun: string): string {
  if (count === 1) return `1 ${noun}`;
  return `${count} ${noun.replace(/(ch)$/, '$1e').replace(/([^aeiou])y$/, '$1ie')}s`;
}

/** Joins the parts that are there, and leaves out those that are empty or false. */
export const listed = (separator: string, ...parts: unknown[]): string =>
  parts.filter(Boolean).join(separator);
