/** ble-plx on both platforms, and CoreLocation ranging on iOS. */
import { DeviceEventEmitter, Platform } from 'react-native';

import { registerExpoModule, registerReactNativeModule } from './moduleRegistry';
import { grantedPermissions } from './permissions';

let isBleScanning = false;
let rangedUuids: string[] = [];

registerReactNativeModule('BlePlx', {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  // Creating the client shows the permission dialog on iOS.
  createClient: () => Platform.OS === 'ios' && grantedPermissions.add('bluetooth'),
  state: async () => 'PoweredOn',
  startDeviceScan: async () => void (isBleScanning = true),
  stopDeviceScan: async () => void (isBleScanning = false),
});

const rangingModule =
  Platform.OS === 'ios' &&
  registerExpoModule('BeaconRanging', {
    getBluetoothAuthorization: () =>
      grantedPermissions.has('bluetooth') ? 'granted' : 'undetermined',
    startRanging: async (uuids: string[]) => void (rangedUuids = uuids),
    stopRanging: async () => void (rangedUuids = []),
  });

export const isScanning = () => isBleScanning || rangedUuids.length > 0;

/** Delivers an advertisement in the platform's own format, if a scan covers it. */
export function emitAdvertisement({ uuid, major, minor }, rssi: number) {
  if (rangedUuids.includes(uuid)) {
    const beacons = [{ uuid: uuid.toUpperCase(), major, minor, rssi }];
    rangingModule.emit('onBeaconsRanged', { beacons });
  }
  if (isBleScanning && Platform.OS === 'android') {
    const frame = Buffer.from(`4c000215${uuid.replaceAll('-', '')}00000000c5`, 'hex');
    frame.writeUInt16BE(major, 20);
    frame.writeUInt16BE(minor, 22);
    const device = { id: 'C0:00:00:00:00:01', rssi, manufacturerData: frame.toString('base64') };
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
  }
}
