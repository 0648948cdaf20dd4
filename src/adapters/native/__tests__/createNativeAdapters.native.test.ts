import { isTaskDefined } from 'expo-task-manager';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { getBeaconRangingModule } from '../../../../modules/beacon-ranging';
import { createNativeAdapters } from '../createNativeAdapters';

jest.mock('../../../../modules/beacon-ranging', () => ({
  getBeaconRangingModule: jest.fn(() => ({ addListener() {} })),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-ble-plx', () => ({ State: {}, BleManager: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

test('launch defines both background tasks and does not initialize Bluetooth', () => {
  createNativeAdapters({ serverUrl: 'https://server.invalid', appVersion: '1.0.0' });

  expect(['walk-location', 'walk-expiry'].map(isTaskDefined)).toEqual([true, true]);
  expect(BleManager).not.toHaveBeenCalled();
  expect(getBeaconRangingModule).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
