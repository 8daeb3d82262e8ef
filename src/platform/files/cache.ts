import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import { messageOf, Refusal } from '@/domain/refusal';

import type { OutgoingFile } from './types';

type CacheFolder = 'inbox' | 'outbox' | 'print' | 'staging';

/** One of the app's own folders in the cache, cleared of what it held. */
export function emptied(name: CacheFolder): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** Each system words a full disk differently, and iOS in the phone's language. */
export function notWritten(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return new Refusal(
    `The file could not be written. The storage may be full: free some space and try again. (${messageOf(error)})`,
    { cause: error },
  );
}

/** Through a handle: on a full iPhone, `File.write` with `append` raises a native exception. */
export async function writeInto(
  folder: CacheFolder,
  { name, pieces }: OutgoingFile,
): Promise<File> {
  const file = new File(Paths.cache, folder, name);
  const encoder = new TextEncoder();
  try {
    emptied(folder);
    file.create();
    await withHandle(file, FileMode.WriteOnly, (handle) => {
      for (const piece of pieces) {
        handle.writeBytes(typeof piece === 'string' ? encoder.encode(piece) : piece);
      }
    });
  } catch (error) {
    // Half a file would keep the last of the room from the log.
    if (file.exists) file.delete();
    throw notWritten(error);
  }
  return file;
}
