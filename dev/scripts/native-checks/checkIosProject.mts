import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { NativeProjects } from './generateNativeProjects.mts';

/** The complete list: no microphone, camera or photo library. */
const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // App Store Connect requires it, because expo-location links CoreMotion.
  'NSMotionUsageDescription',
];

/** expo-dev-client adds this key, and a build phase that removes it from a release build. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

async function readLocalizedStrings(
  directory: string,
  language: string,
): Promise<Map<string, string>> {
  const stringsPath = `ios/Yamabiko/Supporting/${language}.lproj/InfoPlist.strings`;
  const text = await readFile(path.join(directory, stringsPath), 'utf8');
  return new Map(
    [...text.matchAll(/^"?(\w+)"? = "(.+)";$/gm)].map(([, key, value]) => [key, value]),
  );
}

export async function checkIosProject({ directory, ios }: NativeProjects): Promise<void> {
  const { infoPlist, entitlements } = ios;
  assert.deepEqual(entitlements, {});
  assert.deepEqual(infoPlist.UIBackgroundModes?.toSorted(), ['location', 'processing']);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['en', 'ja']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });

  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);

  const englishStrings = await readLocalizedStrings(directory, 'en');
  const japaneseStrings = await readLocalizedStrings(directory, 'ja');
  for (const key of ['CFBundleDisplayName', ...usageKeys]) {
    assert.equal(
      englishStrings.get(key),
      infoPlist[key],
      `${key} differs between Info.plist and en.lproj`,
    );
    assert.match(
      japaneseStrings.get(key) ?? '',
      /\p{Script=Hiragana}/u,
      `${key} has no Japanese text in ja.lproj`,
    );
  }
}
