/** Scans during a walk, and turns advertisements and positions into guidance. */
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { BeaconAdvertisement, LocationFix, Unsubscribe } from '@/adapters';
import type { ContentPackService } from '@/features/content-pack';
import type { WalkService } from '@/features/walk';

import { type BeaconCheckService, createBeaconCheckService } from './beaconCheckService';
import {
  createGuidanceDispatcher,
  type DispatcherDependencies,
  type GuidanceState,
} from './guidanceDispatcher';
import { createScanController, type ScanDependencies, type ScanState } from './scanController';
import { findTriggeredBeacon, listFallbackTriggers } from '../domain/beaconRules';
import { buildMonitoring, type Monitoring, type MonitoringInputs } from '../domain/monitoring';

export interface GuidanceService {
  store: StoreApi<GuidanceState>;
  scanStore: StoreApi<ScanState>;
  beaconCheck: BeaconCheckService;
  initialize(): Promise<void>;
  /** Makes `scanStore` follow the Bluetooth switch while nothing scans. */
  observeRadioState(): Unsubscribe;
}

interface GuidanceDependencies extends DispatcherDependencies, ScanDependencies {
  contentPack: ContentPackService;
  walks: WalkService;
}

export function createGuidanceService(dependencies: GuidanceDependencies): GuidanceService {
  const { beaconScanner, clock, contentPack, location, preferences, walks } = dependencies;
  const dispatcher = createGuidanceDispatcher(dependencies);
  const scanController = createScanController(dependencies);
  const beaconCheck = createBeaconCheckService(dependencies, scanController);
  let monitoringInputs: MonitoringInputs | undefined;
  let monitoring: Monitoring | null = null;
  let releaseScan: Unsubscribe | null = null;
  let previousFix: LocationFix | null = null;

  function reconcileMonitoring(): void {
    const inputs = {
      walk: walks.store.getState().walk,
      catalog: contentPack.store.getState().catalog,
      isSettingOn: preferences.store.getState().beaconNotifications,
    };
    if (shallow(inputs, monitoringInputs)) return;
    monitoringInputs = inputs;
    monitoring = buildMonitoring(inputs);
    previousFix = null;
    // Acquiring before releasing keeps a scan for the same UUIDs running.
    const releasePreviousScan = releaseScan;
    releaseScan = monitoring && scanController.acquireScan(monitoring.uuids);
    releasePreviousScan?.();
  }

  function isSuspended(): boolean {
    return beaconCheck.isScanning() || scanController.store.getState().blocker !== null;
  }

  function handleAdvertisement(advertisement: BeaconAdvertisement): void {
    walks.enforceTimeLimit();
    if (!monitoring || isSuspended()) return;
    const beacon = findTriggeredBeacon(monitoring, advertisement, clock.getTimeMs());
    if (beacon) dispatcher.handleTrigger(beacon, monitoring.walkId);
  }

  function handleFix(fix: LocationFix | null): void {
    if (monitoring && previousFix && fix && !isSuspended()) {
      for (const beacon of listFallbackTriggers(monitoring, [previousFix, fix], clock.getTimeMs()))
        dispatcher.handleTrigger(beacon, monitoring.walkId);
    }
    previousFix = fix;
  }

  return {
    store: dispatcher.store,
    scanStore: scanController.store,
    beaconCheck,
    async initialize(): Promise<void> {
      await dispatcher.initialize();
      for (const { store } of [contentPack, preferences, walks])
        store.subscribe(reconcileMonitoring);
      location.store.subscribe(({ fix }, previousState) => {
        if (fix !== previousState.fix) handleFix(fix);
      });
      beaconScanner.subscribeToAdvertisements(handleAdvertisement);
      reconcileMonitoring();
    },
    observeRadioState: () => scanController.acquireScan([]),
  };
}
