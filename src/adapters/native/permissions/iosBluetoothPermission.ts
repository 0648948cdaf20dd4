import { State } from 'react-native-ble-plx';

import type { PermissionHandler } from './permissionHandler';
import { getBeaconRangingModule } from '../../../../modules/beacon-ranging';
import type { PermissionStatus } from '../../permissionProvider';
import { getBleManager } from '../beacons/bluetoothRadio';

async function getStatus(): Promise<PermissionStatus> {
  const state = getBeaconRangingModule().getBluetoothAuthorization();
  return { state, canAskAgain: state !== 'denied' };
}

/** Creating the manager shows the dialog, and its state is unknown until the user answers. */
function showPermissionDialog(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = getBleManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve();
    }, true);
  });
}

export const IOS_BLUETOOTH_PERMISSION: PermissionHandler = {
  getStatus,
  async requestPermission() {
    if ((await getStatus()).state === 'undetermined') await showPermissionDialog();
    return getStatus();
  },
};
