import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { runTool } from './runTool.mts';
import { PROJECT_DIRECTORY } from '../projectPaths';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

export interface NativeProjects {
  /** Contains `android/` and `ios/`. */
  directory: string;
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

/** Runs prebuild on a copy in `directory`, because prebuild also rewrites package.json. */
export async function generateNativeProjects(directory: string): Promise<NativeProjects> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runTool('expo', ['prebuild', '--no-install'], directory);
  const configJson = await runTool('expo', ['config', '--type', 'introspect', '--json'], directory);
  return { directory, ...JSON.parse(configJson)._internal.modResults };
}
