import { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { type Settings, sortSettings } from '@/domain/settings';
import type { Backup } from '@/formats/backup/read';
import { stepsFrom, versionAfter } from '@/formats/backup/versions';
import { BackupWriter } from '@/formats/backup/write';

import { createLog } from './open';
import {
  batchIn,
  CREATE_INTAKE,
  lazily,
  type ReadyRow,
  readyRowOf,
  recordIn,
  type Row,
  writeAll,
} from './rows';
import { salvageTable } from './salvage';
import { LOG_FILE, setAside, type Setup } from './setup';
import { readSnapshot } from './snapshots/read';
import { takeSnapshot } from './snapshots/take';
import { type Database, numberFrom, transaction, using } from './sql';
import { noteChange, readState } from './state';
import { isDamage, notSaved } from './trouble';

// What can be done while the log will not open. None of it needs the log's schema to be current.

/** Whether Restore would take the row, in a backup of that data version, after the rows before it. */
function soundnessIn({ upgrades }: Setup, version: number): (row: Row) => boolean {
  const ids = new IdRegister();
  if (version === versionAfter(upgrades)) return (row) => batchIn(row, ids) !== null;
  const [step] = stepsFrom(version, upgrades);
  return ({ id, json }) => {
    const record = recordIn(json);
    // Only a newer app can judge a newer log.
    return record?.id === id && (!step || (step.accepts(record) && !ids.claim(record)));
  };
}

/** A backup of all that can still be read, in the log's own data version. */
export async function rescue(
  setup: Setup,
): Promise<{ pieces: Uint8Array[]; batchCount: number; isWhole: boolean }> {
  const nothing = new Refusal('No batch can be read from this file. Try a snapshot or a backup.');
  const read = async (db: Database) => {
    const schemaVersion = await numberFrom(db, 'PRAGMA user_version');
    if (schemaVersion < 1) throw nothing;
    const stored = await readState(db).then(
      (state) => recordIn(state.settings) ?? {},
      () => ({}),
    );
    const settings =
      schemaVersion > versionAfter(setup.upgrades) ? stored : sortSettings(stored).good;
    const writer = new BackupWriter({ schemaVersion, exportedAt: setup.env.now(), settings });
    const isSound = soundnessIn(setup, schemaVersion);
    const counts = { found: 0, sound: 0 };
    const isRead = await salvageTable<Row & { deleted_at: number | null }>(db, 'batches', (row) => {
      if (row.deleted_at !== null) return;
      counts.found++;
      if (!isSound(row)) return;
      counts.sound++;
      writer.add(row.json);
    });
    if (counts.sound === 0) throw nothing;
    return {
      pieces: writer.finish(),
      batchCount: counts.sound,
      isWhole: isRead && counts.sound === counts.found,
    };
  };
  return using(setup.disk, LOG_FILE, read).catch((error: unknown) => {
    throw isDamage(error) ? nothing : error;
  });
}

/** Sets the old file aside and makes a new log. */
async function beginAgain(
  setup: Setup,
  { rows, count, settings }: { rows(): Iterable<ReadyRow>; count: number; settings: Settings },
  spare?: number,
): Promise<void> {
  // Where the old log can still be copied, the brewer can return to it from Settings.
  const occasion = { reason: 'goBack', isHeld: true, spare } as const;
  await using(setup.disk, LOG_FILE, (db) => takeSnapshot(setup, db, occasion)).catch(() => {});
  try {
    await setAside(setup, LOG_FILE);
    await using(setup.disk, LOG_FILE, async (db) => {
      await db.exec(CREATE_INTAKE);
      await transaction(db, async () => {
        await createLog(setup, db, settings);
        await writeAll(db, rows(), count, NO_PROGRESS);
        await noteChange(db, setup.env.now());
      });
    });
  } catch (error) {
    throw notSaved(error);
  }
}

export async function recoverFromSnapshot(setup: Setup, snapshotId: number): Promise<void> {
  const contents = await readSnapshot(setup, snapshotId);
  // An upgrade that fails must do so while the old file is still in its place.
  for (const row of contents.rows()) void row;
  await beginAgain(setup, contents, snapshotId);
}

/** How many of a snapshot's batches can no longer be read. */
export async function lostFrom(setup: Setup, snapshotId: number): Promise<number> {
  return (await readSnapshot(setup, snapshotId)).lostCount;
}

export function recoverFromBackup(
  setup: Setup,
  { batches, settings }: Pick<Backup, 'batches' | 'settings'>,
): Promise<void> {
  return beginAgain(setup, {
    rows: () => lazily(batches, readyRowOf),
    count: batches.length,
    settings: { ...setup.firstSettings, ...settings },
  });
}
