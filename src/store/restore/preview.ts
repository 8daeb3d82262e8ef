import { type BatchChange, changeOf } from '@/domain/changes';
import type { Side } from '@/domain/merge/types';
import type { Progress } from '@/domain/progress';
import type { Batches } from '@/formats/backup/read';

import type { Database } from '../sql';
import { standIn } from '../summaries';
import type { RestorePreview } from '../types';

import { merged } from './merge';
import { compare, type Pair } from './pairs';

// Each holds both its records, and nobody reads as many.
const MOST_CONFLICTS_LISTED = 10_000;

const logsCopy = ({ file, phone, isInLog }: Pair) => phone ?? (isInLog ? standIn(file.id) : null);

function note(changes: BatchChange[], change: BatchChange | null): void {
  if (change) changes.push(change);
}

/** What the log would gain and lose if these batches took its place. */
export async function previewReplace(
  db: Database,
  batches: Batches,
  progress: Progress,
  onPair?: (pair: Pair, change: BatchChange | null) => void,
): Promise<BatchChange[]> {
  const changes: BatchChange[] = [];
  const visit = (pair: Pair): void => {
    const change = changeOf(logsCopy(pair), pair.file);
    note(changes, change);
    onPair?.(pair, change);
  };
  await compare(
    db,
    batches,
    {
      pairs: (pairs) => pairs.forEach(visit),
      onlyInLog: (batch) => note(changes, changeOf(batch, null)),
    },
    progress,
  );
  return changes;
}

/** What each way of restoring would do. */
export async function previewRestore(
  db: Database,
  batches: Batches,
  progress: Progress,
): Promise<RestorePreview> {
  const merge: RestorePreview['merge'] = {
    phone: { changes: [], obstacles: [] },
    file: { changes: [], obstacles: [] },
  };
  const conflicts: RestorePreview['conflicts'] = [];
  let conflictCount = 0;

  const replace = await previewReplace(db, batches, progress, (pair, replacing) => {
    const { phone } = pair;
    const results = (['phone', 'file'] satisfies Side[]).map((winner) => {
      const result = merged(pair, winner);
      const { batch, obstacle } = result;
      if (batch) note(merge[winner].changes, phone ? changeOf(phone, batch) : replacing);
      if (obstacle) merge[winner].obstacles.push({ name: phone!.name, reason: obstacle });
      return result;
    });
    for (const conflict of results.find(({ obstacle }) => !obstacle)?.conflicts ?? []) {
      if (conflictCount++ < MOST_CONFLICTS_LISTED) conflicts.push({ name: phone!.name, conflict });
    }
  });
  return { replace, merge, conflicts, conflictCount };
}
