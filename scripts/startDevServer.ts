// Usage: npm run dev -- [--port 8081] [--localhost]
import { spawn } from 'node:child_process';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } from './expoCli';
import { parsePort } from './parsePort';

const DEFAULT_PORT = 8081;
const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 250;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** Returns the requested port, or else the first free port from `DEFAULT_PORT` up. */
async function selectPort(requestedPort: string | undefined): Promise<number> {
  let port = requestedPort === undefined ? DEFAULT_PORT : parsePort(requestedPort);
  while (!(await isPortFree(port))) {
    if (requestedPort !== undefined) {
      throw new Error(`port ${port} is in use. Pass another value to --port.`);
    }
    port += 1;
  }
  return port;
}

async function waitUntilServed(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

function startExpo(port: number, host: string, isLoopbackOnly: boolean): void {
  const hostArguments = isLoopbackOnly ? ['--localhost'] : [];
  const expoProcess = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--go', '--port', String(port), ...hostArguments],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...OFFLINE_ENVIRONMENT,
        EXPO_PUBLIC_FOLDER: 'dev/static',
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  );
  expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expoProcess.kill(signal));
  }
}

async function startDevServer(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, localhost: { type: 'boolean', default: false } },
  });
  const port = await selectPort(values.port);
  const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
  const host = values.localhost ? LOOPBACK_ADDRESS : (lanAddress ?? LOOPBACK_ADDRESS);
  const phoneUrl = `exp://${host}:${port}`;
  const previewUrl = `http://localhost:${port}/preview.html`;

  startExpo(port, host, values.localhost);
  await waitUntilServed(previewUrl);

  console.log(`\n${renderUnicodeCompact(phoneUrl, { border: 2 })}\n`);
  console.log(`Phone:   scan the code with Expo Go for SDK 57, or open ${phoneUrl}`);
  console.log(`Preview: ${previewUrl}\n`);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
