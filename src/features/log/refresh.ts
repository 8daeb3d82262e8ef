import type { QueryClient } from '@tanstack/react-query';

import type { Change } from '@/store/changes';

// A query's key starts with one of these, which says what change makes it stale.
/** Whatever is read from the summaries, or from several batches. */
export const LISTS = 'lists';
/** The snapshots, and when the log was backed up. */
export const BACKUPS = 'backups';
export const SETTINGS = ['settings'];
export const batchKey = (id: string): string[] => ['batch', id];

// Long enough for the save to show, and soon enough for a swipe back to find the lists ready.
const COVERED_WAIT_MS = 1000;

let areListsCovered = false;
let waiting: ReturnType<typeof setTimeout> | undefined;

function refreshLists(client: QueryClient): void {
  clearTimeout(waiting);
  waiting = undefined;
  for (const key of [LISTS, BACKUPS]) void client.invalidateQueries({ queryKey: [key] });
}

/** While one batch fills the screen, its saves do not wait for the lists behind it. */
export function coverLists(client: QueryClient, isCovered: boolean): void {
  areListsCovered = isCovered;
  if (!isCovered && waiting) refreshLists(client);
}

/** Brings the screens up to date with a committed change. */
export function refreshQueries(client: QueryClient, change: Change): void {
  if (change.of === 'log') {
    void client.resetQueries({ type: 'inactive' });
    void client.invalidateQueries();
  } else if (change.of === 'batch') {
    client.setQueryData(batchKey(change.id), change.batch);
    if (!areListsCovered || change.isNew || !change.batch) return refreshLists(client);
    clearTimeout(waiting);
    waiting = setTimeout(() => refreshLists(client), COVERED_WAIT_MS);
  } else {
    if (change.of === 'settings') client.setQueryData(SETTINGS, change.settings);
    void client.invalidateQueries({ queryKey: [BACKUPS] });
  }
}
