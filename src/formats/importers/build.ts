import { type Batch, type Env, fitsIn, NOTE_LIMIT, STEP_KINDS } from '@/domain/batch';
import { BATCH_KIND, LINKS, type Place } from '@/domain/records';
import { type Fields, isValue, type Kind } from '@/domain/records/kind';
import { isUnset } from '@/domain/records/same';
import { remembered } from '@/domain/remembered';
import { inUtc, hasTime } from '@/domain/time';

import { DRAFT_LISTS, listAt, piecesOf } from './draft';
import type { Doubt, Draft, DraftReading } from './types';

const NOTED_DOUBTS = 20;
const ENDINGS = Array.from({ length: 36 * 36 }, (_, at) => at.toString(36).padStart(2, '0'));

/** Ids that share a random start and count up, since drawing random bytes for each is slow. */
export function countingIds({ newId }: Env): () => string {
  let [start, count] = ['', 0];
  return () => {
    if (count % ENDINGS.length === 0) start = newId().slice(2);
    return start + ENDINGS[count++ % ENDINGS.length];
  };
}

function doubtNote({ role, sg, takenAt }: DraftReading, { provenance }: Draft): string {
  if (role !== 'none')
    return `${role.toUpperCase()} in the imported file, not known to be measured: ${sg.toFixed(3)}`;
  const isUtc = takenAt && hasTime(takenAt) && provenance.hasInstants;
  const when = isUtc ? `${inUtc(takenAt).slice(0, 16)} UTC` : takenAt?.slice(0, 16);
  return `Doubtful gravity in the imported file: ${sg.toFixed(3)}${when ? `, ${when.replace('T', ' ')}` : ''}`;
}

/** The draft with its ticked doubts as readings, and the others as notes. */
export function withTicks(
  draft: Draft,
  isTicked: (doubt: Doubt) => boolean,
  isInLog: (reading: DraftReading) => boolean = () => false,
): Draft {
  if (draft.doubts.length === 0) return draft;
  const ticked = draft.doubts.filter(isTicked).flatMap(({ readings }) => readings);
  const notes = draft.doubts
    .filter((doubt) => !isTicked(doubt))
    .flatMap(({ readings }) => readings.slice(0, NOTED_DOUBTS).filter((one) => !isInLog(one)))
    .map((reading) => doubtNote(reading, draft));
  return { ...draft, readings: draft.readings.concat(ticked), notes: draft.notes.concat(notes) };
}

const valueFieldsOf = remembered(({ fields, key }: Kind) =>
  Object.keys(fields).filter((name) => name !== key && isValue(fields[name]!)),
);

/** The fields of a record that hold something that a brewer would enter. */
export const valuesIn = (kind: Kind, record: Fields): string[] =>
  valueFieldsOf(kind).filter((name) => !isUnset(record[name]));

/** The fields of the batch itself, apart from its notes and stage. */
export function headingIn(draft: Draft): Fields {
  const heading: Fields = {};
  for (const key in BATCH_KIND.fields) {
    const value = (draft as unknown as Fields)[key];
    if (value !== undefined && key !== 'notes' && key !== 'stage') heading[key] = value;
  }
  return heading;
}

/** Turns the records of one draft into a batch's, and keeps the links between them. */
export function recordMaker(batchId: string): (given: Fields, id: string) => Fields {
  const ids = new Map<unknown, string>();
  return (given, id) => {
    // A ledger's records start with room for what all readings have, which saves much memory.
    const { takenAt, sg, role } = given;
    const record: Fields = role ? { id, batchId, takenAt, sg, role } : { id, batchId };
    for (const key in given) {
      const value = given[key];
      if (value !== undefined && key !== 'id' && key !== 'row') record[key] = value;
    }
    if (given.id) ids.set(given.id, id);
    if (ids.size > 0)
      for (const { field } of LINKS)
        if (ids.has(record[field])) record[field] = ids.get(record[field]);
    return record;
  };
}

/** Adds lines to a batch's notes. What does not fit there goes into its journal. */
export function withNotes(batch: Batch, lines: string[], newId: () => string): Batch {
  if (lines.length === 0) return batch;
  const added = lines.join('\n');
  const whole = batch.notes ? `${batch.notes}\n${added}` : added;
  if (fitsIn(whole, NOTE_LIMIT)) return { ...batch, notes: whole };
  const pieces = piecesOf(added, NOTE_LIMIT);
  const notes = batch.notes || pieces.shift();
  const entries = pieces.map((note) => ({ id: newId(), batchId: batch.id, takenAt: null, note }));
  return { ...batch, notes, journal: [...(batch.journal ?? []), ...entries] };
}

/** A draft as a batch of its own, still planned. */
export function batchFrom(draft: Draft, newId: () => string, now: string): Batch {
  const id = draft.id ?? newId();
  const batch: Fields = {
    id,
    ...headingIn(draft),
    stage: 'planned',
    createdAt: now,
    updatedAt: now,
  };
  const make = recordMaker(id);
  const listOf = (place: Place): Fields[] =>
    place === 'steps'
      ? STEP_KINDS.map((kind) => draft.steps.find((step) => step.kind === kind) ?? { kind })
      : listAt(draft, place);
  for (const [place] of DRAFT_LISTS) {
    const list = listOf(place);
    if (list.length > 0 || place === 'readings')
      batch[place] = list.map((given) => make(given, newId()));
  }
  batch.packaging = draft.packaging ? { batchId: id, ...draft.packaging } : null;
  return withNotes(batch as Batch, draft.notes, newId);
}
