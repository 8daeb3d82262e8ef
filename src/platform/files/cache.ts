import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { OutgoingFile } from './types';

/** One of the app's own folders in the cache, cleared of what it held. */
export function emptied(name: 'inbox' | 'outbox' | 'print' | 'staging'): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

export async function withHandle<Result>(
  file: File,
  mode: FileMode,
  use: (handle: FileHandle) => Result | Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await use(handle);
  } finally {
    handle.close();
  }
}

/** Through a handle: on a full iPhone, `File.write` with `append` raises a native exception. */
export async function writeInto(folder: Directory, { name, pieces }: OutgoingFile): Promise<File> {
  const file = new File(folder, name);
  const encoder = new TextEncoder();
  file.create();
  try {
    await withHandle(file, FileMode.WriteOnly, (handle) => {
      for (const piece of pieces) {
        handle.writeBytes(typeof piece === 'string' ? encoder.encode(piece) : piece);
      }
    });
  } catch (error) {
    // Half a file would keep the last of the room from the log.
    if (file.exists) file.delete();
    throw error;
  }
  return file;
}
