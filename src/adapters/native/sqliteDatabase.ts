import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlValue } from '../database';

export const DATABASE_NAME = 'yamabiko.db';

export function createSqliteDatabase(): Database {
  let connection: Promise<SQLiteDatabase> | null = null;

  function getConnection(): Promise<SQLiteDatabase> {
    connection ??= openDatabaseAsync(DATABASE_NAME).catch((error: unknown) => {
      // A rejected promise is not cached, so the next statement retries.
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    executeScript: async (sql) => (await getConnection()).execAsync(sql),
    async runStatement(sql, parameters = []) {
      await (await getConnection()).runAsync(sql, parameters);
    },
    queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await getConnection()).getAllAsync<Row>(sql, parameters),
  };
}
