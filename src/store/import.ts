import type { Batch } from '@/domain/batch';
import { IdRegister } from '@/domain/checks/id-register';
import type { Progress } from '@/domain/progress';
import { FILE_LIMIT_BYTES, IMPORT_LIMIT_BYTES } from '@/formats/limits';

import { isEmpty } from './lists';
import { withinRoom } from './room';
import { checkedRowOf, lazily, writeAll } from './rows';
import type { Database } from './sql';

/** An imported record gets a new random id, so no other batch need be read to rule out a clash. */
export async function importBatches(
  db: Database,
  { batches, isOurs }: { batches: Batch[]; isOurs?: boolean },
  progress: Progress,
): Promise<void> {
  // Whatever the app wrote, it reads back.
  const limit = isOurs && (await isEmpty(db)) ? FILE_LIMIT_BYTES : IMPORT_LIMIT_BYTES;
  const ids = new IdRegister();
  const rows = lazily(batches, (batch) => checkedRowOf(batch, ids));
  await withinRoom(db, limit, () => writeAll(db, rows, batches.length, progress));
}
