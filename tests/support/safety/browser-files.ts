import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { button, expect } from '../browser';

export const FROZEN_BACKUP = readFileSync('tests/fixtures/version-1-backup.json', 'utf8');

/** The bytes of the frozen three-batch log, after the SQL has been run on it. */
export function frozenLog(sql = '', version = 1) {
  const folder = mkdtempSync(join(tmpdir(), 'batch-log-'));
  const path = join(folder, 'log.db');
  copyFileSync(`tests/fixtures/version-${version}.db`, path);
  new Sqlite(path).exec(sql).close();
  const bytes = readFileSync(path);
  rmSync(folder, { recursive: true });
  return bytes;
}

/** One that needs no migration, which would rebuild its summaries. */
export const currentLog = (sql) => frozenLog(sql, 2);

/** Closes the app, which has run before, and overwrites its log's file in the browser's storage. */
export async function overwriteLog(page, bytes) {
  await page.goto('/metadata.json');
  const write = async (content) => {
    const root = await navigator.storage.getDirectory();
    for await (const handle of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
      if (!new TextDecoder().decode(header).startsWith('/log.db\0')) continue;
      const stream = await handle.createWritable();
      await stream.write(new Blob([header, new Uint8Array(content)]));
      return stream.close();
    }
    throw new Error('The log has no file');
  };
  // The app's worker lets go of its files a moment after the page has gone.
  await expect(() => page.evaluate(write, [...bytes])).toPass();
}

export async function startWithLog(page, bytes = frozenLog()) {
  await page.goto('/');
  await expect(button(page, 'New batch')).toBeVisible();
  await overwriteLog(page, bytes);
  await page.goto('/');
}

export const snapshotRows = (page) => page.getByRole('button', { name: /\d\d:\d\d$/ });
