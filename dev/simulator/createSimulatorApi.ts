import type { Database } from '@/adapters';

import { setPermission } from './deviceStore';
import type { SimulatorApi } from './simulatorApi';
import type { SimulatorController } from './simulatorController';

export function createSimulatorApi(
  controller: SimulatorController,
  database: Database,
): SimulatorApi {
  const { adapters, appStore, deviceStore, replayer } = controller;
  return {
    completeSetup: controller.completeSetup,
    resetState: controller.resetState,
    setPermission: (name, state) => setPermission(deviceStore, name, state),
    setLocation: replayer.setPosition,
    replayRoute({ areaId, speedFactor }): void {
      const { areas, beacons } = appStore.getState();
      const area = areas.find(({ id }) => id === areaId);
      if (!area) {
        const areaIds = areas.map(({ id }) => id).join(', ');
        throw new Error(`areaId "${areaId}" is not among the installed areas [${areaIds}]`);
      }
      replayer.startReplay({ area, beacons, speedFactor });
    },
    stopReplay: replayer.stopReplay,
    emitBeacon: (advertisement) => void adapters.beaconScanner.emitAdvertisement(advertisement),
    advanceClock: adapters.clock.advanceTime,
    setNetworkState: (state) => deviceStore.setState({ isNetworkEnabled: state === 'online' }),
    setAppState: (state) =>
      deviceStore.setState({ isScreenLocked: state === 'background', isSystemSettingsOpen: false }),
    setBluetoothEnabled: (isBluetoothEnabled) => deviceStore.setState({ isBluetoothEnabled }),
    setLocationServicesEnabled: (isLocationServicesEnabled) =>
      deviceStore.setState({ isLocationServicesEnabled }),
    setPreciseLocationEnabled: (isPreciseLocationEnabled) =>
      deviceStore.setState({ isPreciseLocationEnabled }),
    setGpsSignalEnabled: (hasGpsSignal) => deviceStore.setState({ hasGpsSignal }),
    listNotifications: () =>
      deviceStore.getState().notifications.map(({ id, title, body }) => ({ id, title, body })),
    openNotification: adapters.notificationScheduler.openNotification,
    executeSql: database.executeScript,
  };
}
