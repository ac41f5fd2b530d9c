import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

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
  for (const name of ['node_modules', 'assets', 'plugins', 'src'])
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

test('iOS starts the app from a scene', () => {
  const { UISceneConfigurations } = plist.parse(
    read('ios/Alidade/Info.plist'),
  ).UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = read('ios/Alidade/AppDelegate.swift');
  expect(delegate).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
});

test('Android builds expo-audio from the source that plays as an alarm', () => {
  const linker = require.resolve('expo-modules-autolinking/bin/expo-modules-autolinking.js');
  const linked = execFileSync(process.execPath, [linker, 'resolve', '-p', 'android', '--json'], {
    cwd: ROOT,
  });
  expect(JSON.parse(linked).configuration.buildFromSource).toContain('expo-audio');
  expect(
    read('node_modules/expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt'),
  ).toContain('.setUsage(C.USAGE_ALARM)');
});

test('every Android backs up the folder of records alone, without its wind', async () => {
  const [{ application }] = await androidManifests();
  function resource(attribute) {
    const name = application[0].$[attribute].replace('@', '');
    return XML.parseXMLAsync(read(`android/app/src/main/res/${name}.xml`));
  }
  const older = (await resource('android:fullBackupContent'))['full-backup-content'];
  const newer = (await resource('android:dataExtractionRules'))['data-extraction-rules'];
  expect(application[0].$['android:allowBackup']).toBe('true');
  for (const rules of [older, newer['cloud-backup'][0], newer['device-transfer'][0]]) {
    expect(rules.include).toEqual([{ $: { domain: 'file', path: 'alidade' } }]);
    expect(rules.exclude).toContainEqual({ $: { domain: 'file', path: 'alidade/wind' } });
  }
  expect(read('src/device/createDevice.ts')).toContain("createFiles('alidade')");
});

test('Android offers the app for an attachment of a generic type, whatever its path', async () => {
  const [{ application }] = await androidManifests();
  const { data, action, category } = application[0].activity[0]['intent-filter'].find((filter) =>
    filter.data?.some(({ $ }) => $['android:scheme'] === 'content'),
  );
  expect([...action, ...category].map(({ $ }) => $['android:name'])).toEqual([
    'android.intent.action.VIEW',
    'android.intent.category.DEFAULT',
  ]);
  for (const type of ['application/gpx+xml', 'application/octet-stream'])
    expect(data).toContainEqual({ $: { 'android:scheme': 'content', 'android:mimeType': type } });
});

test('Android’s activity forgets a repeated intent, and keeps one that comes early', () => {
  const [, id] = read('android/app/build.gradle').match(/applicationId '(.+)'/);
  const activity = read(`android/app/src/main/java/${id.replaceAll('.', '/')}/MainActivity.kt`);
  expect(activity).toMatch(/fun onCreate[^}]+intent\.data = null[^}]+super\.onCreate/);
  expect(activity).toMatch(/class MainActivity[^}]+fun onNewIntent[^}]+setIntent\(intent\)/);
});

test('iOS hands over copies of GPX and GRIB files', () => {
  const info = plist.parse(read('ios/Alidade/Info.plist'));
  const [{ LSItemContentTypes }] = info.CFBundleDocumentTypes;
  const extensions = info.UTImportedTypeDeclarations.filter(({ UTTypeIdentifier }) =>
    LSItemContentTypes.includes(UTTypeIdentifier),
  ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
  expect(extensions).toEqual(['gpx', 'grb', 'grb2', 'grib', 'grib2']);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});
