import type { Progress } from '@/domain/progress';
import type { KnownBatches } from '@/formats/importers/again/match';
import type { Log } from '@/store/types';

/** The log as an import matches against it: its index, and in full only what matches. */
export async function knownBatches(log: Log, progress: Progress): Promise<KnownBatches> {
  return {
    index: await log.index(),
    read: async (ids) => (await log.readAll(ids, () => progress(0))).batches,
  };
}
