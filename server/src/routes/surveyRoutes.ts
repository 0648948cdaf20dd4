/** `POST /survey`. The app never retries a 4xx, so every transient refusal is a 503. */
import fastifyRateLimit from '@fastify/rate-limit';
import { surveySubmissionSchema } from '@yamabiko/schema';
import { errorCodes, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';

import { HttpError } from './httpError';
import { insertSurveyResponse } from '../database/surveyResponses';
import { formatIssues } from '../formatIssues';
import { getErrorMessage } from '../getErrorMessage';

const MAX_BODY_BYTES = 256_000;
/** Two full tour buses behind one address, with all five attempts of each passenger. */
const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;

interface SurveyRouteOptions {
  pool: Pool;
  rateLimitPerMinute?: number;
}

export async function registerSurveyRoutes(
  server: FastifyInstance,
  { pool, rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE }: SurveyRouteOptions,
): Promise<void> {
  await server.register(fastifyRateLimit, {
    max: rateLimitPerMinute,
    timeWindow: 60_000,
    errorResponseBuilder: () =>
      new HttpError(503, `rate limit of ${rateLimitPerMinute} requests per minute exceeded`),
  });

  server.setErrorHandler((error) => {
    throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? new HttpError(413, `body: expected at most ${MAX_BODY_BYTES} bytes`)
      : error;
  });

  server.post('/survey', { bodyLimit: MAX_BODY_BYTES }, async (request) => {
    const result = surveySubmissionSchema.safeParse(request.body);
    if (!result.success) throw new HttpError(400, formatIssues(result.error, 'body'));
    try {
      await insertSurveyResponse(pool, result.data);
    } catch (error) {
      request.log.error(`survey response insert failed: ${getErrorMessage(error)}`);
      throw new HttpError(503, 'database unavailable');
    }
    return { id: result.data.id };
  });
}
