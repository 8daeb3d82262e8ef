import type { Progress } from '@/domain/progress';
import type { KnownBatches } from '@/formats/importers/match';
import type { Log } from '@/store/types';

const PAGE_SIZE = 1000;

/** The log as an import matches against it: every summary, and in full only what could match. */
export async function knownBatches(log: Log, progress: Progress): Promise<KnownBatches> {
  const index: KnownBatches['index'] = [];
  for (let offset = 0; offset === index.length; offset += PAGE_SIZE) {
    const page = await log.list({ stage: 'all', sort: 'name' }, { offset, limit: PAGE_SIZE });
    for (const { id, name, figures } of page) index.push({ id, name, brewDate: figures.brewDate });
    await progress(0);
  }
  return { index, read: async (ids) => (await log.readAll(ids, () => progress(0))).batches };
}
