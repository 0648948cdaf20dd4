import { BleManager, State } from 'react-native-ble-plx';

import type { BluetoothRadioState } from '../../beaconScanner';
import type { Unsubscribe } from '../../subscription';

const RADIO_STATES: Partial<Record<State, BluetoothRadioState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unsupported]: 'unsupported',
};

let bleManager: BleManager | undefined;

/** Created on first use, because creating it shows the Bluetooth permission dialog on iOS. */
export function getBleManager(): BleManager {
  bleManager ??= new BleManager();
  return bleManager;
}

export function subscribeToRadioState(listener: (state: BluetoothRadioState) => void): Unsubscribe {
  const subscription = getBleManager().onStateChange(
    (state) => listener(RADIO_STATES[state] ?? 'unknown'),
    true,
  );
  return () => subscription.remove();
}
