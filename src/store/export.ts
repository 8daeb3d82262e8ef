import { type Batch, readingCountOf } from '@/domain/batch';
import { IdRegister } from '@/domain/checks/id-register';
import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { readBackup } from '@/formats/backup/read';
import { versionAfter } from '@/formats/backup/versions';
import { backupText } from '@/formats/backup/write';

import { namesOf } from './lists';
import { batchIn, liveIds, mapRows, type Row } from './rows';
import type { Setup } from './setup';
import type { Database } from './sql';
import { readSettings } from './state';
import type { BackupFile } from './types';

export async function readAll(
  db: Database,
  ids: string[] | undefined,
  progress: Progress,
): Promise<{ batches: Batch[]; damaged: string[] }> {
  const read = await mapRows(
    db,
    ids ?? (await liveIds(db)),
    (row) => batchIn(row) ?? row.id,
    progress,
  );
  return {
    batches: read.filter((item) => typeof item !== 'string'),
    damaged: await namesOf(
      db,
      read.filter((item) => typeof item === 'string'),
    ),
  };
}

export async function exportBackup(
  setup: Setup,
  db: Database,
  progress: Progress,
): Promise<BackupFile> {
  const heading = {
    schemaVersion: versionAfter(setup.upgrades),
    exportedAt: setup.env.now(),
    settings: await readSettings(db, setup.firstSettings),
  };
  const fileOf = async (rows: Row[], damaged: string[]): Promise<BackupFile> => {
    const text = backupText(
      heading,
      rows.map(({ json }) => json),
    );
    const { batches } = await readBackup(text, partOf(progress, 0.3, 1), setup.upgrades);
    if (batches.length !== rows.length) throw new Refusal('The backup did not read back whole.');
    return { text, batchCount: batches.length, readingCount: readingCountOf(batches), damaged };
  };

  const rows = await mapRows(db, await liveIds(db), (row) => row, partOf(progress, 0, 0.3));
  try {
    return await fileOf(rows, []);
  } catch {
    // Damage is rare, so rows are checked one by one only once the whole has failed.
    const ids = new IdRegister();
    const damaged = new Set(rows.filter((row) => !batchIn(row, ids)).map(({ id }) => id));
    return fileOf(
      rows.filter(({ id }) => !damaged.has(id)),
      await namesOf(db, [...damaged]),
    );
  }
}
