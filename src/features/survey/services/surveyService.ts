/** The questionnaire's draft and its queue of responses. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, Unsubscribe } from '@/adapters';
import type { AppDatabase } from '@/database';
import { runDetached } from '@/utils';

import { postResponse, type SurveyTransport } from './postResponse';
import {
  insertResponse,
  readDraft,
  readUnsentResponses,
  writeDeliveryState,
  writeDraft,
} from './surveyRepository';
import { normalizeAnswer, type SurveyAnswers } from '../domain/answers';
import {
  applySendOutcome,
  createQueuedState,
  type DeliveryState,
  getRemainingDelayMs,
  type SurveyResponse,
} from '../domain/delivery';

interface SurveyState {
  /** Those unsent at launch and those submitted since, newest first. */
  responses: readonly SurveyResponse[];
  draft: SurveyAnswers | null;
}

export interface SurveyService {
  store: StoreApi<SurveyState>;
  initialize(): Promise<void>;
  saveDraft(draft: SurveyAnswers): void;
  /** Resolves once the response is stored, without waiting for the send. */
  submitResponse(answers: SurveyAnswers): Promise<void>;
  /** Queues a failed response again, with the same id and a new set of attempts. */
  resendResponse(responseId: string): void;
}

interface SurveyDependencies
  extends SurveyTransport, Pick<AppAdapters, 'appLifecycle' | 'clock' | 'cryptoProvider'> {
  appDatabase: AppDatabase;
}

export function createSurveyService(dependencies: SurveyDependencies): SurveyService {
  const { appDatabase, appLifecycle, clock, cryptoProvider, networkMonitor } = dependencies;
  const store = createStore<SurveyState>(() => ({ responses: [], draft: null }));
  const inFlightIds = new Set<string>();
  let cancelTimeout: Unsubscribe | undefined;

  /** If the write fails, the next launch repeats a send, which the server ignores. */
  function setDeliveryState(responseId: string, state: DeliveryState): void {
    store.setState(({ responses }) => ({
      responses: responses.map((response) =>
        response.id === responseId ? { ...response, ...state } : response,
      ),
    }));
    runDetached('writeDeliveryState', writeDeliveryState(appDatabase, responseId, state));
  }

  function listWaitingResponses(): SurveyResponse[] {
    const { responses } = store.getState();
    return responses.filter(({ id, status }) => status === 'queued' && !inFlightIds.has(id));
  }

  function getDelayMs(response: SurveyResponse): number {
    return getRemainingDelayMs(response, clock.getTimeMs());
  }

  function scheduleNextAttempt(): void {
    cancelTimeout?.();
    const delaysMs = listWaitingResponses().map(getDelayMs);
    if (delaysMs.length === 0) return;
    cancelTimeout = clock.scheduleTimeout(() => startSending('due'), Math.min(...delaysMs));
  }

  async function sendResponse(response: SurveyResponse, wasDue: boolean): Promise<void> {
    inFlightIds.add(response.id);
    try {
      const outcome = await postResponse(dependencies, response);
      const timeMs = clock.getTimeMs();
      setDeliveryState(response.id, applySendOutcome(response, { outcome, wasDue, timeMs }));
    } finally {
      inFlightIds.delete(response.id);
    }
    scheduleNextAttempt();
  }

  /** Offline it schedules nothing, because the reconnect starts it again. */
  async function sendWaitingResponses(selection: 'due' | 'all'): Promise<void> {
    if (!(await networkMonitor.isOnline())) return;
    for (const response of listWaitingResponses()) {
      const isDue = getDelayMs(response) === 0;
      if (isDue || selection === 'all') runDetached('sendResponse', sendResponse(response, isDue));
    }
    scheduleNextAttempt();
  }

  function startSending(selection: 'due' | 'all'): void {
    runDetached('sendWaitingResponses', sendWaitingResponses(selection));
  }

  networkMonitor.subscribe((isOnline) => {
    if (isOnline) startSending('all');
  });
  appLifecycle.subscribe((state) => {
    if (state === 'active') startSending('all');
  });

  return {
    store,
    async initialize(): Promise<void> {
      store.setState({
        responses: await readUnsentResponses(appDatabase),
        draft: await readDraft(appDatabase),
      });
      startSending('all');
    },
    saveDraft(draft): void {
      store.setState({ draft });
      runDetached('writeDraft', writeDraft(appDatabase, draft));
    },
    async submitResponse(answers): Promise<void> {
      const createdAtMs = clock.getTimeMs();
      const response: SurveyResponse = {
        id: cryptoProvider.createUuid(),
        answers: Object.fromEntries(
          Object.entries(answers).map(([itemId, answer]) => [itemId, normalizeAnswer(answer)]),
        ),
        createdAtMs,
        ...createQueuedState(createdAtMs),
      };
      await insertResponse(appDatabase, response);
      store.setState(({ responses }) => ({ responses: [response, ...responses], draft: null }));
      startSending('all');
    },
    resendResponse(responseId): void {
      const response = store.getState().responses.find(({ id }) => id === responseId);
      if (response?.status !== 'failed') return;
      setDeliveryState(responseId, createQueuedState(clock.getTimeMs()));
      startSending('due');
    },
  };
}
