import { type Stage, STAGES } from '@/domain/batch';
import type { Summary } from '@/domain/summary';
import { folded } from '@/domain/text';
import { type Day, dayNumber } from '@/domain/time';

import { type Database, numberFrom, type SqlValue } from './sql';
import { BY_NAME, facetKey, IS_ACTIVE, NEWEST, summariesIn } from './summaries';
import type { Facets, FigureColumn, IndexLine, ListQuery, Narrowing, Totals } from './types';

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

const readyBy = (day: Day): string => `summaries WHERE ready_from <= ${dayNumber(day)}`;

function sourceOf({ stage, sort }: ListQuery): string {
  if (typeof stage === 'object') return readyBy(stage.readyBy);
  if (stage === 'all') return 'summaries WHERE 1';
  if (stage !== 'active') return `summaries WHERE stage = ${STAGES.indexOf(stage)}`;
  // Left alone, SQLite takes the index on stage and then sorts every active batch.
  const index = sort === 'newest' || sort === 'name' ? `INDEXED BY active_by_${sort}` : '';
  return `summaries ${index} WHERE ${IS_ACTIVE}`;
}

// More words than this would pass SQLite's limit on the depth of an expression.
const MOST_SEARCH_WORDS = 100;

function conditionsOf({ search, year, style, yeast }: Narrowing): [string, SqlValue[]] {
  const words = (folded(search ?? '').match(/\S+/g) ?? []).slice(0, MOST_SEARCH_WORDS);
  const all: [string, SqlValue][] = [
    ['year = ?', year ?? null],
    ['style_key = ?', facetKey(style)],
    ['yeast_key = ?', facetKey(yeast)],
    ...words.map((word): [string, SqlValue] => ['instr(search, ?)', word]),
  ];
  const given = all.filter(([, value]) => value !== null);
  return [given.map(([test]) => `AND ${test}`).join(' '), given.map(([, value]) => value)];
}

export async function listSummaries(
  db: Database,
  query: ListQuery,
  page: { offset: number; limit: number },
): Promise<Summary[]> {
  const [conditions, values] = conditionsOf(query);
  const order = `ORDER BY ${orderOf(query.sort)}`;
  const onPage = `FROM ${sourceOf(query)} ${conditions} ${order} LIMIT ? OFFSET ?`;
  return summariesIn(
    await db.query(
      typeof query.sort === 'string'
        ? `SELECT id, json ${onPage}`
        : // Figures are ranked in their one narrow index, and only the page's own rows are read.
          `SELECT id, json FROM summaries WHERE rowid IN (SELECT rowid ${onPage}) ${order}`,
      [...values, page.limit, page.offset],
    ),
  );
}

export async function countByStage(db: Database): Promise<Record<Stage, number>> {
  const rows = await db.query<{ stage: number; count: number }>('SELECT * FROM stage_counts');
  return Object.fromEntries(rows.map(({ stage, count }) => [STAGES[stage], count]));
}

export function countReady(db: Database, today: Day): Promise<number> {
  return numberFrom(db, `SELECT count(*) FROM ${readyBy(today)}`);
}

export async function totalsOf(db: Database, narrowing: Narrowing): Promise<Totals> {
  const [conditions, values] = conditionsOf(narrowing);
  const [totals] = await db.query<Totals>(
    `SELECT count(*) AS batches, sum(litres) AS volumeL, avg(abv) AS abv,
     avg(attenuation) AS attenuation FROM summaries WHERE coalesce(year, og) NOT NULL ${conditions}`,
    values,
  );
  return totals!;
}

export async function facetOf<Facet extends keyof Facets>(
  db: Database,
  facet: Facet,
): Promise<Facets[Facet]> {
  const rows = await db.query<{ value: never }>(
    facet === 'year'
      ? 'SELECT DISTINCT year AS value FROM summaries WHERE year NOT NULL ORDER BY year DESC'
      : `SELECT min(trim(${facet})) AS value FROM summaries WHERE ${facet}_key NOT NULL GROUP BY ${facet}_key`,
  );
  return rows.map(({ value }) => value);
}

export async function indexOf(db: Database): Promise<IndexLine[]> {
  const rows = await db.query<Omit<IndexLine, 'sources'> & { sources: string | null }>(
    `SELECT id, name, sources, CASE WHEN year NOT NULL THEN date(day * 86400, 'unixepoch') END AS brewDate
     FROM summaries ORDER BY ${BY_NAME}`,
  );
  return rows.map((row) => ({ ...row, sources: JSON.parse(row.sources ?? '[]') as string[] }));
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
