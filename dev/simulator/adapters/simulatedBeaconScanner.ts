import EventEmitter from 'eventemitter3';

import type {
  BeaconAdvertisement,
  BeaconScanner,
  BluetoothRadioState,
  Unsubscribe,
} from '@/adapters';

import { type DeviceState, type DeviceStore, subscribeToValue } from '../deviceStore';

/** `received`, or the first reason why the phone does not receive advertisements. */
export type ReceptionResult =
  'received' | 'bluetoothOff' | 'locationUnavailable' | 'permissionMissing' | 'notScanning';

export interface SimulatedBeaconScanner extends BeaconScanner {
  emitAdvertisement(advertisement: BeaconAdvertisement): ReceptionResult;
}

function getRadioState(state: DeviceState): BluetoothRadioState {
  return state.isBluetoothEnabled ? 'on' : 'off';
}

function evaluateReception(state: DeviceState, isScanning: boolean): ReceptionResult {
  const { bluetooth, location } = state.permissions;
  if (!state.isBluetoothEnabled) return 'bluetoothOff';
  if (!state.isLocationServicesEnabled || !state.isPreciseLocationEnabled)
    return 'locationUnavailable';
  if (bluetooth !== 'granted' || location !== 'granted') return 'permissionMissing';
  return isScanning ? 'received' : 'notScanning';
}

/** Reports every UUID, as Android does. A scan pauses while Bluetooth is off, as on iOS, and never fails. */
export function createSimulatedBeaconScanner(store: DeviceStore): SimulatedBeaconScanner {
  const emitter = new EventEmitter<{ advertisement: [BeaconAdvertisement] }>();
  let isScanning = false;

  return {
    async startScan(): Promise<void> {
      isScanning = true;
    },
    async stopScan(): Promise<void> {
      isScanning = false;
    },
    subscribeToAdvertisements(listener): Unsubscribe {
      emitter.on('advertisement', listener);
      return () => emitter.off('advertisement', listener);
    },
    // A simulated scan does not expire.
    maintainScan: () => {},
    subscribeToScanErrors: () => () => {},
    subscribeToRadioState(listener): Unsubscribe {
      let isSubscribed = true;
      const unsubscribe = subscribeToValue(store, getRadioState, listener);
      // A phone reports the current state asynchronously.
      void Promise.resolve().then(() => isSubscribed && listener(getRadioState(store.getState())));
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
    emitAdvertisement({ uuid, major, minor, rssi }): ReceptionResult {
      const result = evaluateReception(store.getState(), isScanning);
      if (result === 'received') {
        emitter.emit('advertisement', { uuid: uuid.toLowerCase(), major, minor, rssi });
      }
      return result;
    },
  };
}
