export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from sending telemetry, querying its API and downloading DevTools. */
export const OFFLINE_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
