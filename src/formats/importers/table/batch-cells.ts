import { STEP_KINDS } from '@/domain/batch';
import { isId } from '@/domain/ids';
import { hasTime } from '@/domain/time';

import { newDraft, setTarget } from '../draft';
import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';
import { yesOrNo } from '../values/words';

import { type Field, READING_FIELDS } from './fields';
import type { Group } from './groups';
import { noteIn } from './notes';
import { addLedgerRows, dateByDayCount } from './readings';
import { placeOf } from './rows';

const DOCKET_FIELDS: Field[] = [
  'container',
  'count',
  'priming',
  'primingSugar',
  'readyOn',
  'packagingNotes',
];
const PACKAGING_DATES = [
  ['packagedAt', null],
  ['bottledOn', 'bottles'],
  ['keggedOn', 'keg'],
] as const;

function packagingOf(
  { cells, rows, isOurs }: Group,
  draft: Draft,
  inquiry: Inquiry,
): Draft['packaging'] {
  const { notes } = draft;
  let packaging: Draft['packaging'];
  for (const [field, container] of PACKAGING_DATES) {
    const when = cells[field](rows, notes);
    if (when === undefined || when === 'no') continue;
    // A date still to come is a plan.
    const isPlan = !isOurs && when !== 'yes' && when > inquiry.today;
    if (packaging || isPlan) notes.push(...cells.labelled(field, rows));
    else packaging = { container, priming: null, packagedAt: when === 'yes' ? null : when };
  }
  if (draft.stage === 'packaged' || (isOurs && cells.text('container', rows))) {
    packaging ??= { container: null, priming: null, packagedAt: null };
  }
  if (!packaging) {
    notes.push(...DOCKET_FIELDS.flatMap((field) => cells.labelled(field, rows)));
    return undefined;
  }

  const container = cells.container(rows, notes);
  const sugar = cells.primingSugar(rows, notes);
  const readyOn = cells.readyOn(rows, notes);
  const isTooEarly = readyOn && packaging.packagedAt && readyOn < packaging.packagedAt;
  if (isTooEarly) {
    inquiry.report(placeOf(rows[0]!), 'The ready date is before the packaging date.');
    notes.push(...cells.labelled('readyOn', rows));
  }
  return {
    packagedAt: packaging.packagedAt,
    container: container && container !== 'unknown' ? container : packaging.container,
    count: cells.count(rows, notes),
    priming: cells.priming(rows, notes) ?? (sugar && !isOurs ? 'sugar' : null),
    primingGrams: sugar?.stored,
    primingTyped: sugar?.typed,
    readyOn: isTooEarly ? undefined : readyOn,
    notes: cells.text('packagingNotes', rows) || undefined,
  };
}

function stepsOf({ cells, rows }: Group, notes: string[]): Draft['steps'] {
  return STEP_KINDS.filter((kind) => cells.has(kind)).map((kind) => {
    const when = rows[0] && cells.when(kind, rows[0], notes);
    const stampedAt = when && hasTime(when) ? when : undefined;
    if (when && !stampedAt) notes.push(...cells.labelled(kind, rows));
    return { kind, stampedAt, note: cells.text(`${kind}Note`, rows) || undefined };
  });
}

/** In a table of batches, what would describe a reading has no other place than the notes. */
function notesOf({ cells, rows }: Group): string[] {
  const dated = cells.columnOf('brewedOn')?.field;
  const isNote = (field: Field): boolean =>
    field === 'notes' ||
    (!cells.has('sg') && field !== dated && (field === 'note' || READING_FIELDS.includes(field)));
  return cells.columns
    .filter(({ field }) => isNote(field))
    .flatMap((column) => [...new Set(rows.flatMap((row) => noteIn(row, column) ?? []))]);
}

/** A batch from its rows, without what its OG and FG columns say. */
export function draftFromGroup(group: Group, inquiry: Inquiry): Draft {
  const { name, isNameless, cells, rows, isOurs } = group;
  const draft = newDraft(name);
  const notes = (draft.notes = notesOf(group));

  const number = cells.text('number', rows) || undefined;
  draft.provenance = { isOurs, isNameless, number, hasInstants: cells.hasInstants() };
  if (isOurs && number && isId(number)) draft.id = number;
  else notes.push(...cells.labelled('number', rows));
  draft.style = cells.text('style', rows) || undefined;
  draft.yeast = cells.text('yeast', rows) || undefined;
  draft.fermenter = cells.text('fermenter', rows) || undefined;
  draft.method = cells.method(rows, notes) ?? null;
  const wasBrewed = yesOrNo(cells.text('brewedOn', rows));
  if (wasBrewed === 'no') draft.provenance.isPlanned = true;
  if (!wasBrewed) draft.brewedOn = cells.brewedOn(rows, notes);
  const volume = cells.volume(rows, notes);
  draft.volumeL = volume?.stored;
  draft.volumeTyped = volume?.typed;
  setTarget(draft, cells.targetOg(rows, notes));

  // A status moves on down a ledger, so its last row has the one that stands.
  const status = (cells.has('stage') && rows.findLast((row) => cells.text('stage', row))) || [];
  const stage = cells.stage(status, notes);
  // Someone else's "fermenting" may only mean that the sheet was never brought up to date.
  if (isOurs || stage === 'packaged' || stage === 'archived') draft.stage = stage;
  else if (stage) notes.push(...cells.labelled('stage', status));
  if (stage === 'planned') draft.provenance.isPlanned = true;
  draft.packaging = packagingOf(group, draft, inquiry);
  if (isOurs) draft.steps = stepsOf(group, notes);
  if (draft.brewedOn) dateByDayCount(group.lines, cells, draft.brewedOn);
  addLedgerRows(draft, group.lines);
  if (cells.has('laterSg'))
    draft.readings.push(...cells.laterGravities(rows, draft.brewedOn, notes));
  return draft;
}
