import { remembered } from '@/domain/remembered';
import {
  addDays,
  DAY_MS,
  type Day,
  dayOf,
  hasTime,
  instantOf,
  MINUTE_MS,
  type Moment,
  wallClockOf,
} from '@/domain/time';

import { eachPaced } from '../../pace';
import { addGravity, addTasting, newDraft, setTarget, stepIn } from '../draft';
import type { Inquiry, Source } from '../inquiry';
import type { Draft } from '../types';
import { whenParser } from '../values/dates';
import {
  gravityParser,
  parsePh,
  temperatureParser,
  volumeParser,
  wortParser,
} from '../values/numbers';
import { type Parser, quoted } from '../values/parser';
import { parseMethod, wordKey } from '../values/words';

import { type Json, listIn, numberIn, objectIn, textIn } from './json';
import { addRecipe, amountText, drinkNamed, type Item, MINUTES_A_DAY, type Recipe } from './recipe';

const BATCH_KEYS = ['batchNo', 'brewDate', 'measuredOg', 'estimatedOg'];
const BOTTLED_STATUSES = ['conditioning', 'completed'];
const TOP_SCORE = 100;
const LEFT_OUT = {
  equipment: 'equipment',
  water: 'water profile',
  fermentation: 'fermentation schedule',
  hops: 'ingredients’ analyses and costs',
};
const parseGravity = remembered(gravityParser('SG'));
const parseTemperature = remembered(temperatureParser('C'));

/** Takes one batch, a list of them, a whole account's export, or a recipe on its own. */
function batchesIn(json: unknown): Json[] {
  const root = objectIn(json);
  const list = objectIn(root.data).batches ?? root.batches ?? json;
  return (Array.isArray(list) ? listIn(list) : [root]).flatMap((item) => {
    if (item._type === 'recipe') return [{ recipe: item }];
    const isBatch = item._type === 'batch' || BATCH_KEYS.some((key) => key in item);
    return isBatch && 'recipe' in item ? [item] : [];
  });
}

/** A date is either a moment of brew day, or midnight where the brewer was, which may be elsewhere. */
function calendarDayOf(when: Moment | Day, inquiry: Inquiry): Day {
  if (!hasTime(when)) return when;
  const instant = instantOf(when);
  const clock = wallClockOf(when);
  const [day, time] = [dayOf(clock), clock.slice(11)];
  const ofMidnight = addDays('1970-01-01', Math.round(instant / DAY_MS));
  if (instant % (30 * MINUTE_MS) !== 0 || time === '00:00' || ofMidnight === day) return day;
  const meant = inquiry.ask({
    key: 'clock',
    topic: 'clock',
    text: `A date in this file is ${time} on ${day} here, and midnight in another time zone. Which is meant?`,
    options: [
      { value: 'here', label: 'The day here' },
      { value: 'elsewhere', label: 'The day there' },
    ],
    // Nobody starts to brew at night.
    likely: time >= '21:00' || time < '05:00' ? 'elsewhere' : 'here',
  });
  return meant === 'here' ? day : ofMidnight;
}

function itemOf(item: Json, unit: string, usualUse = ''): Item {
  const use = textIn(item.use) || usualUse;
  const isInDays =
    item.timeIsDays === true ||
    /^day/.test(textIn(item.timeUnit) || (/dry/i.test(use) ? 'day' : ''));
  const time = numberIn(item.time);
  return {
    name: textIn(item.name),
    amount: amountText(numberIn(item.amount), unit),
    use,
    minutes: time && isInDays ? time * MINUTES_A_DAY : time,
    day: numberIn(item.day),
  };
}

function recipeOf(recipe: Json, batch: Json): Recipe {
  const isGrain = ({ type }: Json): boolean => /grain|adjunct/i.test(textIn(type));
  return {
    items: [
      ...listIn(recipe.fermentables).map((one) =>
        itemOf(one, 'kg', isGrain(one) ? 'Mash' : 'Boil'),
      ),
      ...listIn(recipe.hops).map((one) => itemOf(one, 'g')),
      ...listIn(recipe.miscs).map((one) => itemOf(one, textIn(one.unit))),
    ],
    yeasts: listIn(recipe.yeasts).map((one) => ({
      name: textIn(one.name),
      code: textIn(one.productId),
    })),
    mashSteps: listIn(objectIn(recipe.mash).steps).map((step) => ({
      name: textIn(step.name),
      minutes: numberIn(step.stepTime),
      tempC: numberIn(step.stepTemp),
    })),
    boilMinutes: numberIn(recipe.boilTime),
    srm: numberIn(batch.estimatedColor ?? recipe.color),
  };
}

/** A reading or a dated note: a gravity where it has one, and else an entry of the journal. */
function addMoment(
  draft: Draft,
  given: Json,
  place: string,
  inquiry: Inquiry,
  parseWhen: Parser<string>,
): void {
  const read = <Value>(label: string, value: unknown, parse: Parser<Value>): Value | undefined =>
    inquiry.read({ place, label, text: textIn(value) }, parse);
  const takenAt = read('Time', given.time ?? given.timestamp, parseWhen) ?? null;
  const gravity = read('SG', given.sg, parseGravity);
  const tempC = read('Temperature', given.temp, parseTemperature)?.stored;
  const ph = read('pH', given.ph || null, parsePh);
  const note = textIn(given.comment ?? given.note) || undefined;
  if (gravity) {
    draft.readings.push({ takenAt, ...gravity, tempC, note, role: 'none' });
    if (ph) draft.journal.push({ takenAt, ph });
  } else if (note && !takenAt) draft.notes.push(note);
  else if ((note ?? tempC ?? ph) !== undefined) draft.journal.push({ takenAt, note, tempC, ph });
}

function docketOf({ carbonationType }: Json, packagedAt: Day | null): Draft['packaging'] {
  const way = textIn(carbonationType);
  const priming = /force/i.test(way) ? 'co2' : /sugar/i.test(way) ? 'sugar' : null;
  const notes = way && !priming ? `Carbonation: ${way}` : undefined;
  return { container: /keg/i.test(way) ? 'keg' : null, priming, packagedAt, notes };
}

async function draftFromBrewfather(
  batch: Json,
  inquiry: Inquiry,
  parseWhen: Parser<string>,
  tick: () => Promise<void> | void,
): Promise<Draft> {
  const recipe = objectIn(batch.recipe);
  const draft = newDraft(textIn(recipe.name) || textIn(batch.name));
  const place = quoted(draft.name);
  const read = <Value>(label: string, value: unknown, parse: Parser<Value>): Value | undefined =>
    inquiry.read({ place, label, text: value === 0 ? '' : textIn(value) }, parse, draft.notes);
  const day = (label: string, value: unknown): Day | undefined => {
    const when = read(label, value, parseWhen);
    return when && calendarDayOf(when, inquiry);
  };
  // Brewfather fills these in ahead, and sets the flag to false until the brewer confirms them.
  const confirmed = (key: string): unknown => (batch[`${key}Set`] === false ? null : batch[key]);

  const status = wordKey(textIn(batch.status));
  const key =
    textIn(batch._id) || (batch.brewDate ? `${draft.name} ${textIn(batch.brewDate)}` : undefined);
  const instants = { brewedOn: batch.brewDate, packagedAt: batch.bottlingDate };
  draft.provenance = {
    key,
    instants,
    hasInstants: true,
    isPlanned: status === 'planning' || undefined,
  };
  draft.notes = [batch.batchNotes, recipe.notes].map(textIn).filter(Boolean);
  draft.style = textIn(objectIn(recipe.style).name) || undefined;
  draft.drink = drinkNamed(textIn(objectIn(recipe.style).type));
  draft.method = read('Type', recipe.type, parseMethod) ?? null;
  const litres = confirmed('measuredBatchSize') || recipe.batchSize;
  draft.volumeL = read('Batch size', litres, volumeParser('L'))?.stored;
  setTarget(draft, read('Estimated OG', batch.estimatedOg ?? recipe.og, wortParser('SG')));
  addRecipe(draft, recipeOf(recipe, batch), inquiry);
  for (const [part, what] of Object.entries(LEFT_OUT)) if (recipe[part]) inquiry.leftOut.add(what);

  if (status !== 'planning') draft.brewedOn = day('Brew date', batch.brewDate);
  stepIn(draft, 'mash').ph = read('Mash pH', confirmed('measuredMashPh'), parsePh);
  Object.assign(stepIn(draft, 'boil'), {
    sg: read('Pre-boil gravity', confirmed('measuredPreBoilGravity'), parseGravity)?.sg,
    volumeL: read('Pre-boil volume', confirmed('measuredBoilSize'), volumeParser('L'))?.stored,
  });
  const og = read('Measured OG', confirmed('measuredOg'), wortParser('SG'));
  const fg = read('Measured FG', confirmed('measuredFg'), parseGravity);

  // The bottling date is there from the start, so only the status says that it was bottled.
  const isArchived = status === 'archived';
  if (isArchived) draft.stage = 'archived';
  if (BOTTLED_STATUSES.includes(status) || (isArchived && (fg || batch.bottlingDateSet))) {
    const bottled = day('Bottling date', confirmed('bottlingDate'));
    draft.packaging = docketOf(batch, bottled && bottled <= inquiry.today ? bottled : null);
  }

  if (og) addGravity(draft, 'og', og);
  for (const noun of ['reading', 'note']) {
    await eachPaced(listIn(batch[`${noun}s`]), tick, (given, at) =>
      addMoment(draft, given, `${place}, ${noun} ${at + 1}`, inquiry, parseWhen),
    );
  }
  if (fg) addGravity(draft, 'fg', fg);
  const value = numberIn(batch.tasteRating) ?? 0;
  const score = value > 0 && value <= TOP_SCORE ? { value, outOf: TOP_SCORE } : undefined;
  addTasting(draft, { score, note: textIn(batch.tasteNotes) }, true);
  return draft;
}

/** Null for JSON that is not Brewfather's. */
export function openBrewfather(json: unknown): Source | null {
  const batches = batchesIn(json);
  if (batches.length === 0) return null;
  return {
    kind: 'Brewfather',
    async read(inquiry, progress) {
      const parseWhen = whenParser('ymd', inquiry.today);
      const drafts: Draft[] = [];
      for (const batch of batches) {
        const tick = (): Promise<void> | void => progress(drafts.length / batches.length);
        const draft = await draftFromBrewfather(batch, inquiry, parseWhen, tick);
        inquiry.makeRoom(
          1,
          draft.readings.length + draft.journal.length + draft.ingredients.length,
        );
        drafts.push(draft);
        await tick();
      }
      return drafts;
    },
  };
}
