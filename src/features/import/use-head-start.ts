import { useEffect } from 'react';

import type { Batch } from '@/domain/batch';
import { changedBy, type Planned } from '@/formats/importers/plan';
import { inTurns } from '@/ui/in-turns';

import { useLog } from '../log/LogProvider';

// Counted in readings.
const REST_OF_A_BATCH = 20;
const MOST_IN_A_TURN = 5000;
// The largest files leave little memory to spare.
const MOST_CHARACTERS_HELD = 12_000_000;

function turnsOf(batches: Batch[]): Batch[][] {
  const turns: Batch[][] = [];
  let room = 0;
  for (const batch of batches) {
    const size = REST_OF_A_BATCH + batch.readings.length;
    if (size > MOST_IN_A_TURN) continue;
    if (size > room) {
      turns.push([]);
      room = MOST_IN_A_TURN;
    }
    turns.at(-1)!.push(batch);
    room -= size;
  }
  return turns;
}

/** Gets a plan's batches ready to be written while the brewer reads its preview. */
export function useHeadStart(plan: Planned[] | undefined): void {
  const log = useLog();
  useEffect(() => {
    let held = 0;
    const prepare = (turn: Batch[]) => async () => {
      // If this fails, so will the import, which says why.
      if (held < MOST_CHARACTERS_HELD) held += await log.prepareToSave(turn).catch(() => Infinity);
    };
    return plan && inTurns(turnsOf(changedBy(plan)).map(prepare));
  }, [log, plan]);
}
