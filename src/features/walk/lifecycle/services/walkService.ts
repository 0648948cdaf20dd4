/** The one walk in progress: it survives a restart, runs in the background and has a time limit. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, Unsubscribe } from '@/adapters';
import type { AppDatabase } from '@/database';
import type { ContentPackService } from '@/features/content-pack';
import type { LocationService } from '@/features/location';
import type { NotificationService } from '@/features/notifications';
import { PERMISSION_NAMES, type PermissionService } from '@/features/permissions';
import type { PreferencesService } from '@/preferences';
import { reportError, runDetached } from '@/utils';

import { deleteWalk, readWalk, writeWalk } from './walkRepository';
import { applyTimeLimit, getExpiryTimeMs, type Walk } from '../domain/walk';
import { WALK_STRINGS } from '../strings';

export interface WalkService {
  store: StoreApi<{ walk: Walk | null }>;
  initialize(): Promise<void>;
  /**
   * Requests each undetermined permission, then continues the area's expired walk or replaces any
   * other walk. Rejects, and changes nothing, when the write fails.
   */
  startWalk(areaId: string): Promise<void>;
  /** Rejects, and keeps the walk, when the write fails. */
  endWalk(): Promise<void>;
  /** Expires an overdue walk synchronously. Timers stop in the background, so events must call it. */
  enforceTimeLimit(): void;
}

interface WalkDependencies extends Pick<
  AppAdapters,
  'appLifecycle' | 'backgroundTaskScheduler' | 'clock' | 'cryptoProvider'
> {
  appDatabase: AppDatabase;
  contentPack: ContentPackService;
  initializeServices(): Promise<void>;
  location: LocationService;
  notifications: NotificationService;
  permissions: PermissionService;
  preferences: PreferencesService;
}

function getExpiryNotificationId(walk: Walk): string {
  return `walk-expiry-${walk.id}-${walk.activatedAtMs}`;
}

export function createWalkService({
  appDatabase,
  appLifecycle,
  backgroundTaskScheduler,
  clock,
  contentPack,
  cryptoProvider,
  initializeServices,
  location,
  notifications,
  permissions,
  preferences,
}: WalkDependencies): WalkService {
  const store = createStore<{ walk: Walk | null }>(() => ({ walk: null }));
  const mutex = new Mutex();
  let cancelExpiryTimeout: Unsubscribe | undefined;

  const getStrings = (): typeof WALK_STRINGS.en =>
    WALK_STRINGS[preferences.store.getState().language];

  /** Starts or stops all that keeps an active walk running. Never rejects. */
  async function reconcileBackgroundTasks(): Promise<void> {
    const { walk } = store.getState();
    const isActive = walk?.status === 'active';
    cancelExpiryTimeout?.();
    if (isActive) {
      const delayMs = getExpiryTimeMs(walk) - clock.getTimeMs();
      cancelExpiryTimeout = clock.scheduleTimeout(enforceTimeLimit, delayMs);
    }
    await location.setBackgroundUpdates(isActive ? getStrings().foregroundService : null);
    try {
      if (isActive) await backgroundTaskScheduler.scheduleExpiryTask();
      else await backgroundTaskScheduler.cancelExpiryTask();
    } catch (error) {
      reportError('updating the expiry task', error);
    }
  }

  async function commitTimeLimit(walk: Walk): Promise<void> {
    if (store.getState().walk !== walk) return;
    if (walk.status === 'expired') {
      // Before the write: if the process dies in between, the next launch expires the walk again.
      await notifications.redeliverNotification({
        id: getExpiryNotificationId(walk),
        ...getStrings().expiryNotification,
        target: { screen: 'AreaMap', areaId: walk.areaId },
      });
    }
    await writeWalk(appDatabase, walk).catch((error: unknown) => reportError('writeWalk', error));
    // Last, because the OS may suspend the process as soon as location updates stop.
    await reconcileBackgroundTasks();
  }

  function enforceTimeLimit(): void {
    const currentWalk = store.getState().walk;
    const walk = currentWalk && applyTimeLimit(currentWalk, clock.getTimeMs());
    if (!walk || walk === currentWalk) return;
    store.setState({ walk });
    runDetached(
      'commitTimeLimit',
      mutex.runExclusive(() => commitTimeLimit(walk)),
    );
  }

  async function replaceWalk(walk: Walk | null): Promise<void> {
    await (walk ? writeWalk(appDatabase, walk) : deleteWalk(appDatabase));
    const previousWalk = store.getState().walk;
    if (previousWalk)
      void notifications.withdrawNotification(getExpiryNotificationId(previousWalk));
    store.setState({ walk });
    await reconcileBackgroundTasks();
  }

  async function activateWalk(areaId: string): Promise<void> {
    const { walk } = store.getState();
    const isSameArea = walk?.areaId === areaId;
    if (isSameArea && walk.status === 'active') return;
    const nowMs = clock.getTimeMs();
    await replaceWalk({
      ...(isSameArea ? walk : { id: cryptoProvider.createUuid(), areaId, startedAtMs: nowMs }),
      activatedAtMs: nowMs,
      status: 'active',
    });
  }

  function endWalk(): Promise<void> {
    return mutex.runExclusive(() => replaceWalk(null));
  }

  /** Without its area a walk has no map, and so no control that could stop it. */
  function endWalkWithoutArea(): void {
    const { walk } = store.getState();
    if (walk && !contentPack.store.getState().catalog?.getArea(walk.areaId))
      runDetached('endWalk', endWalk());
  }

  location.store.subscribe(enforceTimeLimit);
  appLifecycle.subscribe(enforceTimeLimit);
  contentPack.store.subscribe(endWalkWithoutArea);
  preferences.store.subscribe(({ language }, previousPreferences) => {
    if (store.getState().walk && language !== previousPreferences.language)
      void mutex.runExclusive(reconcileBackgroundTasks);
  });
  backgroundTaskScheduler.setExpiryHandler(async () => {
    await initializeServices();
    enforceTimeLimit();
    await mutex.waitForUnlock();
  });

  return {
    store,
    async initialize(): Promise<void> {
      store.setState({ walk: await readWalk(appDatabase) });
      endWalkWithoutArea();
      enforceTimeLimit();
      // Also without a walk: the tasks of an earlier process outlive it.
      void mutex.runExclusive(reconcileBackgroundTasks);
    },
    async startWalk(areaId): Promise<void> {
      for (const name of PERMISSION_NAMES) {
        if (permissions.store.getState()[name].state === 'undetermined')
          await permissions.requestPermission(name);
      }
      await mutex.runExclusive(() => activateWalk(areaId));
    },
    endWalk,
    enforceTimeLimit,
  };
}
