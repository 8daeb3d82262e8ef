import { clockOfSeconds, DAY_SECONDS } from '../clock';

const SERIAL_OF_1970 = 25_569;

/** A spreadsheet's number for a time on the wall: days since 30 December 1899. */
export function serialOf(wallSeconds: number): number {
  return wallSeconds / DAY_SECONDS + SERIAL_OF_1970;
}

/** `2026-03-02T20:40:00`, to the nearest second. */
export function clockOfSerial(serial: number): string {
  return clockOfSeconds(Math.round((serial - SERIAL_OF_1970) * DAY_SECONDS));
}

// XML cannot hold control characters, so a workbook spells them `_x000D_`. An underscore that
// would read as such a spelling is spelt that way itself.
const UNWRITABLE = /[\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\da-f]{4})/gi;

export function escapeCellText(text: string): string {
  const hex = (character: string): string => character.charCodeAt(0).toString(16).toUpperCase();
  return text.replace(UNWRITABLE, (character) => `_x${hex(character).padStart(4, '0')}_`);
}

export function unescapeCellText(text: string): string {
  if (!text.includes('_')) return text;
  return text.replace(/_x([\da-f]{4})_/gi, (_spelling, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

/** "A" for 0, "AA" for 26. */
export function columnLetters(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}

/** The column of a reference such as "B7", from 0. */
export function columnIndex(reference: string, start = 0): number {
  let column = 0;
  for (let at = start; reference.charCodeAt(at) >= 65; at++) {
    column = column * 26 + reference.charCodeAt(at) - 64;
  }
  return column - 1;
}
