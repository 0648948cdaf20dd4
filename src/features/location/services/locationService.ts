/** One position subscription, shared by reference count, and the background updates of a walk. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppAdapters, ForegroundServiceText, LocationFix, Unsubscribe } from '@/adapters';
import type { PermissionService } from '@/features/permissions';
import { MS_PER_SECOND, reportError } from '@/utils';

import { createFixFilter } from './fixFilter';

/** Android's quick settings switch location services without any lifecycle event. */
const POLL_INTERVAL_MS = 5 * MS_PER_SECOND;

export interface LocationState {
  /** The newest fix. Every fix passes through here once, in time order. Null while location is off. */
  fix: LocationFix | null;
  /** False when the permission is not granted or location services are switched off. */
  isAvailable: boolean;
  areServicesEnabled: boolean;
  /** True while the OS refuses to start the requested background updates. */
  hasBackgroundFailure: boolean;
}

export interface LocationService {
  store: StoreApi<LocationState>;
  initialize(): Promise<void>;
  /** The position is watched until every caller has released it. */
  acquirePosition(): Unsubscribe;
  /**
   * Keeps fixes arriving with the screen locked, from the next moment at which the app is in the
   * foreground with location available. Null also stops the updates of an earlier process.
   */
  setBackgroundUpdates(text: ForegroundServiceText | null): Promise<void>;
}

interface LocationDependencies extends Pick<
  AppAdapters,
  'appLifecycle' | 'clock' | 'locationProvider'
> {
  initializeServices(): Promise<void>;
  permissions: PermissionService;
}

export function createLocationService({
  appLifecycle,
  clock,
  initializeServices,
  locationProvider,
  permissions,
}: LocationDependencies): LocationService {
  const store = createStore<LocationState>(() => ({
    fix: null,
    isAvailable: false,
    areServicesEnabled: true,
    hasBackgroundFailure: false,
  }));
  const references = new Set<symbol>();
  const mutex = new Mutex();
  const acceptFix = createFixFilter(clock);
  let stopWatching: Unsubscribe | null = null;
  let cancelPoll: Unsubscribe | undefined;
  /** Undefined until the first request, so that a launch leaves a walk's updates running. */
  let requestedText: ForegroundServiceText | null | undefined;
  /** Undefined while the state of the OS task is unknown. */
  let appliedText: typeof requestedText;

  function updateState(changes: Partial<LocationState>): void {
    const nextState = { ...store.getState(), ...changes };
    if (!shallow(nextState, store.getState())) store.setState(nextState);
  }

  function publishFix(fix: LocationFix): void {
    if (store.getState().isAvailable && acceptFix(fix)) store.setState({ fix });
  }

  function isPositionRequired(): boolean {
    return references.size > 0 || Boolean(requestedText);
  }

  function stopWatch(): void {
    stopWatching?.();
    stopWatching = null;
  }

  /** An error ends the watch on iOS. The next poll restarts it. */
  function handleWatchError(error: unknown): void {
    reportError('watchPosition', error);
    stopWatch();
  }

  async function refreshAvailability(): Promise<void> {
    const areServicesEnabled = await locationProvider.hasServicesEnabled();
    const isAvailable =
      areServicesEnabled && permissions.store.getState().location.state === 'granted';
    updateState({ areServicesEnabled, isAvailable, ...(!isAvailable && { fix: null }) });
  }

  async function reconcileWatch(): Promise<void> {
    if (!store.getState().isAvailable || !isPositionRequired()) return stopWatch();
    if (appLifecycle.getState() === 'active')
      stopWatching ??= await locationProvider.watchPosition(publishFix, handleWatchError);
  }

  async function reconcileBackgroundUpdates(): Promise<void> {
    const text = requestedText;
    if (text && !store.getState().isAvailable) {
      // The task stays registered, because it could not be started again from the background.
      appliedText = undefined;
      return;
    }
    if (text === appliedText || (text && appLifecycle.getState() !== 'active')) return;
    try {
      if (text) await locationProvider.startBackgroundUpdates(text);
      else await locationProvider.stopBackgroundUpdates();
      appliedText = text;
    } finally {
      updateState({ hasBackgroundFailure: Boolean(text) && !appliedText });
    }
  }

  /** Never rejects: the next poll or lifecycle event repeats a step that failed. */
  function reconcileSubscriptions(): Promise<void> {
    return mutex.runExclusive(async () => {
      for (const runStep of [refreshAvailability, reconcileWatch, reconcileBackgroundUpdates])
        await runStep().catch((error: unknown) => reportError(runStep.name, error));
      cancelPoll?.();
      if (isPositionRequired() && appLifecycle.getState() === 'active')
        cancelPoll = clock.scheduleTimeout(reconcileSubscriptions, POLL_INTERVAL_MS);
    });
  }

  permissions.store.subscribe(reconcileSubscriptions);
  appLifecycle.subscribe(reconcileSubscriptions);
  locationProvider.setBackgroundFixHandler(async (fixes) => {
    await initializeServices();
    // Location may have been switched on from the lock screen, or a stop may have failed.
    if (!store.getState().isAvailable || !requestedText) await reconcileSubscriptions();
    [...fixes].sort((first, second) => first.timestampMs - second.timestampMs).forEach(publishFix);
  });

  return {
    store,
    initialize: reconcileSubscriptions,
    acquirePosition(): Unsubscribe {
      const reference = Symbol();
      references.add(reference);
      void reconcileSubscriptions();
      return () => {
        if (references.delete(reference)) void reconcileSubscriptions();
      };
    },
    setBackgroundUpdates(text): Promise<void> {
      requestedText = text;
      return reconcileSubscriptions();
    },
  };
}
