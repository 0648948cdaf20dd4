import type { PermissionName, PermissionProvider, PermissionStatus } from '@/adapters';

import { type DeviceStore, setPermission } from '../deviceStore';

/** Grants each request, unless the permission is already denied. */
export function createSimulatedPermissionProvider(store: DeviceStore): PermissionProvider {
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const { permissions, isPreciseLocationEnabled } = store.getState();
    const state = permissions[name];
    const status = { state, canAskAgain: state !== 'denied' };
    return name === 'location' && state === 'granted'
      ? { ...status, isApproximate: !isPreciseLocationEnabled }
      : status;
  }

  return {
    getStatus,
    requestPermission(name): Promise<PermissionStatus> {
      if (store.getState().permissions[name] === 'undetermined')
        setPermission(store, name, 'granted');
      return getStatus(name);
    },
    openSystemSettings: async () => store.setState({ isSystemSettingsOpen: true }),
  };
}
