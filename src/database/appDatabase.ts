/** Serializes access to the one SQLite connection, and applies the numbered migrations. */
import { Mutex } from 'async-mutex';

import type { Database, SqlValue } from '@/adapters';

import { MIGRATIONS } from './migrations';

export type SqlExecutor = Pick<Database, 'runStatement' | 'queryRows'>;

export interface AppDatabase extends SqlExecutor {
  /** Applies pending migrations. After a failure the stored data is unchanged. */
  initialize(): Promise<void>;
  /** Inside `execute` use only `transaction`; a call on the `AppDatabase` would deadlock. */
  runTransaction<Result>(execute: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export function createAppDatabase(
  connection: Database,
  migrations: readonly string[] = MIGRATIONS,
): AppDatabase {
  // Without the mutex, a statement would join, and roll back with, another caller's transaction.
  const mutex = new Mutex();

  function runTransaction<Result>(
    execute: (transaction: Database) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        const result = await execute(connection);
        await connection.executeScript('COMMIT');
        return result;
      } catch (error) {
        // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR, and ROLLBACK then fails.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  function applyMigrations(): Promise<void> {
    return runTransaction(async (transaction) => {
      const [{ user_version: storedVersion }] = await transaction.queryRows<{
        user_version: number;
      }>('PRAGMA user_version');
      if (storedVersion === migrations.length) return;
      if (storedVersion > migrations.length) {
        throw new Error(
          `database user_version is ${storedVersion}, expected at most ${migrations.length}`,
        );
      }
      for (const script of migrations.slice(storedVersion)) await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
    });
  }

  return {
    initialize: applyMigrations,
    runTransaction,
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      mutex.runExclusive(() => connection.queryRows<Row>(sql, parameters)),
  };
}
