import type { QueryClient } from '@tanstack/react-query';

import type { Change } from '@/store/changes';

// A query's key starts with one of these, which says what change makes it stale.
/** Whatever is read from the summaries, or from several batches. */
export const LISTS = 'lists';
/** The snapshots, and when the log was backed up. */
export const BACKUPS = 'backups';
export const SETTINGS = ['settings'];
export const batchKey = (id: string): string[] => ['batch', id];

/** Brings the screens up to date with a committed change. */
export function refreshQueries(client: QueryClient, change: Change): void {
  if (change.of === 'log') {
    void client.resetQueries({ type: 'inactive' });
    return void client.invalidateQueries();
  }
  if (change.of === 'settings') return void client.setQueryData(SETTINGS, change.settings);
  if (change.of === 'batch') {
    client.setQueryData(batchKey(change.id), change.batch);
    void client.invalidateQueries({ queryKey: [LISTS] });
  }
  void client.invalidateQueries({ queryKey: [BACKUPS] });
}
