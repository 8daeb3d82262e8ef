import { openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from '@/store/sql';

export async function openDatabase(name: string): Promise<Database> {
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    path: db.databasePath,
    exec: (sql) => db.execAsync(sql),
    // Not `getAllAsync`: when a statement fails, that reports the finalizer's error in its place.
    async query<Row>(sql: string, values: SqlValue[] = []) {
      const statement = await db.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>(values)).getAllAsync();
      } finally {
        await statement.finalizeAsync().catch(() => {});
      }
    },
    close: () => db.closeAsync(),
  };
}
