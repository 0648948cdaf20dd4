import type { AppAdapters, LocationProvider } from '@/adapters';

import { createSimulator, type Simulator } from './createSimulator';
import { loadDeviceStore } from './deviceStore';
import { withOpenAreaTracking } from './withOpenAreaTracking';

/** Fixes are simulated, but the native task also runs, because it keeps a locked phone's app alive. */
function combineLocationProviders(
  simulatedProvider: LocationProvider,
  nativeProvider: LocationProvider,
): LocationProvider {
  return {
    ...simulatedProvider,
    async startBackgroundUpdates(text): Promise<void> {
      await nativeProvider.startBackgroundUpdates(text);
      await simulatedProvider.startBackgroundUpdates(text);
    },
    async stopBackgroundUpdates(): Promise<void> {
      await simulatedProvider.stopBackgroundUpdates();
      await nativeProvider.stopBackgroundUpdates();
    },
  };
}

/** Simulates only the beacons, the position and the clock of a real phone. */
export async function createPhoneSimulator(
  nativeAdapters: AppAdapters,
): Promise<{ simulator: Simulator; appAdapters: AppAdapters }> {
  const deviceStore = await loadDeviceStore(nativeAdapters.keyValueStore);
  // The app checks the real permissions before it uses a simulated adapter.
  deviceStore.setState({
    permissions: { location: 'granted', bluetooth: 'granted', notifications: 'granted' },
  });
  const simulator = { ...createSimulator(deviceStore, nativeAdapters), hasNativeSystem: true };
  const { beaconScanner, clock, locationProvider } = simulator.adapters;
  const { components } = nativeAdapters;
  return {
    simulator,
    appAdapters: {
      ...nativeAdapters,
      beaconScanner,
      clock,
      locationProvider: combineLocationProviders(locationProvider, nativeAdapters.locationProvider),
      components: {
        ...components,
        MapRenderer: withOpenAreaTracking(components.MapRenderer, deviceStore),
      },
    },
  };
}
