import type { Container, Method, Priming, Role, Stage } from '@/domain/batch';
import { folded } from '@/domain/text';

import { type Parser, Unreadable } from './parser';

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

/** By the stems of a status's words. The first that fits wins, so "to brew" is not brewing. */
const STAGE_STEMS: [Stage, RegExp][] = [
  [
    'planned',
    /\b(plan|geplan|ide[ae]|to ?(be )?(brew|do)|not (yet )?(brew|start)|unbrewed|wish|next|upcoming|future|draft|schedul|queue|backlog|te brouwen)/,
  ],
  ['archived', /\b(archiv|gearchiv|gone|kicked|dumped|empty|drunk|consumed|ausgetrunken)/],
  [
    'fermenting',
    /\b(ferment|primary|secondary|active|in progress|dry hop|cold crash|lagering|(to|not) (yet |be )?(bottle|keg|package))|garung|gisting/,
  ],
  [
    'packaged',
    /\b(packaged|bottle[ds]?\b|keg(ged)?\b|canned|on tap|drinking|serving|ready|ag(e|ing|eing)d?\b|matur|cellar|condition|carbonat|complete|finished|done|abgefullt|fertig|gebotteld|afgevuld|op fles|klaar)/,
  ],
  ['brewing', /^brewing$/],
];

export const parseStage: Parser<Stage> = (text) => {
  const words = text.length > 40 ? '' : folded(text);
  return (
    STAGE_STEMS.find(([, stems]) => stems.test(words))?.[0] ?? new Unreadable('is not a stage')
  );
};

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

/** What a gravity can be called. One from before the boil belongs to brew day, not to the ledger. */
export type Marker = Role | 'preBoil' | 'runnings';

export const markerNamed = lookup<Marker>({
  og: 'og, original gravity, starting gravity, stammwürze, begin sg',
  fg: 'fg, final, final gravity, terminal gravity, eind sg',
  preBoil: 'pre boil, before boil, before the boil, vor dem kochen, pfannevoll',
  runnings: 'first runnings, last runnings, final runnings, mash, sparge, vorderwürze',
  none: 'none',
});

/** "FG?", "OG: 1.050" and "FG not reached" speak of another gravity than the one beside them. */
const OF_ANOTHER =
  /\?|\b1[.,]?[01]\d\d|\b(not|no|target|est\w*|expect\w*|should|was|is|soon|in \d)\b/i;

/** The marker that starts a clause of a note, as in "Kegged, FG reached". */
export function markerIn(note: string): Marker | undefined {
  for (const clause of note.slice(0, 200).split(/[,;!()\n/]| [-–—]+ /)) {
    const start = /^ *([of]\.?g|pre.?boil|\w+ (gravity|runnings))\b/i.exec(clause)?.[1] ?? '';
    const marker = OF_ANOTHER.test(clause)
      ? undefined
      : (markerNamed(clause) ?? markerNamed(start));
    if (marker && marker !== 'none') return marker;
  }
  return undefined;
}

export const yesOrNo = lookup({
  yes: 'yes, y, x, true, done, ja',
  no: 'no, n, false, not yet, nein, nee',
});
