import { isId } from '@/domain/ids';
import type { Progress } from '@/domain/progress';

import { CSV_COLUMNS, unguarded } from '../../csv';
import { eachPaced, nthPartOf } from '../../pace';
import { columnLetters } from '../../workbook/cells';
import { SHEET_TITLES } from '../../workbook/log-sheets';
import type { Sheet } from '../../workbook/read';
import { tidied } from '../draft';
import type { Problem } from '../types';
import { quantityIn } from '../values/numbers';
import { lookup, wordKey } from '../values/words';

import { type Heading, headingOf } from './heading';
import { layoutOf } from './titles';

export interface Row {
  /** The name that its sheet gives to a batch that has none of its own. */
  sheet: string;
  /** "Row 7", or "Readings, row 7" in a workbook of several sheets. */
  place: string;
  cells: string[];
  /** A separator inside a value has pushed later cells into the wrong columns. */
  isShifted: boolean;
}

/** Rows under one set of titles. Sheets with the same titles make one table. */
export interface Table {
  sheets: string[];
  headings: Heading[];
  rows: Row[];
  /** Written by Export, so that its ids, stages and text are taken as they stand. */
  isOurs: boolean;
}

/** A year or a footnote on a line of its own. */
const CAPTION = /^((19|20)\d\d$|# |\*|```)/;

/** What may follow the word in "Average OG" or "Total: 12 batches", unlike in "Total Eclipse". */
const TOTAL_OF = /(:.*| (og|fg|abv|volume|batches))$/i;

const isTotal = lookup({
  total:
    'total, totals, grand total, subtotal, sum, average, averages, avg, mean, median, summe, gesamt, gesamtsumme, durchschnitt, mittelwert, totaal, gemiddeld, gemiddelde',
});

/** A dash stands for no value. */
const plainCell = (text: string): string => tidied(text).replace(/^[-–—]+$/, '');

function includesAll(titles: string[], ours: string[]): boolean {
  const keys = new Set(titles.map(wordKey));
  return ours.every((title) => keys.has(wordKey(title)));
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

async function tableIn(
  sheet: Sheet,
  placeOf: (row: number) => string,
  problems: Problem[],
  progress: Progress,
): Promise<Table> {
  const { titles, above, start } = layoutOf(sheet);
  const leaveOut = (row: number, why: string): void =>
    void problems.push({ place: placeOf(row), reason: `Left out: it is ${why}.` });
  for (const { number, cells } of sheet.rows.slice(0, above)) {
    if (cells.some((cell) => quantityIn(cell.trim()))) leaveOut(number, 'above the column names');
  }

  const headings = titles.map(headingOf);
  const titleCells = start > above ? sheet.rows[above]?.cells : undefined;
  const hasTitles = (ours: string[]): boolean => includesAll(titleCells ?? [], ours);
  const isOurCsv = hasTitles(CSV_COLUMNS);
  const isOurs = isOurCsv || SHEET_TITLES.some(hasTitles);
  // Our own rows keep their text to the letter. One that someone added is read like any other.
  const idAt = headings.findIndex(({ subject }) => subject === 'batchid');
  const isPadded = titleCells?.some((title) => title.startsWith(' '));
  const isVerbatim = ({ [idAt]: id = '' }: string[]): boolean =>
    isOurs && !isPadded && isId(id) && !isTotal(id);
  const { separator } = sheet;
  // A sheet of one batch's readings often starts with "Beer:" and its name.
  const named = sheet.rows
    .slice(0, above)
    .find(({ cells }) => headingOf(cells[0] ?? '').fields.has('name'));
  const name = tidied(named?.cells[1] ?? '') || sheet.name;
  const rows: Row[] = [];
  await eachPaced(sheet.rows.slice(start), progress, ({ number, cells: given }) => {
    if (titleCells?.every((title, at) => title === given[at])) return;
    let cells = separator ? withNoteRejoined(given, headings, separator) : given;
    if (!isVerbatim(given)) cells = cells.map(plainCell);
    if (isOurCsv) cells = cells.map(unguarded);
    if (!cells.some(Boolean)) return;
    const [first = '', second] = isVerbatim(given) ? [] : cells.filter(Boolean);
    if (isTotal(first.slice(0, 60).replace(TOTAL_OF, ''))) leaveOut(number, 'a row of totals');
    else if (!second && CAPTION.test(first)) leaveOut(number, 'a heading or a footnote');
    else
      rows.push({
        sheet: name,
        place: placeOf(number),
        cells,
        isShifted: !!separator && isShifted(cells, headings),
      });
  });

  const width = rows.reduce(
    (most, row) => (row.isShifted ? most : Math.max(most, row.cells.length)),
    titles.length,
  );
  for (let at = 0; at < width; at++) {
    if (!titles[at]) headings[at] = { ...headingOf(''), title: `Column ${columnLetters(at)}` };
  }
  return { sheets: [sheet.name], headings, rows, isOurs };
}

/** Finds the table in each sheet, and says which rows are no part of one. */
export async function tablesIn(
  sheets: Sheet[],
  progress: Progress,
): Promise<{ tables: Table[]; problems: Problem[] }> {
  const tables = new Map<string, Table>();
  const problems: Problem[] = [];
  for (const [at, sheet] of sheets.entries()) {
    const place = sheets.length > 1 ? `${sheet.name}, row` : 'Row';
    const table = await tableIn(
      sheet,
      (row) => `${place} ${row}`,
      problems,
      nthPartOf(progress, at, sheets.length),
    );
    const key = table.headings.map(({ title }) => title.toLowerCase()).join('\n');
    const twin = tables.get(key);
    if (!twin) tables.set(key, table);
    else {
      twin.sheets.push(sheet.name);
      for (const row of table.rows) twin.rows.push(row);
    }
  }
  return { tables: [...tables.values()], problems };
}
