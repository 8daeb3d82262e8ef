import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { type IncomingFile, readText } from '../../incoming-file';
import { checkRoomFor } from '../../limits';
import { xmlWalk } from '../../xml';
import { tidied } from '../draft';
import { seemsToBe } from '../refusals';

/** The text of each child element, by its name in lower case. */
export type Element = Map<string, string>;

const PARTS = ['hop', 'fermentable', 'misc', 'yeast', 'mash_step', 'brewnote', 'style'] as const;
type Parts = Record<(typeof PARTS)[number], Element[]>;

/** One brewing of a recipe. Brewtarget keeps a brew note for each; elsewhere there is only one. */
export interface Brew {
  recipe: Element;
  parts: Parts;
  note?: Element;
}

const TEXT_FIELDS = ['name', 'notes', 'taste_notes'];
/** An ingredient has dozens of fields, which would fill the memory. */
const INGREDIENT_FIELDS =
  /^(name|type|use|time|(display_)?amount|amount_is_weight|add_after_boil|product_id|step_(time|temp))$/;
// A bare "<", as in "keep at <20 C", would swallow the elements after it.
const BARE_BRACKET = /<(?![!?]|\/?[a-z_][^<>]*>)/gi;
const LONGEST_TAG = 10_000;

const isPart = (name?: string): name is keyof Parts => PARTS.some((part) => part === name);
const noParts = (): Parts =>
  Object.fromEntries(PARTS.map((part): [string, Element[]] => [part, []])) as Parts;

export async function brewsIn(file: IncomingFile, progress: Progress): Promise<Brew[]> {
  const brews: Brew[] = [];
  let recipe: Element = new Map();
  let parts = noParts();
  let [hasRecipe, elements] = [false, 0];
  const open = (name: string, _attributes: unknown, parents: string[]): void => {
    hasRecipe ||= name === 'recipe';
    if (isPart(name) && parents.includes('recipe')) parts[name].push(new Map());
    const batches = brews.length + parts.brewnote.length;
    checkRoomFor({ batches, readings: (elements += isPart(name) ? 4 : 0.1) });
  };
  const close = (name: string, text: string, parents: string[]): string | void => {
    const parent = parents.at(-1);
    if (name === 'recipe') {
      const notes = parts.brewnote.length > 0 ? parts.brewnote : [undefined];
      for (const note of notes) brews.push({ recipe, parts, note });
      [recipe, parts] = [new Map(), noParts()];
    } else if (parent === 'recipe') recipe.set(name, tidied(text));
    else if (isPart(parent)) {
      const isKept = parent === 'brewnote' || INGREDIENT_FIELDS.test(name);
      if (isKept && parents.includes('recipe')) parts[parent].at(-1)?.set(name, tidied(text));
    }
    // HTML that was left unescaped in a note.
    else if (parents.some((one) => TEXT_FIELDS.includes(one))) {
      return /^(br|p|li|div)$/.test(name) ? `\n${text}` : text;
    }
  };

  const walk = xmlWalk({ open, close });
  const write = (xml: string): void => walk.write(xml.replace(BARE_BRACKET, '&lt;'));
  let held = '';
  await readText(file, (piece, fraction) => {
    const xml = held + piece;
    // A tag can lie across two pieces.
    const last = xml.lastIndexOf('<');
    held = last >= 0 && xml.length - last < LONGEST_TAG ? xml.slice(last) : '';
    write(xml.slice(0, xml.length - held.length));
    return progress(fraction);
  });
  write(held);
  if (!hasRecipe) throw seemsToBe('XML or HTML, but it holds no BeerXML recipe');
  if (walk.isUnfinished()) {
    throw new Refusal('This XML file is incomplete: it stops partway. Export it again.');
  }
  return brews;
}
