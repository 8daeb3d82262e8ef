import { Buffer } from 'node:buffer';
import { existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { remembered } from '@/domain/remembered';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { UPGRADES } from '@/formats/backup/versions';
import { openLog } from '@/store/open';
import { isSetAside } from '@/store/sql';

import { testEnv } from './batches';

const folders = [];
const connections = new Set();

/** Closes every connection and removes every folder that `testDisk` made. Jest calls it itself. */
export function removeTestDisks() {
  for (const db of connections) db.close();
  connections.clear();
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}
globalThis.afterAll?.(removeTestDisks);

/** A bare connection. The library needs `Buffer` to open one, and the tests run without it. */
export function connectTo(path) {
  const had = globalThis.Buffer;
  globalThis.Buffer = Buffer;
  try {
    const db = new Sqlite(path);
    connections.add(db);
    return db;
  } finally {
    if (!had) delete globalThis.Buffer;
  }
}

export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'batch-log-')));
  return folders.at(-1);
}

/** The store's `Disk` on real SQLite files. Only a `durable` one waits for the hardware. */
export function testDisk(folder = tempFolder(), { durable = false } = {}) {
  return {
    folder,
    async open(name) {
      const path = join(folder, name);
      const db = connectTo(path);
      // As the app's connection does.
      const prepared = remembered((sql) => db.prepare(sql));
      return {
        path,
        async exec(sql) {
          db.exec(durable ? sql : sql.replace('synchronous = FULL', 'synchronous = OFF'));
        },
        async query(sql, values = []) {
          const statement = prepared(sql);
          if (statement.reader) return statement.all(values).map((row) => ({ ...row }));
          statement.run(values);
          return [];
        },
        async close() {
          connections.delete(db);
          db.close();
        },
      };
    },
    async setAside(name, newName) {
      for (const suffix of ['', '-journal']) {
        const path = join(folder, name + suffix);
        if (existsSync(path)) renameSync(path, join(folder, newName + suffix));
      }
    },
    async putBack(name, newName) {
      for (const suffix of ['', '-journal']) rmSync(join(folder, name + suffix), { force: true });
      await this.setAside(newName, name);
    },
    async eraseSetAside(name) {
      for (const file of readdirSync(folder))
        if (isSetAside(file, name)) rmSync(join(folder, file));
    },
  };
}

/** The disk, on which every write of a batch or a snapshot to one file fails for want of room. */
export function withNoRoomIn(name, disk) {
  const open = async (opened) => {
    const db = await disk.open(opened);
    const query = async (sql, values) => {
      const isWrite = /^INSERT.* INTO (intake|copies|snapshots)/.test(sql);
      if (opened === name && isWrite) throw new Error('database or disk is full');
      return db.query(sql, values);
    };
    return { ...db, query };
  };
  return { ...disk, open };
}

export function testSetup({ disk = testDisk(), ...overrides } = {}) {
  return {
    disk,
    env: testEnv(),
    firstSettings: DEFAULT_SETTINGS,
    upgrades: UPGRADES,
    ...overrides,
  };
}

/** A real log that holds the batches. */
export async function testLog(batches = [], setup = testSetup()) {
  const log = await openLog(setup);
  for (const batch of batches) await log.add(batch);
  return log;
}
