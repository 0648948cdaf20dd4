import type { BluetoothRadioState } from '@/adapters';
import type { PermissionStatuses } from '@/features/permissions';

export type ScanBlocker =
  | 'bluetoothUnsupported'
  | 'locationServicesOff'
  | 'locationPermission'
  | 'approximateLocation'
  | 'bluetoothPermission'
  | 'bluetoothOff';

interface ScanConditions {
  permissions: PermissionStatuses;
  areServicesEnabled: boolean;
  radioState: BluetoothRadioState;
}

/** The first condition that the user must fix before beacons can be detected, or null. */
export function findScanBlocker({
  permissions: { bluetooth, location },
  areServicesEnabled,
  radioState,
}: ScanConditions): ScanBlocker | null {
  if (radioState === 'unsupported') return 'bluetoothUnsupported';
  // Before the permission, which iOS reports as denied while location services are off.
  if (!areServicesEnabled) return 'locationServicesOff';
  if (location.state !== 'granted') return 'locationPermission';
  if (location.isApproximate) return 'approximateLocation';
  if (bluetooth.state !== 'granted') return 'bluetoothPermission';
  return radioState === 'off' ? 'bluetoothOff' : null;
}
