import type { Progress } from '@/domain/progress';
import type { Day } from '@/domain/time';
import { csvWriter } from '@/formats/csv';
import { fileName } from '@/formats/file-name';
import { workbookWriter } from '@/formats/workbook/log-writer';
import { WORKBOOK_MIME_TYPE } from '@/formats/workbook/parts';
import type { OutgoingFile } from '@/platform/files/types';
import type { Covered, Log } from '@/store/types';

export type Format = 'CSV' | 'Workbook' | 'JSON';

interface Export extends Covered {
  file: OutgoingFile;
  /** Of the log that a backup holds. A spreadsheet has none. */
  revision?: number;
}

/** `stamp` ends the file's name: the day, and perhaps the time. */
export async function backupFile(log: Log, stamp: string, progress: Progress): Promise<Export> {
  const { pieces, ...covered } = await log.exportBackup(progress);
  const name = fileName('Batch Log backup', stamp, 'json');
  return { file: { name, mimeType: 'application/json', pieces }, ...covered };
}

/** `ids` chooses batches for a spreadsheet. A backup always holds the whole log. */
export async function exportFile(
  log: Log,
  { format, ids, today }: { format: Format; ids?: string[]; today: Day },
  progress: Progress,
): Promise<Export> {
  if (format === 'JSON') return backupFile(log, today, progress);

  const [writer, extension, mimeType] =
    format === 'CSV'
      ? [csvWriter(), 'csv', 'text/csv']
      : [workbookWriter(today, await log.settings()), 'xlsx', WORKBOOK_MIME_TYPE];
  let subject: string | undefined;
  const covered = await log.eachBatch(
    ids,
    (batch) => {
      if (ids?.length === 1) subject = batch.name;
      writer.add(batch);
    },
    progress,
  );
  const name = fileName(subject, today, extension);
  return { file: { name, mimeType, pieces: writer.finish() }, ...covered };
}
