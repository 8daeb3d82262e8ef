import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { Database, SqlValue } from '@/store/sql';

const MOST_KEPT = 40;
// A statement holds on to its values, so those of a bulk write are not kept.
const MOST_VALUES_KEPT = 40;

export async function openDatabase(name: string): Promise<Database> {
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  // Each step of a statement is a call across the bridge, and a kept one needs only to be run.
  const kept = new Map<string, SQLiteStatement>();
  const drop = (statement: SQLiteStatement): Promise<void> =>
    statement.finalizeAsync().catch(() => {});

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    if (kept.set(sql, statement).size <= MOST_KEPT) return;
    const [longestUnused] = kept;
    kept.delete(longestUnused![0]);
    await drop(longestUnused![1]);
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
        await (values.length <= MOST_VALUES_KEPT ? keep(sql, statement) : drop(statement));
        return rows;
      } catch (error) {
        await drop(statement);
        throw error;
      }
    },
    async close() {
      await Promise.all([...kept.values()].map(drop));
      await db.closeAsync();
    },
  };
}
