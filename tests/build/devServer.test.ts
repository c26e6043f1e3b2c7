import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { renderUnicodeCompact } from 'uqr';

import { BUILD_ENVIRONMENT } from './runExpo';

const DEV_SCRIPT_ARGUMENTS = ['--import', 'tsx', 'scripts/startDevServer.ts', '--localhost'];

let serverProcess;
let output = '';
let port;

function waitForPreviewUrl() {
  return new Promise((resolve, reject) => {
    serverProcess.stdout.on('data', (chunk) => {
      output += chunk;
      const match = /Preview: (\S+)\n/.exec(output);
      if (match) {
        resolve(new URL(match[1]));
      }
    });
    serverProcess.on('exit', (exitCode) => {
      reject(new Error(`The dev server exited with code ${exitCode}:\n${output}`));
    });
  });
}

async function fetchText(urlPath, headers = {}) {
  const response = await fetch(`http://127.0.0.1:${port}${urlPath}`, { headers });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${urlPath} returned status ${response.status}: ${text}`);
  }
  return text;
}

beforeAll(async () => {
  serverProcess = spawn(process.execPath, DEV_SCRIPT_ARGUMENTS, {
    env: BUILD_ENVIRONMENT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  serverProcess.stdout.setEncoding('utf8');
  port = (await waitForPreviewUrl()).port;
});

afterAll(async () => {
  if (serverProcess.kill()) {
    await once(serverProcess, 'exit');
  }
});

test('prints the QR code of the phone URL without a TTY', () => {
  expect(output).toContain(renderUnicodeCompact(`exp://127.0.0.1:${port}`, { border: 2 }));
});

test('the preview page loads the dev entry point', async () => {
  const [, bundlePath] = /BUNDLE_URL = '(.+)'/.exec(await fetchText('/preview.html'));
  expect((await fetchText(bundlePath)).includes('"dev/index.tsx"')).toBe(true);
});

test.each(['ios', 'android'])('serves the app to Expo Go on %s', async (platform) => {
  const manifest = JSON.parse(
    await fetchText('/', { 'expo-platform': platform, accept: 'application/expo+json' }),
  );
  const { pathname, search } = new URL(manifest.launchAsset.url);
  expect((await fetchText(pathname + search)).includes('"App.tsx"')).toBe(true);
});

test('a second server on the same port reports the conflict', () => {
  const result = spawnSync(process.execPath, [...DEV_SCRIPT_ARGUMENTS, '--port', port], {
    encoding: 'utf8',
  });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(`${port} is in use`) });
});
