import type { Batch } from '@/domain/batch';
import type { Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';

import { previewReplace } from '../restore/preview';
import { batchIn, lazily, type ReadyRow, REMOVE_ALL, rowsById, writeAll } from '../rows';
import type { Database } from '../sql';
import { writeSettings } from '../state';
import type { SnapshotView } from '../types';

import type { Contents } from './read';

/** Where the snapshot's copy of a batch is spoilt, the log's own stays. */
async function rowsFor(
  db: Database,
  { rows, spoilt }: Contents,
): Promise<() => Iterable<ReadyRow>> {
  const own = await rowsById(db, spoilt);
  return () =>
    lazily(rows(), (row) => {
      const kept = own.get(row.id);
      return kept ? { ...kept, batch: batchIn(kept) } : row;
    });
}

export async function goBackTo(
  db: Database,
  contents: Contents,
  progress: Progress,
): Promise<void> {
  const rows = await rowsFor(db, contents);
  await db.exec(REMOVE_ALL);
  await writeAll(db, rows(), contents.count, progress);
  await writeSettings(db, contents.settings);
}

export function batchOf({ rows }: Contents, id: string): Batch {
  for (const { batch } of rows()) if (batch?.id === id) return batch;
  throw new Refusal('The snapshot has no sound copy of that batch.');
}

/** What the snapshot holds, and what going back to it would do to the log. */
export async function viewOf(
  db: Database,
  contents: Contents,
  progress: Progress,
): Promise<SnapshotView> {
  const rows = await rowsFor(db, contents);
  const held = new Map<string, SnapshotView['batches'][number]>();
  const batches = {
    length: contents.count,
    *[Symbol.iterator]() {
      for (const { batch } of rows()) {
        if (!batch) continue;
        const { id, name, stage, readings } = batch;
        if (!contents.spoilt.includes(id))
          held.set(id, { id, name, stage, readingCount: readings.length });
        yield batch;
      }
    },
  };
  const changes = await previewReplace(db, batches, progress);
  // A batch that was damaged when the snapshot was taken is as lost as one that was spoilt since.
  const unsoundCount = contents.count - contents.spoilt.length - held.size;
  return { batches: [...held.values()], changes, lostCount: contents.lostCount + unsoundCount };
}
