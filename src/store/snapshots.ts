import { Refusal } from '@/domain/refusal';
import { dayOf } from '@/domain/time';

import type { Row } from './rows';
import { setAside, type Setup } from './setup';
import { chunksOf, type Database, marks, numberFrom, transaction, using } from './sql';
import { readState } from './state';
import { worthKeeping } from './thinning';
import { isDamage, Trouble } from './trouble';
import type { Snapshot, SnapshotReason } from './types';

// One file apart from the log's, so that it outlives damage to that. Snapshots share the copy of a
// batch that did not change between them, so twenty of them take little more room than one.
const FILE = 'snapshots.db';
const CREATE = `
  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY AUTOINCREMENT, takenAt TEXT, reason TEXT, batchCount INTEGER,
    version INTEGER, revision INTEGER, settings TEXT
  );
  CREATE TABLE copies (key INTEGER PRIMARY KEY, id TEXT NOT NULL, json TEXT NOT NULL);
  CREATE INDEX copies_by_id ON copies (id);
  CREATE TABLE members (
    snapshot INTEGER, place INTEGER, copy INTEGER NOT NULL, PRIMARY KEY (snapshot, place)
  ) WITHOUT ROWID;
  PRAGMA user_version = 1`;

// Taking a snapshot goes over both files several times. The memory is freed when it is done.
const CACHE_KB = 32_768;

const LIVE = 'log.batches AS batch WHERE batch.deleted_at IS NULL';
const ITS_COPY = 'SELECT key FROM copies WHERE copies.id = batch.id AND copies.json = batch.json';

/** A whole log, in the schema version that it was written in. */
export interface Contents {
  version: number;
  settings: string;
  rows: Row[];
}

function withSnapshots<T>(setup: Setup, work: (db: Database) => Promise<T>): Promise<T> {
  return using(setup.disk, FILE, async (db) => {
    // With the vacuum below, this leaves no trace of a snapshot that is removed.
    await db.exec('PRAGMA secure_delete = FAST');
    if ((await numberFrom(db, 'PRAGMA user_version')) === 0) {
      await db.exec('PRAGMA auto_vacuum = FULL');
      await transaction(db, () => db.exec(CREATE));
    }
    return work(db);
  });
}

async function isSound(setup: Setup): Promise<boolean> {
  try {
    const check = (db: Database) => db.query<{ quick_check: string }>('PRAGMA quick_check(1)');
    return (await using(setup.disk, FILE, check))[0]?.quick_check === 'ok';
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** Damaged snapshots must not stop new ones: their file is set aside and another is begun. */
async function withSoundSnapshots<T>(setup: Setup, work: (db: Database) => Promise<T>): Promise<T> {
  try {
    return await withSnapshots(setup, work);
  } catch (error) {
    if (!isDamage(error) || (await isSound(setup))) throw error;
    await setAside(setup, FILE);
    return withSnapshots(setup, work);
  }
}

function listIn(db: Database): Promise<Snapshot[]> {
  return db.query('SELECT id, takenAt, reason, batchCount FROM snapshots ORDER BY id DESC');
}

function keepOnly(db: Database, ids: number[]): Promise<void> {
  return transaction(db, () =>
    db.exec(`
      DELETE FROM snapshots WHERE id NOT IN (${ids.join()});
      DELETE FROM members WHERE snapshot NOT IN (${ids.join()});
      DELETE FROM copies WHERE key NOT IN (SELECT copy FROM members)`),
  );
}

async function copyLog(db: Database, takenAt: string, reason: SnapshotReason): Promise<Snapshot> {
  const batchCount = await numberFrom(db, `SELECT count(*) FROM ${LIVE}`);
  const version = await numberFrom(db, 'PRAGMA log.user_version');
  await db.query(
    `INSERT INTO snapshots (takenAt, reason, batchCount, version, revision, settings)
     SELECT ?, ?, ?, ?, revision, settings FROM log.state`,
    [takenAt, reason, batchCount, version],
  );
  const id = await numberFrom(db, 'SELECT last_insert_rowid()');
  await db.exec(`
    INSERT INTO copies (id, json) SELECT id, json FROM ${LIVE} AND NOT EXISTS (${ITS_COPY});
    INSERT INTO members SELECT ${id}, batch.rowid, (${ITS_COPY}) FROM ${LIVE}`);
  return { id, takenAt, reason, batchCount, isHeld: false };
}

/** Reads the committed snapshot back, and compares every batch with the log's. */
async function verify(db: Database, { id, batchCount }: Snapshot): Promise<void> {
  await db.exec('PRAGMA shrink_memory');
  const equal = await numberFrom(
    db,
    `SELECT count(*) FROM members JOIN copies ON key = copy
     JOIN log.batches AS batch ON batch.rowid = place AND batch.json = copies.json
     WHERE snapshot = ?`,
    [id],
  );
  if (equal === batchCount) return;
  await db.query('DELETE FROM snapshots WHERE id = ?', [id]);
  throw new Error('The snapshot did not read back as it was written.');
}

/** Copies the log, verifies the copy, and only then thins the older ones, sparing `spare`. */
export function takeSnapshot(
  setup: Setup,
  log: Database,
  reason: SnapshotReason,
  spare?: number,
): Promise<Snapshot> {
  return withSoundSnapshots(setup, async (db) => {
    await db.query('ATTACH ? AS log', [log.path]);
    await db.exec(`PRAGMA main.cache_size = -${CACHE_KB}; PRAGMA log.cache_size = -${CACHE_KB}`);
    const snapshot = await transaction(db, () => copyLog(db, setup.env.now(), reason));
    await verify(db, snapshot);
    const kept = worthKeeping(await listIn(db)).map(({ id }) => id);
    await keepOnly(db, spare === undefined ? kept : [...kept, spare]);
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
  const covering = await withSoundSnapshots(setup, (db) =>
    numberFrom(
      db,
      `SELECT count(*) FROM snapshots
       WHERE (revision = ? AND version = ?) OR (reason = 'daily' AND substr(takenAt, 1, 10) = ?)`,
      [revision, version, today],
    ),
  );
  if (covering === 0) await takeSnapshot(setup, log, reason);
}

export function listSnapshots(setup: Setup): Promise<Snapshot[]> {
  return withSoundSnapshots(setup, listIn);
}

export function clearSnapshots(setup: Setup): Promise<void> {
  return withSoundSnapshots(setup, (db) => keepOnly(db, []));
}

async function contentsOf(db: Database, id: number): Promise<Contents> {
  const [head] = await db.query<Snapshot & Contents>('SELECT * FROM snapshots WHERE id = ?', [id]);
  if (!head) throw new Refusal('That snapshot is no longer on this device.');
  const members = await db.query<{ place: number }>(
    'SELECT place FROM members WHERE snapshot = ? ORDER BY place',
    [id],
  );
  const rows: Row[] = [];
  for (const places of chunksOf(members.map(({ place }) => place))) {
    const chunk = await db.query<Row>(
      `SELECT id, json FROM members JOIN copies ON key = copy
       WHERE snapshot = ? AND place IN (${marks(places.length)}) ORDER BY place`,
      [id, ...places],
    );
    rows.push(...chunk);
  }
  if (rows.length !== head.batchCount) throw new Trouble('damaged', 'The snapshot lacks batches.');
  return { version: head.version, settings: head.settings, rows };
}

export function readSnapshot(setup: Setup, id: number): Promise<Contents> {
  return withSnapshots(setup, (db) => contentsOf(db, id)).catch((error: unknown) => {
    throw isDamage(error) ? new Refusal('That snapshot is damaged. Try another one.') : error;
  });
}

/** The snapshots' file is begun right after the log's, so it shows that there once was a log. */
export async function hasHadLog(setup: Setup): Promise<boolean> {
  return (await using(setup.disk, FILE, (db) => numberFrom(db, 'PRAGMA user_version'))) > 0;
}

export function noteLogExists(setup: Setup): Promise<void> {
  return withSoundSnapshots(setup, async () => {});
}
