import { partOf, type Progress } from '@/domain/progress';
import { folded } from '@/domain/text';
import type { Day } from '@/domain/time';
import { writeCsv } from '@/formats/csv';
import { writeWorkbook } from '@/formats/workbook/log-sheets';
import { WORKBOOK_MIME_TYPE } from '@/formats/workbook/parts';
import type { OutgoingFile } from '@/platform/files/types';
import type { Log } from '@/store/types';

export type Format = 'CSV' | 'Workbook' | 'JSON';

interface Export {
  file: OutgoingFile;
  batchCount: number;
  readingCount: number;
  /** The names of the batches that could not be read, and so are not in the file. */
  damaged: string[];
}

/** "kitchen-pale-2026-03-02", in letters that every receiving app takes. */
function fileStem(subject: string | undefined, today: Day): string {
  const words = folded(subject ?? '').match(/[a-z\d]+/g);
  return `${words?.join('-').slice(0, 60) ?? 'batch-log'}-${today}`;
}

/** `ids` chooses batches for a spreadsheet. A backup always holds the whole log. */
export async function exportFile(
  log: Log,
  { format, ids, today }: { format: Format; ids?: string[]; today: Day },
  progress: Progress,
): Promise<Export> {
  if (format === 'JSON') {
    const { text: content, ...counts } = await log.exportBackup(progress);
    const name = `${fileStem('Batch Log backup', today)}.json`;
    return { file: { name, mimeType: 'application/json', content }, ...counts };
  }

  const { batches, damaged } = await log.readAll(ids, partOf(progress, 0, 0.4));
  const stem = fileStem(ids?.length === 1 ? batches[0]?.name : undefined, today);
  const writing = partOf(progress, 0.4, 1);
  const file: OutgoingFile =
    format === 'CSV'
      ? { name: `${stem}.csv`, mimeType: 'text/csv', content: await writeCsv(batches, writing) }
      : {
          name: `${stem}.xlsx`,
          mimeType: WORKBOOK_MIME_TYPE,
          content: await writeWorkbook(batches, today, writing),
        };
  const readingCount = batches.reduce((sum, { readings }) => sum + readings.length, 0);
  return { file, batchCount: batches.length, readingCount, damaged };
}
