import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { HttpError } from './httpError';
import { checkSurveyResponseTable } from '../database/surveyResponses';
import { getErrorMessage } from '../getErrorMessage';

/** `GET /health`: 200 while the database answers, otherwise 503. */
export async function registerHealthRoutes(
  server: FastifyInstance,
  { pool }: { pool: Pool },
): Promise<void> {
  server.get('/health', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    try {
      await checkSurveyResponseTable(pool);
    } catch (error) {
      request.log.error(`health check failed: ${getErrorMessage(error)}`);
      throw new HttpError(503, 'database unavailable');
    }
    return { status: 'ok' };
  });
}
