/** Checks all of the phone build that needs neither Xcode nor the Android SDK. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native-checks/checkAndroidProject.mts';
import { checkAutolinking } from './native-checks/checkAutolinking.mts';
import { checkPhoneEntryBundles, checkProductionBundles } from './native-checks/checkBundles.mts';
import { checkIosProject } from './native-checks/checkIosProject.mts';
import { generateNativeProjects } from './native-checks/generateNativeProjects.mts';

/** Prints the outcome. A failure sets the exit code and resolves to null, so later checks run. */
async function runCheck<Result>(
  title: string,
  check: () => Promise<Result>,
): Promise<Result | null> {
  process.stdout.write(`${title} ... `);
  try {
    const result = await check();
    console.log('passed');
    return result;
  } catch (error) {
    console.log('failed');
    console.error(error);
    process.exitCode = 1;
    return null;
  }
}

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'yamabiko-native-'));
try {
  await runCheck('Autolinking and patches', checkAutolinking);
  const projects = await runCheck('Prebuild', () =>
    generateNativeProjects(path.join(temporaryDirectory, 'prebuild')),
  );
  if (projects) {
    await runCheck('Android manifest and resources', () => checkAndroidProject(projects));
    await runCheck('iOS Info.plist and entitlements', () => checkIosProject(projects));
  }
  await runCheck('Production Hermes bundles', () =>
    checkProductionBundles(path.join(temporaryDirectory, 'export')),
  );
  await runCheck('dev:phone bundles', () =>
    checkPhoneEntryBundles(path.join(temporaryDirectory, 'phone-export')),
  );
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
