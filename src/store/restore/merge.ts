import type { Batch } from '@/domain/batch';
import { faultIn } from '@/domain/checks';
import { describeFault } from '@/domain/checks/fault';
import { mergeBatch } from '@/domain/merge';
import type { Conflict, Side } from '@/domain/merge/types';
import { isSame } from '@/domain/records/same';
import { Refusal } from '@/domain/refusal';

import type { Pair } from './pairs';

interface Merged {
  /** Null where the log's copy stays as it is. */
  batch: Batch | null;
  conflicts: Conflict[];
  /** Why the two copies cannot be made one. That holds up no other batch. */
  obstacle?: string;
}

export function merged({ phone, fitted }: Pair, winner: Side): Merged {
  if (!phone) return { batch: fitted, conflicts: [] };
  try {
    const { batch, conflicts } = mergeBatch(phone, fitted, winner);
    const fault = faultIn(batch);
    if (fault) throw new Refusal(describeFault(fault, ''));
    return { batch: isSame(batch, phone) ? null : batch, conflicts };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { batch: null, conflicts: [], obstacle: error.message };
  }
}
