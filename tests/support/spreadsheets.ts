import { NO_PROGRESS } from '@/domain/progress';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { csvWriter } from '@/formats/csv';
import { joined } from '@/formats/pieces';
import { openArchive } from '@/formats/workbook/archive';
import { workbookWriter } from '@/formats/workbook/log-writer';
import { readWorkbook } from '@/formats/workbook/read';

function written(writer, batches) {
  for (const batch of batches) writer.add(batch);
  return joined(writer.finish());
}

/** As text, with its byte-order mark. */
export const csvOf = (batches) =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(written(csvWriter(), batches));

export const workbookOf = (batches, { today = '2026-03-20', ...settings } = {}) =>
  written(workbookWriter(today, { ...DEFAULT_SETTINGS, ...settings }), batches);

/** The cells of each sheet, row by row, by the sheet's name. */
export async function cellsOf(workbook) {
  const sheets = await readWorkbook(openArchive(workbook), NO_PROGRESS);
  return Object.fromEntries(sheets.map(({ name, rows }) => [name, rows.map(({ cells }) => cells)]));
}
