import type { Clock, LocationFix, LocationProvider, Unsubscribe } from '@/adapters';
import { runDetached } from '@/utils';

import { type DeviceStore, subscribeToValue } from '../deviceStore';

const STATIONARY_FIX_INTERVAL_MS = 3000;
const APPROXIMATE_ACCURACY_M = 2000;

/** Delivers a fix when the position changes, and periodically while it does not. */
export function createSimulatedLocationProvider(
  store: DeviceStore,
  clock: Clock,
): LocationProvider {
  const watchers = new Set<{ onFix(fix: LocationFix): void }>();
  let handleBackgroundFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let timerId: ReturnType<typeof setTimeout> | undefined;

  function readFix(): LocationFix | null {
    const { position, permissions, ...state } = store.getState();
    const isAvailable =
      permissions.location === 'granted' && state.isLocationServicesEnabled && state.hasGpsSignal;
    if (!position || !isAvailable) return null;
    const accuracyM = state.isPreciseLocationEnabled ? position.accuracyM : APPROXIMATE_ACCURACY_M;
    return { lat: position.lat, lon: position.lon, accuracyM, timestampMs: clock.getTimeMs() };
  }

  function scheduleFix(delayMs: number): void {
    clearTimeout(timerId);
    const hasReceiver = watchers.size > 0 || store.getState().hasBackgroundUpdates;
    if (hasReceiver) timerId = setTimeout(deliverFix, delayMs);
  }

  function deliverFix(): void {
    scheduleFix(STATIONARY_FIX_INTERVAL_MS);
    const fix = readFix();
    if (!fix) return;
    const { isScreenLocked, hasBackgroundUpdates } = store.getState();
    if (!isScreenLocked) watchers.forEach((watcher) => watcher.onFix(fix));
    // The background task also receives fixes while the app is in the foreground.
    if (hasBackgroundUpdates && handleBackgroundFixes) {
      runDetached('background fix handler', handleBackgroundFixes([fix]));
    }
  }

  function assertPermission(methodName: string): void {
    const { location } = store.getState().permissions;
    if (location !== 'granted') {
      throw new Error(`${methodName} requires location permission, which is ${location}`);
    }
  }

  subscribeToValue(store, (state) => state.position, deliverFix);
  subscribeToValue(store, (state) => state.hasGpsSignal, deliverFix);
  subscribeToValue(
    store,
    (state) => state.hasBackgroundUpdates,
    () => scheduleFix(0),
  );

  return {
    hasServicesEnabled: async () => store.getState().isLocationServicesEnabled,
    async watchPosition(onFix): Promise<Unsubscribe> {
      assertPermission('watchPosition');
      const watcher = { onFix };
      watchers.add(watcher);
      scheduleFix(0);
      return () => watchers.delete(watcher);
    },
    async startBackgroundUpdates(): Promise<void> {
      assertPermission('startBackgroundUpdates');
      if (store.getState().isScreenLocked) {
        throw new Error('startBackgroundUpdates was called while the app is in the background');
      }
      store.setState({ hasBackgroundUpdates: true });
    },
    stopBackgroundUpdates: async () => store.setState({ hasBackgroundUpdates: false }),
    setBackgroundFixHandler(handler): void {
      handleBackgroundFixes = handler;
      scheduleFix(STATIONARY_FIX_INTERVAL_MS);
    },
  };
}
