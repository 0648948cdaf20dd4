/** The user's records of species seen. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppDatabase } from '@/database';

export interface SightingService {
  store: StoreApi<{ sightingCount: number }>;
  initialize(): Promise<void>;
  /** Lists each species that has a sighting created at or after `timeMs`. */
  listSpeciesIdsRecordedSince(timeMs: number): Promise<string[]>;
}

export function createSightingService({
  appDatabase,
}: {
  appDatabase: AppDatabase;
}): SightingService {
  const store = createStore(() => ({ sightingCount: 0 }));
  return {
    store,
    async initialize(): Promise<void> {
      const [totals] = await appDatabase.queryRows<{ sightingCount: number }>(
        'SELECT COUNT(*) AS sightingCount FROM sightings',
      );
      store.setState(totals);
    },
    async listSpeciesIdsRecordedSince(timeMs): Promise<string[]> {
      const rows = await appDatabase.queryRows<{ species_id: string }>(
        'SELECT DISTINCT species_id FROM sightings WHERE created_at_ms >= ?',
        [timeMs],
      );
      return rows.map((row) => row.species_id);
    },
  };
}
