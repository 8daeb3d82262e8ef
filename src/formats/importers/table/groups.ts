import type { Progress } from '@/domain/progress';
import { folded } from '@/domain/text';

import { checkRoomFor } from '../../limits';
import { eachPaced } from '../../pace';
import { UNNAMED } from '../draft';
import type { Inquiry } from '../inquiry';

import type { Cells } from './cells';
import { brewsAmong, type LedgerRow, ledgerRowOf, isNewestFirst } from './readings';
import type { Row } from './rows';
import type { Table } from './tables';

/** The rows of one batch in one table. */
export interface Group {
  name: string;
  /** What another table may know the batch by: its number, then its name. */
  keys: string[];
  rows: Row[];
  entries: LedgerRow[];
  cells: Cells;
  isOurs: boolean;
}

const LABEL_FIELDS = ['name', 'number', 'brewedOn', 'og'] as const;

/** What a row says of the batch that it belongs to. */
type Label = Record<(typeof LABEL_FIELDS)[number] | 'sheet', string>;

/** How far back a row looks among batches of its name, which keeps the search linear. */
export const NAMESAKES_IN_PROGRESS = 100;

const STRAY = 'Left out: it has no name and no date.';
const SHIFTED =
  'A separator inside a value has split it over two cells. Put quotation marks around that value, or save the file as .xlsx.';

function labelOf(row: Row, cells: Cells): Label {
  const [name = '', number = '', brewedOn = '', og = ''] = LABEL_FIELDS.map((field) =>
    cells.text(field, [row]),
  );
  return { sheet: row.sheet, name, number, brewedOn, og };
}

/** What is written once, or merged over a batch's rows, holds for the rows below. */
function carriedDown(own: Label, above?: Label): Label {
  const agrees =
    above?.sheet === own.sheet &&
    LABEL_FIELDS.every((field) => !own[field] || own[field] === above[field]);
  return agrees ? above : own;
}

/** Whether two rows can be of one batch. A blank cell contradicts nothing. */
function canBeOneBatch(one: Label, other: Label, isOurs: boolean): boolean {
  return LABEL_FIELDS.every(
    (field) =>
      !one[field] ||
      !other[field] ||
      one[field].toLowerCase() === other[field].toLowerCase() ||
      // Our ids say it all.
      (isOurs && field === 'name'),
  );
}

/** What a later row may call the batch by, the surest first. */
function callsOf({ sheet, name, number }: Label): string[] {
  const calls = [number && `#${number}`, name && `=${name.toLowerCase()}`].filter(Boolean);
  return calls.length > 0 ? calls : [`=${sheet.toLowerCase()}`];
}

function newGroup({ name, number }: Label, unnamed: string, cells: Cells, isOurs: boolean): Group {
  const shown = name.trim() ? name : number ? `Batch ${number}` : unnamed;
  const keys = [...(number ? [`#${number}`] : []), ...(isOurs ? [] : [`=${folded(shown)}`])];
  return { name: shown, keys, rows: [], entries: [], cells, isOurs };
}

/** A row without a name and a date is more likely a sum or a remark than a record. */
function isStray(row: Row, { name, number, brewedOn, og }: Label, cells: Cells): boolean {
  if (name || brewedOn) return false;
  if (cells.has('sg')) return cells.has('takenAt') && !number && !cells.text('takenAt', [row]);
  // A sheet's rows are often numbered ahead.
  return cells.has('name') ? !(number && og) : !!number && row.cells.filter(Boolean).length === 1;
}

/** Whether a row only adds words, such as a second hop, to the notes of the batch above it. */
const isMoreNotes = (row: Row, { columns }: Cells): boolean =>
  !row.isShifted &&
  columns.every(({ index, field }) => {
    const text = row.cells[index];
    return !text || (field === 'notes' && /^[^#]*\p{L}/u.test(text));
  });

async function batchRows(
  { rows, isOurs }: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  checkRoomFor({ batches: rows.length });
  const groups: Group[] = [];
  await eachPaced(rows, progress, (row) => {
    const label = labelOf(row, cells);
    if (isStray(row, label, cells)) {
      const above = groups.at(-1)?.rows;
      if (above?.[0]?.sheet === row.sheet && isMoreNotes(row, cells)) above.push(row);
      else inquiry.report(row.place, STRAY);
      return;
    }
    const group = newGroup(label, UNNAMED, cells, isOurs);
    groups.push(group);
    if (!row.isShifted) return void group.rows.push(row);
    // No cell can be trusted to be in its column, so the batch keeps the whole row as a note.
    inquiry.report(row.place, SHIFTED);
    group.entries.push({ row, note: row.cells.join(', ') });
  });
  return groups;
}

async function readingRows(
  { rows, isOurs }: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  const groups: Group[] = [];
  // The latest first.
  const called = new Map<string, [Label, Group][]>();
  let above: { row: Row; label: Label } | undefined;
  await eachPaced(rows, progress, (given) => {
    if (given.isShifted) return inquiry.report(given.place, SHIFTED);
    const own = labelOf(given, cells);
    const label = isOurs ? own : carriedDown(own, above?.label);
    // A date is written once for the times of that day.
    const lacksDate = cells.text('timeOfDay', [given]) && !cells.text('takenAt', [given]);
    const row =
      lacksDate && label === above?.label ? cells.borrowed('takenAt', given, above.row) : given;
    if (isStray(row, own, cells)) return inquiry.report(row.place, STRAY);
    above = { row, label };

    const calls = callsOf(label);
    let group = called
      .get(calls[0] ?? '')
      ?.find(([other]) => canBeOneBatch(label, other, isOurs))?.[1];
    if (!group) {
      group = newGroup(label, label.sheet || UNNAMED, cells, isOurs);
      checkRoomFor({ batches: groups.push(group) });
      for (const call of calls) {
        const namesakes = called.get(call)?.slice(0, NAMESAKES_IN_PROGRESS) ?? [];
        called.set(call, [[label, group], ...namesakes]);
      }
    }
    group.entries.push(ledgerRowOf(row, cells, inquiry));
  });

  const isBackwards = !isOurs && isNewestFirst(groups.map(({ entries }) => entries));
  // Without a name column the file is one log, however long its gaps.
  const mayRepeat = !isOurs && cells.has('name');
  return groups.flatMap((group) => {
    if (isBackwards) group.entries.reverse();
    const brews = mayRepeat ? brewsAmong(group.entries, inquiry) : [group.entries];
    return brews.map((entries) => ({ ...group, entries, rows: entries.map(({ row }) => row) }));
  });
}

/** Gathers a table's rows into batches: one for each row, or one for each run of readings. */
export function groupsOf(
  table: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  return (cells.has('sg') ? readingRows : batchRows)(table, cells, inquiry, progress);
}
