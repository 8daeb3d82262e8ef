import type { Batch } from '@/domain/batch';
import { faultIn } from '@/domain/checks';
import { describeFault } from '@/domain/checks/fault';
import type { IdRegister } from '@/domain/checks/id-register';
import { NO_PROGRESS, type Progress } from '@/domain/progress';
import { type Fields, isObject } from '@/domain/records/kind';
import { Refusal } from '@/domain/refusal';
import type { Moment } from '@/domain/time';
import { jsonOf } from '@/formats/backup/json';

import { chunksOf, type Database, marks, rowsOfMarks, type SqlValue } from './sql';
import {
  RESET_SUMMARIES,
  standIn,
  SUMMARY_COLUMNS,
  summaryRowOf,
  WRITE_SUMMARY,
} from './summaries';

// This table is the same in every schema version, so any log can be copied and exported.
export const CREATE_BATCHES = `
  CREATE TABLE batches (id TEXT PRIMARY KEY, deleted_at INTEGER, json TEXT NOT NULL);
  CREATE INDEX awaiting_purge ON batches (deleted_at) WHERE deleted_at IS NOT NULL`;

export const REMOVE_ALL = `DELETE FROM batches; ${RESET_SUMMARIES}`;

/** Counts a change, and starts the backup reminder's wait unless that is running. */
export const noteChangeAt = (moment: string): string =>
  `UPDATE state SET revision = revision + 1, unexported_since = coalesce(unexported_since, ${moment})`;

/**
 * Run it on a connection before it writes batches. A row put into this view goes to the batches, the
 * summaries and the state, so an edit is one statement, and one call across the bridge to SQLite.
 */
export const CREATE_INTAKE = `
  CREATE TEMP VIEW intake (batch, changed_at, ${SUMMARY_COLUMNS.join()})
    AS SELECT NULL, NULL, ${SUMMARY_COLUMNS.map(() => 'NULL').join()};
  CREATE TEMP TRIGGER take_in INSTEAD OF INSERT ON intake BEGIN
    INSERT INTO batches (id, json) VALUES (new.id, new.batch)
      ON CONFLICT (id) DO UPDATE SET json = excluded.json, deleted_at = NULL;
    ${WRITE_SUMMARY};
    ${noteChangeAt('new.changed_at')} WHERE new.changed_at NOT NULL;
  END`;

/** A batch as it lies on the disk. */
export interface Row {
  id: string;
  json: string;
}

/** A row that is ready to be written. A damaged one has no batch, and is carried as it is. */
export interface ReadyRow extends Row {
  batch: Batch | null;
  summary?: SqlValue[];
}

export function recordIn(json: string): Fields | null {
  try {
    const value: unknown = JSON.parse(json);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/** Null unless the record is the batch with that id, and passes every check. */
export function soundBatch(id: string, record: Fields | null, ids?: IdRegister): Batch | null {
  return record?.id === id && !faultIn(record, ids) ? (record as Batch) : null;
}

/** Null for a damaged row. */
export function batchIn({ id, json }: Row, ids?: IdRegister): Batch | null {
  return soundBatch(id, recordIn(json), ids);
}

export function readyRowOf(batch: Batch): ReadyRow {
  return { id: batch.id, json: jsonOf(batch), batch };
}

// Batches are never changed in place, so a row that was made ahead stays true.
const madeAhead = new WeakMap<Batch, ReadyRow>();

/** Refuses what Restore would refuse, so that every stored batch can be exported. */
export function checkedRowOf(batch: Batch, ids?: IdRegister): ReadyRow {
  const row = madeAhead.get(batch);
  const fault = row ? ids?.claim(batch) : faultIn(batch, ids);
  if (fault) throw new Refusal(`Nothing was changed. ${describeFault(fault, '', batch)}`);
  return row ?? readyRowOf(batch);
}

const intakeOf = (rows: number): string =>
  `INSERT INTO intake VALUES ${rowsOfMarks(rows, 2 + SUMMARY_COLUMNS.length)}`;

function insertionOf(ready: ReadyRow[], changedAt?: Moment): [sql: string, values: SqlValue[]] {
  const rows = ready.map(({ id, json, batch, summary }) => [
    json,
    changedAt ?? null,
    ...(summary ?? summaryRowOf(batch ?? standIn(id))),
  ]);
  return [intakeOf(rows.length), ([] as SqlValue[]).concat(...rows)];
}

/** Adds the rows, or puts them in the place of those with their ids. `changedAt` counts a change. */
export async function writeRows(
  db: Database,
  ready: ReadyRow[],
  changedAt?: Moment,
): Promise<void> {
  if (ready.length > 0) await db.query(...insertionOf(ready, changedAt));
}

export async function prepareToWrite(db: Database, batches: Batch[]): Promise<number> {
  let characters = 0;
  for (const batch of batches) {
    const row = { ...checkedRowOf(batch), summary: summaryRowOf(batch) };
    madeAhead.set(batch, row);
    characters += row.json.length;
  }
  await db.prepare?.(intakeOf(1));
  return characters;
}

/** SQLite has a thread of its own, so work goes on beside a query. A failure is met at its `await`. */
function meanwhile<T>(query: Promise<T>): Promise<T> {
  query.catch(() => {});
  return query;
}

/** Writes any number, a chunk at a time. Make the rows lazily, so that few are in memory at once. */
export async function writeAll(
  db: Database,
  rows: Iterable<ReadyRow>,
  count: number,
  progress: Progress,
): Promise<void> {
  let written = 0;
  let writing: Promise<unknown> | undefined;
  try {
    for (const chunk of chunksOf(rows, ({ json }) => json.length)) {
      const insertion = insertionOf(chunk);
      await writing;
      writing = meanwhile(db.query(...insertion));
      await progress((written += chunk.length) / count);
    }
  } finally {
    await writing;
  }
}

export function* lazily<From, To>(items: Iterable<From>, map: (item: From) => To): Iterable<To> {
  for (const item of items) yield map(item);
}

export interface Listed {
  id: string;
  bytes: number;
}

/** The live batches in the order of adding, or the chosen ones in their own order. */
export async function listRows(db: Database, ids?: string[]): Promise<Listed[]> {
  const columns = 'SELECT batches.id, octet_length(batches.json) AS bytes';
  if (!ids) return db.query(`${columns} FROM batches WHERE deleted_at IS NULL ORDER BY rowid`);
  return db.query(
    `${columns} FROM json_each(?) AS chosen JOIN batches ON batches.id = chosen.value
     WHERE deleted_at IS NULL ORDER BY chosen.key`,
    [JSON.stringify(ids)],
  );
}

export async function rowsById(db: Database, ids: string[]): Promise<Map<string, Row>> {
  const sql = `SELECT id, json FROM batches WHERE id IN (${marks(ids.length)})`;
  return new Map((await db.query<Row>(sql, ids)).map((row) => [row.id, row]));
}

/** As the columns of one row, since expo-sqlite reads only the first row without being asked again. */
async function textsOf(db: Database, chunk: Listed[]): Promise<Record<number, string>> {
  const columns = chunk.map((_, at) => `(SELECT json FROM batches WHERE id = ?) AS "${at}"`);
  const ids = chunk.map(({ id }) => id);
  return (await db.query<Record<number, string>>(`SELECT ${columns.join()}`, ids))[0]!;
}

/** Reads the rows in the order listed, a chunk ahead of the one that is visited. */
export async function eachRow(
  db: Database,
  listed: Listed[],
  visit: (row: Row) => unknown,
  progress: Progress = NO_PROGRESS,
): Promise<void> {
  const chunks = [...chunksOf(listed, ({ bytes }) => bytes)];
  const begin = (chunk?: Listed[]) => chunk && meanwhile(textsOf(db, chunk));
  let read = 0;
  let reading = begin(chunks[0]);
  try {
    for (const [nth, chunk] of chunks.entries()) {
      const texts = await reading!;
      reading = begin(chunks[nth + 1]);
      // The query leaves for SQLite only during these `await`s, so a plain loop would hold it up.
      for (const [at, { id }] of chunk.entries()) await visit({ id, json: texts[at]! });
      await progress((read += chunk.length) / listed.length);
    }
  } finally {
    await reading;
  }
}
