import { escapeUTF8 } from 'entities/escape';

import { columnLetters, escapeCellText } from './cells';
import { newPart, type Part, zipOf } from './pack';
import {
  CELL_STYLES,
  type CellStyle,
  fixedParts,
  SHARED_TEXT,
  SHEET_END,
  sheetStart,
  sheetPath,
} from './parts';

type CellValue = string | number | null | undefined;

export interface SheetColumn<Row> {
  title: string;
  /** A `day` or `clock` is given as its serial number. */
  style: CellStyle;
  width?: number;
  value(row: Row): CellValue;
  /** For a `clock` column: this row has only a date. */
  isDay?(row: Row): boolean;
}

export interface Workbook {
  /** Gives the function that adds a row. A sheet that `isOptional` appears with its first row. */
  sheet<Row>(name: string, columns: SheetColumn<Row>[], isOptional?: boolean): (row: Row) => void;
  finish(): Uint8Array[];
}

type Page = { name: string; part: Part };

/** The most that Excel opens. Further rows go on to a further sheet. */
const ROWS_PER_SHEET = 1_048_576;
/** Past this many letters, text that comes again is listed again, which bounds the memory. */
const MOST_TEXT_REMEMBERED = 2_000_000;
/** A longer one is a note, which is slow to look up and seldom comes again. */
const LONGEST_REMEMBERED = 80;
const WIDTHS: Partial<Record<CellStyle, number>> = { text: 12, day: 12, clock: 17 };

/** Packing is most of an export's time, so a cell names no format where General will do. */
const formatOf = (style: CellStyle): string =>
  style === 'number' ? '"' : `" s="${CELL_STYLES.indexOf(style)}"`;

// Under General, editing such a text would turn it into a formula, a number or a date.
const NEEDS_TEXT_FORMAT = /^[=+\-@]|^[\d\s.,:/]+$/;

/** Lists each text once, and gives what follows the reference in a cell that holds it. */
function sharedText(part: Part): (text: string, style: CellStyle) => string {
  const listed = new Map<string, string>();
  let [count, letters] = [0, 0];
  return (text, style) => {
    const mayComeAgain = style === 'text' && text.length <= LONGEST_REMEMBERED;
    let cell = mayComeAgain ? listed.get(text) : undefined;
    if (cell !== undefined) return cell;
    letters += text.length;
    if (letters > MOST_TEXT_REMEMBERED) {
      listed.clear();
      letters = 0;
    }
    const space = text.trim() === text && !text.includes('\n') ? '' : ' xml:space="preserve"';
    part.write(`<si><t${space}>${escapeUTF8(escapeCellText(text))}</t></si>`);
    const isGeneral = style === 'text' && !NEEDS_TEXT_FORMAT.test(text);
    cell = `${formatOf(isGeneral ? 'number' : style)} t="s"><v>${count++}</v></c>`;
    if (mayComeAgain) listed.set(text, cell);
    return cell;
  };
}

// A cell's reference is optional, but some viewers misplace or drop a cell that has none.
function rowWriter<Row>(
  columns: SheetColumn<Row>[],
  textCell: ReturnType<typeof sharedText>,
): (row: Row, number: string) => string {
  const asDay = `${formatOf('day')}><v>`;
  const cells = columns.map(({ style, value, isDay }, at) => ({
    style,
    value,
    isDay,
    isText: style === 'text' || style === 'heading',
    start: `<c r="${columnLetters(at)}`,
    format: `${formatOf(style)}><v>`,
    // Most cells repeat the one above.
    above: undefined as CellValue,
    ending: '',
  }));
  return (row, number) => {
    let xml = `<row r="${number}">`;
    for (let at = 0; at < cells.length; at++) {
      const cell = cells[at]!;
      const value = cell.value(row);
      if (value == null || value === '') continue;
      if (value !== cell.above || cell.isDay) {
        cell.above = value;
        cell.ending = cell.isText
          ? textCell(value as string, cell.style)
          : `${cell.isDay?.(row) ? asDay : cell.format}${value}</v></c>`;
      }
      xml = xml + (cell.start + number) + cell.ending;
    }
    return `${xml}</row>`;
  };
}

/** An .xlsx file that is packed as its rows come, on plain bytes and on the calling thread. */
export function newWorkbook(rowsPerSheet = ROWS_PER_SHEET): Workbook {
  const texts = newPart(SHARED_TEXT.start);
  const textCell = sharedText(texts);
  const pagesOfSheets: Page[][] = [];

  function newPage<Row>(name: string, columns: SheetColumn<Row>[]): Page {
    const widths = columns.map(({ title, style, width = WIDTHS[style] ?? 8 }) =>
      Math.max(width, title.length + 3),
    );
    const titles = columns.map(({ title }): SheetColumn<null> => ({
      title,
      style: 'heading',
      value: () => title,
    }));
    const start = sheetStart(widths) + rowWriter(titles, textCell)(null, '1');
    return { name, part: newPart(start) };
  }

  return {
    sheet(name, columns, isOptional) {
      const pages = isOptional ? [] : [newPage(name, columns)];
      pagesOfSheets.push(pages);
      const xmlOf = rowWriter(columns, textCell);
      let rows = isOptional ? rowsPerSheet : 1;
      return (row) => {
        if (rows === rowsPerSheet) {
          pages.push(newPage(pages[0] ? `${name} ${pages.length + 1}` : name, columns));
          rows = 1;
        }
        pages[pages.length - 1]!.part.write(xmlOf(row, String(++rows)));
      };
    },
    finish() {
      const pages = pagesOfSheets.flat();
      for (const { part } of pages) part.write(SHEET_END);
      texts.write(SHARED_TEXT.end);
      const fixed = fixedParts(pages.map(({ name }) => name));
      return zipOf([
        ...fixed.map(([path, xml]): [string, Part] => [path, newPart(xml)]),
        ...pages.map(({ part }, at): [string, Part] => [`xl/${sheetPath(at)}`, part]),
        [`xl/${SHARED_TEXT.path}`, texts],
      ]);
    },
  };
}
