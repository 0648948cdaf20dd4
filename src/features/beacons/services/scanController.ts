/** Shares the one scanner between guidance and Beacon check, and keeps its scan running. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AppAdapters, BluetoothRadioState, Unsubscribe } from '@/adapters';
import type { LocationService } from '@/features/location';
import type { PermissionService } from '@/features/permissions';
import { MS_PER_SECOND, reportError, runDetached } from '@/utils';

import { findScanBlocker, type ScanBlocker } from '../domain/scanBlocker';

const MAINTENANCE_INTERVAL_MS = 5 * MS_PER_SECOND;
const RETRY_DELAY_MS = 10 * MS_PER_SECOND;
/** A start reports its failure as a later event, so a retry succeeds only by lasting this long. */
const MIN_RECOVERED_SCAN_MS = 2 * MS_PER_SECOND;

export interface ScanState {
  blocker: ScanBlocker | null;
  /** The OS has ended or refused the scan, and no retry has succeeded yet. */
  hasFailed: boolean;
}

export interface ScanController {
  store: StoreApi<ScanState>;
  /** Scans for `uuids` until released. With none, it only keeps the radio state up to date. */
  acquireScan(uuids: readonly string[]): Unsubscribe;
}

export interface ScanDependencies extends Pick<
  AppAdapters,
  'appLifecycle' | 'beaconScanner' | 'clock'
> {
  location: LocationService;
  permissions: PermissionService;
}

export function createScanController({
  appLifecycle,
  beaconScanner,
  clock,
  location,
  permissions,
}: ScanDependencies): ScanController {
  const requests = new Set<{ uuids: readonly string[] }>();
  let radioState: BluetoothRadioState = 'unknown';
  let unsubscribeFromRadio: Unsubscribe | null = null;
  let cancelMaintenance: Unsubscribe | undefined;
  let scannedUuids: readonly string[] = [];
  /** When the scan last started or failed. */
  let changedAtMs = 0;
  const store = createStore<ScanState>(() => ({ blocker: findBlocker(), hasFailed: false }));

  function findBlocker(): ScanBlocker | null {
    const { areServicesEnabled } = location.store.getState();
    return findScanBlocker({
      permissions: permissions.store.getState(),
      areServicesEnabled,
      radioState,
    });
  }

  function handleScanError(error: unknown): void {
    reportError('beacon scan', error);
    scannedUuids = [];
    changedAtMs = clock.getTimeMs();
    store.setState({ hasFailed: true });
  }

  function applyUuids(uuids: readonly string[]): void {
    if (shallow(uuids, scannedUuids)) return;
    scannedUuids = uuids;
    changedAtMs = clock.getTimeMs();
    if (uuids.length > 0) beaconScanner.startScan(uuids).catch(handleScanError);
    else runDetached('stopScan', beaconScanner.stopScan());
  }

  /** Runs on every fix and resume too, because its timer does not fire in the background. */
  function reconcileScan(): void {
    const blocker = findBlocker();
    const uuids = blocker ? [] : [...new Set([...requests].flatMap((request) => request.uuids))];
    const elapsedMs = Math.abs(clock.getTimeMs() - changedAtMs);
    const hasRecovered = scannedUuids.length > 0 && elapsedMs >= MIN_RECOVERED_SCAN_MS;
    const hasFailed = store.getState().hasFailed && uuids.length > 0 && !hasRecovered;
    if (!hasFailed || elapsedMs >= RETRY_DELAY_MS) applyUuids(uuids);
    beaconScanner.maintainScan();
    cancelMaintenance?.();
    if (uuids.length > 0)
      cancelMaintenance = clock.scheduleTimeout(reconcileScan, MAINTENANCE_INTERVAL_MS);
    if (!shallow({ blocker, hasFailed }, store.getState())) store.setState({ blocker, hasFailed });
  }

  function handleRadioState(state: BluetoothRadioState): void {
    // The state is unknown while the radio switches on or off.
    if (state !== 'unknown') radioState = state;
    reconcileScan();
  }

  /** Observing the radio can show a system dialog on iOS, so it waits for a request. */
  function reconcileRadioAndScan(): void {
    if (requests.size > 0 && permissions.store.getState().bluetooth.state === 'granted') {
      unsubscribeFromRadio ??= beaconScanner.subscribeToRadioState(handleRadioState);
    } else {
      unsubscribeFromRadio?.();
      unsubscribeFromRadio = null;
      radioState = 'unknown';
    }
    reconcileScan();
  }

  permissions.store.subscribe(reconcileRadioAndScan);
  location.store.subscribe(reconcileScan);
  appLifecycle.subscribe(reconcileScan);
  beaconScanner.subscribeToScanErrors(handleScanError);

  return {
    store,
    acquireScan(uuids): Unsubscribe {
      const request = { uuids };
      requests.add(request);
      reconcileRadioAndScan();
      return () => {
        if (requests.delete(request)) reconcileRadioAndScan();
      };
    },
  };
}
