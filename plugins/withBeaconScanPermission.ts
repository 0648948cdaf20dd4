import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * RxAndroidBle declares BLUETOOTH_SCAN with `neverForLocation`, which makes Android hide iBeacons.
 * The manifest merger keeps that flag unless the app's manifest removes the attribute.
 */
const withBeaconScanPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    const attributes = {
      'android:name': SCAN_PERMISSION,
      'tools:remove': 'android:usesPermissionFlags',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });

export default withBeaconScanPermission;
