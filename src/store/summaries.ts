import { type Batch, STAGES } from '@/domain/batch';
import { unroundedSg } from '@/domain/gravity';
import { searchTextOf } from '@/domain/records/search';
import { remembered } from '@/domain/remembered';
import { type Summary, summaryOf } from '@/domain/summary';
import { folded, nameSortKey } from '@/domain/text';
import { dayNumber, instantOf } from '@/domain/time';

import { agendaCellOf, RESET_AGENDA } from './agenda';
import type { SqlValue } from './sql';

/**
 * Raise it when these tables change, or an old summary would show wrongly. The next launch then rebuilds
 * them from the batches. It is no part of the data version, so backups do not feel it.
 */
export const SUMMARY_VERSION = 2;

export const IS_ACTIVE = `stage < ${STAGES.indexOf('archived')}`;
export const NEWEST = 'day DESC, created DESC, id';
export const BY_NAME = 'name_key, id';
const FIGURES =
  'og, fg, abv, attenuation, tank_from, tank_until, year, style_key, yeast_key, litres';
const ORDERS = 'stage, name_key, day, created, ready_from';
const UNINDEXED = 'name, style, yeast, sources, json, search';

// In the order of `summaryRowOf`.
const COLUMNS = `id TEXT PRIMARY KEY, stage INTEGER NOT NULL, name_key TEXT, day INTEGER,
  created INTEGER, og REAL, fg REAL, abv REAL, attenuation REAL, tank_from INTEGER,
  tank_until INTEGER, year INTEGER, style_key TEXT, yeast_key TEXT, litres REAL, ready_from INTEGER,
  agenda TEXT, name TEXT, style TEXT, yeast TEXT, sources TEXT, json TEXT, search TEXT`;
export const SUMMARY_COLUMNS = COLUMNS.split(',').map((column) => column.trim().split(' ')[0]!);

// The board's orders are indexed, so that a page costs the same however many are archived.
export const RESET_SUMMARIES = `
  DROP TABLE IF EXISTS summaries;
  DROP TABLE IF EXISTS stage_counts;
  DROP TABLE IF EXISTS summary_version;
  CREATE TABLE summary_version AS SELECT ${SUMMARY_VERSION} AS version;
  CREATE TABLE summaries (${COLUMNS});
  CREATE INDEX active_by_newest ON summaries (${NEWEST}) WHERE ${IS_ACTIVE};
  CREATE INDEX active_by_name ON summaries (${BY_NAME}) WHERE ${IS_ACTIVE};
  CREATE INDEX stage_by_newest ON summaries (stage, ${NEWEST});
  CREATE INDEX stage_by_name ON summaries (stage, ${BY_NAME});
  CREATE INDEX all_by_newest ON summaries (${NEWEST});
  CREATE INDEX figures ON summaries (${BY_NAME}, ${FIGURES});
  CREATE INDEX ready_by_newest ON summaries (${NEWEST}, ready_from) WHERE ready_from NOT NULL;
  CREATE TABLE stage_counts (stage INTEGER PRIMARY KEY, count INTEGER NOT NULL);
  INSERT INTO stage_counts VALUES ${STAGES.map((_, stage) => `(${stage}, 0)`).join()};
  CREATE TRIGGER count_in AFTER INSERT ON summaries BEGIN
    UPDATE stage_counts SET count = count + 1 WHERE stage = new.stage;
  END;
  CREATE TRIGGER count_out AFTER DELETE ON summaries BEGIN
    UPDATE stage_counts SET count = count - 1 WHERE stage = old.stage;
  END;
  ${RESET_AGENDA}`;

const given = (columns: string): string => columns.replace(/\w+/g, 'new.$&');
const differsIn = (columns: string): string =>
  `id = new.id AND (${columns}) IS NOT (${given(columns)})`;
const updateOf = (columns: string): string =>
  `UPDATE summaries SET (${columns}) = (${given(columns)}) WHERE ${differsIn(columns)}`;

/** For a trigger. Most edits move nothing in an index, and then write none of its pages. */
export const WRITE_SUMMARY = `
  DELETE FROM summaries WHERE ${differsIn(ORDERS)};
  ${[FIGURES, 'agenda', UNINDEXED].map(updateOf).join(';')};
  INSERT INTO summaries VALUES (${given(SUMMARY_COLUMNS.join())}) ON CONFLICT DO NOTHING`;

/** How styles and yeasts are told apart: "NEIPA" and "neipa " are one. */
export const facetKey = remembered((text?: string | null) => folded(text ?? '').trim() || null);

export function summaryRowOf(batch: Batch): SqlValue[] {
  const summary = summaryOf(batch);
  const { og, fg, abv, attenuation, tank, brewDate } = summary.figures;
  const isInCellar = batch.stage === 'packaged' && !summary.cellar?.isFinished;
  const readyOn = summary.readyOn ?? batch.packaging?.packagedAt;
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
    brewDate ? Number(brewDate.slice(0, 4)) : null,
    facetKey(batch.style),
    facetKey(batch.yeast),
    batch.volumeL ?? null,
    isInCellar ? (readyOn ? dayNumber(readyOn) : 0) : null,
    agendaCellOf(summary),
    batch.name,
    batch.style ?? null,
    batch.yeast ?? null,
    batch.origins?.length ? JSON.stringify(batch.origins.map(({ source }) => source)) : null,
    JSON.stringify(summary),
    searchTextOf(batch),
  ];
}

/** Stands for a damaged batch in lists, so that it can still be seen and deleted. */
export function standIn(id: string): Batch {
  const never = '1970-01-01T00:00:00Z';
  const blank = { method: null, createdAt: never, updatedAt: never, steps: [], readings: [] };
  return { ...blank, id, name: 'Damaged batch', stage: 'planned' };
}

export function summariesIn(rows: { id: string; json: string }[]): Summary[] {
  return rows.map(({ id, json }) => {
    try {
      return JSON.parse(json) as Summary;
    } catch {
      return summaryOf(standIn(id));
    }
  });
}
