import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { Refusal } from '@/domain/refusal';

import { notWritten, withHandle, writeInto } from './cache';
import type { Folder, Folders, OutgoingFile } from './types';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
// All but the largest logs go in one write, since not every provider can add to a file.
const WRITE_BYTES = 16 * 1024 * 1024;

/** Android gives a second file of one name a number by itself. iOS would refuse it. */
function newFileIn(folder: Directory, { name, mimeType }: OutgoingFile): File {
  if (Platform.OS === 'android') return folder.createFile(name, mimeType);
  let file = new File(folder, name);
  for (let copy = 2; file.exists; copy++) {
    file = new File(folder, name.replace(/(?=\.\w+$)/, `-${copy}`));
  }
  return file;
}

async function fill(target: File, staged: File): Promise<void> {
  if (Platform.OS === 'ios') return staged.copy(target);
  // A handle on a provider's file is never closed for the provider, so it may never be uploaded.
  await withHandle(staged, FileMode.ReadOnly, (handle) => {
    for (let start = 0; start < staged.size; start += WRITE_BYTES) {
      target.write(handle.readBytes(WRITE_BYTES), { append: start > 0 });
    }
  });
}

function checkReach({ uri, name }: Folder): void {
  if (new Directory(uri).exists) return;
  throw new Refusal(`The folder “${name}” is gone, or Batch Log may no longer use it.`);
}

export const folders: Folders | null = {
  async pick() {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      // Android puts the drive before the name: "primary:Documents".
      return { uri, name: name.replace(/^.*:(?=.)/, '') };
    } catch (error) {
      if (CANCELLED.includes((error as { code: string }).code)) return null;
      throw error;
    }
  },

  checkReach,

  async save(folder, file) {
    checkReach(folder);
    const staged = await writeInto('staging', file);
    let target: File | undefined;
    try {
      target = newFileIn(new Directory(folder.uri), file);
      await fill(target, staged);
      const { uri, md5 } = target;
      if (md5 && md5 === staged.md5) return { uri, md5 };
      throw new Refusal(`The file did not read back from “${folder.name}” as it was written.`);
    } catch (error) {
      // Half a backup must not be taken for a whole one later.
      if (target?.exists) target.delete();
      throw notWritten(error);
    } finally {
      staged.delete();
    }
  },

  remove({ uri, md5 }) {
    const file = new File(uri);
    if (file.exists && file.md5 === md5) file.delete();
  },
};
