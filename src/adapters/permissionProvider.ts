export type PermissionName = 'location' | 'bluetooth' | 'notifications';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PermissionStatus {
  state: PermissionState;
  /** False when only the system settings can grant it. */
  canAskAgain: boolean;
  /** Location only: granted without precise accuracy, which disables beacons on both systems. */
  isApproximate?: boolean;
}

export interface PermissionProvider {
  /** Never shows a system dialog. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
