import { bisector } from 'd3-array';

import { Refusal } from '@/domain/refusal';
import { remembered } from '@/domain/remembered';

import { decoded } from '../xml';

import { columnIndex } from './cells';
import type { Walk } from './walk';

export interface SheetRow {
  number: number;
  cells: string[];
  mergedDown?: { column: number; lastRow: number }[];
}

/** What the sheets of one workbook share. */
export interface CellReader {
  textOf(value: string, type?: string, style?: string): string;
  /** Throws once the rows that were kept would fill the memory. */
  keep(row: SheetRow): void;
}

/** Far past any log, and it keeps one stray cell from making every row huge. */
export const COLUMN_LIMIT = 500;

export const tooWide = (): Refusal =>
  new Refusal(`This table has more than ${COLUMN_LIMIT} columns, which is the most that we read.`);

// Text comes in runs, beside a pronunciation guide (`rPh`) that is no part of it.
export const isTextRun = (name: string, parents: string[]): boolean =>
  name === 't' && parents.at(-1) !== 'rph';

function put(cells: string[], column: number, text: string): void {
  if (column >= COLUMN_LIMIT) throw tooWide();
  while (cells.length < column) cells.push('');
  cells[column] = text;
}

// How Excel, LibreOffice and this app all spell a row, and a cell from after its reference.
const PLAIN_ROW = /^<row r="(\d+)"[^<>/]*>$/;
const PLAIN_CELL =
  /^"(?: s="(\d+)")?(?: t="(\w+)")?(?:\/>|><v>([^<]*)<\/v><\/c>|><is><t(?: xml:space="preserve")?>([^<]*)<\/t><\/is><\/c>)$/;
/** What is remembered of a cell can keep all the XML around it in memory. */
const FORGET_AFTER = 2_000_000;

const CELL_START = '<c r="';

function endOfCell(xml: string, from: number): number {
  const next = xml.indexOf(CELL_START, from);
  return next < 0 ? xml.length : next;
}

/** Nearly always a time, which will not come again. */
const isLongNumber = (cell: string): boolean => cell.length > 32 && cell.endsWith('</v></c>');

/** Reads a row without the XML parser, or gives null. Cells that are spelt alike share one text. */
function plainRowReader({ textOf }: CellReader): (xml: string) => SheetRow | null {
  const readCell = (xml: string): string | null => {
    const cell = PLAIN_CELL.exec(xml);
    const value = cell && (cell[3] ?? cell[4] ?? '');
    return value && textOf(decoded(value), cell![2], cell![1]);
  };
  let [cellText, letters] = [remembered(readCell), 0];
  const above: { spelling: string; text: string | null }[] = [];

  return (xml) => {
    if ((letters += xml.length) > FORGET_AFTER) [cellText, letters] = [remembered(readCell), 0];
    let at = endOfCell(xml, 0);
    const start = PLAIN_ROW.exec(xml.slice(0, at));
    if (!start) return null;
    const cells: string[] = [];
    while (at < xml.length) {
      const column = columnIndex(xml, at + CELL_START.length);
      const from = xml.indexOf('"', at + CELL_START.length);
      if (from < 0) return null;
      const spelling = xml.slice(from, (at = endOfCell(xml, from)));
      // Most cells repeat the one above, and a comparison is cheaper than a look-up.
      const cell = (above[column] ??= { spelling: '', text: null });
      if (spelling !== cell.spelling) {
        cell.spelling = spelling;
        cell.text = isLongNumber(spelling) ? readCell(spelling) : cellText(spelling);
      }
      if (cell.text === null) return null;
      if (cell.text !== '') put(cells, column, cell.text);
    }
    return { number: Number(start[1]), cells };
  };
}

/** Merged ranges, such as "B2:B4", are listed after the rows. Only the first cell has the value. */
function noteMerge(rows: SheetRow[], range: string): void {
  const [first = 0, lastRow = 0] = range.match(/\d+/g)?.map(Number) ?? [];
  const row = rows[bisector(({ number }: SheetRow) => number).left(rows, first)];
  const column = columnIndex(range);
  if (row?.number === first && lastRow > first && row.cells[column])
    (row.mergedDown ??= []).push({ column, lastRow });
}

/** The rows of one sheet that hold something. */
export async function readRows(walk: Walk, path: string, reader: CellReader): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let row: SheetRow = { number: 0, cells: [] };
  let cell = { column: -1, attributes: {} as Record<string, string>, value: '' };
  const endRow = (): void => {
    if (row.cells.length === 0) return;
    reader.keep(row);
    // A list that grew by pushing has room to spare, and a copy has none.
    rows.push({ number: row.number, cells: row.cells.slice() });
  };
  const plainRow = plainRowReader(reader);

  await walk(
    path,
    {
      open(name, attributes) {
        // A row or cell without a reference follows the one before it.
        const { r: reference } = attributes;
        if (name === 'row') {
          row = { number: Number(reference ?? row.number + 1), cells: [] };
          cell.column = -1;
        } else if (name === 'c') {
          const column = reference ? columnIndex(reference) : cell.column + 1;
          cell = { column, attributes, value: '' };
        } else if (name === 'mergecell') noteMerge(rows, attributes.ref ?? '');
      },
      close(name, text, parents) {
        if (name === 'v' || isTextRun(name, parents)) cell.value += text;
        else if (name === 'row') endRow();
        else if (name === 'c' && cell.value !== '') {
          const { t: type, s: style } = cell.attributes;
          put(row.cells, cell.column, reader.textOf(cell.value, type, style));
        }
      },
    },
    {
      name: 'row',
      takes(xml) {
        const plain = plainRow(xml);
        if (!plain) return false;
        row = plain;
        endRow();
        return true;
      },
    },
  );
  return rows;
}
