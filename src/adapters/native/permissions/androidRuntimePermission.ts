import { type Permission, PermissionsAndroid } from 'react-native';

import { GRANTED_STATUS, type PermissionHandler } from './permissionHandler';
import type { KeyValueStore } from '../../keyValueStore';
import type { PermissionStatus } from '../../permissionProvider';

function convertDenial(denial: string | null): PermissionStatus {
  if (denial === null) return { state: 'undetermined', canAskAgain: true };
  return { state: 'denied', canAskAgain: denial !== PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN };
}

/** Android does not distinguish "denied" from "never requested", so the last denial is stored. */
export function createAndroidRuntimePermission(
  permissions: Permission[],
  keyValueStore: KeyValueStore,
): PermissionHandler {
  const denialKey = `permissionDenial:${permissions[0]}`;

  async function getStatus(): Promise<PermissionStatus> {
    const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
    const denial = await keyValueStore.getItem(denialKey);
    if (!grants.every(Boolean)) return convertDenial(denial);
    // A grant in the system settings resets "never ask again".
    if (denial !== null) await keyValueStore.removeItem(denialKey);
    return GRANTED_STATUS;
  }

  return {
    getStatus,
    async requestPermission() {
      const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
      const denial = results.find((result) => result !== PermissionsAndroid.RESULTS.GRANTED);
      if (denial) await keyValueStore.setItem(denialKey, denial);
      return getStatus();
    },
  };
}
