import { Pool } from 'pg';

/** Short enough that a stalled database gives 503 before the app's own request timeout. */
const DATABASE_TIMEOUT_MS = 5000;

/** Connects lazily, and replaces a connection that the database drops. */
export function createDatabasePool(
  databaseUrl: string,
  onIdleConnectionError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    keepAlive: true,
  });
  return pool.on('error', onIdleConnectionError);
}
