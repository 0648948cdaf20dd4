/** A database for one test or benchmark. Its name is unique, so several runs can share a server. */
import { randomBytes } from 'node:crypto';

import { migrateDatabase } from '@yamabiko/server';
import type { QueryResultRow } from 'pg';

import { getMaintenanceDatabaseUrl, replaceDatabaseName, runQuery } from './connection';
import { diagnoseDatabaseError } from './diagnoseDatabaseError';

export interface TemporaryDatabase {
  url: string;
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Simulates an outage: `false` terminates every connection and refuses new ones. */
  setReachable(isReachable: boolean): Promise<void>;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase({
  isMigrated = true,
}: { isMigrated?: boolean } = {}): Promise<TemporaryDatabase> {
  const maintenanceUrl = getMaintenanceDatabaseUrl();
  const name = `yamabiko_harness_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(maintenanceUrl, name);
  try {
    await runQuery(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE template0`);
  } catch (error) {
    throw new Error(diagnoseDatabaseError(error, maintenanceUrl), { cause: error });
  }

  const database: TemporaryDatabase = {
    url,
    query: (sql, values) => runQuery(url, sql, values),
    async setReachable(isReachable) {
      await runQuery(maintenanceUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isReachable}`);
      if (isReachable) return;
      await runQuery(
        maintenanceUrl,
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
        [name],
      );
    },
    async drop() {
      await runQuery(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };

  try {
    if (isMigrated) await migrateDatabase(url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
