import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createSystemPermissionProvider } from '../permissions/systemPermissionProvider';

const mockModule = { getBluetoothAuthorization: jest.fn() };
const mockManager = { onStateChange: jest.fn() };
jest.mock('../../../../modules/beacon-ranging', () => ({
  getBeaconRangingModule: () => mockModule,
}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const storedItems = new Map();

function createProvider() {
  return createSystemPermissionProvider({
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
    removeItem: async (key) => storedItems.delete(key),
  });
}

function mockAndroid(apiLevel, dialogResult) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    PermissionsAndroid.check.mockResolvedValue(dialogResult === 'granted');
    return Object.fromEntries(names.map((name) => [name, dialogResult]));
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  storedItems.clear();
});

test.each([
  [{ ios: { accuracy: 'full' } }, false],
  [{ ios: { accuracy: 'reduced' } }, true],
  [{ android: { accuracy: 'fine' } }, false],
  [{ android: { accuracy: 'coarse' } }, true],
])('location granted with %j has isApproximate %s', async (details, isApproximate) => {
  const response = { status: 'granted', granted: true, canAskAgain: true, ...details };
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
  const expected = { state: 'granted', canAskAgain: !isApproximate, isApproximate };

  expect(await createProvider().getStatus('location')).toEqual(expected);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await createProvider().requestPermission('location')).toEqual(expected);
});

test('notifications use the library on iOS and up to Android 12', async () => {
  if (Platform.OS === 'android') mockAndroid(32);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  expect(await createProvider().getStatus('notifications')).toEqual({
    state: 'denied',
    canAskAgain: false,
  });
  expect((await createProvider().requestPermission('notifications')).state).toBe('granted');
});

if (Platform.OS === 'android') {
  test('Bluetooth needs no dialog on Android 11', async () => {
    mockAndroid(30);
    expect((await createProvider().requestPermission('bluetooth')).state).toBe('granted');
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });

  describe.each([
    ['bluetooth', 31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ['notifications', 33, ['POST_NOTIFICATIONS']],
  ])('%s at API level %i', (name, apiLevel, systemNames) => {
    test.each([
      ['granted', { state: 'granted', canAskAgain: true }],
      ['denied', { state: 'denied', canAskAgain: true }],
      ['never_ask_again', { state: 'denied', canAskAgain: false }],
    ])('the result %s survives a restart', async (dialogResult, expected) => {
      mockAndroid(apiLevel, dialogResult);
      expect((await createProvider().getStatus(name)).state).toBe('undetermined');
      expect(await createProvider().requestPermission(name)).toEqual(expected);
      expect(await createProvider().getStatus(name)).toEqual(expected);
      expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([
        [systemNames.map((systemName) => `android.permission.${systemName}`)],
      ]);
    });

    test('a grant in the system settings clears a stored denial', async () => {
      mockAndroid(apiLevel, 'never_ask_again');
      await createProvider().requestPermission(name);
      PermissionsAndroid.check.mockResolvedValue(true);
      expect((await createProvider().getStatus(name)).state).toBe('granted');
      expect(storedItems.size).toBe(0);
    });
  });
} else {
  test.each(['undetermined', 'granted', 'denied'])(
    'reading the Bluetooth state %s shows no dialog',
    async (state) => {
      mockModule.getBluetoothAuthorization.mockReturnValue(state);
      expect(await createProvider().getStatus('bluetooth')).toEqual({
        state,
        canAskAgain: state !== 'denied',
      });
      expect(BleManager).not.toHaveBeenCalled();
      expect(mockManager.onStateChange).not.toHaveBeenCalled();
    },
  );

  test('a Bluetooth request waits for the dialog result', async () => {
    const subscription = { remove: jest.fn() };
    mockModule.getBluetoothAuthorization.mockReturnValue('undetermined');
    mockManager.onStateChange.mockImplementation((listener) => {
      Promise.resolve('Unknown').then(listener);
      setTimeout(() => {
        mockModule.getBluetoothAuthorization.mockReturnValue('denied');
        listener('Unauthorized');
      });
      return subscription;
    });
    expect(await createProvider().requestPermission('bluetooth')).toEqual({
      state: 'denied',
      canAskAgain: false,
    });
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
}
