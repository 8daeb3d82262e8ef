import type { Container, Method, Priming, Role, Stage } from '@/domain/batch';
import { folded } from '@/domain/text';

import { type Parser, Unreadable } from '../inquiry';

/** A word as it is looked up: letters and digits only, without case or accents. */
export const wordKey = (text: string): string => folded(text).replace(/[^a-z\d]/g, '');

/** Finds the value that a text stands for, given each value's spellings with commas between. */
export function lookup<Value extends string>(
  spellings: Partial<Record<Value, string>>,
): (text: string) => Value | undefined {
  const values = new Map<string, Value>();
  for (const [value, words] of Object.entries(spellings) as [Value, string][]) {
    for (const word of words.split(',')) values.set(wordKey(word), value);
  }
  return (text) => (text === '' || text.length > 40 ? undefined : values.get(wordKey(text)));
}

function wordParser<Value extends string>(
  expected: string,
  spellings: Record<Value, string>,
): Parser<Value> {
  const find = lookup(spellings);
  return (text) => find(text) ?? new Unreadable(`is not ${expected}`);
}

export const parseMethod = wordParser<Method>('extract, partial or all-grain', {
  extract: 'extract, kit, extract kit, beer kit, extrakt, malzextrakt, moutextract, bierkit',
  partial: 'partial, partial mash, mini mash, pm, teilmaische, deelmaisch',
  allgrain: 'all grain, ag, biab, full mash, brew in a bag, maische, vollmaische, volmout, graan',
});

export const parseStage = wordParser<Stage>('a stage', {
  planned: 'planned, planning, geplant, gepland',
  brewing: 'brewing',
  fermenting: 'fermenting, primary, secondary, gärung, hauptgärung, gisting, vergisting',
  packaged:
    'packaged, bottled, kegged, canned, on tap, drinking, abgefüllt, gebotteld, afgevuld, op fles',
  archived: 'archived, gone, kicked, dumped, archiviert, ausgetrunken, gearchiveerd',
});

export const parseContainer = wordParser<Container | 'unknown'>('bottles, keg, cans or other', {
  bottles: 'bottles, bottle, bottled, flasche, flaschen, fles, flessen',
  keg: 'keg, kegs, kegged, corny, fass, fust, vat',
  cans: 'cans, can, canned, dose, dosen, blik',
  other: 'other, cask, barrel',
  unknown: 'unknown',
});

export const parsePriming = wordParser<Priming>('sugar, forced CO₂ or none', {
  sugar: 'sugar, table sugar, corn sugar, dextrose, zucker, suiker',
  co2: 'co2, forced co2, forced, force carb, keg force',
  none: 'none',
});

export const roleNamed = lookup<Role>({
  og: 'og, original gravity',
  fg: 'fg, final gravity',
  none: 'none',
});

export const yesOrNo = lookup({
  yes: 'yes, y, x, true, done, ja',
  no: 'no, n, false, not yet, nein, nee',
});
