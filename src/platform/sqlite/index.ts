import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { type Disk, isSetAside } from '@/store/sql';

import { openDatabase } from './database';

// The journal goes last: SQLite discards one that it finds beside an empty file.
const SUFFIXES = ['', '-journal'];

const folder = (): Directory => new Directory(`file://${defaultDatabaseDirectory}`);

async function rename(name: string, newName: string): Promise<void> {
  for (const suffix of SUFFIXES) {
    const file = new File(folder(), name + suffix);
    if (file.exists) file.rename(newName + suffix);
  }
}

export const disk: Disk = {
  open: openDatabase,
  setAside: rename,

  async putBack(name, newName) {
    for (const suffix of SUFFIXES) {
      const file = new File(folder(), name + suffix);
      if (file.exists) file.delete();
    }
    await rename(newName, name);
  },

  async eraseSetAside(name) {
    for (const file of folder().list()) if (isSetAside(file.name, name)) file.delete();
  },
};
