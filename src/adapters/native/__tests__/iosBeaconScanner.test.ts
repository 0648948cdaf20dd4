import { BleManager } from 'react-native-ble-plx';

import { createIosBeaconScanner } from '../beacons/iosBeaconScanner';

const nativeListeners = {};
const mockModule = {
  startRanging: jest.fn(async () => {}),
  stopRanging: jest.fn(async () => {}),
  addListener: (eventName, listener) => (nativeListeners[eventName] = listener),
};
jest.mock('../../../../modules/beacon-ranging', () => ({
  getBeaconRangingModule: () => mockModule,
}));
jest.mock('react-native-ble-plx', () => ({ State: {}, BleManager: jest.fn() }));

const UUID = 'e2c56db5-dffb-48d2-b060-d0f5a71096e0';
const RANGED_EVENT = { beacons: [{ uuid: UUID.toUpperCase(), major: 1, minor: 2, rssi: -60 }] };

beforeEach(() => jest.clearAllMocks());

test('reports lowercase UUIDs while ranging, without creating a Bluetooth manager', async () => {
  const scanner = createIosBeaconScanner();
  const listener = jest.fn();
  scanner.subscribeToAdvertisements(listener);
  await scanner.startScan([UUID]);
  nativeListeners.onBeaconsRanged(RANGED_EVENT);
  await scanner.stopScan();
  nativeListeners.onBeaconsRanged(RANGED_EVENT);

  expect(mockModule.startRanging).toHaveBeenCalledWith([UUID]);
  expect(mockModule.stopRanging).toHaveBeenCalledTimes(1);
  expect(listener.mock.calls).toEqual([[{ uuid: UUID, major: 1, minor: 2, rssi: -60 }]]);
  expect(BleManager).not.toHaveBeenCalled();
});

test('a ranging failure ends the scan and is reported once', async () => {
  const scanner = createIosBeaconScanner();
  const listener = jest.fn();
  scanner.subscribeToScanErrors(listener);
  await scanner.startScan([UUID]);
  nativeListeners.onRangingError({ message: 'unavailable' });
  nativeListeners.onRangingError({ message: 'unavailable' });

  expect(listener.mock.calls).toEqual([[new Error('beacon ranging failed: unavailable')]]);
  expect(mockModule.stopRanging).toHaveBeenCalledTimes(1);
});
