/** Every permission starts undetermined, and its dialog is answered with Allow. */
import { registerExpoModule, registerReactNativeModule } from './moduleRegistry';

export const grantedPermissions = new Set<string>();

export async function getPermissionResponse(name: string) {
  const granted = grantedPermissions.has(name);
  return { granted, status: granted ? 'granted' : 'undetermined', canAskAgain: true };
}

export function grantPermission(name: string) {
  grantedPermissions.add(name);
  return getPermissionResponse(name);
}

registerExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: () => getPermissionResponse('notifications'),
  requestPermissionsAsync: () => grantPermission('notifications'),
});

registerReactNativeModule('PermissionsAndroid', {
  checkPermission: async (name: string) => grantedPermissions.has(name),
  async requestMultiplePermissions(names: string[]) {
    names.forEach(grantPermission);
    return Object.fromEntries(names.map((name) => [name, 'granted']));
  },
});
