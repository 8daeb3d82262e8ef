import { escapeUTF8 } from 'entities';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { columnLetters, escapeCellText, serialOf } from './cells';
import { CELL_STYLES, type CellStyle, fixedParts, SHEET_END, sheetPath, sheetStart } from './parts';

export interface SheetColumn<Row> {
  title: string;
  /** A `day` or `clock` is given as ISO text with no offset, and written as a real date. */
  style: CellStyle;
  width?: number;
  value(row: Row): string | number | null | undefined;
}

interface Workbook {
  /** Starts a sheet, and gives the function that adds a row to it. */
  sheet<Row>(name: string, columns: SheetColumn<Row>[]): (row: Row) => void;
  finish(): Promise<Uint8Array>;
}

/** The most that Excel opens. Further rows go on to a further sheet. */
const ROWS_PER_SHEET = 1_048_576;
const PACK_EVERY = 200_000;

function cellXml(reference: string, style: CellStyle, value?: string | number | null): string {
  if (value == null || value === '') return '';
  const cell = (shown: CellStyle, rest: string): string =>
    `<c r="${reference}" s="${CELL_STYLES.indexOf(shown)}"${rest}</c>`;
  const text = String(value);
  if (style === 'text' || style === 'heading') {
    const escaped = escapeUTF8(escapeCellText(text));
    return cell(style, ` t="inlineStr"><is><t xml:space="preserve">${escaped}</t></is>`);
  }
  if (style !== 'day' && style !== 'clock') return cell(style, `><v>${text}</v>`);
  return cell(text.length > 10 ? 'clock' : 'day', `><v>${serialOf(text)}</v>`);
}

function joined(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** An .xlsx file that is packed as its rows come, on plain bytes and on the calling thread. */
export function newWorkbook(): Workbook {
  const zip = new Zip();
  const packed = new Promise<Uint8Array>((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    zip.ondata = (error, chunk, isLast) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isLast) resolve(joined(chunks));
    };
  });
  const sheets: { name: string; part: ZipDeflate; unpacked: string; rows: number }[] = [];

  function newPart(path: string): ZipDeflate {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    return part;
  }

  function startSheet<Row>(name: string, columns: SheetColumn<Row>[]): (typeof sheets)[number] {
    const widths = columns.map(({ title, width = 0 }) => Math.max(width, title.length + 3));
    const titles = columns.map(({ title }, at) =>
      cellXml(`${columnLetters(at)}1`, 'heading', title),
    );
    const unpacked = `${sheetStart(widths)}<row r="1">${titles.join('')}</row>`;
    const sheet = { name, part: newPart(`xl/${sheetPath(sheets.length)}`), unpacked, rows: 1 };
    sheets.push(sheet);
    return sheet;
  }

  return {
    sheet(name, columns) {
      let sheet = startSheet(name, columns);
      let page = 1;
      return (row) => {
        if (sheet.rows === ROWS_PER_SHEET) sheet = startSheet(`${name} ${++page}`, columns);
        const number = ++sheet.rows;
        const cells = columns.map(({ style, value }, at) =>
          cellXml(columnLetters(at) + number, style, value(row)),
        );
        sheet.unpacked += `<row r="${number}">${cells.join('')}</row>`;
        if (sheet.unpacked.length < PACK_EVERY) return;
        sheet.part.push(strToU8(sheet.unpacked));
        sheet.unpacked = '';
      };
    },
    finish() {
      for (const { part, unpacked } of sheets) part.push(strToU8(unpacked + SHEET_END), true);
      for (const [path, xml] of fixedParts(sheets.map(({ name }) => name))) {
        newPart(path).push(strToU8(xml), true);
      }
      zip.end();
      return packed;
    },
  };
}
