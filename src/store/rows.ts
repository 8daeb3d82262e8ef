import type { Batch } from '@/domain/batch';
import { faultIn } from '@/domain/checks';
import { describeFault } from '@/domain/checks/fault';
import type { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS, type Progress } from '@/domain/progress';
import { type Fields, isObject } from '@/domain/records/kind';
import { Refusal } from '@/domain/refusal';
import { jsonOf } from '@/formats/backup/json';

import { chunksOf, type Database, marks, valuesOf } from './sql';
import { RESET_SUMMARIES, standIn, writeSummaries } from './summaries';

// This table is the same in every schema version, so any log can be copied and exported.
export const CREATE_BATCHES = `
  CREATE TABLE batches (id TEXT PRIMARY KEY, deleted_at INTEGER, json TEXT NOT NULL);
  CREATE INDEX awaiting_purge ON batches (deleted_at) WHERE deleted_at IS NOT NULL`;

export const REMOVE_ALL = `DELETE FROM batches; ${RESET_SUMMARIES}`;

/** A batch as it lies on the disk. */
export interface Row {
  id: string;
  json: string;
}

/** A row that is ready to be written. A damaged one has no batch, and is carried as it is. */
export interface ReadyRow extends Row {
  batch: Batch | null;
}

export function recordIn(json: string): Fields | null {
  try {
    const value: unknown = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Null for a damaged row. */
export function batchIn({ id, json }: Row, ids?: IdRegister): Batch | null {
  const record = recordIn(json);
  return record?.id === id && !faultIn(record, ids) ? (record as Batch) : null;
}

export function readyRowOf(batch: Batch): ReadyRow {
  return { id: batch.id, json: jsonOf(batch), batch };
}

/** Refuses what Restore would refuse, so that every stored batch can be exported. */
export function checkedRowOf(batch: Batch, ids?: IdRegister): ReadyRow {
  const fault = faultIn(batch, ids);
  if (fault) throw new Refusal(`Nothing was changed. ${describeFault(fault, '', batch)}`);
  return readyRowOf(batch);
}

/** Adds the rows, or puts them in the place of those with their ids. */
export async function writeRows(db: Database, ready: ReadyRow[]): Promise<void> {
  const rows = ready.map(({ id, json }) => [id, json]);
  await db.query(
    `INSERT INTO batches (id, json) VALUES ${valuesOf(rows)}
     ON CONFLICT (id) DO UPDATE SET json = excluded.json, deleted_at = NULL`,
    rows.flat(),
  );
  await writeSummaries(
    db,
    ready.map(({ id, batch }) => batch ?? standIn(id)),
  );
}

/** Writes any number, turning each into a row only when its turn comes. */
export async function writeAll<T>(
  db: Database,
  items: T[],
  toRow: (item: T) => ReadyRow,
  progress: Progress,
): Promise<void> {
  const chunks = chunksOf(items);
  for (const [index, chunk] of chunks.entries()) {
    await writeRows(db, chunk.map(toRow));
    await progress((index + 1) / chunks.length);
  }
}

export async function liveIds(db: Database): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    'SELECT id FROM batches WHERE deleted_at IS NULL ORDER BY rowid',
  );
  return rows.map(({ id }) => id);
}

/** Reads the rows in the order of the ids, a chunk at a time. Deleted ones are left out. */
export async function mapRows<T>(
  db: Database,
  ids: string[],
  read: (row: Row) => T,
  progress: Progress = NO_PROGRESS,
): Promise<T[]> {
  const results: T[] = [];
  const chunks = chunksOf(ids);
  for (const [index, chunk] of chunks.entries()) {
    const rows = await db.query<Row>(
      `SELECT id, json FROM batches WHERE id IN (${marks(chunk.length)}) AND deleted_at IS NULL`,
      chunk,
    );
    const byId = new Map(rows.map((row) => [row.id, row]));
    for (const row of chunk.flatMap((id) => byId.get(id) ?? [])) results.push(read(row));
    await progress((index + 1) / chunks.length);
  }
  return results;
}
