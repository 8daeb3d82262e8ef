import { isId } from '@/domain/ids';
import type { Progress } from '@/domain/progress';

import { CSV_COLUMNS, unguarded } from '../../csv';
import { eachPaced } from '../../pace';
import { SHEET_TITLES } from '../../workbook/log-sheets';
import { tidied } from '../draft';
import { lookup, wordKey } from '../values/words';

import type { Block } from './blocks';
import { captionIn } from './details';
import type { Heading } from './heading';
import { unmerger } from './merged';

export interface Row {
  /** The name that its sheet, or a caption above it, gives to a batch that has none of its own. */
  sheet: string;
  /** "Row 7", or "Readings, row 7" in a workbook of several sheets. */
  place: string;
  cells: string[];
  /** A separator inside a value has pushed later cells into the wrong columns. */
  isShifted: boolean;
}

/** The sheet that a block is in. */
export interface Origin {
  name: string;
  separator?: string;
  placeOf(row: number): string;
  leaveOut(row: number, what: string): void;
}

/** A year or a footnote on a line of its own. */
const ASIDE = /^((19|20)\d\d$|# |\*|```)/;
/** What may follow the word in "Average OG" or "Total: 12 batches", unlike in "Total Eclipse". */
const TOTAL_OF = /(:.*| (og|fg|abv|volume|batches))$/i;
const DITTO = /^(["“”„〃]|''|dit?to|idem)$/i;

const isTotal = lookup({
  total:
    'total, totals, grand total, subtotal, sum, average, averages, avg, mean, median, summe, gesamt, gesamtsumme, durchschnitt, mittelwert, totaal, gemiddeld, gemiddelde',
});

/** A dash stands for no value, and a ditto mark for the one above. */
function plainCell(given: string, above = ''): string {
  const text = tidied(given);
  return DITTO.test(text) ? above : text.replace(/^[-–—]+$/, '');
}

/** Which of Export's files a block is from, if any. */
export function ownFormatOf({ titleCells }: Block): 'csv' | 'workbook' | undefined {
  const keys = new Set(titleCells.map(wordKey));
  const hasAll = (titles: string[]): boolean => titles.every((title) => keys.has(wordKey(title)));
  if (hasAll(CSV_COLUMNS)) return 'csv';
  return SHEET_TITLES.some(hasAll) ? 'workbook' : undefined;
}

/** Cells past a last column of notes are only more of the note, unless it starts as a number. */
function withNoteRejoined(cells: string[], headings: Heading[], separator: string): string[] {
  const last = headings.length - 1;
  const spills = cells.length > headings.length && cells.slice(last + 1).some(Boolean);
  if (!spills || !headings[last]?.fields.has('notes') || /^[\d. ]*$/.test(cells[last] ?? ''))
    return cells;
  return [...cells.slice(0, last), cells.slice(last).join(separator)];
}

/** An unquoted "1,050" leaves a 1 in its column, and a row with more cells than there are titles. */
function isShifted(cells: string[], headings: Heading[]): boolean {
  return cells.some((cell, at) => {
    const fields = headings[at]?.fields;
    if (!fields) return cell !== '';
    const isGravity = fields.has('sg') || fields.has('og') || fields.has('fg');
    return isGravity && /^(1,[01]\d|0,99)\d\d?$/.test(`${cell},${cells[at + 1]}`);
  });
}

/** A block's records, with their text tidied, and without its totals and asides. */
export async function rowsOf(
  block: Block,
  headings: Heading[],
  { name, separator, placeOf, leaveOut }: Origin,
  progress: Progress,
): Promise<Row[]> {
  const format = ownFormatOf(block);
  // Our own rows keep their text to the letter. One that someone added is read like any other.
  const idAt = headings.findIndex(({ subject }) => subject === 'batchid');
  const isPadded = block.titleCells.some((title) => title.startsWith(' '));
  const isVerbatim = ({ [idAt]: id = '' }: string[]): boolean =>
    !!format && !isPadded && isId(id) && !isTotal(id);
  // Words alone in a column of dates are a remark, or each beer's name if the table starts so.
  const startsWithDates = headings[0]?.fields.has('takenAt');
  const captionOf = (cells: string[] = []): string | undefined =>
    startsWithDates && !/\d/.test(cells[0]?.replace(/[ #]\d{1,3}$/, '') ?? '')
      ? captionIn(cells)
      : undefined;
  const hasSections = captionOf(block.rows[0]?.cells) !== undefined;

  const rows: Row[] = [];
  const unmerged = unmerger(headings);
  let sheet = name;
  await eachPaced(block.rows, progress, (row) => {
    const [{ number }, given] = [row, unmerged(row)];
    let cells = separator ? withNoteRejoined(given, headings, separator) : given;
    const isOwnRow = isVerbatim(given);
    if (!isOwnRow) cells = cells.map((cell, at) => plainCell(cell, rows.at(-1)?.cells[at]));
    if (format === 'csv') cells = cells.map(unguarded);
    if (!cells.some(Boolean)) return;
    const [first = '', second] = isOwnRow ? [] : cells.filter(Boolean);
    const caption = second ? undefined : captionOf(cells);
    if (isTotal(first.slice(0, 60).replace(TOTAL_OF, ''))) leaveOut(number, 'a row of totals');
    else if (caption && hasSections) sheet = caption;
    else if (caption || (!second && ASIDE.test(first))) leaveOut(number, 'a heading or a footnote');
    else {
      const shifted = !!separator && isShifted(cells, headings);
      rows.push({ sheet, place: placeOf(number), cells, isShifted: shifted });
    }
  });
  return rows;
}
