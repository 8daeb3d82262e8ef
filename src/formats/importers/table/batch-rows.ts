import { sum } from 'd3-array';

import type { Progress } from '@/domain/progress';

import { eachPaced } from '../../pace';
import type { Inquiry } from '../inquiry';

import type { Cells } from './cells';
import { cellIn } from './column';
import { type Group, isStray, labelOf, newGroup, SHIFTED, STRAY } from './groups';
import { noteIn } from './notes';
import { placeOf, type Row } from './rows';
import type { Table } from './tables';
import { filledIn } from './titles';

/** Whether a row only adds words, such as a second hop, to the notes of the batch above it. */
const isMoreNotes = (row: Row, { columns }: Cells): boolean =>
  !row.isShifted &&
  columns.every(({ index, field }) => {
    const text = row.cells[index];
    return !text || (field === 'notes' && /^[^#]*\p{L}/u.test(text));
  });

/** Joins a row that has only an FG to the batch whose row has only an OG, whichever comes first. */
function joinsItsOtherHalf(row: Row, { rows, cells }: Group): boolean {
  const [other] = rows;
  if (
    !other ||
    other.frame !== row.frame ||
    rows.some((one) => one !== other && cells.text('fg', one))
  )
    return false;
  const [start, end] = cells.text('og', row) ? [row, other] : [other, row];
  const isHalved =
    cells.text('og', start) &&
    !cells.text('fg', start) &&
    cells.text('fg', end) &&
    !cells.text('og', end);
  const numbers = [start, end].map((one) => cells.text('number', one));
  if (!isHalved || (numbers.every(Boolean) && numbers[0] !== numbers[1])) return false;
  const [from, until] = [start, end].map((one) => cells.dayIfAny('brewedOn', one));
  // Under "Brew date", another date is another brewing.
  const isDatedAlike = from === until || !cells.columnOf('brewedOn')?.fields.has('brewedOn');
  if (from && until && (until < from || !isDatedAlike)) return false;
  if (start === row) rows.unshift(row);
  else rows.push(row);
  return true;
}

/** Takes a row with only a later date and a note into the journal of a batch that still has no FG. */
function joinsAsEntry(row: Row, { rows, lines, cells }: Group): boolean {
  const [from, takenAt] = [rows[0], row].map((one) => one && cells.dayIfAny('brewedOn', one));
  const filled = cells.columns.filter((column) => cellIn(row, column));
  const notes = filled.flatMap((column) => (column.field === 'notes' && noteIn(row, column)) || []);
  const isOnlyNote = filled.every(({ field }) => ['name', 'brewedOn', 'notes'].includes(field));
  if (!isOnlyNote || notes.length === 0 || !from || !takenAt || takenAt <= from) return false;
  if (!cells.text('og', rows) || cells.text('fg', rows)) return false;
  lines.push({ row, entry: { takenAt, note: notes.join('\n') } });
  return true;
}

/** Gathers a table of batches: one for each row, with the rows that only complete it. */
export async function batchRows(
  { rows, isOurs }: Table,
  cells: Cells,
  inquiry: Inquiry,
  progress: Progress,
): Promise<Group[]> {
  // About every second cell becomes a record or a line of notes.
  inquiry.makeRoom(
    rows.length,
    isOurs ? 0 : sum(rows, ({ cells: all }) => filledIn(all).length) / 2,
  );
  const groups: Group[] = [];
  const latest = new Map<string, Group>();
  const hasRowsOfFg = rows.some((row) => cells.text('fg', row) && !cells.text('og', row));
  await eachPaced(rows, progress, (row) => {
    const label = labelOf(row, cells);
    const above = groups.at(-1);
    const namesake = label.name ? latest.get(label.name.toLowerCase()) : above;
    const isOfNamesake = label.name || (label.brewedOn && !label.og);
    const mayJoin = hasRowsOfFg && !isOurs && !row.isShifted && isOfNamesake;
    if (mayJoin && namesake && (joinsItsOtherHalf(row, namesake) || joinsAsEntry(row, namesake)))
      return;
    if (isStray(row, cells)) {
      if (above?.rows[0]?.frame === row.frame && isMoreNotes(row, cells)) above.rows.push(row);
      else inquiry.report(placeOf(row), STRAY);
      return;
    }
    const group = newGroup(label, cells, isOurs);
    groups.push(group);
    latest.set(label.name.toLowerCase(), group);
    if (!row.isShifted) return void group.rows.push(row);
    // No cell can be trusted to be in its column, so the batch keeps the whole row as a note.
    inquiry.report(placeOf(row), SHIFTED);
    group.lines.push({ row, entry: { takenAt: null, note: row.cells.join(', ') } });
  });
  return groups;
}
