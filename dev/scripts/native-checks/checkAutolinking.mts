import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runTool } from './runTool.mts';
import { PROJECT_DIRECTORY } from '../projectPaths';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

const REQUIRED_LIBRARIES = ['react-native-ble-plx', 'react-native-maps', 'react-native-pager-view'];
const BLE_MODULE_PATH =
  'node_modules/react-native-ble-plx/android/src/main/java/com/bleplx/adapter/BleModule.java';

async function queryAutolinking<Result>(command: string, platform: string): Promise<Result> {
  return JSON.parse(
    await runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

/** Lists the Gradle project directory of every linked library. */
export async function listAndroidLibraryDirectories(): Promise<string[]> {
  const { modules } = await queryAutolinking<ExpoModules>('resolve', 'android');
  const { dependencies } = await queryAutolinking<ReactNativeConfig>(
    'react-native-config',
    'android',
  );
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir);
}

export async function checkAutolinking(): Promise<void> {
  for (const platform of ['ios', 'android']) {
    const { duplicates } = await queryAutolinking<{ duplicates: { name: string }[] }>(
      'verify',
      platform,
    );
    const duplicateNames = duplicates.map(({ name }) => name).join(', ');
    assert.ok(!duplicateNames, `native modules are installed more than once: ${duplicateNames}`);

    const { dependencies } = await queryAutolinking<ReactNativeConfig>(
      'react-native-config',
      platform,
    );
    for (const name of REQUIRED_LIBRARIES) {
      assert.ok(name in dependencies, `${name} is not linked on ${platform}`);
    }
  }

  const { modules } = await queryAutolinking<ExpoModules>('resolve', 'apple');
  const entries = await readdir(path.join(PROJECT_DIRECTORY, 'modules'), { withFileTypes: true });
  for (const { name } of entries.filter((entry) => entry.isDirectory())) {
    const isLinked = modules.some(({ packageName }) => packageName === name);
    assert.ok(isLinked, `modules/${name} is not linked on ios`);
  }

  const bleSource = await readFile(path.join(PROJECT_DIRECTORY, BLE_MODULE_PATH), 'utf8');
  assert.ok(
    bleSource.includes('.setManufacturerData(0x004C'),
    'react-native-ble-plx has no iBeacon scan filter; run "npx patch-package"',
  );
}
