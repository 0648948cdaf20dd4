/** Metro, serving the browser entry or the phone entry. */
import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import {
  BROWSER_ENTRY_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  PHONE_ENTRY_DIRECTORY,
} from './expoCli';

const POLL_INTERVAL_MS = 250;

interface BundlerOptions {
  isPhone: boolean;
  hostname: string;
  port: number;
  serverUrl: string;
}

export function startBundler({ isPhone, hostname, port, serverUrl }: BundlerOptions): ChildProcess {
  const targetArguments = isPhone ? ['--dev-client', '--lan'] : ['--web', '--localhost'];
  const targetEnvironment = isPhone
    ? { REACT_NATIVE_PACKAGER_HOSTNAME: hostname }
    : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_WEB_SETUP: '0' };
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', ...targetArguments, '--port', String(port)],
    {
      cwd: isPhone ? PHONE_ENTRY_DIRECTORY : BROWSER_ENTRY_DIRECTORY,
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        ...targetEnvironment,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
      },
      // Expo's keyboard commands, such as reload, are for the phone.
      stdio: [isPhone ? 'inherit' : 'ignore', 'inherit', 'inherit'],
    },
  );
}

async function fetchTextWithRetry(url: string): Promise<string> {
  for (;;) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

/** Requests the page and its bundle, so that the first visit does not show a blank page. */
export async function waitForWebBundle(appUrl: string): Promise<void> {
  const html = await fetchTextWithRetry(appUrl);
  const bundlePath = /<script src="(\/[^"]+)"/.exec(html)?.[1];
  if (bundlePath) await fetchTextWithRetry(appUrl + bundlePath);
}
