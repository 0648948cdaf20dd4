/** The database of `npm run dev`. */
import { setTimeout } from 'node:timers/promises';

import { migrateDatabase } from '@yamabiko/server';
import { Client, escapeIdentifier } from 'pg';

import { getMaintenanceDatabaseUrl, replaceDatabaseName, runQuery } from './connection';
import { diagnoseDatabaseError } from './diagnoseDatabaseError';
import { getErrorCode } from '../getErrorCode';

const DEFAULT_DATABASE_NAME = 'yamabiko_dev';
const INVALID_CATALOG_NAME = '3D000';
const RETRY_INTERVAL_MS = 2000;

export function getDevelopmentDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    replaceDatabaseName(getMaintenanceDatabaseUrl(), DEFAULT_DATABASE_NAME)
  );
}

async function createAndMigrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    const { database } = new Client(databaseUrl);
    if (getErrorCode(error) !== INVALID_CATALOG_NAME || !database) throw error;
    await runQuery(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(database)}`,
    );
    await migrateDatabase(databaseUrl);
  }
}

/**
 * Creates the database if it is missing, and migrates it. Resolves after the first attempt. After a
 * failure it retries in the background, and passes each new diagnosis to `reportStatus`.
 */
export async function prepareDevelopmentDatabase(
  databaseUrl: string,
  reportStatus: (message: string) => void,
): Promise<void> {
  let previousDiagnosis: string | undefined;

  async function attemptPreparation(): Promise<void> {
    try {
      await createAndMigrateDatabase(databaseUrl);
      if (previousDiagnosis)
        reportStatus('PostgreSQL is reachable: POST /survey stores responses.');
    } catch (error) {
      const diagnosis = diagnoseDatabaseError(error, databaseUrl);
      if (diagnosis !== previousDiagnosis) {
        reportStatus(`${diagnosis}\nUntil then the app runs, and POST /survey answers 503.`);
      }
      previousDiagnosis = diagnosis;
      void setTimeout(RETRY_INTERVAL_MS, undefined, { ref: false }).then(attemptPreparation);
    }
  }

  await attemptPreparation();
}
