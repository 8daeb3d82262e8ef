import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Database, SqlValue } from '@/store/sql';

const MOST_KEPT = 40;
// A statement holds on to its values, so only the latest of those with more than this is kept.
const MANY_VALUES = 60;

export async function openDatabase(name: string): Promise<Database> {
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  // Each step of a statement is a call across the bridge, and a kept one needs only to be run.
  const kept = new Map<string, SQLiteStatement>();
  const drop = (statement: SQLiteStatement): Promise<void> =>
    statement.finalizeAsync().catch(() => {});

  let bulky: string | undefined;

  async function forget(sql: string | undefined): Promise<void> {
    const statement = sql && kept.get(sql);
    if (statement && kept.delete(sql)) await drop(statement);
  }

  async function keep(sql: string, statement: SQLiteStatement, isBulky: boolean): Promise<void> {
    if (isBulky) await forget(bulky).then(() => (bulky = sql));
    const [longestUnused] = kept.set(sql, statement).keys();
    if (kept.size > MOST_KEPT) await forget(longestUnused);
  }

  return {
    path: db.databasePath,
    exec: (sql) => db.execAsync(sql),
    // Not `getAllAsync`: when a statement fails, that reports the finalizer's error in its place.
    async query<Row>(sql: string, values: SqlValue[] = []) {
      const statement = kept.get(sql) ?? (await db.prepareAsync(sql));
      kept.delete(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(values)).getAllAsync();
        await keep(sql, statement, values.length > MANY_VALUES);
        return rows;
      } catch (error) {
        await drop(statement);
        throw error;
      }
    },
    async prepare(sql) {
      if (!kept.has(sql)) await keep(sql, await db.prepareAsync(sql), false);
    },
    async close() {
      await Promise.all([...kept.values()].map(drop));
      await db.closeAsync();
    },
  };
}
