import type { Drink } from '@/domain/batch';
import { colourOfSrm } from '@/domain/colours';
import type { Use } from '@/domain/ingredients';
import { counted } from '@/domain/words';

import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';
import { quoted } from '../values/parser';
import { lookup } from '../values/words';

/** Something that goes in, as either app describes it. */
export interface Item {
  name: string;
  /** With its unit: "25 g". */
  amount: string;
  /** The app's word: "Boil", "Dry Hop". */
  use: string;
  /** How long it stays in. */
  minutes?: number;
  /** The day on which it goes into the fermenter. */
  day?: number;
}

/** What a brew log keeps of another app's recipe. */
export interface Recipe {
  items: Item[];
  yeasts: { name: string; code: string }[];
  mashSteps: { name: string; minutes?: number; tempC?: number }[];
  boilMinutes?: number;
  srm?: number;
}

export const MINUTES_A_DAY = 24 * 60;
const LONGEST_MINUTES = 365 * MINUTES_A_DAY;

const USE_WORDS: [Use, RegExp][] = [
  ['mash', /mash|sparge/i],
  ['afterBoil', /aroma|whirlpool|stand|flame|after/i],
  ['boil', /boil|first.?wort/i],
  ['fermenter', /dry.?hop|primary|secondary|ferment/i],
];

export const drinkNamed = lookup<Drink>({ cider: 'cider', mead: 'mead', wine: 'wine' });

const wholeOf = (value?: number): number | undefined =>
  value !== undefined && value >= 0 && value < LONGEST_MINUTES ? Math.round(value) + 0 : undefined;

/** "4.5 kg", "25 g" or "5 mL". Nothing for an amount that was never entered. */
export function amountText(value: number | undefined, unit: string): string {
  if (!value || value < 0) return '';
  const smaller = value < 1 && { kg: 'g', l: 'mL' }[unit.toLowerCase()];
  const shown = smaller ? value * 1000 : value;
  return `${Number(shown.toPrecision(shown < 1000 ? 3 : 4))} ${smaller || unit}`.trim();
}

function ingredientOf({
  name,
  amount,
  use: word,
  minutes,
  day,
}: Item): Draft['ingredients'][number] {
  const use = USE_WORDS.find(([, words]) => words.test(word))?.[0];
  const length = wholeOf(minutes);
  // Only a boil counts down. Elsewhere the time says how long it stays in.
  let detail = use ? '' : word.toLowerCase();
  if (use === 'afterBoil' && length) detail = `for ${length} min`;
  if (use === 'fermenter' && length && length >= MINUTES_A_DAY)
    detail = `for ${counted(Math.round(length / MINUTES_A_DAY), 'day')}`;
  const isFirstWort = /first/i.test(word);
  if (isFirstWort) detail = 'first wort';
  return {
    text: `${amount} ${name}`.trim() + (detail && `, ${detail}`),
    use,
    minutesLeft: use === 'boil' && !isFirstWort ? length : undefined,
    day: use === 'fermenter' ? wholeOf(day) : undefined,
  };
}

function addMash(draft: Draft, steps: Recipe['mashSteps']): void {
  const rests = steps.filter(({ name, minutes }) => wholeOf(minutes) && !/sparge/i.test(name));
  // Apps give every recipe a mash, even one that has nothing to mash.
  if (rests.length === 0 || draft.method === 'extract' || draft.drink) return;
  draft.mashMinutes = rests.reduce((sum, { minutes }) => sum + (wholeOf(minutes) ?? 0), 0);
  const schedule = rests.flatMap(({ minutes, tempC }) =>
    tempC ? `${Number(tempC.toFixed(1))} °C for ${wholeOf(minutes)} min` : [],
  );
  if (schedule.length > 0) draft.notes.push(`Mash: ${schedule.join(', ')}`);
}

/** Makes a recipe the batch's plan. */
export function addRecipe(draft: Draft, recipe: Recipe, inquiry: Inquiry): void {
  draft.ingredients = recipe.items.filter(({ name }) => name).map(ingredientOf);
  const yeasts = recipe.yeasts.map(({ name, code }) =>
    /\w/.test(code) && !name.includes(code) ? `${name} ${code}`.trim() : name,
  );
  draft.yeast = [...new Set(yeasts)].filter(Boolean).join(', ') || undefined;
  draft.boilMinutes = wholeOf(recipe.boilMinutes) || undefined;
  if (recipe.srm && recipe.srm > 0 && !draft.drink) draft.colour = colourOfSrm(recipe.srm);
  addMash(draft, recipe.mashSteps);

  for (const text of [draft.yeast, ...draft.ingredients.map((one) => one.text)]) {
    if (!text?.includes('\uFFFD')) continue;
    const reason = `${quoted(text)} has lost a letter, since the file is not all UTF-8.`;
    inquiry.remark(quoted(draft.name), reason, 'encoding');
  }
}
