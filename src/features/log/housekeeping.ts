import { AppState } from 'react-native';

import { UNDO_MS } from '@/domain/edits';
import type { Log } from '@/store/types';

const IDLE_MS = 20_000;
// The log's clock counts whole seconds.
const PURGE_AFTER_MS = UNDO_MS + 1000;

// A chore that fails has changed nothing, and its next turn tries again.
const leaveForNextTime = (): void => {};

export interface Housekeeping {
  /** The log, which now also purges what is deleted through it. */
  log: Log;
  /** Puts off the daily snapshot, because the brewer is busy. */
  noteActivity(): void;
  stop(): void;
}

/** Purges deleted batches on time, and takes the daily snapshot when the app is idle or hidden. */
export function startHousekeeping(log: Log): Housekeeping {
  const purge = (): void => void log.purge().catch(leaveForNextTime);
  const snapshot = (): void => void log.takeDailySnapshot().catch(leaveForNextTime);
  const purges = [setTimeout(purge, PURGE_AFTER_MS)];
  let idle = setTimeout(snapshot, IDLE_MS);
  const hiding = AppState.addEventListener('change', (state) => {
    if (state === 'background') snapshot();
  });
  purge();

  return {
    log: {
      ...log,
      async delete(id) {
        await log.delete(id);
        purges.push(setTimeout(purge, PURGE_AFTER_MS));
      },
    },
    noteActivity() {
      clearTimeout(idle);
      idle = setTimeout(snapshot, IDLE_MS);
    },
    stop() {
      [idle, ...purges].forEach((timer) => clearTimeout(timer));
      hiding.remove();
    },
  };
}
