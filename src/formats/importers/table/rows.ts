import { isId } from '@/domain/ids';
import type { Progress } from '@/domain/progress';
import { remembered } from '@/domain/remembered';

import { unguarded } from '../../csv';
import { eachPaced } from '../../pace';
import { RELEASED_TITLES } from '../../released-titles';
import { tidied } from '../draft';
import { lookup, wordKey } from '../values/words';

import type { Block } from './blocks';
import { captionIn } from './details';
import { GRAVITY_FIELDS } from './fields';
import type { Heading } from './heading';
import { unmerger } from './merged';

/** Where a block of rows stands in the file. */
export interface Frame {
  /** The name that its sheet, or a caption above it, gives to a batch that has none of its own. */
  name: string;
  /** The name is only the file's. */
  isNameless: boolean;
  /** "Row 7", or "Readings, row 7" in a workbook of several sheets. */
  placeOf(row: number): string;
  leaveOut(row: number, what: string): void;
}

export interface Row {
  frame: Frame;
  number: number;
  cells: string[];
  /** A separator inside a value has pushed later cells into the wrong columns. */
  isShifted: boolean;
}

export const placeOf = ({ frame, number }: Row): string => frame.placeOf(number);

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
  if (given === above || /^(\d([ -~]*\w)?)?$/.test(given)) return given;
  const text = tidied(given);
  return DITTO.test(text) ? above : text.replace(/^:?[-–—]+:?$/, '');
}

/** Which of Export's files a block is from, if any. */
export function ownFormatOf({ titleCells }: Block): 'csv' | 'workbook' | undefined {
  const keys = new Set(titleCells.map(wordKey));
  const hasAll = (titles: string[]): boolean => titles.every((title) => keys.has(wordKey(title)));
  const { csv, batches, readings } = RELEASED_TITLES;
  if (hasAll(csv)) return 'csv';
  return [batches, readings].some(hasAll) ? 'workbook' : undefined;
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
function shiftFinder(headings: Heading[]): (cells: string[]) => boolean {
  const gravities = headings.flatMap(({ fields }, at) =>
    GRAVITY_FIELDS.some((field) => fields.has(field)) ? at : [],
  );
  return (cells) =>
    (cells.length > headings.length && cells.slice(headings.length).some(Boolean)) ||
    gravities.some(
      (at) =>
        cells[at]?.length === 1 && /^(1,[01]\d|0,99)\d\d?$/.test(`${cells[at]},${cells[at + 1]}`),
    );
}

/** A block's records, with their text tidied, and without its totals and asides. */
export async function rowsOf(
  block: Block,
  headings: Heading[],
  { separator, ...start }: Frame & { separator?: string },
  progress: Progress,
): Promise<Row[]> {
  const format = ownFormatOf(block);
  // Our own rows keep their text to the letter. One that someone added is read like any other.
  const idAt = headings.findIndex(({ subject }) => subject === 'batchid');
  const keepsText = format && !block.titleCells.some((title) => title.startsWith(' '));
  const isOwnId = remembered((id: string) => isId(id) && !isTotal(id));
  const isTotalRow = remembered(
    (first: string) => !!isTotal(first.slice(0, 60).replace(TOTAL_OF, '')),
  );
  // Words alone in a column of dates are a remark, or each beer's name if the table starts so.
  const startsWithDates = headings[0]?.fields.has('takenAt');
  const captionOf = (cells: string[] = []): string | undefined =>
    startsWithDates && !/\d/.test(cells[0]?.replace(/[ #]\d{1,3}$/, '') ?? '')
      ? captionIn(cells)
      : undefined;
  const hasSections = captionOf(block.rows[0]?.cells) !== undefined;
  const [unmerged, isShifted] = [unmerger(headings), shiftFinder(headings)];

  const isGuarded = format === 'csv';
  const rows: Row[] = [];
  let frame: Frame = start;
  const isRecord = (number: number, cells: string[]): boolean => {
    const at = cells.findIndex(Boolean);
    const first = cells[at];
    if (!first) return false;
    const isAlone = !cells.some((cell, other) => other > at && cell);
    const caption = isAlone ? captionOf(cells) : undefined;
    if (!/^\d/.test(first) && isTotalRow(first)) frame.leaveOut(number, 'a row of totals');
    else if (caption && hasSections) frame = { ...frame, name: caption, isNameless: false };
    else if (caption || (isAlone && ASIDE.test(first)))
      frame.leaveOut(number, 'a heading or a footnote');
    else return true;
    return false;
  };
  await eachPaced(block.rows, progress, (row) => {
    const { number } = row;
    const given = unmerged(row);
    const cells = separator ? withNoteRejoined(given, headings, separator) : given;
    const isOwnRow = keepsText && isOwnId(given[idAt] ?? '');
    const above = rows[rows.length - 1]?.cells;
    // In place, since a copy of every row would double what a long log takes in memory.
    for (let at = 0; at < cells.length; at++) {
      if (!isOwnRow) cells[at] = plainCell(cells[at]!, above?.[at]);
      if (isGuarded && cells[at]![0] === "'") cells[at] = unguarded(cells[at]!);
    }
    if (isOwnRow || isRecord(number, cells))
      rows.push({ frame, number, cells, isShifted: !!separator && isShifted(cells) });
  });
  return rows;
}
