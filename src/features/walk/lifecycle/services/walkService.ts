/** The one walk in progress, which survives a restart. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, Unsubscribe } from '@/adapters';
import type { AppDatabase } from '@/database';
import type { LocationService } from '@/features/location';
import { PERMISSION_NAMES, type PermissionService } from '@/features/permissions';

import type { Walk } from '../domain/walk';

export interface WalkService {
  store: StoreApi<{ walk: Walk | null }>;
  initialize(): Promise<void>;
  /** Requests each undetermined permission, then replaces any walk in progress. */
  startWalk(areaId: string): Promise<void>;
  endWalk(): Promise<void>;
}

interface WalkDependencies extends Pick<AppAdapters, 'clock' | 'cryptoProvider'> {
  appDatabase: AppDatabase;
  location: LocationService;
  permissions: PermissionService;
}

export function createWalkService({
  appDatabase,
  clock,
  cryptoProvider,
  location,
  permissions,
}: WalkDependencies): WalkService {
  const store = createStore<{ walk: Walk | null }>(() => ({ walk: null }));
  let releasePosition: Unsubscribe | undefined;

  store.subscribe(({ walk }) => {
    releasePosition?.();
    if (walk?.status === 'active') releasePosition = location.acquirePosition();
  });

  return {
    store,
    async initialize(): Promise<void> {
      const [walk = null] = await appDatabase.queryRows<Walk>(
        `SELECT id, area_id AS areaId, started_at_ms AS startedAtMs,
           activated_at_ms AS activatedAtMs, status FROM current_walk`,
      );
      store.setState({ walk });
    },
    async startWalk(areaId): Promise<void> {
      for (const name of PERMISSION_NAMES) {
        if (permissions.store.getState()[name].state === 'undetermined')
          await permissions.requestPermission(name);
      }
      const id = cryptoProvider.createUuid();
      const nowMs = clock.getTimeMs();
      await appDatabase.runStatement(`REPLACE INTO current_walk VALUES (1, ?, ?, ?, ?, 'active')`, [
        id,
        areaId,
        nowMs,
        nowMs,
      ]);
      store.setState({
        walk: { id, areaId, startedAtMs: nowMs, activatedAtMs: nowMs, status: 'active' },
      });
    },
    async endWalk(): Promise<void> {
      await appDatabase.runStatement('DELETE FROM current_walk');
      store.setState({ walk: null });
    },
  };
}
