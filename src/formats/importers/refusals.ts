import { Refusal } from '@/domain/refusal';

import type { IncomingFile } from '../incoming-file';

import type { MappedColumn } from './types';
import { quoted } from './values/parser';

export const WHAT_WE_READ =
  'Import reads spreadsheets (CSV, TSV or .xlsx), BeerXML and Brewfather’s batch JSON.';

export const SIDEWAYS =
  'This sheet has its labels down the side, with the values beside them. Import needs the labels in one row at the top, and a row for each batch or reading below. In a spreadsheet, Paste Special with Transpose turns it that way.';

/** Our own backup, which Restore reads. */
export class IsBackup extends Refusal {
  constructor(readonly file: IncomingFile) {
    super('This is a Batch Log backup. Open it with Restore instead.');
  }
}

export function seemsToBe(what: string, advice = ''): Refusal {
  return new Refusal([`This seems to be ${what}.`, advice, WHAT_WE_READ].filter(Boolean).join(' '));
}

export const ROW_LIMIT = 800_000;

export const tooManyRows = (): Refusal =>
  new Refusal(
    'This table is too large. The limit is 800,000 rows, and fewer where they are wide. Split the file, or remove columns that you do not need.',
  );

const HOW_TO_SAVE = {
  table: 'In your spreadsheet program, save it as “CSV UTF-8” or as an .xlsx workbook.',
  xml: 'Open it in a text editor and save it with the encoding UTF-8.',
  json: 'Export it again, or save it from a text editor with the encoding UTF-8.',
};

export function notUtf8(kind: keyof typeof HOW_TO_SAVE): Refusal {
  return new Refusal(
    `This file’s text encoding is not UTF-8 (it may be Windows-1252, ISO-8859-1 or UTF-16), so its letters would come out wrong. ${HOW_TO_SAVE[kind]}`,
  );
}

/** For a table that gave no batch. `howToMap` says how the brewer can tell us its columns. */
export function nothingFound(columns: MappedColumn[], howToMap: string): string {
  if (columns.length === 0) return 'This table has column names, but no rows below them.';
  const titles = columns
    .slice(0, 8)
    .map(({ title }) => quoted(title))
    .join(', ');
  return `This seems to be a table, but we found no batch or gravity in its columns (${titles}). ${howToMap} ${WHAT_WE_READ}`;
}
