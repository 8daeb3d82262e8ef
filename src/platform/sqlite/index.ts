import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { type Disk, isSetAside } from '@/store/sql';

import { openDatabase } from './database';

export const disk: Disk = {
  open: openDatabase,

  async setAside(name, newName) {
    // The journal goes last: SQLite discards one that it finds beside an empty file.
    for (const suffix of ['', '-journal']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, name + suffix);
      if (file.exists) file.rename(newName + suffix);
    }
  },

  async eraseSetAside(name) {
    for (const file of new Directory(`file://${defaultDatabaseDirectory}`).list()) {
      if (isSetAside(file.name, name)) file.delete();
    }
  },
};
