import type { SurveySubmission } from '@yamabiko/schema';

import type { AppAdapters } from '@/adapters';
import { MS_PER_SECOND } from '@/utils';

import { classifyHttpResponse, type SendOutcome, type SurveyResponse } from '../domain/delivery';

const SEND_TIMEOUT_MS = 15 * MS_PER_SECOND;

export type SurveyTransport = Pick<AppAdapters, 'configuration' | 'httpClient' | 'networkMonitor'>;

/** Makes one `POST /survey` request. */
export function postResponse(
  { configuration, httpClient, networkMonitor }: SurveyTransport,
  { id, answers, createdAtMs }: SurveyResponse,
): Promise<SendOutcome> {
  const body: SurveySubmission = { id, answers, createdAt: new Date(createdAtMs).toISOString() };
  const url = `${configuration.serverUrl}/survey`;
  return httpClient
    .sendRequest({ method: 'POST', url, body, timeoutMs: SEND_TIMEOUT_MS })
    .then(classifyHttpResponse, async () =>
      (await networkMonitor.isOnline()) ? 'unavailable' : 'offline',
    );
}
