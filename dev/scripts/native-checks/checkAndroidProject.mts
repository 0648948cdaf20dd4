import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { listAndroidLibraryDirectories } from './checkAutolinking.mts';
import type { NativeProjects } from './generateNativeProjects.mts';

type AndroidManifest = NativeProjects['android']['manifest'];

const { Manifest } = configPlugins.AndroidConfig;

/** The complete list: no microphone, storage, overlay, push or background location. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

/** Merges the linked libraries' permissions as Gradle does. Their Maven dependencies are not read. */
async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const dependencyManifests = await Promise.all(
    (await listAndroidLibraryDirectories())
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .map(
        (manifestPath) =>
          configPlugins.XML.readXMLAsync({ path: manifestPath }) as Promise<AndroidManifest>,
      ),
  );
  const declarations = [appManifest, ...dependencyManifests]
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map((element) => element.$);
  const names = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
  }
  return [...names].sort();
}

export async function checkAndroidProject({ directory, android }: NativeProjects): Promise<void> {
  assert.deepEqual(await listMergedPermissions(android.manifest), EXPECTED_PERMISSIONS);

  const scanPermission = 'android.permission.BLUETOOTH_SCAN';
  assert.deepEqual(
    android.manifest.manifest['uses-permission']?.filter(
      ({ $ }) => $['android:name'] === scanPermission,
    ),
    [{ $: { 'android:name': scanPermission, 'tools:remove': 'android:usesPermissionFlags' } }],
  );
  assert.ok(
    Manifest.getMainApplicationMetaDataValue(android.manifest, 'com.google.android.geo.API_KEY'),
    'the manifest has no com.google.android.geo.API_KEY',
  );

  const readResource = (resourcePath: string): Promise<string> =>
    readFile(path.join(directory, 'android/app/src/main/res', resourcePath), 'utf8');
  assert.match(await readResource('values/strings.xml'), /user_interface_style"[^>]*>automatic</);
  assert.match(await readResource('values/styles.xml'), /name="AppTheme" parent="[^"]*DayNight/);
  assert.match(await readResource('values/strings.xml'), /"app_name">Yamabiko</);
  assert.match(await readResource('values-b+ja/strings.xml'), /"app_name">"やまびこ"</);

  const application = Manifest.getMainApplicationOrThrow(android.manifest).$;
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const resourceReference = application[attribute];
    assert.ok(resourceReference, `the manifest has no ${attribute}`);
    assert.match(
      await readResource(`${resourceReference.slice(1)}.xml`),
      /<exclude domain="file" path="packs"\/>/,
    );
  }
}
