import { NO_PROGRESS, type Progress } from '@/domain/progress';
import { messageOf } from '@/domain/refusal';
import { dayOf, type Moment } from '@/domain/time';
import { env } from '@/platform/env';
import { folders } from '@/platform/files/folders';
import type { Folder, SavedFile } from '@/platform/files/types';
import { thinnedByDate } from '@/store/thinning';
import type { Log } from '@/store/types';

import { backupFile } from '../export/export-file';

/** The automatic backups in the folder that the brewer chose. */
export interface FolderBackup {
  folder: Folder;
  /** What the app wrote there, newest first. Nothing else is ever deleted. */
  files: (SavedFile & { savedAt: Moment; isWhole: boolean })[];
  /** Of the log that the newest file holds. */
  revision?: number;
  /** The names of the batches that it had to leave out. */
  damaged?: string[];
  /** Why the last try failed. */
  failure?: string;
}

function isRemoved(file: SavedFile): boolean {
  try {
    folders?.remove(file);
    return true;
  } catch {
    // It stays on the list, and the next backup tries again.
    return false;
  }
}

/** Keeps each day's last file, and thins those as snapshots are thinned. */
function thinned(files: FolderBackup['files']): FolderBackup['files'] {
  const days = files.map(({ savedAt }) => dayOf(savedAt));
  const dailies = files.filter((_file, at) => days.indexOf(days[at]!) === at);
  const kept = thinnedByDate(dailies, ({ savedAt }) => savedAt);
  return files.filter((file) => kept.includes(file) || !isRemoved(file));
}

async function written(log: Log, backup: FolderBackup, progress: Progress): Promise<FolderBackup> {
  const { folder } = backup;
  folders!.checkReach(folder);
  const { revision } = await log.exportStatus();
  if (revision === backup.revision && !backup.failure) return backup;

  const savedAt = env.now();
  const stamp = `${dayOf(savedAt)}-${savedAt.slice(11, 19).replace(/:/g, '')}`;
  const { file, batchCount, damaged } = await backupFile(log, stamp, progress);
  // An empty log would push out the copies of one that was not.
  if (batchCount === 0) return { ...backup, revision, damaged, failure: undefined };
  const saved = await folders!.save(folder, file);
  // The file is safe whether or not the log has the room to say so.
  await log.markExported(revision).catch(() => {});

  const isWhole = damaged.length === 0;
  // Files from before a batch was damaged may hold its only sound copy, so they are left for good.
  const older = backup.files.filter((one) => isWhole || !one.isWhole);
  return { folder, revision, damaged, files: thinned([{ ...saved, savedAt, isWhole }, ...older]) };
}

/** Writes a backup if the log has changed, and then thins the older ones. It never rejects. */
export function caughtUp(
  log: Log,
  backup: FolderBackup,
  progress: Progress = NO_PROGRESS,
): Promise<FolderBackup> {
  return written(log, backup, progress).catch((error) => ({
    ...backup,
    failure: messageOf(error),
  }));
}
