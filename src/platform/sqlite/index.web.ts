import { deleteDatabaseAsync } from 'expo-sqlite';

import type { Disk } from '@/store/sql';
import { Trouble } from '@/store/trouble';

import { openDatabase } from './database';

// After a reload, the page before this one may take a moment to let go.
const CLAIM_WAIT_MS = 1500;
// expo-sqlite keeps a pool of six files with random names. Each starts with a header of this size,
// which opens with the name that SQLite knows it by.
const POOL = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

let isClaimed = false;

/** Only one tab can hold the files. This one keeps its claim until it closes. */
async function claim(): Promise<void> {
  if (isClaimed) return;
  await new Promise<void>((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('batch-log', { signal: AbortSignal.timeout(CLAIM_WAIT_MS) }, hold)
      .catch(() => reject(new Trouble('elsewhere', 'Another tab holds the log.')));
  });
  isClaimed = true;
  // Without this the browser may evict the log when space runs low.
  void navigator.storage.persist();
}

async function pooledFile(root: FileSystemDirectoryHandle, name: string): Promise<Blob | null> {
  const pool = await root.getDirectoryHandle(POOL);
  for await (const handle of pool.values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) return file.slice(POOL_HEADER_BYTES);
  }
  return null;
}

export const disk: Disk = {
  async open(name) {
    await claim();
    return openDatabase(name);
  },

  // The copy lies outside the pool, so that damaged files can never fill it.
  async setAside(name, newName) {
    const root = await navigator.storage.getDirectory();
    for (const suffix of ['', '-journal']) {
      const bytes = await pooledFile(root, name + suffix);
      if (!bytes) continue;
      const copy = await root.getFileHandle(newName + suffix, { create: true });
      await bytes.stream().pipeTo(await copy.createWritable());
      await deleteDatabaseAsync(name + suffix);
    }
  },
};
