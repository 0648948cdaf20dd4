/** `npm run server`: migrates the database, then serves until SIGINT or SIGTERM. */
import type { FastifyInstance } from 'fastify';

import { readServerConfig } from './config';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrateDatabase';
import { getErrorMessage } from './getErrorMessage';

/** Under the 10 s after which container runtimes send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

/** Lets requests in progress finish, and closes the connections that outlast the timeout. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Server stopping');
  const timer = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await server.close().finally(() => clearTimeout(timer));
}

async function startServer(): Promise<void> {
  const { host, port, ...options } = readServerConfig(process.env);
  const migrationNames = await migrateDatabase(options.databaseUrl).catch((error: unknown) => {
    throw new Error(`cannot migrate the database at DATABASE_URL: ${getErrorMessage(error)}`);
  });

  const server = createServer(options);
  for (const name of migrationNames) server.log.info(`Applied migration ${name}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer(server));
  await server.listen({ host, port });
}

startServer().catch((error: unknown) => {
  console.error(`Server start failed: ${getErrorMessage(error)}`);
  process.exit(1);
});
