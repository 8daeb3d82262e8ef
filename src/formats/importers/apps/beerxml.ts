import Big from 'big.js';

import { platoOf } from '@/domain/brewing-maths';
import type { Gravity } from '@/domain/gravity';
import type { Progress } from '@/domain/progress';
import { type Day, dayOf } from '@/domain/time';

import type { IncomingFile } from '../../incoming-file';
import { eachPaced } from '../../pace';
import { addGravity, addTasting, doubtOfBeerSmith, newDraft, setTarget } from '../draft';
import type { Inquiry, Source } from '../inquiry';
import { notUtf8 } from '../refusals';
import type { Draft } from '../types';
import { evidenceOf, settleDateOrder } from '../values/date-order';
import { whenParser } from '../values/dates';
import { gravityParser, quantityIn, scaleOf, volumeParser } from '../values/numbers';
import { type Parser, quoted, Unreadable } from '../values/parser';
import { parseMethod } from '../values/words';

import { type Brew, brewsIn } from './beerxml-brews';
import { numberIn, recipeOf } from './beerxml-recipe';
import { addRecipe, drinkNamed } from './recipe';

type Unit = 'SG' | 'P';
type Read = <Value>(
  label: string,
  text: string | undefined,
  parse: Parser<Value>,
) => Value | undefined;

const TOP_SCORE = 50;
/** What BeerSmith's versions write for a beer that nobody has rated. */
const UNRATED_SCORES = [30, 35];
const LEFT_OUT = {
  equipment: 'equipment',
  waters: 'water profile',
  style: 'style guide',
  primary_age: 'fermentation schedule',
  brewnotes: 'other brew-day figures',
  hops: 'ingredients’ analyses',
};

/** BeerXML prescribes SG, but BeerSmith writes Plato when it is set to show Plato. */
function unitOf(text: string, otherwise: Unit): Unit {
  const quantity = quantityIn(text);
  if (!quantity) return otherwise;
  if (quantity.unit) return quantity.unit === 'P' ? 'P' : 'SG';
  return otherwise === 'P' && quantity.value < 900 ? 'P' : 'SG';
}

function unitOfOg(text = ''): Unit {
  const quantity = quantityIn(text);
  return quantity && scaleOf(quantity) === 'other' && quantity.value > 2 ? 'P' : 'SG';
}

/** In the coarser of their two units: Plato to one decimal, or SG to three. */
function equalsEstimate(value: string, unit: Unit, estimate: string, estimateUnit: Unit): boolean {
  const [own, other] = [gravityParser(unit)(value), gravityParser(estimateUnit)(estimate)];
  if (own instanceof Unreadable || other instanceof Unreadable) return false;
  const plato = (text: string, givenIn: Unit): string => {
    const given = quantityIn(text)?.value ?? 0;
    return Big(givenIn === 'P' ? given : platoOf(given >= 900 ? given / 1000 : given)).toFixed(1);
  };
  const units = [unit, estimateUnit];
  return (
    (units.includes('SG') && own.sg === other.sg) ||
    (units.includes('P') && plato(value, unit) === plato(estimate, estimateUnit))
  );
}

// Programs write zeros for what was never filled in.
const filled = (text = ''): string => (/^[0\s.,:/T-]*$/.test(text) ? '' : text);

const datesOf = ({ recipe, note }: Brew): [brewed: string, finished: string] => [
  filled(note ? note.get('brewdate') : recipe.get('date')),
  filled(note?.get('date_fermented_out') ?? note?.get('fermentdate')),
];

function addGravities(draft: Draft, { recipe, note }: Brew, read: Read, finishedOn?: Day): void {
  const measured = note ?? recipe;
  const ownUnit = unitOfOg(measured.get('og'));
  const estimateUnit = unitOfOg(recipe.get('est_og'));
  const parsed = (label: string, text: string, unit: Unit): Gravity | undefined =>
    read(label, text, gravityParser(unit));

  for (const role of ['og', 'fg'] as const) {
    const estimates = [
      note?.get(`projected_${role}`),
      recipe.get(`est_${role}`),
      note && recipe.get(role),
      note?.get(`predicted_${role}`),
    ].flatMap((text) => (quantityIn(filled(text)) ? (text ?? []) : []));
    const [estimate] = estimates;
    if (role === 'og' && estimate)
      setTarget(draft, parsed('Estimated OG', estimate, unitOfOg(estimate)));

    const text = measured.get(role) ?? '';
    const unit = unitOf(text, ownUnit);
    const gravity = parsed(role.toUpperCase(), text, unit);
    if (!gravity || (role === 'og' && gravity.sg <= 1)) continue;
    let doubt = note ? undefined : doubtOfBeerSmith(role, gravity);
    if (!estimate) doubt = 'The file has no estimate to compare it with';
    else if (estimates.some((one) => equalsEstimate(text, unit, one, unitOf(one, estimateUnit)))) {
      doubt = 'It equals the recipe’s estimate';
    }
    addGravity(draft, role, { ...gravity, takenAt: role === 'fg' ? finishedOn : undefined }, doubt);
  }
}

/** BeerXML does not say that a beer was packaged, so its priming is only a plan. */
function addAfterwards(draft: Draft, { recipe }: Brew): void {
  const priming = [recipe.get('carbonation_used'), recipe.get('priming_sugar_name')].find((text) =>
    /\p{L}/u.test(text ?? ''),
  );
  if (priming) draft.notes.push(`Priming: ${priming}`);
  const note = recipe.get('taste_notes');
  const value = numberIn(recipe.get('taste_rating')) ?? 0;
  const isRated = value > 0 && value <= TOP_SCORE && (note || !UNRATED_SCORES.includes(value));
  const score = isRated ? { value, outOf: TOP_SCORE } : undefined;
  addTasting(draft, { score, note }, draft.readings.length > 0);
}

function draftFromBrew(brew: Brew, inquiry: Inquiry, parseWhen: Parser<string>): Draft {
  const { recipe, parts, note } = brew;
  const draft = newDraft(recipe.get('name') ?? '');
  const read: Read = (label, text, parse) =>
    inquiry.read({ place: quoted(draft.name), label, text: filled(text) }, parse, draft.notes);

  draft.notes = [note?.get('notes'), recipe.get('notes')].flatMap((text) => text || []);
  draft.style = parts.style[0]?.get('name') || undefined;
  // Most files carry odd bytes only in the style guide's text, which we leave behind.
  const texts = [draft.name, draft.style, recipe.get('taste_notes'), ...draft.notes];
  if (texts.some((text) => text?.includes('\uFFFD'))) throw notUtf8('xml');

  const type = recipe.get('type') ?? '';
  draft.drink = drinkNamed(type) ?? drinkNamed(parts.style[0]?.get('type') ?? '');
  if (!drinkNamed(type)) draft.method = read('Type', type, parseMethod) ?? null;
  const litres = filled(note?.get('volume_into_fermenter')) || recipe.get('batch_size');
  const volume = read(
    'Batch size',
    quantityIn(litres ?? '')?.value.toString() ?? litres,
    volumeParser('L'),
  );
  draft.volumeL = volume && Big(volume.stored).round(3).toNumber();
  const [brewedOn, finishedOn] = datesOf(brew).map((text) => {
    const when = read('Date', text, parseWhen);
    return when && dayOf(when);
  });
  draft.brewedOn = brewedOn;
  // Brewtarget fills the end in ahead.
  const hasFinished = finishedOn && finishedOn > (brewedOn ?? '') && finishedOn <= inquiry.today;
  addGravities(draft, brew, read, hasFinished ? finishedOn : undefined);
  addRecipe(draft, recipeOf(brew, draft), inquiry);
  addAfterwards(draft, brew);
  for (const [tag, what] of Object.entries(LEFT_OUT))
    if (recipe.has(tag)) inquiry.leftOut.add(what);
  return draft;
}

export async function openBeerXml(file: IncomingFile, progress: Progress): Promise<Source> {
  const brews = await brewsIn(file, progress);
  return {
    kind: 'BeerXML',
    async read(inquiry, readProgress) {
      const evidence = evidenceOf(brews.flatMap(datesOf), inquiry.today);
      const parseWhen = whenParser(settleDateOrder(evidence, [], inquiry), inquiry.today);
      const drafts: Draft[] = [];
      await eachPaced(brews, readProgress, (brew) => {
        const draft = draftFromBrew(brew, inquiry, parseWhen);
        // Each brew note repeats its recipe, so a small file can make a large log.
        inquiry.makeRoom(1, draft.ingredients.length, draft.notes.join().length);
        drafts.push(draft);
      });
      return drafts;
    },
  };
}
