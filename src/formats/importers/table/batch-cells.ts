import { STEP_KINDS } from '@/domain/batch';
import { isId } from '@/domain/ids';
import { hasTime } from '@/domain/time';

import { newDraft, setTarget } from '../draft';
import type { Inquiry } from '../inquiry';
import type { Draft } from '../types';

import type { Cells } from './cells';
import type { Field } from './fields';
import type { Row } from './rows';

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

/** What a table says of one batch. */
export interface BatchCells {
  cells: Cells;
  rows: Row[];
  isOurs: boolean;
  inquiry: Inquiry;
}

/** The text of every column that is read as notes. One with another title keeps its title. */
export function notesIn(cells: Cells, field: 'note' | 'notes', rows: Row[]): string[] {
  return cells.columns.flatMap((column) => {
    if (column.field !== field) return [];
    const texts = [...new Set(rows.flatMap((row) => row.cells[column.index] || []))];
    return column.fields.has('notes') ? texts : texts.map((text) => `${column.title}: ${text}`);
  });
}

function packagingOf(
  { cells, rows, isOurs, inquiry }: BatchCells,
  draft: Draft,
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
    inquiry.report(rows[0]?.place ?? '', 'The ready date is before the packaging date.');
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

function stepsOf({ cells, rows }: BatchCells, notes: string[]): Draft['steps'] {
  return STEP_KINDS.map((kind) => {
    const when = rows[0] && cells.when(kind, rows[0], notes);
    const stampedAt = when && hasTime(when) ? when : undefined;
    if (when && !stampedAt) notes.push(...cells.labelled(kind, rows));
    return { kind, stampedAt, note: cells.text(`${kind}Note`, rows) || undefined };
  });
}

/** A batch from its own columns, without its gravities. */
export function draftOf(name: string, batch: BatchCells): Draft {
  const { cells, rows, isOurs } = batch;
  const draft = newDraft(name);
  const notes = (draft.notes = notesIn(cells, 'notes', rows));

  const number = cells.text('number', rows);
  if (isOurs && isId(number)) draft.id = number;
  else notes.push(...cells.labelled('number', rows));
  draft.style = cells.text('style', rows) || undefined;
  draft.method = cells.method(rows, notes) ?? null;
  draft.brewedOn = cells.brewedOn(rows, notes);
  const volume = cells.volume(rows, notes);
  draft.volumeL = volume?.stored;
  draft.volumeTyped = volume?.typed;
  setTarget(draft, cells.targetOg(rows, notes));

  // Someone else's "fermenting" may only mean that the sheet was never brought up to date.
  const stage = cells.stage(rows, notes);
  if (isOurs || stage === 'packaged' || stage === 'archived') draft.stage = stage;
  else if (stage) notes.push(...cells.labelled('stage', rows));
  draft.packaging = packagingOf(batch, draft);
  if (isOurs) draft.steps = stepsOf(batch, notes);
  return draft;
}
