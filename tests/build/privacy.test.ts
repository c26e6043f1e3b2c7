import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets/brand'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

let projectDirectory;

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'cetus-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

describe('Android', () => {
  function getManifestPath(sourceSet) {
    return path.join(projectDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  }

  const libraryManifestPaths = readdirSync('node_modules', { recursive: true })
    .filter((filePath) => filePath.endsWith(path.join('src', 'main', 'AndroidManifest.xml')))
    .map((filePath) => path.join('node_modules', filePath));

  /** Applies the manifest merger's rule: a request survives unless an entry removes it. */
  async function mergePermissions(buildType) {
    const manifestPaths = [
      getManifestPath(buildType),
      getManifestPath('main'),
      ...libraryManifestPaths,
    ];
    const documents = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
    const entries = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const removed = entries
      .filter((entry) => entry.$['tools:node'] === 'remove')
      .map((entry) => entry.$['android:name']);
    const names = new Set(entries.map((entry) => entry.$['android:name']));
    return { removed, requested: [...names].filter((name) => !removed.includes(name)).sort() };
  }

  test('a release build requests only notifications, boot and vibration', async () => {
    expect((await mergePermissions('release')).requested).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  // These manifests are in Maven artifacts, which only a native build downloads.
  test.each([
    ['Firebase Messaging', INTERNET_PERMISSION],
    ['Firebase Messaging', 'android.permission.ACCESS_NETWORK_STATE'],
    ['Firebase Messaging', 'android.permission.WAKE_LOCK'],
    ['Firebase Messaging', 'com.google.android.c2dm.permission.RECEIVE'],
    ['Install Referrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('a release build removes the request of %s for %s', async (_library, permission) => {
    expect((await mergePermissions('release')).removed).toContain(permission);
  });

  test('a debug build keeps INTERNET to reach Metro', async () => {
    expect((await mergePermissions('debug')).requested).toContain(INTERNET_PERMISSION);
  });

  test('backup is off', async () => {
    const manifest = await readAndroidManifestAsync(getManifestPath('main'));
    expect(getMainApplicationOrThrow(manifest).$['android:allowBackup']).toBe('false');
  });

  test('updates are disabled', async () => {
    const manifest = await readAndroidManifestAsync(getManifestPath('main'));
    expect(getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe('false');
  });
});

describe('iOS', () => {
  /** The file's XML without the whitespace between its tags. */
  function readPropertyList(fileName) {
    const xml = readFileSync(path.join(projectDirectory, 'ios/Cetus', fileName), 'utf8');
    return xml.replace(/>\s+</g, '><');
  }

  test('there is no push entitlement', () => {
    expect(readPropertyList('Cetus.entitlements')).not.toContain('aps-environment');
  });

  test('the privacy manifest declares no collected data', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/>',
    );
  });

  test('the privacy manifest declares no tracking', () => {
    expect(readPropertyList('PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyTracking</key><false/>',
    );
  });

  test('the app asks for no protected resource or background mode', () => {
    expect(readPropertyList('Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test('updates are disabled', () => {
    expect(readPropertyList('Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });
});

test('no update, analytics or crash reporting package is installed', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const bannedPattern =
    /expo-(updates|insights|observe)|code-push|analytics|firebase|sentry|bugsnag|amplitude|mixpanel|posthog/;
  expect(Object.keys(packages).filter((name) => bannedPattern.test(name))).toEqual([]);
});
