import type { Batch } from '@/domain/batch';
import { IdRegister } from '@/domain/checks/id-register';
import { mergeBatch } from '@/domain/merge';
import { partOf, type Progress } from '@/domain/progress';
import { Refusal } from '@/domain/refusal';
import { jsonOf } from '@/formats/backup/json';
import type { Backup } from '@/formats/backup/read';
import { IMPORT_LIMIT_BYTES } from '@/formats/limits';

import { isEmpty } from './lists';
import {
  batchIn,
  checkedRowOf,
  readyRowOf,
  liveIds,
  mapRows,
  REMOVE_ALL,
  type Row,
  writeAll,
} from './rows';
import type { Setup } from './setup';
import { type Database, numberFrom } from './sql';
import { readSettings, writeSettings } from './state';
import type { RestoreMode, RestorePreview } from './types';

const CHILD_LISTS = ['steps', 'readings', 'tastings'] as const;
// A backup's heading and settings, generously. Each batch adds a comma and a line break.
const HEADING_BYTES = 1024;

function exportSize(db: Database): Promise<number> {
  return numberFrom(
    db,
    `SELECT ${HEADING_BYTES} + sum(octet_length(json) + 2) FROM batches WHERE deleted_at IS NULL`,
  );
}

/** Refuses a write that grows the log past what Restore can read. */
async function withinLimit(db: Database, write: () => Promise<void>): Promise<void> {
  const before = await exportSize(db);
  await write();
  if ((await exportSize(db)) > Math.max(before, IMPORT_LIMIT_BYTES)) {
    throw new Refusal(
      'Nothing was changed. The log would grow past 100 MB, the largest backup that Restore reads.',
    );
  }
}

export async function importBatches(
  db: Database,
  batches: Batch[],
  progress: Progress,
): Promise<void> {
  const incoming = new Set(batches.map(({ id }) => id));
  const others = (await liveIds(db)).filter((id) => !incoming.has(id));
  const ids = new IdRegister();
  const share = others.length / (others.length + 3 * batches.length || 1);
  await mapRows(db, others, (row) => void batchIn(row, ids), partOf(progress, 0, share));
  await withinLimit(db, () =>
    writeAll(db, batches, (batch) => checkedRowOf(batch, ids), partOf(progress, share, 1)),
  );
}

/** Gives a new id, the same each time, to a record whose id another batch on the phone uses. */
function withOwnIds(batch: Batch, owners: Map<string, string>): Batch {
  return CHILD_LISTS.reduce((result, list) => {
    const children: { id: string }[] = batch[list] ?? [];
    const isTaken = ({ id }: { id: string }) =>
      (owners.get(`${list} ${id}`) ?? batch.id) !== batch.id;
    if (!children.some(isTaken)) return result;
    const renamed = children.map((child) =>
      isTaken(child) ? { ...child, id: `${batch.id.slice(-31)}-${child.id.slice(-32)}` } : child,
    );
    return { ...result, [list]: renamed };
  }, batch);
}

function isSame(batch: Batch, other: Batch | null): boolean {
  return JSON.stringify(batch) === JSON.stringify(other);
}

/** What a merge would write, and the counts for both ways of restoring. */
export async function planRestore(
  db: Database,
  backup: Backup,
  progress: Progress,
): Promise<{ preview: RestorePreview; merged: Batch[] }> {
  const inFile = new Map(backup.batches.map((batch) => [batch.id, batch]));
  const owners = new Map<string, string>();
  const differing = new Map<string, Batch | null>();
  const onPhone = new Set(await liveIds(db));
  const compare = (row: Row): void => {
    const file = inFile.get(row.id);
    // The file's ids are unique, so a batch that is the same on both sides takes none from another.
    if (file && jsonOf(file) === row.json) return;
    const phone = batchIn(row);
    if (file && isSame(file, phone)) return;
    if (file) differing.set(row.id, phone);
    for (const list of CHILD_LISTS) {
      for (const { id } of phone?.[list] ?? []) owners.set(`${list} ${id}`, row.id);
    }
  };
  await mapRows(db, [...onPhone], compare, progress);

  let newerOnPhone = 0;
  const merged = backup.batches.flatMap((given) => {
    if (onPhone.has(given.id) && !differing.has(given.id)) return [];
    const file = owners.size > 0 ? withOwnIds(given, owners) : given;
    const phone = differing.get(file.id);
    if (!phone) return [file];
    const { batch, conflicts } = mergeBatch(phone, file, 'file');
    if (conflicts.length > 0) newerOnPhone++;
    return isSame(batch, phone) ? [] : [batch];
  });
  const added = backup.batches.filter(({ id }) => !onPhone.has(id)).length;
  const updated = { merge: merged.length - added, replace: differing.size };
  const removed = onPhone.size - (backup.batches.length - added);
  return { preview: { added, updated, removed, newerOnPhone }, merged };
}

export async function restoreBackup(
  { firstSettings }: Setup,
  db: Database,
  { backup, mode }: { backup: Backup; mode: RestoreMode },
  progress: Progress,
): Promise<void> {
  if (mode === 'merge' && !(await isEmpty(db))) {
    const { merged } = await planRestore(db, backup, partOf(progress, 0, 0.3));
    return importBatches(db, merged, partOf(progress, 0.3, 1));
  }
  if (mode === 'replace') await db.exec(REMOVE_ALL);
  // The reader has checked these, and nothing is in the log that they could clash with.
  await writeAll(db, backup.batches, readyRowOf, progress);
  await writeSettings(db, { ...(await readSettings(db, firstSettings)), ...backup.settings });
}
