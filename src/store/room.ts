import { Refusal } from '@/domain/refusal';
import { BATCH_IMPORT_LIMIT_BYTES, inMegabytes } from '@/formats/limits';

import type { Database } from './sql';

// A backup's heading and settings, generously. Each batch adds a comma and a line break.
const HEADING_BYTES = 1024;

async function sizesOf(db: Database): Promise<{ whole: number; largest: number }> {
  const [sizes] = await db.query<{ whole: number; largest: number }>(
    `SELECT ${HEADING_BYTES} + total(octet_length(json) + 2) AS whole,
     coalesce(max(octet_length(json)), 0) AS largest FROM batches WHERE deleted_at IS NULL`,
  );
  return sizes!;
}

/** Refuses a write that grows the log's backup past `limit`, or a batch past what one may take. */
export async function withinRoom(
  db: Database,
  limit: number,
  write: () => Promise<void>,
): Promise<void> {
  const before = await sizesOf(db);
  await write();
  const { whole, largest } = await sizesOf(db);
  const refusal = (subject: string, bytes: number): Refusal =>
    new Refusal(
      `Nothing was changed. ${subject} would grow past ${inMegabytes(bytes)}, the limit that keeps its backup readable.`,
    );
  if (whole > Math.max(before.whole, limit)) throw refusal('The log', limit);
  if (largest > Math.max(before.largest, BATCH_IMPORT_LIMIT_BYTES)) {
    throw refusal('A batch', BATCH_IMPORT_LIMIT_BYTES);
  }
}
