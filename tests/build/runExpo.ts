import { execFileSync } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from '../../scripts/expoCli';

/** Jest sets NODE_ENV to "test", which would change how Babel compiles the app. */
export const BUILD_ENVIRONMENT = {
  ...OFFLINE_ENVIRONMENT,
  NODE_ENV: undefined,
  JEST_WORKER_ID: undefined,
};

export function runExpo(cliArguments: string[], projectDirectory = '.'): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: BUILD_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
}
