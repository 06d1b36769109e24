import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { SqlConnection } from '../db/connection';

export async function connectToSqlite(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('gistling.db');
  return {
    exec: (script) => database.execAsync(script),
    async rows(source, params) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(params as SQLiteBindValue[]);
        return await result.getAllAsync();
      } finally {
        // Finalising repeats the statement's own error, in vaguer words.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
