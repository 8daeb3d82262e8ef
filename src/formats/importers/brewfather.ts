import {
  DAY_MS,
  type Day,
  dayOf,
  hasTime,
  instantOf,
  MINUTE_MS,
  type Moment,
  wallClockOf,
} from '@/domain/time';

import { checkRoomFor } from '../limits';
import { eachPaced } from '../pace';

import { addGravity, newDraft, setTarget, tidied } from './draft';
import { type Inquiry, type Parser, quoted } from './inquiry';
import type { Draft, Source } from './types';
import { whenParser } from './values/dates';
import { gravityParser, temperatureParser, volumeParser, wortParser } from './values/numbers';
import { parseMethod, wordKey } from './values/words';

type Json = Record<string, unknown>;

const objectIn = (value: unknown): Json =>
  typeof value === 'object' && value !== null ? (value as Json) : {};
const listIn = (value: unknown): Json[] => (Array.isArray(value) ? value.map(objectIn) : []);
const textIn = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? tidied(String(value)) : '';

const BATCH_KEYS = ['batchNo', 'brewDate', 'measuredOg', 'estimatedOg'];
const BOTTLED_STATUSES = ['conditioning', 'completed'];
const parseGravity = gravityParser('SG');
const parseTemperature = temperatureParser('C');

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

/** A date is often midnight where the brewer was, which is the evening before further west. */
function calendarDayOf(when: Moment | Day): Day {
  if (!hasTime(when)) return when;
  const instant = instantOf(when);
  const clock = wallClockOf(when);
  const isMidnightElsewhere = instant % (30 * MINUTE_MS) === 0 && !clock.endsWith('00:00');
  const nearestMidnight = new Date(Math.round(instant / DAY_MS) * DAY_MS).toISOString();
  return dayOf(isMidnightElsewhere ? nearestMidnight : clock);
}

async function draftFromBrewfather(
  batch: Json,
  inquiry: Inquiry,
  tick: () => Promise<void> | void,
): Promise<Draft> {
  const recipe = objectIn(batch.recipe);
  const draft = newDraft(textIn(recipe.name) || textIn(batch.name));
  const place = quoted(draft.name);
  const read = <Value>(label: string, value: unknown, parse: Parser<Value>) =>
    inquiry.read({ place, label, text: value === 0 ? '' : textIn(value) }, parse, draft.notes);
  const parseWhen = whenParser('ymd', inquiry.today);
  const day = (label: string, value: unknown): Day | undefined => {
    const when = read(label, value, parseWhen);
    return when && calendarDayOf(when);
  };
  // Brewfather fills these in ahead, and sets the flag to false until the brewer confirms them.
  const confirmed = (key: string): unknown => (batch[`${key}Set`] === false ? null : batch[key]);

  const taste = textIn(batch.tasteNotes);
  const diary = listIn(batch.notes).map(({ note }) => note);
  const notes = [batch.batchNotes, ...diary, recipe.notes, taste && `Tasting notes: ${taste}`];
  draft.notes = notes.map(textIn).filter(Boolean);
  draft.style = textIn(objectIn(recipe.style).name) || undefined;
  draft.method = read('Type', recipe.type, parseMethod) ?? null;
  const litres = confirmed('measuredBatchSize') || recipe.batchSize;
  draft.volumeL = read('Batch size', litres, volumeParser('L'))?.stored;
  setTarget(draft, read('Estimated OG', batch.estimatedOg ?? recipe.og, wortParser('SG')));

  const status = wordKey(textIn(batch.status));
  if (status !== 'planning') draft.brewedOn = day('Brew date', batch.brewDate);
  const og = read('Measured OG', confirmed('measuredOg'), wortParser('SG'));
  const fg = read('Measured FG', confirmed('measuredFg'), parseGravity);

  // The bottling date is there from the start, so only the status says that it was bottled.
  const isArchived = status === 'archived';
  if (isArchived) draft.stage = 'archived';
  if (BOTTLED_STATUSES.includes(status) || (isArchived && (fg || batch.bottlingDateSet))) {
    const bottled = day('Bottling date', confirmed('bottlingDate'));
    const packagedAt = bottled && bottled <= inquiry.today ? bottled : null;
    draft.packaging = { container: null, priming: null, packagedAt };
  }

  if (og) addGravity(draft, 'og', og);
  await eachPaced(listIn(batch.readings), tick, ({ time, sg, temp, comment }, index) => {
    const cell = (label: string, value: unknown) => ({
      place: `${place}, reading ${index + 1}`,
      label,
      text: textIn(value),
    });
    const gravity = inquiry.read(cell('SG', sg), parseGravity);
    const note = textIn(comment) || undefined;
    if (!gravity) return void (note && draft.notes.push(note));
    const takenAt = inquiry.read(cell('Time', time), parseWhen) ?? null;
    const tempC = inquiry.read(cell('Temperature', temp), parseTemperature)?.stored;
    draft.readings.push({ takenAt, ...gravity, tempC, note, role: 'none' });
  });
  if (fg) addGravity(draft, 'fg', fg);
  return draft;
}

/** Null for JSON that is not Brewfather's. */
export function openBrewfather(json: unknown): Source | null {
  const batches = batchesIn(json);
  if (batches.length === 0) return null;
  checkRoomFor({ batches: batches.length });
  return {
    kind: 'Brewfather',
    async read(inquiry, progress) {
      const drafts: Draft[] = [];
      for (const batch of batches) {
        const tick = () => progress(drafts.length / batches.length);
        drafts.push(await draftFromBrewfather(batch, inquiry, tick));
        await tick();
      }
      return drafts;
    },
  };
}
