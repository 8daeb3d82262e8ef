import type { BatchChange } from '@/domain/changes';
import type { RestoreMode, RestorePreview } from '@/store/types';

export function outcomeOf(
  { replace, merge }: RestorePreview,
  mode: RestoreMode,
): RestorePreview['merge']['phone'] {
  if (mode === 'replace') return { changes: replace, obstacles: [] };
  return merge[mode === 'keepPhones' ? 'phone' : 'file'];
}

export const losesAnything = (changes: BatchChange[]): boolean =>
  changes.some(({ loses }) => loses);
