import type { AppAdapters } from '@/adapters';

import { createSimulatedAppLifecycle } from './adapters/simulatedAppLifecycle';
import { createSimulatedBackgroundTaskScheduler } from './adapters/simulatedBackgroundTaskScheduler';
import {
  createSimulatedBeaconScanner,
  type SimulatedBeaconScanner,
} from './adapters/simulatedBeaconScanner';
import { createSimulatedClock, type SimulatedClock } from './adapters/simulatedClock';
import { createSimulatedLocationProvider } from './adapters/simulatedLocationProvider';
import { createSimulatedNetwork, type NetworkClients } from './adapters/simulatedNetwork';
import {
  createSimulatedNotificationScheduler,
  type SimulatedNotificationScheduler,
} from './adapters/simulatedNotificationScheduler';
import { createSimulatedPermissionProvider } from './adapters/simulatedPermissionProvider';
import type { DeviceStore } from './deviceStore';
import { createRouteReplayer, type RouteReplayer } from './routeReplayer';

type SimulatedAdapterName =
  | 'appLifecycle'
  | 'backgroundTaskScheduler'
  | 'locationProvider'
  | 'networkMonitor'
  | 'permissionProvider';

interface SimulatedAdapters extends NetworkClients, Pick<AppAdapters, SimulatedAdapterName> {
  beaconScanner: SimulatedBeaconScanner;
  clock: SimulatedClock;
  notificationScheduler: SimulatedNotificationScheduler;
}

/** A simulated phone. It knows nothing of the app that runs on it. */
export interface Simulator {
  deviceStore: DeviceStore;
  adapters: SimulatedAdapters;
  replayer: RouteReplayer;
  /** True on a phone, where permissions, notifications, the network and the screen lock are real. */
  hasNativeSystem: boolean;
}

export function createSimulator(
  deviceStore: DeviceStore,
  networkClients: NetworkClients,
): Simulator {
  const clock = createSimulatedClock(deviceStore);
  const beaconScanner = createSimulatedBeaconScanner(deviceStore);
  return {
    deviceStore,
    hasNativeSystem: false,
    replayer: createRouteReplayer(deviceStore, clock, beaconScanner),
    adapters: {
      ...createSimulatedNetwork(deviceStore, networkClients),
      appLifecycle: createSimulatedAppLifecycle(deviceStore),
      backgroundTaskScheduler: createSimulatedBackgroundTaskScheduler(deviceStore, clock),
      beaconScanner,
      clock,
      locationProvider: createSimulatedLocationProvider(deviceStore, clock),
      notificationScheduler: createSimulatedNotificationScheduler(deviceStore, clock),
      permissionProvider: createSimulatedPermissionProvider(deviceStore),
    },
  };
}
