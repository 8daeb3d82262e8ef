import { fitsIn, NAME_LIMIT, NOTE_LIMIT } from '@/domain/batch';
import { BATCH_KIND, KINDS } from '@/domain/records';
import { type Fields, isValue, type Kind } from '@/domain/records/kind';
import { addDays } from '@/domain/time';

import { addDoubt, DRAFT_LISTS, listAt, piecesOf } from '../draft';
import type { Inquiry } from '../inquiry';
import type { Draft, DraftReading } from '../types';
import { quoted } from '../values/parser';

import {
  gapBetween,
  inTimeOrder,
  isBeyondError,
  isSudden,
  readingInFile,
  riseFrom,
} from './neighbours';
import { suspectsIn, WATER_AT_MOST } from './suspects';

type Say = (reason: string, kind?: string) => void;

const TOO_LONG = 'A note is longer than 10,000 characters, so it goes on in the journal.';

const textFieldsOf = ({ fields }: Kind): string[] =>
  Object.entries(fields).flatMap(([key, field]) => (isValue(field) && field.isText ? key : []));

const TEXT_FIELDS = KINDS.map(([place, kind]) => [place, textFieldsOf(kind)] as const);
const OWN_TEXT_FIELDS = textFieldsOf(BATCH_KIND).filter((key) => key !== 'notes');

/** What is too long for its field goes on in the journal. */
function fitTexts(draft: Draft, say: Say): void {
  if (!fitsIn(draft.name, NAME_LIMIT)) {
    say(`The name is longer than ${NAME_LIMIT} characters. The notes hold it in full.`);
    draft.notes.unshift(draft.name);
    draft.name = `${[...draft.name.slice(0, NAME_LIMIT * 2)].slice(0, NAME_LIMIT - 1).join('')}…`;
  }
  const fit = (record: Fields, key: string): void => {
    const text = record[key];
    if (typeof text !== 'string' || fitsIn(text, NOTE_LIMIT)) return;
    const [start, ...rest] = piecesOf(text, NOTE_LIMIT);
    record[key] = start;
    const takenAt = (record.takenAt as string | undefined) ?? null;
    for (const note of rest) draft.journal.push({ takenAt, note });
    say(TOO_LONG);
  };
  if (!fitsIn(draft.notes.join('\n'), NOTE_LIMIT)) say(TOO_LONG);
  for (const key of OWN_TEXT_FIELDS) fit(draft as unknown as Fields, key);
  for (const [place, keys] of TEXT_FIELDS) {
    const held = listAt(draft, place) ?? [];
    const records = Array.isArray(held) ? held : [held];
    for (const key of keys) records.forEach((record) => record[key] && fit(record, key));
  }
}

function keepOneOfEachMarker({ readings }: Draft, say: Say): void {
  for (const role of ['og', 'fg'] as const) {
    const marked = readings.filter((reading) => reading.role === role);
    if (marked.length < 2) continue;
    const kept = role === 'og' ? 'first' : 'last';
    say(`Several readings are marked ${role.toUpperCase()}. Only the ${kept} keeps the marker.`);
    for (const reading of role === 'og' ? marked.slice(1) : marked.slice(0, -1))
      reading.role = 'none';
  }
}

function doubtReadings(draft: Draft, { today }: Inquiry): void {
  const suspects = suspectsIn(inTimeOrder(draft.readings));
  // It may already be tomorrow on the file's clock.
  const future = addDays(today, 2);
  const isToCome = (draft.brewedOn ?? '') >= future;
  const isUnbrewed = (draft.provenance.isPlanned ?? isToCome) && !draft.packaging;
  for (const reading of draft.readings) {
    if (isUnbrewed) suspects.set(reading, 'The file says that this batch is not brewed yet');
    else if ((reading.takenAt ?? '') >= future) suspects.set(reading, 'It is dated in the future');
  }
  if (suspects.size === 0) return;
  for (const [reading, reason] of suspects) addDoubt(draft, reading, reason);
  draft.readings = draft.readings.filter((reading) => !suspects.has(reading));
}

function isJump(before: DraftReading, after: DraftReading): boolean {
  const rise = riseFrom(before, after);
  if (!isBeyondError(rise) || after.addition || after.nothingAdded) return false;
  if (rise > 0) return after.role !== 'og';
  return isSudden(before, after) || gapBetween(before, after) === 0;
}

function remarkOnLedger({ readings }: Draft, say: Say): void {
  const ledger = inTimeOrder(readings);
  const jumps = ledger.filter((reading, at) => at > 0 && isJump(ledger[at - 1]!, reading));
  const [first] = jumps;
  if (first) {
    const step = `from ${ledger[ledger.indexOf(first) - 1]!.sg.toFixed(3)} to ${readingInFile(first)}`;
    const zigzag = `The gravity jumps ${jumps.length} times, first ${step}. If several batches are mixed here, map the column that names them.`;
    say(jumps.length > 1 ? zigzag : `The gravity jumps ${step}.`, 'jumps');
  }
  const [start] = ledger;
  if (start && start.role !== 'fg' && start.sg <= WATER_AT_MOST)
    say(`Its first gravity, ${readingInFile(start)}, is too low for an OG.`, 'low');
  if (readings.length > 1 && readings.every(({ takenAt, role }) => !takenAt && role === 'none'))
    say('Its readings have no dates.');
}

function isEmpty(draft: Draft): boolean {
  const { style, brewedOn, targetOg, volumeL, packaging, notes, doubts } = draft;
  const lists = [notes, doubts, ...DRAFT_LISTS.map(([place]) => listAt(draft, place))];
  return !(style ?? brewedOn ?? targetOg ?? volumeL ?? packaging) && !lists.some((l) => l.length);
}

/** Holds a draft to what a batch allows, and looks it over as a brewer would. */
export function review(draft: Draft, inquiry: Inquiry): void {
  const say: Say = (reason, kind) => inquiry.remark(quoted(draft.name), reason, kind);
  fitTexts(draft, say);
  keepOneOfEachMarker(draft, say);
  if (draft.provenance.isOurs) return;
  doubtReadings(draft, inquiry);
  remarkOnLedger(draft, say);
  if (isEmpty(draft)) say('The file gives nothing but its name.');
}
