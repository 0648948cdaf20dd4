/** Collects signal strengths for Beacon check. It stores nothing and never notifies. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BeaconAdvertisement, Unsubscribe } from '@/adapters';

import type { ScanController, ScanDependencies } from './scanController';
import type { BeaconCheckState, BeaconReading } from '../domain/beaconCheck';
import { getIdentityKey } from '../domain/beaconIdentity';
import { isRssiReading } from '../domain/beaconRules';

/** The screen renders at this rate, however many advertisements arrive. */
const PUBLISH_INTERVAL_MS = 500;

export interface BeaconCheckService {
  store: StoreApi<BeaconCheckState>;
  /** Scans for `uuids` while the app is in the foreground. Stopping discards the readings. */
  startCheck(uuids: readonly string[]): Unsubscribe;
  isScanning(): boolean;
}

export function createBeaconCheckService(
  { appLifecycle, beaconScanner, clock, location }: ScanDependencies,
  scanController: ScanController,
): BeaconCheckService {
  const store = createStore<BeaconCheckState>(() => ({ readings: new Map(), updatedAtMs: 0 }));
  const readings = new Map<string, BeaconReading>();
  let stopScan: Unsubscribe | null = null;
  let cancelPublication: Unsubscribe | undefined;

  function recordReading({ rssi, ...identity }: BeaconAdvertisement): void {
    if (!isRssiReading(rssi)) return;
    const key = getIdentityKey(identity);
    const peakRssi = Math.max(rssi, readings.get(key)?.peakRssi ?? rssi);
    readings.set(key, { ...identity, rssi, peakRssi, detectedAtMs: clock.getTimeMs() });
  }

  function publishReadings(): void {
    if (readings.size > 0)
      store.setState({ readings: new Map(readings), updatedAtMs: clock.getTimeMs() });
    cancelPublication = clock.scheduleTimeout(publishReadings, PUBLISH_INTERVAL_MS);
  }

  function startScan(uuids: readonly string[]): Unsubscribe {
    const unsubscribe = beaconScanner.subscribeToAdvertisements((advertisement) => {
      if (uuids.includes(advertisement.uuid)) recordReading(advertisement);
    });
    const releaseScan = scanController.acquireScan(uuids);
    // The location services switch is polled only while the position is in use.
    const releasePosition = location.acquirePosition();
    publishReadings();
    return () => {
      stopScan = null;
      cancelPublication?.();
      releaseScan();
      releasePosition();
      unsubscribe();
    };
  }

  return {
    store,
    startCheck(uuids): Unsubscribe {
      function followLifecycle(): void {
        if (appLifecycle.getState() === 'active') stopScan ??= startScan(uuids);
        else stopScan?.();
      }

      followLifecycle();
      const unsubscribe = appLifecycle.subscribe(followLifecycle);
      return () => {
        unsubscribe();
        stopScan?.();
        readings.clear();
        store.setState(store.getInitialState());
      };
    },
    isScanning: () => stopScan !== null,
  };
}
