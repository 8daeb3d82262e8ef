import { type Batch, type Stage, STAGES } from '@/domain/batch';
import { unroundedSg } from '@/domain/gravity';
import { type Summary, summaryOf } from '@/domain/summary';
import { folded, nameSortKey } from '@/domain/text';
import { dayNumber, instantOf } from '@/domain/time';

import { type Database, marks, numberFrom, type SqlValue, valuesOf } from './sql';
import type { FigureColumn, ListQuery } from './types';

const IS_ACTIVE = `stage < ${STAGES.indexOf('archived')}`;
const NEWEST = 'day DESC, created DESC, id';
const BY_NAME = 'name_key, id';

// Everything here follows from the batches, so it is dropped and filled again at each migration.
// The board's orders are indexed, so that a page costs the same however many are archived.
export const RESET_SUMMARIES = `
  DROP TABLE IF EXISTS summaries;
  DROP TABLE IF EXISTS stage_counts;
  CREATE TABLE summaries (
    id TEXT PRIMARY KEY, stage INTEGER NOT NULL, name_key TEXT, day INTEGER, created INTEGER,
    og REAL, fg REAL, abv REAL, attenuation REAL, tank_from INTEGER, tank_until INTEGER,
    name TEXT, json TEXT, search TEXT
  );
  CREATE INDEX active_by_newest ON summaries (${NEWEST}) WHERE ${IS_ACTIVE};
  CREATE INDEX active_by_name ON summaries (${BY_NAME}) WHERE ${IS_ACTIVE};
  CREATE INDEX stage_by_newest ON summaries (stage, ${NEWEST});
  CREATE INDEX stage_by_name ON summaries (stage, ${BY_NAME});
  CREATE INDEX all_by_newest ON summaries (${NEWEST});
  CREATE INDEX figures ON summaries (${BY_NAME}, og, fg, abv, attenuation, tank_from, tank_until);
  CREATE TABLE stage_counts (stage INTEGER PRIMARY KEY, count INTEGER NOT NULL);
  INSERT INTO stage_counts VALUES ${STAGES.map((_, stage) => `(${stage}, 0)`).join()};
  CREATE TRIGGER count_in AFTER INSERT ON summaries BEGIN
    UPDATE stage_counts SET count = count + 1 WHERE stage = new.stage;
  END;
  CREATE TRIGGER count_out AFTER DELETE ON summaries BEGIN
    UPDATE stage_counts SET count = count - 1 WHERE stage = old.stage;
  END`;

function rowOf(batch: Batch): SqlValue[] {
  const summary = summaryOf(batch);
  const { og, fg, abv, attenuation, tank, brewDate } = summary.figures;
  return [
    batch.id,
    STAGES.indexOf(batch.stage),
    nameSortKey(batch.name),
    dayNumber(brewDate ?? batch.createdAt),
    instantOf(batch.createdAt),
    og && unroundedSg(og),
    fg && unroundedSg(fg),
    abv === null ? null : Number(abv),
    attenuation === null ? null : Number(attenuation),
    tank && dayNumber(tank.from),
    tank?.until ? dayNumber(tank.until) : null,
    batch.name,
    JSON.stringify(summary),
    folded([batch.name, batch.style, batch.notes].join(' ')),
  ];
}

export async function removeSummaries(db: Database, ids: string[]): Promise<void> {
  await db.query(`DELETE FROM summaries WHERE id IN (${marks(ids.length)})`, ids);
}

export async function writeSummaries(db: Database, batches: Batch[]): Promise<void> {
  const rows = batches.map(rowOf);
  await removeSummaries(
    db,
    batches.map(({ id }) => id),
  );
  await db.query(`INSERT INTO summaries VALUES ${valuesOf(rows)}`, rows.flat());
}

/** Stands for a damaged batch in lists, so that it can still be seen and deleted. */
export function standIn(id: string): Batch {
  const never = '1970-01-01T00:00:00Z';
  const blank = { method: null, createdAt: never, updatedAt: never, steps: [], readings: [] };
  return { ...blank, id, name: 'Damaged batch', stage: 'planned' };
}

function figureOf(column: FigureColumn, today: number): string {
  if (column !== 'days') return column === 'name' ? 'name_key' : column;
  const days = `coalesce(tank_until, ${today}) - tank_from`;
  return `CASE WHEN ${days} >= 0 THEN ${days} END`;
}

function orderOf(sort: ListQuery['sort']): string {
  if (typeof sort === 'string')
    return { newest: NEWEST, name: BY_NAME, stage: `stage, ${NEWEST}` }[sort];
  const figure = figureOf(sort.column, dayNumber(sort.today));
  return `${figure} ${sort.descending ? 'DESC' : 'ASC'} NULLS LAST, ${BY_NAME}`;
}

function sourceOf({ stage, sort }: ListQuery): string {
  if (stage === 'all') return 'summaries WHERE 1';
  if (stage !== 'active') return `summaries WHERE stage = ${STAGES.indexOf(stage)}`;
  // Left alone, SQLite takes the index on stage and then sorts every active batch.
  const index = sort === 'newest' || sort === 'name' ? `INDEXED BY active_by_${sort}` : '';
  return `summaries ${index} WHERE ${IS_ACTIVE}`;
}

// More words than this would pass SQLite's limit on the depth of an expression.
const MOST_SEARCH_WORDS = 100;

export async function listSummaries(
  db: Database,
  query: ListQuery,
  page: { offset: number; limit: number },
): Promise<Summary[]> {
  const words = (folded(query.search ?? '').match(/\S+/g) ?? []).slice(0, MOST_SEARCH_WORDS);
  const order = `ORDER BY ${orderOf(query.sort)}`;
  const matching = `${sourceOf(query)} ${'AND instr(search, ?) '.repeat(words.length)}`;
  const onPage = `FROM ${matching} ${order} LIMIT ? OFFSET ?`;
  const rows = await db.query<{ id: string; json: string }>(
    typeof query.sort === 'string'
      ? `SELECT id, json ${onPage}`
      : // Figures are ranked in their one narrow index, and only the page's own rows are read.
        `SELECT id, json FROM summaries WHERE rowid IN (SELECT rowid ${onPage}) ${order}`,
    [...words, page.limit, page.offset],
  );
  return rows.map(({ id, json }) => {
    try {
      return JSON.parse(json) as Summary;
    } catch {
      return summaryOf(standIn(id));
    }
  });
}

export async function countByStage(db: Database): Promise<Record<Stage, number>> {
  const rows = await db.query<{ stage: number; count: number }>('SELECT * FROM stage_counts');
  return Object.fromEntries(rows.map(({ stage, count }) => [STAGES[stage], count]));
}

export async function isEmpty(db: Database): Promise<boolean> {
  return (await numberFrom(db, 'SELECT sum(count) FROM stage_counts')) === 0;
}

export async function namesOf(db: Database, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db.query<{ name: string }>(
    'SELECT name FROM summaries WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  return rows.map(({ name }) => name);
}
