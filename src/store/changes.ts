import type { Batch } from '@/domain/batch';
import type { Settings } from '@/domain/settings';

/** What a write has just committed. */
export type Change =
  /** `batch` is null once it is deleted. It `isNew` to the board when added or undeleted. */
  | { of: 'batch'; id: string; batch: Batch | null; isNew: boolean }
  | { of: 'settings'; settings: Settings }
  /** An import, a restore or a going back, after which any batch or setting may differ. */
  | { of: 'log' }
  /** The log itself is as it was: only when it was backed up, or its snapshots, have changed. */
  | { of: 'backups' };

export type Listener = (change: Change) => void;
