import { messageOf, Refusal } from '@/domain/refusal';
import type { Settings } from '@/domain/settings';
import { stepsFrom, type Upgrade, upgradeSettings, versionAfter } from '@/formats/backup/versions';
import { upgraded } from '@/formats/backup/versions/upgrade';

import {
  type Listed,
  type ReadyRow,
  readyRowOf,
  recordIn,
  type Row,
  rowsById,
  writeRows,
} from './rows';
import type { Setup } from './setup';
import { takeSnapshotIfDue } from './snapshots/take';
import { chunksOf, type Database, numberFrom, transaction } from './sql';
import { readState, settingsOr, writeSettings } from './state';
import { RESET_SUMMARIES } from './summaries';
import { isDamage, Trouble } from './trouble';

/** A row that was damaged before is carried along. A sound one must come out sound, or it throws. */
function upgradeRow(row: Row, steps: Upgrade[]): ReadyRow {
  const old = recordIn(row.json);
  const { batch = null } = old?.id === row.id ? upgraded(old, steps) : {};
  return batch && batch !== old ? readyRowOf(batch) : { ...row, batch };
}

/** How to bring a log, or a snapshot of one, up to the current schema. */
export function upgraderFor(
  { upgrades, firstSettings }: Setup,
  old: { version: number; settings: string },
): { settings: Settings; toRow: (row: Row) => ReadyRow } {
  if (old.version > versionAfter(upgrades)) {
    throw new Refusal('That snapshot is from a newer Batch Log, so update the app first.');
  }
  const steps = stepsFrom(old.version, upgrades);
  return {
    settings: settingsOr(firstSettings, upgradeSettings(recordIn(old.settings) ?? {}, steps)),
    toRow: (row) => upgradeRow(row, steps),
  };
}

async function upgradeLog(setup: Setup, db: Database, version: number): Promise<void> {
  const upgrader = upgraderFor(setup, { version, settings: (await readState(db)).settings });
  const all = await db.query<Listed & { deleted_at: number | null }>(
    'SELECT id, deleted_at, octet_length(json) AS bytes FROM batches',
  );
  await db.exec(RESET_SUMMARIES);
  for (const chunk of chunksOf(all, ({ bytes }) => bytes)) {
    const rows = await rowsById(
      db,
      chunk.map(({ id }) => id),
    );
    await writeRows(db, [...rows.values()].map(upgrader.toRow));
  }
  if ((await numberFrom(db, 'SELECT count(*) FROM summaries')) !== all.length) {
    throw new Error('The upgrade would have lost a batch.');
  }
  for (const { id, deleted_at: deletedAt } of all.filter((row) => row.deleted_at !== null)) {
    await db.query('UPDATE batches SET deleted_at = ? WHERE id = ?', [deletedAt, id]);
    await db.query('DELETE FROM summaries WHERE id = ?', [id]);
  }
  await writeSettings(db, upgrader.settings);
  await db.exec(`PRAGMA user_version = ${versionAfter(setup.upgrades)}`);
}

/**
 * Upgrades and checks every batch and rebuilds the summaries, in one transaction with the version
 * numbers. A new data version gets a snapshot first.
 */
export async function migrate(setup: Setup, db: Database, version: number): Promise<void> {
  try {
    if (version < versionAfter(setup.upgrades)) await takeSnapshotIfDue(setup, db, 'migration');
    await transaction(db, () => upgradeLog(setup, db, version));
  } catch (error) {
    throw new Trouble(isDamage(error) ? 'damaged' : 'migration', messageOf(error));
  }
}
