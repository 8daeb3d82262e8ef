import { deleteDatabaseAsync } from 'expo-sqlite';

import { type Disk, isSetAside } from '@/store/sql';
import { Trouble } from '@/store/trouble';

import { openDatabase } from './database';

// expo-sqlite keeps a pool of six files with random names. Each starts with a header of this size,
// which opens with the name that SQLite knows it by.
const POOL = 'expo-sqlite';
const POOL_SIZE = 6;
const POOL_HEADER_BYTES = 4096;

// After a reload, the page before this one takes a moment to let go, and a busy worker longer.
const PAGE_WAIT_MS = 1500;
const WORKER_WAIT_MS = 10_000;
const POLL_MS = 50;

const elsewhere = (): Trouble => new Trouble('elsewhere', 'Another tab holds the log.');

async function poolFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(POOL, { create: true });
}

async function pooledFiles(): Promise<FileSystemFileHandle[]> {
  const handles: FileSystemFileHandle[] = [];
  for await (const handle of (await poolFolder()).values()) {
    handles.push(handle as FileSystemFileHandle);
  }
  return handles;
}

/** A stream that is aborted writes nothing, but is refused while a worker has the file open. */
async function isHeld(handle: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await handle.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

// expo-sqlite tries the pool once, and after a refusal stays broken until the page is loaded again.
async function awaitFreePool(pool: FileSystemFileHandle[]): Promise<void> {
  const deadline = AbortSignal.timeout(WORKER_WAIT_MS);
  while ((await Promise.all(pool.map(isHeld))).includes(true)) {
    if (deadline.aborted) throw elsewhere();
    await new Promise((resume) => setTimeout(resume, POLL_MS));
  }
}

// expo-sqlite fills only an empty pool, so a reload while it did so would leave one too small for good.
async function completePool({ length }: FileSystemFileHandle[]): Promise<void> {
  for (let place = length; length > 0 && place < POOL_SIZE; place++) {
    await (await poolFolder()).getFileHandle(`spare-${place}`, { create: true });
  }
}

let claimed: Promise<void> | null = null;

/** Only one tab can hold the files. This one keeps its claim until it closes. */
export function claimFiles(): Promise<void> {
  claimed ??= new Promise((resolve, reject) => {
    const hold = async (): Promise<never> => {
      const pool = await pooledFiles();
      await awaitFreePool(pool);
      await completePool(pool);
      // Without this the browser may evict the log when space runs low.
      void navigator.storage.persist();
      return new Promise(() => resolve());
    };
    const signal = AbortSignal.timeout(PAGE_WAIT_MS);
    navigator.locks.request('batch-log', { signal }, hold).catch((error: unknown) => {
      claimed = null;
      reject(error === signal.reason ? elsewhere() : error);
    });
  });
  return claimed;
}

async function contentOf(name: string): Promise<Blob | null> {
  for (const handle of await pooledFiles()) {
    const file = await handle.getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    if (header.startsWith(`/${name}\0`)) return file.slice(POOL_HEADER_BYTES);
  }
  return null;
}

export const disk: Disk = {
  async open(name) {
    await claimFiles();
    return openDatabase(name);
  },

  // The copy lies outside the pool, so that damaged files can never fill it.
  async setAside(name, newName) {
    const root = await navigator.storage.getDirectory();
    for (const suffix of ['', '-journal']) {
      const bytes = await contentOf(name + suffix);
      if (!bytes) continue;
      const copy = await root.getFileHandle(newName + suffix, { create: true });
      await bytes.stream().pipeTo(await copy.createWritable());
      await deleteDatabaseAsync(name + suffix);
    }
  },

  async eraseSetAside(name) {
    const root = await navigator.storage.getDirectory();
    const files: string[] = [];
    for await (const file of root.keys()) files.push(file);
    for (const file of files) if (isSetAside(file, name)) await root.removeEntry(file);
  },
};
