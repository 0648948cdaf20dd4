import type { PermissionStatus } from '../../permissionProvider';

/** Reads and requests one permission. */
export interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export const GRANTED_STATUS: PermissionStatus = { state: 'granted', canAskAgain: true };
