/** Applies each fix of the active walk, persists the result and raises off-route alerts. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, LocationFix, Unsubscribe } from '@/adapters';
import type { AppDatabase } from '@/database';
import type { ContentPackService } from '@/features/content-pack';
import type { LocationService } from '@/features/location';
import type { NotificationService } from '@/features/notifications';
import type { PreferencesService } from '@/preferences';
import { runDetached } from '@/utils';

import type { WalkService } from '../../lifecycle';
import { type Course, getCourse } from '../domain/course';
import {
  applyFix,
  INITIAL_TRACKING_STATE,
  isFixStale,
  type RouteVector,
  type TrackingState,
} from '../domain/trackingState';
import { formatVectorToRoute } from '../formatters';
import { PROGRESS_STRINGS } from '../strings';

interface ProgressSnapshot {
  walkId: string;
  /** Identifies the line that `tracking` refers to, which a pack update can change. */
  routeKey: string;
  tracking: TrackingState;
  /** The notification id for the current route deviation. Absent while on the route. */
  alertId?: string;
}

export interface WalkProgressService {
  store: StoreApi<{ snapshot: ProgressSnapshot | null }>;
  initialize(): Promise<void>;
  /** While a screen that shows the alert is registered, the foreground app posts no notification. */
  registerAlertDisplay(): Unsubscribe;
}

interface WalkProgressDependencies extends Pick<
  AppAdapters,
  'appLifecycle' | 'clock' | 'cryptoProvider'
> {
  appDatabase: AppDatabase;
  contentPack: ContentPackService;
  location: LocationService;
  notifications: NotificationService;
  preferences: PreferencesService;
  walks: WalkService;
}

const SAVE_INTERVAL_MS = 15_000;

function getRouteKey({ route }: Course): string {
  return JSON.stringify([route.lengthM, route.cells.slice(0, 2)]);
}

export function createWalkProgressService({
  appDatabase,
  appLifecycle,
  clock,
  contentPack,
  cryptoProvider,
  location,
  notifications,
  preferences,
  walks,
}: WalkProgressDependencies): WalkProgressService {
  const store = createStore<{ snapshot: ProgressSnapshot | null }>(() => ({ snapshot: null }));
  const alertDisplays = new Set<symbol>();
  const writeMutex = new Mutex();
  /** One batch of fixes can raise an alert and withdraw it. */
  const alertMutex = new Mutex();
  let isWriteQueued = false;
  let savedAtMs = -Infinity;

  function findWalkCourse(): Course | undefined {
    const { walk } = walks.store.getState();
    const { catalog } = contentPack.store.getState();
    const area = walk && catalog?.getArea(walk.areaId);
    return catalog && area ? getCourse(catalog, area) : undefined;
  }

  async function writeSnapshot(): Promise<void> {
    isWriteQueued = false;
    const { snapshot } = store.getState();
    await (snapshot
      ? appDatabase.runStatement('REPLACE INTO walk_progress VALUES (1, ?)', [
          JSON.stringify(snapshot),
        ])
      : appDatabase.runStatement('DELETE FROM walk_progress'));
  }

  /** A batch of fixes shares one write, so that it cannot delay other users of the database. */
  function saveSnapshot(): void {
    savedAtMs = clock.getTimeMs();
    if (isWriteQueued) return;
    isWriteQueued = true;
    runDetached('writeSnapshot', writeMutex.runExclusive(writeSnapshot));
  }

  function deliverAlert(id: string, areaId: string, vector: RouteVector): void {
    const { language, offRouteAlert } = preferences.store.getState();
    const isOnScreen = alertDisplays.size > 0 && appLifecycle.getState() === 'active';
    if (!offRouteAlert || isOnScreen) return;
    void alertMutex.runExclusive(() =>
      notifications.deliverNotification({
        id,
        title: PROGRESS_STRINGS[language].offRoute,
        body: formatVectorToRoute(vector, language),
        target: { screen: 'AreaMap', areaId },
      }),
    );
  }

  function handleFix(fix: LocationFix): void {
    const { snapshot } = store.getState();
    const course = findWalkCourse();
    if (!snapshot || !course || walks.store.getState().walk?.status !== 'active') return;
    const previous = snapshot.tracking;
    const tracking = applyFix(course.route, previous, fix);
    if (tracking === previous) return;

    const alertId = tracking.isOffRoute
      ? (snapshot.alertId ?? cryptoProvider.createUuid())
      : undefined;
    store.setState({ snapshot: { ...snapshot, tracking, alertId } });
    const hasStatusChanged =
      tracking.isOffRoute !== previous.isOffRoute ||
      tracking.isFinished !== previous.isFinished ||
      tracking.position?.direction !== previous.position?.direction;
    if (hasStatusChanged || Math.abs(clock.getTimeMs() - savedAtMs) >= SAVE_INTERVAL_MS) {
      saveSnapshot();
    }
    if (alertId && !previous.isOffRoute && tracking.vectorToRoute) {
      deliverAlert(alertId, course.area.id, tracking.vectorToRoute);
    }
  }

  /** Makes the snapshot belong to the current walk and to its route in the installed pack. */
  function reconcileSnapshot(): void {
    const { walk } = walks.store.getState();
    if (store.getState().snapshot && store.getState().snapshot?.walkId !== walk?.id) {
      store.setState({ snapshot: null });
      saveSnapshot();
    }
    const { snapshot } = store.getState();
    const course = findWalkCourse();
    if (!walk || !course || snapshot?.routeKey === getRouteKey(course)) return;

    const odometer = { walkedM: snapshot?.tracking.odometer.walkedM ?? 0, anchor: null };
    const tracking = { ...INITIAL_TRACKING_STATE, odometer };
    store.setState({ snapshot: { walkId: walk.id, routeKey: getRouteKey(course), tracking } });
    const { fix } = location.store.getState();
    if (fix && !isFixStale(fix, clock.getTimeMs())) handleFix(fix);
  }

  store.subscribe(({ snapshot }, previous) => {
    const previousAlertId = previous.snapshot?.alertId;
    if (previousAlertId && previousAlertId !== snapshot?.alertId)
      void alertMutex.runExclusive(() => notifications.withdrawNotification(previousAlertId));
  });

  return {
    store,
    async initialize(): Promise<void> {
      const [row] = await appDatabase.queryRows<{ snapshotJson: string }>(
        'SELECT snapshot_json AS snapshotJson FROM walk_progress',
      );
      if (row) store.setState({ snapshot: JSON.parse(row.snapshotJson) as ProgressSnapshot });
      reconcileSnapshot();
      walks.store.subscribe(reconcileSnapshot);
      contentPack.store.subscribe(({ catalog }, previous) => {
        if (catalog !== previous.catalog) reconcileSnapshot();
      });
      location.store.subscribe(({ fix }, previous) => {
        if (fix && fix !== previous.fix) handleFix(fix);
      });
    },
    registerAlertDisplay(): Unsubscribe {
      const display = Symbol();
      alertDisplays.add(display);
      return () => alertDisplays.delete(display);
    },
  };
}
