import type { Batch } from '@/domain/batch';
import { IdRegister } from '@/domain/checks/id-register';
import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { Scan } from '@/formats/backup/outline';
import { backupIn } from '@/formats/backup/read';
import { versionAfter } from '@/formats/backup/versions';
import { BackupWriter } from '@/formats/backup/write';

import { namesOf } from './lists';
import { batchIn, eachRow, type Listed, listRows } from './rows';
import type { Setup } from './setup';
import type { Database } from './sql';
import { readSettings, readState } from './state';
import type { BackupFile, Covered } from './types';

export async function eachBatch(
  db: Database,
  ids: string[] | undefined,
  visit: (batch: Batch) => unknown,
  progress: Progress,
): Promise<Covered> {
  const counts = { batchCount: 0, readingCount: 0 };
  const damaged: string[] = [];
  await eachRow(
    db,
    await listRows(db, ids),
    (row) => {
      const batch = batchIn(row);
      if (!batch) return damaged.push(row.id);
      counts.batchCount++;
      counts.readingCount += batch.readings.length;
      return visit(batch);
    },
    progress,
  );
  return { ...counts, damaged: await namesOf(db, damaged) };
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
  const { revision } = await readState(db);
  const fileOf = async (listed: Listed[], damaged: string[]): Promise<BackupFile> => {
    // An export is never refused for its size.
    const scan = new Scan(Infinity);
    const writer = new BackupWriter(heading, (piece) => scan.add(piece));
    await eachRow(db, listed, ({ json }) => writer.add(json), partOf(progress, 0, 0.5));
    const pieces = writer.finish();
    const { batches, readingCount } = await backupIn(
      scan.finish(),
      partOf(progress, 0.5, 1),
      setup.upgrades,
    );
    if (batches.length !== listed.length) throw new Refusal('The backup did not read back whole.');
    return { pieces, revision, batchCount: batches.length, readingCount, damaged };
  };

  const all = await listRows(db);
  try {
    return await fileOf(all, []);
  } catch {
    // Damage is rare, so rows are checked one by one only once the whole has failed.
    const ids = new IdRegister();
    const damaged = new Set<string>();
    await eachRow(db, all, (row) => batchIn(row, ids) ?? damaged.add(row.id));
    return fileOf(
      all.filter(({ id }) => !damaged.has(id)),
      await namesOf(db, [...damaged]),
    );
  }
}
