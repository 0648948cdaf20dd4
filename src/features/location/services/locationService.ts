/** One position subscription, shared by reference count. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, LocationFix, Unsubscribe } from '@/adapters';
import type { PermissionService } from '@/features/permissions';
import { reportError, runDetached } from '@/utils';

export interface LocationState {
  /** The newest fix. Every fix passes through here in time order. Null while location is off. */
  fix: LocationFix | null;
  /** False when the permission is not granted or location services are switched off. */
  isAvailable: boolean;
}

export interface LocationService {
  store: StoreApi<LocationState>;
  initialize(): Promise<void>;
  /** The position is watched until every caller has released it. */
  acquirePosition(): Unsubscribe;
}

interface LocationDependencies extends Pick<AppAdapters, 'appLifecycle' | 'locationProvider'> {
  permissions: PermissionService;
}

export function createLocationService({
  appLifecycle,
  locationProvider,
  permissions,
}: LocationDependencies): LocationService {
  const store = createStore<LocationState>(() => ({ fix: null, isAvailable: false }));
  const references = new Set<symbol>();
  const mutex = new Mutex();
  let stopWatching: Unsubscribe | null = null;

  function reconcileWatch(): Promise<void> {
    return mutex.runExclusive(async () => {
      const isAvailable =
        permissions.store.getState().location.state === 'granted' &&
        (await locationProvider.hasServicesEnabled());
      store.setState(isAvailable ? { isAvailable } : { isAvailable, fix: null });
      if (isAvailable && references.size > 0) {
        stopWatching ??= await locationProvider.watchPosition(
          (fix) => store.setState({ fix }),
          (error) => reportError('watchPosition', error),
        );
      } else {
        stopWatching?.();
        stopWatching = null;
      }
    });
  }

  function scheduleReconcile(): void {
    runDetached('reconcileWatch', reconcileWatch());
  }

  permissions.store.subscribe(scheduleReconcile);
  appLifecycle.subscribe(scheduleReconcile);

  return {
    store,
    initialize: reconcileWatch,
    acquirePosition(): Unsubscribe {
      const reference = Symbol();
      references.add(reference);
      scheduleReconcile();
      return () => {
        if (references.delete(reference)) scheduleReconcile();
      };
    },
  };
}
