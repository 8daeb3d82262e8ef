import { type QueryClient, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import type { Progress } from '@/domain/progress';
import { folders } from '@/platform/files/folders';
import { storage } from '@/platform/storage';
import type { Log } from '@/store/types';
import { showError, showToast } from '@/ui/toast';
import { useLongAction } from '@/ui/use-long-action';

import { useLog } from '../log/LogProvider';

import { caughtUp, type FolderBackup } from './folder-backup';

/** Only Android lets an app keep its leave to write in a folder. */
export const CAN_KEEP_FOLDER = Platform.OS === 'android';

/** `undecided` until the brewer chooses a folder or declines to. */
type Choice = FolderBackup | 'off' | 'undecided';

// It belongs to this phone, so it is kept apart from the log, out of the way of a restore.
const KEY = 'folder-backup';

const choiceQuery = queryOptions({
  queryKey: [KEY],
  queryFn: async (): Promise<Choice> => JSON.parse((await storage.getItem(KEY)) ?? '"undecided"'),
  gcTime: Infinity,
});

let queue: Promise<unknown> = Promise.resolve();

/** One at a time, so that no two writers each forget the other's file. */
function change(client: QueryClient, next: (choice: Choice) => Promise<Choice>): Promise<Choice> {
  const changed = queue.then(async () => {
    const before = await client.ensureQueryData(choiceQuery);
    const after = await next(before);
    if (after === before) return after;
    // First, since a full disk must show on the board even though it cannot be noted down.
    client.setQueryData(choiceQuery.queryKey, after);
    await storage.setItem(KEY, JSON.stringify(after));
    return after;
  });
  queue = changed.catch(() => {});
  return changed;
}

export function catchUp(client: QueryClient, log: Log, progress?: Progress): Promise<Choice> {
  return change(client, async (choice) =>
    typeof choice === 'string' ? choice : caughtUp(log, choice, progress),
  );
}

interface FolderBackups {
  /** Null while there is no folder. */
  backup: FolderBackup | null;
  isUndecided: boolean;
  /** Asks for a folder, and writes the first backup there. */
  choose(): void;
  retry(): void;
  /** The files stay where they are. */
  turnOff(): void;
  isBusy: boolean;
}

export function useFolderBackup(): FolderBackups {
  const log = useLog();
  const client = useQueryClient();
  const { data } = useQuery({ ...choiceQuery, enabled: CAN_KEEP_FOLDER });
  const { run, isBusy } = useLongAction(
    (progress, work: (progress: Progress) => Promise<unknown>) => work(progress).catch(showError),
  );

  const choose = async (progress: Progress): Promise<void> => {
    const folder = await folders?.pick();
    if (!folder) return;
    const after = await change(client, (choice) => {
      const isSame = typeof choice === 'object' && choice.folder.uri === folder.uri;
      return caughtUp(log, { folder, files: isSame ? choice.files : [] }, progress);
    });
    if (typeof after === 'object' && !after.failure) showToast(`Backing up to “${folder.name}”`);
  };

  return {
    backup: typeof data === 'object' ? data : null,
    isUndecided: data === 'undecided',
    choose: () => run(choose),
    retry: () => run((progress) => catchUp(client, log, progress)),
    turnOff: () => run(() => change(client, async () => 'off')),
    isBusy,
  };
}
