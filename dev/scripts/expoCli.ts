/** How the scripts invoke the Expo CLI. */
import path from 'node:path';

import { PROJECT_DIRECTORY } from './projectPaths';

// The CLI runs inside these, because it resolves `web.favicon` against its working directory.
export const BROWSER_ENTRY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
export const PHONE_ENTRY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/phone');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
