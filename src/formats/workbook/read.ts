import { bisector } from 'd3-array';

import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { checkFileSize, checkRoomFor } from '../limits';
import { decoded, type Visitor, xmlWalk } from '../xml';

import { type Archive, damaged } from './archive';
import { clockOfSerial, columnIndex, unescapeCellText } from './cells';

/** A sheet's rows that hold something. Numbers have a point, and dates and times are ISO text. */
export interface Sheet {
  name: string;
  rows: { number: number; cells: string[]; mergedDown?: { column: number; lastRow: number }[] }[];
  /** Only for a sheet of separated text, in which a value can spill into the next cell. */
  separator?: string;
}

type Shown = 'number' | 'day' | 'clock' | 'percent';
type Walk = (path: string, visitor: Visitor) => Promise<void>;

/** Far past any log, and it keeps one stray cell from making every row huge. */
export const COLUMN_LIMIT = 500;
const GAPS_PER_READING = 20;
const LAST_SERIAL = 2_958_465;
const DAYS_FROM_1900_TO_1904 = 1462;

export const tooWide = (): Refusal =>
  new Refusal(`This table has more than ${COLUMN_LIMIT} columns, which is the most that we read.`);

function shownAs(formatId: number, code?: string): Shown {
  if (code === undefined) {
    if (formatId >= 14 && formatId <= 17) return 'day';
    if (formatId >= 18 && formatId <= 22) return 'clock';
    return formatId === 9 || formatId === 10 ? 'percent' : 'number';
  }
  const symbols = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|general|standard/gi, '');
  if (/[hs]/i.test(symbols)) return 'clock';
  if (/[dmy]/i.test(symbols)) return 'day';
  return symbols.includes('%') ? 'percent' : 'number';
}

function numberText(value: number, shown: Shown, epochShift: number): string {
  // Fifteen digits is what a spreadsheet shows; the rest is binary noise.
  const plain = (number: number): string => String(Number(number.toPrecision(15)));
  if (shown === 'percent') return `${plain(value * 100)}%`;
  if (shown === 'number' || !(value >= 0 && value < LAST_SERIAL)) return plain(value);
  if (value < 1) return clockOfSerial(value).slice(11);
  const clock = clockOfSerial(value + epochShift);
  return shown === 'day' && Number.isInteger(value) ? clock.slice(0, 10) : clock;
}

async function readStyles(walk: Walk, path: string): Promise<Shown[]> {
  const codes = new Map<string | undefined, string>();
  const styles: Shown[] = [];
  await walk(path, {
    open(name, { numFmtId, formatCode = '' }, parents) {
      const parent = parents.at(-1);
      if (name === 'numfmt' && parent === 'numfmts') codes.set(numFmtId, decoded(formatCode));
      if (parent === 'cellxfs') styles.push(shownAs(Number(numFmtId), codes.get(numFmtId)));
    },
  });
  return styles;
}

// Text comes in runs, beside a pronunciation guide (`rPh`) that is no part of it.
const isTextRun = (name: string, parents: string[]): boolean =>
  name === 't' && parents.at(-1) !== 'rph';

async function readSharedText(walk: Walk, path: string): Promise<string[]> {
  const shared: string[] = [];
  let runs = '';
  await walk(path, {
    close(name, text, parents) {
      if (isTextRun(name, parents)) runs += text;
      if (name !== 'si') return;
      shared.push(unescapeCellText(runs));
      runs = '';
    },
  });
  return shared;
}

/** Merged ranges, such as "B2:B4", are listed after the rows. Only the first cell has the value. */
function noteMerge(rows: Sheet['rows'], range: string): void {
  const [first = 0, lastRow = 0] = range.match(/\d+/g)?.map(Number) ?? [];
  const row = rows[bisector(({ number }: Sheet['rows'][number]) => number).left(rows, first)];
  const column = columnIndex(range);
  if (row?.number === first && lastRow > first && row.cells[column])
    (row.mergedDown ??= []).push({ column, lastRow });
}

async function readRows(
  walk: Walk,
  path: string,
  cellText: (value: string, attributes: Record<string, string>) => string,
): Promise<Sheet['rows']> {
  const rows: Sheet['rows'] = [];
  let row: Sheet['rows'][number] = { number: 0, cells: [] };
  let cell = { column: -1, attributes: {}, value: '' };
  let gaps = 0;
  await walk(path, {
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
      else if (name === 'row' && row.cells.length > 0) rows.push(row);
      else if (name === 'c' && cell.value !== '') {
        if (cell.column >= COLUMN_LIMIT) throw tooWide();
        // The gaps in a row take memory too.
        for (; row.cells.length < cell.column; gaps++) row.cells.push('');
        checkRoomFor({ readings: rows.length + gaps / GAPS_PER_READING });
        row.cells[cell.column] = cellText(cell.value, cell.attributes);
      }
    },
  });
  return rows;
}

/** Reads the values of an .xlsx file. A formula gives the result that was saved with it. */
export async function readWorkbook(archive: Archive, progress: Progress): Promise<Sheet[]> {
  const total = archive.unpackedSize;
  checkFileSize(total, 'Unpacked, this workbook');

  let done = 0;
  const walk: Walk = async (path, visitor) => {
    const [xml, decoder] = [xmlWalk(visitor), new TextDecoder()];
    for (const bytes of archive.take(path)) {
      xml.write(decoder.decode(bytes, { stream: true }));
      await progress((done += bytes.length) / total);
    }
    if (xml.isUnfinished()) throw damaged();
  };

  const links: { id?: string; type?: string; path: string }[] = [];
  await walk('xl/_rels/workbook.xml.rels', {
    open(_name, { Id: id, Type, Target }) {
      if (!Target) return;
      const path = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      links.push({ id, type: Type?.split('/').at(-1), path });
    },
  });

  const tabs: { name: string; path: string }[] = [];
  let epochShift = 0;
  await walk('xl/workbook.xml', {
    open(name, attributes) {
      if (/^(1|true)$/.test(attributes.date1904 ?? '')) epochShift = DAYS_FROM_1900_TO_1904;
      if (name !== 'sheet') return;
      const linkId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      const link = links.find(({ id, type }) => id === linkId && type === 'worksheet');
      if (link) tabs.push({ name: decoded(attributes.name ?? ''), path: link.path });
    },
  });

  const pathOf = (type: string): string | undefined => links.find((l) => l.type === type)?.path;
  const [stylesPath, sharedPath] = [pathOf('styles'), pathOf('sharedStrings')];
  const styles = stylesPath ? await readStyles(walk, stylesPath) : [];
  const shared = sharedPath ? await readSharedText(walk, sharedPath) : [];

  const cellText: Parameters<typeof readRows>[2] = (value, { t: type = 'n', s: style = 0 }) => {
    if (type === 'n')
      return numberText(Number(value), styles[Number(style)] ?? 'number', epochShift);
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    const text = type === 's' ? shared[Number(value)] : unescapeCellText(value);
    if (text === undefined) throw damaged();
    return text;
  };

  const sheets: Sheet[] = [];
  for (const { name, path } of tabs)
    sheets.push({ name, rows: await readRows(walk, path, cellText) });
  return sheets;
}
