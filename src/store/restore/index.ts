import type { Batch } from '@/domain/batch';
import { NO_PROGRESS, type Progress } from '@/domain/progress';
import type { Backup } from '@/formats/backup/read';
import { IMPORT_LIMIT_BYTES } from '@/formats/limits';

import { isEmpty } from '../lists';
import { withinRoom } from '../room';
import { lazily, readyRowOf, REMOVE_ALL, writeAll, writeRows } from '../rows';
import type { Setup } from '../setup';
import type { Database } from '../sql';
import { readSettings, writeSettings } from '../state';
import type { RestoreMode } from '../types';

import { merged } from './merge';
import { compare, type Pair } from './pairs';

export async function restoreBackup(
  { firstSettings }: Setup,
  db: Database,
  { backup: { batches, settings }, mode }: { backup: Backup; mode: RestoreMode },
  progress: Progress,
): Promise<void> {
  if (mode !== 'replace' && !(await isEmpty(db))) {
    const winner = mode === 'takeBackups' ? 'file' : 'phone';
    const write = (pairs: Pair[]): Promise<void> =>
      writeRows(db, pairs.flatMap((pair) => merged(pair, winner).batch ?? []).map(readyRowOf));
    return withinRoom(db, IMPORT_LIMIT_BYTES, () =>
      compare(db, batches, { pairs: write }, progress),
    );
  }
  if (mode === 'replace') await db.exec(REMOVE_ALL);
  // The reader has checked these, and nothing is in the log that they could clash with.
  await writeAll(db, lazily(batches, readyRowOf), batches.length, progress);
  await writeSettings(db, { ...(await readSettings(db, firstSettings)), ...settings });
}

/** Puts one batch in the place of the log's copy, or adds it. */
export function putBatch(db: Database, batch: Batch): Promise<void> {
  const write = (pairs: Pair[]): Promise<void> =>
    writeRows(
      db,
      pairs.map(({ fitted }) => readyRowOf(fitted)),
    );
  return compare(db, [batch], { pairs: write }, NO_PROGRESS);
}
