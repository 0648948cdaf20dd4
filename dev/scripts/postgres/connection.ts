/** Finds PostgreSQL for development and tests: at `DATABASE_URL`, or else as `psql` does. */
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

import { Client, type QueryResultRow } from 'pg';

/** The defaults of Debian and Red Hat, then of Homebrew and source builds. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 10_000;

function findDefaultHost(): string {
  const socketName = `.s.PGSQL.${process.env.PGPORT || 5432}`;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(path.join(directory, socketName)),
  );
  if (socketDirectory) return socketDirectory;
  // A stopped server has no socket yet: name the directory where it will create one.
  return SOCKET_DIRECTORIES.find((directory) => existsSync(directory)) ?? 'localhost';
}

/** The URL of an existing database, from which others are created. `pg` reads the other `PG*`. */
export function getMaintenanceDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const parameters = new URLSearchParams({
    host: process.env.PGHOST || findDefaultHost(),
    user: process.env.PGUSER || userInfo().username,
  });
  return `postgresql:///${process.env.PGDATABASE || 'postgres'}?${parameters}`;
}

/** Uses a pattern because `URL` rejects the valid form `postgresql://user@/name`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}
