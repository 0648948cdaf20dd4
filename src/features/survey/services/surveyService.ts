/** The queue of questionnaire responses. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDatabase } from '@/database';

export interface SurveyService {
  store: StoreApi<{ unsentCount: number }>;
  initialize(): Promise<void>;
}

export function createSurveyService({ appDatabase }: { appDatabase: AppDatabase }): SurveyService {
  const store = createStore(() => ({ unsentCount: 0 }));
  return {
    store,
    async initialize(): Promise<void> {
      const [totals] = await appDatabase.queryRows<{ unsentCount: number }>(
        `SELECT COUNT(*) AS unsentCount FROM survey_responses WHERE status <> 'sent'`,
      );
      store.setState(totals);
    },
  };
}
