import { readingCountOf } from '@/domain/batch';
import { partOf, type Progress } from '@/domain/progress';
import type { Day } from '@/domain/time';
import { writeCsv } from '@/formats/csv';
import { fileName } from '@/formats/file-name';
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

const PIECE_LENGTH = 250_000;

/** Encoding a large log in one go would freeze the screen. A cut at a line break splits no letter. */
async function inPieces(text: string, progress: Progress): Promise<Uint8Array[]> {
  const pieces: Uint8Array[] = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = text.indexOf('\n', start + PIECE_LENGTH) + 1 || text.length;
    pieces.push(new TextEncoder().encode(text.slice(start, end)));
    await progress(end / text.length);
  }
  return pieces;
}

/** `ids` chooses batches for a spreadsheet. A backup always holds the whole log. */
export async function exportFile(
  log: Log,
  { format, ids, today }: { format: Format; ids?: string[]; today: Day },
  progress: Progress,
): Promise<Export> {
  const encoding = partOf(progress, 0.9, 1);
  if (format === 'JSON') {
    const { text, ...counts } = await log.exportBackup(partOf(progress, 0, 0.9));
    const name = fileName('Batch Log backup', today, 'json');
    const pieces = await inPieces(text, encoding);
    return { file: { name, mimeType: 'application/json', pieces }, ...counts };
  }

  const { batches, damaged } = await log.readAll(ids, partOf(progress, 0, 0.4));
  const subject = ids?.length === 1 ? batches[0]?.name : undefined;
  const file: OutgoingFile =
    format === 'CSV'
      ? {
          name: fileName(subject, today, 'csv'),
          mimeType: 'text/csv',
          pieces: await inPieces(await writeCsv(batches, partOf(progress, 0.4, 0.9)), encoding),
        }
      : {
          name: fileName(subject, today, 'xlsx'),
          mimeType: WORKBOOK_MIME_TYPE,
          pieces: [await writeWorkbook(batches, today, partOf(progress, 0.4, 1))],
        };
  return { file, batchCount: batches.length, readingCount: readingCountOf(batches), damaged };
}
