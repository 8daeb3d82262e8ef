import type { Progress } from '@/domain/progress';
import { folded } from '@/domain/text';

import { checkRoomFor } from '../../limits';
import { eachPaced } from '../../pace';
import { UNNAMED } from '../draft';
import type { Inquiry } from '../inquiry';

import type { Cells } from './cells';
import { brewsAmong, type Entry, entryOf, isNewestFirst } from './readings';
import type { Row } from './rows';
import type { Table } from './tables';

/** The rows of one batch in one table. */
export interface Group {
  name: string;
  /** What another table may know the batch by: its number, then its name. */
  keys: string[];
  rows: Row[];
  entries: Entry[];
  cells: Cells;
  isOurs: boolean;
}

const LABEL_FIELDS = ['name', 'number', 'brewedOn', 'og'] as const;

/** What a row says of the batch that it belongs to. */
type Label = Record<(typeof LABEL_FIELDS)[number] | 'sheet', string>;

/** How far back a row looks among batches of its name, which keeps the search linear. */
const NAMESAKES_IN_PROGRESS = 100;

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

/** The batch among those of one name that a row belongs to. A blank cell contradicts none. */
function agreeing(label: Label, namesakes: [Label, Group][]): Group | undefined {
  const agrees = (other: Label, field: 'brewedOn' | 'og'): boolean =>
    !label[field] || !other[field] || label[field] === other[field];
  return namesakes.find(([other]) => agrees(other, 'brewedOn') && agrees(other, 'og'))?.[1];
}

function newGroup({ name, number }: Label, unnamed: string, cells: Cells, isOurs: boolean): Group {
  const shown = name.trim() ? name : number ? `Batch ${number}` : unnamed;
  const keys = [...(number ? [`#${number}`] : []), ...(isOurs ? [] : [`=${folded(shown)}`])];
  return { name: shown, keys, rows: [], entries: [], cells, isOurs };
}

/** A row without a name and a date is more likely a sum or a remark than a record. */
function isStray(row: Row, label: Label, cells: Cells, inquiry: Inquiry): boolean {
  const isExpected = cells.has(cells.has('sg') ? 'takenAt' : 'name');
  if (!isExpected || label.name || label.number || label.brewedOn || cells.text('takenAt', [row]))
    return false;
  inquiry.report(row.place, 'Left out: it has no name and no date.');
  return true;
}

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
    if (isStray(row, label, cells, inquiry)) return;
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
  const byName = new Map<string, [Label, Group][]>();
  let label: Label | undefined;
  await eachPaced(rows, progress, (row) => {
    if (row.isShifted) return inquiry.report(row.place, SHIFTED);
    const own = labelOf(row, cells);
    if (isStray(row, own, cells, inquiry)) return;
    label = isOurs ? own : carriedDown(own, label);
    const { sheet, name, number } = label;
    const key =
      isOurs && number ? number : `${number} ${(name || (number ? '' : sheet)).toLowerCase()}`;
    const namesakes = byName.get(key) ?? [];
    let group = agreeing(label, namesakes);
    if (!group) {
      group = newGroup(label, sheet || UNNAMED, cells, isOurs);
      checkRoomFor({ batches: groups.push(group) });
      byName.set(key, [[label, group], ...namesakes.slice(0, NAMESAKES_IN_PROGRESS)]);
    }
    group.entries.push(entryOf(row, cells, inquiry));
  });

  const isBackwards = !isOurs && isNewestFirst(groups.map(({ entries }) => entries));
  // Without a name column the file is one log, however long its gaps.
  const mayRepeat = !isOurs && cells.has('name');
  return groups.flatMap((group) => {
    if (isBackwards) group.entries.reverse();
    const brews = mayRepeat ? brewsAmong(group.entries) : [group.entries];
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
