import Fastify, { LogController, type FastifyInstance, type LogLevel } from 'fastify';

import { createDatabasePool } from './database/createDatabasePool';
import { registerHealthRoutes } from './routes/healthRoutes';
import { registerPackRoutes } from './routes/packRoutes';
import { registerSurveyRoutes } from './routes/surveyRoutes';

/** The time allowed for receiving a request. It does not limit a pack download. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  databaseUrl: string;
  packDirectory: string;
  /** The limit on `POST /survey` per client address and instance. */
  rateLimitPerMinute?: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  logLevel?: LogLevel;
  /** Receives the JSON log lines. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

/** Returns a server that is not yet listening. `close()` also closes its database connections. */
export function createServer(options: ServerOptions): FastifyInstance {
  const server = Fastify({
    trustProxy: options.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: options.logLevel ?? 'info',
      stream: options.logStream,
      // The default serializer includes the client's address.
      serializers: { req: ({ method, url }) => ({ method, url }) },
    },
  });

  const pool = createDatabasePool(options.databaseUrl, (error) =>
    server.log.warn(`idle database connection lost: ${error.message}`),
  );
  server.addHook('onClose', () => pool.end());

  server.register(registerHealthRoutes, { pool });
  server.register(registerPackRoutes, { packDirectory: options.packDirectory });
  server.register(registerSurveyRoutes, { pool, rateLimitPerMinute: options.rateLimitPerMinute });
  return server;
}
