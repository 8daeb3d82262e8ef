import { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS } from '@/domain/progress';
import type { Fields } from '@/domain/records/kind';
import { Refusal } from '@/domain/refusal';
import { type Settings, sortSettings } from '@/domain/settings';
import type { Backup } from '@/formats/backup/read';
import { Shelf } from '@/formats/backup/shelf';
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
import { LOG_FILE, replaceFile, type Setup } from './setup';
import { readSnapshot } from './snapshots/read';
import { holdRows } from './snapshots/take';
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

/** What can still be read of the log. */
interface Remains {
  version: number;
  settings: Fields;
  count: number;
  rows(): Iterable<Row>;
  isWhole: boolean;
}

async function remainsOf(db: Database): Promise<Remains> {
  const version = await numberFrom(db, 'PRAGMA user_version');
  const settings = await readState(db).then(
    (state) => recordIn(state.settings) ?? {},
    () => ({}),
  );
  const ids: string[] = [];
  const texts = new Shelf();
  let isEachRead = true;
  const isTableRead = await salvageTable<Row & { deleted_at: number | null }>(
    db,
    'batches',
    ({ id, json, deleted_at: deletedAt }) => {
      if (deletedAt !== null) return;
      if (recordIn(json)?.id === id) {
        ids.push(id);
        texts.add(json);
      } else isEachRead = false;
    },
  );
  const rows = (): Iterable<Row> =>
    lazily(ids.entries(), ([at, id]) => ({ id, json: texts.at(at) }));
  return { version, settings, count: ids.length, rows, isWhole: isTableRead && isEachRead };
}

/** A backup of all that can still be read, in the log's own data version. */
export async function rescue(
  setup: Setup,
): Promise<{ pieces: Uint8Array[]; batchCount: number; isWhole: boolean }> {
  const nothing = new Refusal('No batch can be read from this file. Try a snapshot or a backup.');
  const { version, settings, count, rows, isWhole } = await using(
    setup.disk,
    LOG_FILE,
    remainsOf,
  ).catch((error: unknown) => {
    throw isDamage(error) ? nothing : error;
  });
  if (version < 1) throw nothing;
  const writer = new BackupWriter({
    schemaVersion: version,
    exportedAt: setup.env.now(),
    settings: version > versionAfter(setup.upgrades) ? settings : sortSettings(settings).good,
  });
  const isSound = soundnessIn(setup, version);
  let batchCount = 0;
  for (const row of rows()) {
    if (!isSound(row)) continue;
    writer.add(row.json);
    batchCount++;
  }
  if (batchCount === 0) throw nothing;
  return { pieces: writer.finish(), batchCount, isWhole: isWhole && batchCount === count };
}

/** The old log may hold work that is newer than whatever replaces it, so a snapshot keeps that. */
async function holdRemains(setup: Setup): Promise<void> {
  const remains = await using(setup.disk, LOG_FILE, remainsOf).catch(() => null);
  if (!remains || remains.count === 0) return;
  const { version, settings, rows, isWhole } = remains;
  const reason = isWhole ? 'goBack' : 'rescued';
  await holdRows(setup, { reason, version, settings: JSON.stringify(settings) }, rows);
}

/** Sets the old file aside and makes a new log. */
async function beginAgain(
  setup: Setup,
  { rows, count, settings }: { rows(): Iterable<ReadyRow>; count: number; settings: Settings },
): Promise<void> {
  const fill = async (db: Database): Promise<void> => {
    await db.exec(CREATE_INTAKE);
    await transaction(db, async () => {
      await createLog(setup, db, settings);
      await writeAll(db, rows(), count, NO_PROGRESS);
      await noteChange(db, setup.env.now());
    });
  };
  try {
    await holdRemains(setup);
    await replaceFile(setup, LOG_FILE, () => using(setup.disk, LOG_FILE, fill));
  } catch (error) {
    throw notSaved(error);
  }
}

export async function recoverFromSnapshot(setup: Setup, snapshotId: number): Promise<void> {
  const contents = await readSnapshot(setup, snapshotId);
  // An upgrade that fails must do so while the old file is still in its place.
  for (const row of contents.rows()) void row;
  await beginAgain(setup, contents);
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
