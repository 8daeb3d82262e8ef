import { counted } from '@/domain/words';
import type { RestoreMode, RestorePreview } from '@/store/types';

/** "3 batches added, 1 updated, 2 removed". */
export function outcomeOf({ added, updated, removed }: RestorePreview, mode: RestoreMode): string {
  const counts = `${counted(added, 'batch')} added, ${updated[mode]} updated`;
  return mode === 'replace' ? `${counts}, ${removed} removed` : counts;
}

/** "1 batch is", "2 batches are". */
export function batchesAre(count: number): string {
  return `${counted(count, 'batch')} ${count === 1 ? 'is' : 'are'}`;
}
