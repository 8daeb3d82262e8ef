import Big from 'big.js';

import type { Gravity } from '@/domain/gravity';
import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { dayOf } from '@/domain/time';

import { checkRoomFor } from '../limits';
import { eachPaced } from '../pace';
import { xmlWalk } from '../xml';

import { addGravity, doubtOfBeerSmith, newDraft, setTarget, tidied } from './draft';
import { type Inquiry, type Parser, quoted, Unreadable } from './inquiry';
import { notUtf8, seemsToBe } from './refusals';
import type { Draft, Source } from './types';
import { evidenceOf, settleDateOrder } from './values/date-order';
import { whenParser } from './values/dates';
import { gravityParser, quantityIn, scaleOf, volumeParser } from './values/numbers';
import { parseMethod } from './values/words';

/** The text of each child element, by its name in lower case. */
type Fields = Map<string, string>;

/** One brewing of a recipe. Brewtarget keeps a brew note for each; elsewhere there is only one. */
interface Brew {
  recipe: Fields;
  note?: Fields;
}

type Unit = 'SG' | 'P';

const TEXT_FIELDS = ['name', 'notes', 'taste_notes'];
const SLICE = 50_000;

async function brewsIn(xml: string, progress: Progress): Promise<Brew[]> {
  const brews: Brew[] = [];
  let recipe: Fields = new Map();
  let notes: Fields[] = [];
  const close = (name: string, text: string, parents: string[]): string | void => {
    const path = parents.slice(parents.lastIndexOf('recipe')).join('/');
    if (name === 'recipe') {
      for (const note of notes.length > 0 ? notes : [undefined]) brews.push({ recipe, note });
      [recipe, notes] = [new Map(), []];
    } else if (path === 'recipe') recipe.set(name, tidied(text));
    else if (path === 'recipe/style' && name === 'name') recipe.set('style name', tidied(text));
    else if (path === 'recipe/brewnotes/brewnote') notes.at(-1)?.set(name, tidied(text));
    // HTML that was left unescaped in a note.
    else if (parents.some((parent) => TEXT_FIELDS.includes(parent))) {
      return /^(br|p|li|div)$/.test(name) ? `\n${text}` : text;
    }
  };
  const open = (name: string): void => {
    if (name === 'brewnote') notes.push(new Map());
    checkRoomFor({ batches: brews.length + notes.length });
  };
  // A bare "<", as in "keep at <20 C", would swallow the elements after it.
  const escaped = xml.replace(/<(?![!?]|\/?[a-z_][^<>]*>)/gi, '&lt;');
  const walk = xmlWalk({ open, close });
  for (let at = 0; at < escaped.length; at += SLICE) {
    walk.write(escaped.slice(at, at + SLICE));
    await progress(at / escaped.length);
  }
  if (walk.isUnfinished()) {
    throw new Refusal('This XML file is incomplete: it stops partway. Export it again.');
  }
  return brews;
}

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

/** SG to three decimals and Plato to one. Two in the same unit are compared unconverted. */
function equalsEstimate(value: string, unit: Unit, estimate: string, estimateUnit: Unit): boolean {
  const [own, other] = [gravityParser(unit)(value), gravityParser(estimateUnit)(estimate)];
  if (own instanceof Unreadable || other instanceof Unreadable) return false;
  if (unit === 'SG' || estimateUnit === 'SG') return own.sg === other.sg;
  const tenths = (text: string): string => Big(quantityIn(text)?.text ?? 0).toFixed(1);
  return tenths(value) === tenths(estimate);
}

// Programs write zeros for what was never filled in.
const filled = (text = ''): string => (/^[0\s.,:/T-]*$/.test(text) ? '' : text);

const dateOf = ({ recipe, note }: Brew): string =>
  filled(note ? note.get('brewdate') : recipe.get('date'));

function draftFromBrew(brew: Brew, inquiry: Inquiry, parseWhen: Parser<string>): Draft {
  const { recipe, note } = brew;
  const draft = newDraft(recipe.get('name') ?? '');
  const place = quoted(draft.name);
  const read = <Value>(label: string, text: string | undefined, parse: Parser<Value>) =>
    inquiry.read({ place, label, text: filled(text) }, parse, draft.notes);

  const taste = recipe.get('taste_notes');
  const notes = [note?.get('notes'), recipe.get('notes'), taste && `Tasting notes: ${taste}`];
  draft.notes.push(...notes.flatMap((text) => text || []));
  draft.style = recipe.get('style name') || undefined;
  // Most files carry odd bytes only in the style guide's text, which we leave behind.
  if ([draft.name, draft.style, ...notes].join().includes('\uFFFD')) throw notUtf8('xml');

  draft.method = read('Type', recipe.get('type'), parseMethod) ?? null;
  const litres = filled(note?.get('volume_into_fermenter')) || recipe.get('batch_size');
  const volume = read(
    'Batch size',
    quantityIn(litres ?? '')?.value.toString() ?? litres,
    volumeParser('L'),
  );
  draft.volumeL = volume && Big(volume.stored).round(3).toNumber();
  const brewedAt = read('Date', dateOf(brew), parseWhen);
  draft.brewedOn = brewedAt && dayOf(brewedAt);

  const measured = note ?? recipe;
  const ownUnit = unitOfOg(measured.get('og'));
  const estimateUnit = unitOfOg(recipe.get('est_og'));
  const parsed = (label: string, text: string, unit: Unit): Gravity | undefined =>
    // A long decimal in Plato must not be taken for SG, so the unit is spelt out.
    read(label, text, (cell) =>
      gravityParser(unit)(unit === 'P' && !quantityIn(cell)?.unit ? `${cell} P` : cell),
    );

  for (const role of ['og', 'fg'] as const) {
    const label = role.toUpperCase();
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
    const gravity = parsed(label, text, unit);
    if (!gravity || (role === 'og' && gravity.sg <= 1)) continue;
    let doubt = note ? undefined : doubtOfBeerSmith(role, gravity);
    if (!estimate) doubt = 'The file has no estimate to compare it with';
    else if (estimates.some((one) => equalsEstimate(text, unit, one, unitOf(one, estimateUnit)))) {
      doubt = 'It equals the recipe’s estimate';
    }
    addGravity(draft, role, gravity, doubt);
  }
  return draft;
}

export async function openBeerXml(bytes: Uint8Array, progress: Progress): Promise<Source> {
  const brews = await brewsIn(new TextDecoder().decode(bytes), progress);
  if (brews.length === 0) throw seemsToBe('XML, but it holds no BeerXML recipe');
  return {
    kind: 'BeerXML',
    async read(inquiry, readProgress) {
      const evidence = evidenceOf(brews.map(dateOf), inquiry.today);
      const parseWhen = whenParser(settleDateOrder(evidence, [], inquiry), inquiry.today);
      const drafts: Draft[] = [];
      await eachPaced(
        brews,
        readProgress,
        (brew) => void drafts.push(draftFromBrew(brew, inquiry, parseWhen)),
      );
      return drafts;
    },
  };
}
