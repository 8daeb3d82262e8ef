import { folded } from '@/domain/text';

import { UNNAMED } from '../draft';

import type { Cells } from './cells';
import type { LedgerRow } from './readings';
import type { Frame, Row } from './rows';

/** The rows of one batch in one table. */
export interface Group {
  name: string;
  /** Its name is only the file's. */
  isNameless: boolean;
  /** What another table may know the batch by: its number, then its name. */
  keys: string[];
  rows: Row[];
  lines: LedgerRow[];
  cells: Cells;
  isOurs: boolean;
}

export const LABEL_FIELDS = ['name', 'number', 'brewedOn', 'og'] as const;

/** What a row says of the batch that it belongs to. */
export type Label = Record<(typeof LABEL_FIELDS)[number], string> & { frame: Frame };

/** How far back a row looks among batches of its name, which keeps the search linear. */
export const NAMESAKES_IN_PROGRESS = 100;

export const STRAY = 'Left out: it has no name and no date.';
export const SHIFTED =
  'A separator inside a value has split it over two cells. Put quotation marks around that value, or save the file as .xlsx.';

export function labelOf(row: Row, cells: Cells): Label {
  const [name = '', number = '', brewedOn = '', og = ''] = LABEL_FIELDS.map((field) =>
    cells.text(field, row),
  );
  return { frame: row.frame, name, number, brewedOn, og };
}

export function newGroup({ name, number, frame }: Label, cells: Cells, isOurs: boolean): Group {
  const ofFrame = cells.has('sg') && !name.trim() && !number;
  const shown = name.trim()
    ? name
    : number
      ? `Batch ${number}`
      : (ofFrame && frame.name) || UNNAMED;
  const keys = [...(number ? [`#${number}`] : []), ...(isOurs ? [] : [`=${folded(shown)}`])];
  const isNameless = frame.isNameless && shown === frame.name;
  return { name: shown, isNameless, keys, rows: [], lines: [], cells, isOurs };
}

/** A row without a name and a date is more likely a sum or a remark than a record. */
export function isStray(row: Row, cells: Cells): boolean {
  const fills = (field: (typeof LABEL_FIELDS)[number] | 'takenAt'): boolean =>
    !!cells.text(field, row);
  if (fills('name') || fills('brewedOn')) return false;
  if (cells.has('sg'))
    return cells.has('takenAt') && !fills('takenAt') && !fills('number') && !fills('og');
  // A sheet's rows are often numbered ahead.
  if (cells.has('name')) return !(fills('number') && fills('og'));
  return fills('number') && row.cells.filter(Boolean).length === 1;
}
