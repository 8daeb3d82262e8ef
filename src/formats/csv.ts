import Papa from 'papaparse';

import type { Batch, Reading } from '@/domain/batch';
import { figuresOf } from '@/domain/figures';
import { ledgerOf } from '@/domain/ledger';
import type { Progress } from '@/domain/progress';
import { hasTime, inUtc } from '@/domain/time';

import { eachPaced } from './pace';

export const CSV_COLUMNS = [
  'batch_id',
  'batch_name',
  'style',
  'method',
  'stage',
  'reading_time',
  'sg',
  'temp_c',
  'role',
  'note',
  'og',
  'fg',
  'abv',
  'attenuation',
];

// Without it Excel garbles "Kölsch".
const BYTE_ORDER_MARK = '\uFEFF';
const CRLF = '\r\n';

// Text that only looks guarded is guarded too, so that taking one apostrophe off is always right.
const FORMULA = /^'*[=+\-@\t\r]/;

/** Keeps a spreadsheet from running the brewer's text as a formula. */
function guarded(text?: string | null): string {
  return text && FORMULA.test(text) ? `'${text}` : (text ?? '');
}

export function unguarded(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}

function readingCells({ takenAt, sg, tempC, role, note }: Reading): unknown[] {
  const time = takenAt && hasTime(takenAt) ? inUtc(takenAt) : takenAt;
  return [time, sg.toFixed(3), tempC, role, guarded(note)];
}

function rowsOf(batch: Batch): unknown[][] {
  const { og, fg, abv, attenuation } = figuresOf(batch);
  const before = [batch.id, guarded(batch.name), guarded(batch.style), batch.method, batch.stage];
  const after = [og?.sg.toFixed(3), fg?.sg.toFixed(3), abv, attenuation];
  const readings = batch.readings.length ? ledgerOf(batch).map(readingCells) : [Array(5).fill('')];
  return readings.map((cells) => [...before, ...cells, ...after]);
}

/** One row for each reading, with the batch's columns repeated. */
export async function writeCsv(batches: Batch[], progress: Progress): Promise<string> {
  const lines = [BYTE_ORDER_MARK + CSV_COLUMNS.join(',')];
  await eachPaced(batches, progress, (batch) => {
    lines.push(Papa.unparse(rowsOf(batch), { newline: CRLF }));
  });
  return lines.join(CRLF) + CRLF;
}
