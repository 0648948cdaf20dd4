import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createAndroidRuntimePermission } from './androidRuntimePermission';
import { IOS_BLUETOOTH_PERMISSION } from './iosBluetoothPermission';
import { GRANTED_STATUS, type PermissionHandler } from './permissionHandler';
import type { KeyValueStore } from '../../keyValueStore';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../permissionProvider';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;

function convertResponse({ status, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  return { state: status, canAskAgain };
}

function convertLocationResponse(response: Location.LocationPermissionResponse): PermissionStatus {
  const isReduced = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  if (response.granted && isReduced) {
    // `response.canAskAgain` does not cover precise location; the system settings always offer it.
    return { state: 'granted', canAskAgain: false, isApproximate: true };
  }
  return { ...convertResponse(response), isApproximate: false };
}

const LOCATION_PERMISSION: PermissionHandler = {
  getStatus: () => Location.getForegroundPermissionsAsync().then(convertLocationResponse),
  requestPermission: () =>
    Location.requestForegroundPermissionsAsync().then(convertLocationResponse),
};

function createBluetoothPermission(keyValueStore: KeyValueStore): PermissionHandler {
  if (Platform.OS !== 'android') return IOS_BLUETOOTH_PERMISSION;
  if (Platform.Version < ANDROID_12_API_LEVEL) {
    // It is granted at install time; scanning depends on the location permission instead.
    return { getStatus: async () => GRANTED_STATUS, requestPermission: async () => GRANTED_STATUS };
  }
  // ble-plx reads the name of each scanned device, which requires BLUETOOTH_CONNECT.
  return createAndroidRuntimePermission(
    ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'],
    keyValueStore,
  );
}

function createNotificationPermission(keyValueStore: KeyValueStore): PermissionHandler {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
    // expo-notifications reports `denied` here before the first request.
    return createAndroidRuntimePermission(['android.permission.POST_NOTIFICATIONS'], keyValueStore);
  }
  return {
    getStatus: () => Notifications.getPermissionsAsync().then(convertResponse),
    requestPermission: () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }).then(
        convertResponse,
      ),
  };
}

export function createSystemPermissionProvider(keyValueStore: KeyValueStore): PermissionProvider {
  // Android cancels a request that is made while another dialog is open.
  const dialogMutex = new Mutex();
  const handlers: Record<PermissionName, PermissionHandler> = {
    location: LOCATION_PERMISSION,
    bluetooth: createBluetoothPermission(keyValueStore),
    notifications: createNotificationPermission(keyValueStore),
  };
  return {
    getStatus: (name) => handlers[name].getStatus(),
    requestPermission: (name) => dialogMutex.runExclusive(() => handlers[name].requestPermission()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
