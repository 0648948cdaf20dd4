/** How the scripts invoke the Expo CLI. */
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the CLI from contacting Expo's servers. */
export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
