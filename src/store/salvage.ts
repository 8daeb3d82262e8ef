import type { Database, SqlValue } from './sql';
import { isDamage } from './trouble';

const PAGE = 20;
const BLANK_PAGES_BEFORE_GIVING_UP = 250;

/** Null where the statement meets damage. */
export function attempt<Row>(
  db: Database,
  sql: string,
  values?: SqlValue[],
): Promise<Row[] | null> {
  return db.query<Row>(sql, values).catch((error: unknown) => {
    if (isDamage(error)) return null;
    throw error;
  });
}

/**
 * Reads a table past its damaged parts, by asking for the rows around them one at a time. Gives
 * whether it met none.
 */
export async function salvageTable<Row>(
  db: Database,
  table: string,
  take: (row: Row) => void,
): Promise<boolean> {
  // Where the table itself is gone, asking for each row would only fail thousands of times.
  if (!(await attempt(db, `SELECT * FROM ${table} LIMIT 0`))) return false;
  const rowsWhere = (clause: string, place: number) =>
    attempt<Row & { place: number }>(db, `SELECT rowid AS place, * FROM ${table} WHERE ${clause}`, [
      place,
    ]);
  let isWhole = true;
  for (let after = 0, blank = 0; blank < BLANK_PAGES_BEFORE_GIVING_UP;) {
    let found = await rowsWhere(`rowid > ? ORDER BY rowid LIMIT ${PAGE}`, after);
    if (found?.length === 0) break;
    if (found) {
      after = Math.max(after + 1, ...found.map(({ place }) => place));
    } else {
      isWhole = false;
      found = [];
      for (let tries = 0; tries < PAGE; tries++) {
        found.push(...((await rowsWhere('rowid = ?', ++after)) ?? []));
      }
    }
    found.forEach((row) => take(row));
    blank = found.length > 0 ? 0 : blank + 1;
  }
  return isWhole;
}
