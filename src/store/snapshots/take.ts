import { dayOf } from '@/domain/time';

import type { Row } from '../rows';
import type { Setup } from '../setup';
import { type Database, numberFrom, transaction } from '../sql';
import { readState } from '../state';
import type { Snapshot, SnapshotReason } from '../types';

import { withSnapshots } from './file';
import type { Head } from './layout';
import { thin } from './list';

// Taking a snapshot goes over both files several times. The memory is freed when it is done.
const CACHE_KB = 32_768;

const LIVE = 'log.batches AS batch WHERE batch.deleted_at IS NULL';
const ITS_COPY = 'SELECT key FROM copies WHERE copies.id = batch.id AND copies.json = batch.json';

export interface Occasion {
  reason: SnapshotReason;
  /** What follows may remove work, of which the snapshot is then the only copy. */
  isHeld?: boolean;
  /** An older snapshot that is about to be used, and must not be thinned away. */
  spare?: number;
}

async function copyLog(db: Database, takenAt: string, occasion: Occasion): Promise<Snapshot> {
  const { reason } = occasion;
  const batchCount = await numberFrom(db, `SELECT count(*) FROM ${LIVE}`);
  const version = await numberFrom(db, 'PRAGMA log.user_version');
  const isHeld = !!occasion.isHeld && batchCount > 0;
  await db.exec(
    `INSERT INTO copies (id, json) SELECT id, json FROM ${LIVE} AND NOT EXISTS (${ITS_COPY})`,
  );
  await db.query(
    `INSERT INTO snapshots SELECT NULL, ?, ?, ?, ?, revision, settings, (
       SELECT json_group_array(key) FROM (SELECT (${ITS_COPY}) AS key FROM ${LIVE} ORDER BY batch.rowid)
     ), ? FROM log.state`,
    [takenAt, reason, batchCount, version, Number(isHeld)],
  );
  const id = await numberFrom(db, 'SELECT last_insert_rowid()');
  return { id, takenAt, reason, batchCount, isHeld };
}

/** Reads the committed snapshot back, and compares every batch with the log's. */
async function verify(db: Database, { id, batchCount }: Snapshot): Promise<void> {
  await db.exec('PRAGMA shrink_memory');
  const equal = await numberFrom(
    db,
    `SELECT count(*) FROM snapshots CROSS JOIN json_each(members) AS member
     CROSS JOIN copies ON copies.key = member.value
     CROSS JOIN log.batches AS batch ON batch.id = copies.id AND batch.json = copies.json
     WHERE snapshots.id = ?`,
    [id],
  );
  if (equal === batchCount) return;
  await db.query('DELETE FROM snapshots WHERE id = ?', [id]);
  throw new Error('The snapshot did not read back as it was written.');
}

/** Copies the log, verifies the copy, and only then thins the older ones. */
export function takeSnapshot(setup: Setup, log: Database, occasion: Occasion): Promise<Snapshot> {
  return withSnapshots(setup, async (db) => {
    await db.query('ATTACH ? AS log', [log.path]);
    await db.exec(`PRAGMA main.cache_size = -${CACHE_KB}; PRAGMA log.cache_size = -${CACHE_KB}`);
    const snapshot = await transaction(db, () => copyLog(db, setup.env.now(), occasion));
    await verify(db, snapshot);
    await thin(setup, db, occasion.spare);
    return snapshot;
  });
}

/** Takes none if a snapshot already holds the log as it is, or if today has its daily one. */
export async function takeSnapshotIfDue(
  setup: Setup,
  log: Database,
  reason: 'daily' | 'migration',
): Promise<void> {
  const { revision } = await readState(log);
  const version = await numberFrom(log, 'PRAGMA user_version');
  const today = reason === 'daily' ? dayOf(setup.env.now()) : null;
  const covering = await withSnapshots(setup, (db) =>
    numberFrom(
      db,
      `SELECT count(*) FROM snapshots
       WHERE (revision = ? AND version = ?) OR (reason = 'daily' AND substr(takenAt, 1, 10) = ?)`,
      [revision, version, today],
    ),
  );
  if (covering === 0) await takeSnapshot(setup, log, { reason });
}

async function keyOfCopy(db: Database, { id, json }: Row): Promise<number> {
  const key = await numberFrom(db, 'SELECT key FROM copies WHERE id = ? AND json = ?', [id, json]);
  if (key) return key;
  await db.query('INSERT INTO copies (id, json) VALUES (?, ?)', [id, json]);
  return numberFrom(db, 'SELECT last_insert_rowid()');
}

/** Takes a held snapshot of rows that were read out of a log, which may be too damaged to attach. */
export function holdRows(
  setup: Setup,
  { reason, version, settings }: Pick<Head, 'reason' | 'version' | 'settings'>,
  rows: () => Iterable<Row>,
): Promise<void> {
  return withSnapshots(setup, (db) =>
    transaction(db, async () => {
      const keys: number[] = [];
      for (const row of rows()) keys.push(await keyOfCopy(db, row));
      const values = [
        setup.env.now(),
        reason,
        keys.length,
        version,
        settings,
        JSON.stringify(keys),
      ];
      await db.query('INSERT INTO snapshots VALUES (NULL, ?, ?, ?, ?, 0, ?, ?, 1)', values);
    }),
  );
}
