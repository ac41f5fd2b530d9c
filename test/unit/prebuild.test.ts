import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import { CATALOGUES } from '../../src/i18n/catalogues';
import { ALARM_TONES } from '../../src/lib/ports';

const ROOT = resolve(__dirname, '../..');
const MANIFEST = 'src/main/AndroidManifest.xml';
let project;

const read = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'alidade-prebuild-'));
  // Prebuild writes to these two, so they are copies.
  for (const name of ['package.json', 'app.config.ts'])
    copyFileSync(join(ROOT, name), join(project, name));
  for (const name of ['node_modules', 'assets', 'src'])
    symlinkSync(join(ROOT, name), join(project, name), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(project, { recursive: true }));

/** The app's manifest with those of its libraries, which Gradle would merge. */
async function androidManifests() {
  const libraries = Object.keys(dependencies).map((name) => `node_modules/${name}/android`);
  const paths = ['android/app', ...libraries].map((folder) => join(project, folder, MANIFEST));
  const files = await Promise.all(
    paths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return files.map(({ manifest }) => manifest);
}

test('Android asks for the permissions that the app uses, and no other', async () => {
  const entries = (await androidManifests()).flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const kept = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));
  expect([...kept].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CHANGE_NETWORK_STATE',
    'CHANGE_WIFI_MULTICAST_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('Android’s one foreground service is for location', async () => {
  const services = (await androidManifests()).flatMap(
    ({ application }) => application?.[0].service ?? [],
  );
  expect(services.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? [])).toEqual([
    'location',
  ]);
});

test('iOS claims the modes, permissions and entitlements that the app uses, and no other', () => {
  const info = plist.parse(read('ios/Alidade/Info.plist'));
  expect(info.UIBackgroundModes).toEqual(['location', 'audio']);
  expect(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(plist.parse(read('ios/Alidade/Alidade.entitlements'))).toEqual({
    'com.apple.developer.networking.multicast': true,
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test.each(Object.entries(CATALOGUES))(
  'iOS gives its reasons in %s',
  (language, { permissions }) => {
    const strings = read(`ios/Alidade/Supporting/${language}.lproj/InfoPlist.strings`);
    expect(strings).toContain(permissions.location);
    expect(strings).toContain(permissions.localNetwork);
  },
);

test('both projects share one identifier, and hold each alarm’s sound', () => {
  const xcodeProject = read('ios/Alidade.xcodeproj/project.pbxproj');
  const [, id] = read('android/app/build.gradle').match(/applicationId '(.+)'/);
  expect(xcodeProject).toMatch(new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${id}"?;`));
  for (const tone of ALARM_TONES) {
    expect(xcodeProject).toContain(`${tone}.wav in Resources`);
    expect(read(`android/app/src/main/res/raw/${tone}.wav`)).toMatch(/^RIFF/);
  }
});
