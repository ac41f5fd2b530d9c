// Lets this file import the catalogues and the plugins, which are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { description, version } from './package.json';
import { withAndroidBackup } from './plugins/androidBackup';
import { DOCUMENT_INFO, FILE_INTENT_FILTER, withFileIntents } from './plugins/openedFiles';
import { CATALOGUES } from './src/i18n/catalogues';
import type { Catalogue } from './src/i18n/keys';
import { ALARM_TONES } from './src/lib/ports';

const APP_ID = 'app.alidade.plotter';
const NAVY = '#0f2438';
const NOTIFICATION_ICON = './assets/notification-icon.png';
/** What shows before the first screen. It must not dazzle a skipper who starts the app at night. */
const START_COLOUR = '#000000';

/** Fixes keep the watch running with the screen locked, and its alarms must sound. */
const IOS_BACKGROUND_MODES = ['location', 'audio'];

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The sync key is not guarded by a fingerprint.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages.
  'com.google.android.c2dm.permission.RECEIVE',
  // Badges on the icon, for each maker's launcher.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function permissionTexts({ permissions }: Catalogue): Record<string, string> {
  return {
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSLocalNetworkUsageDescription: permissions.localNetwork,
  };
}

/** expo-task-manager always claims background fetch, and expo-notifications push messages. */
function withoutUnusedClaims(config: ExpoConfig): ExpoConfig {
  const withModes = withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = IOS_BACKGROUND_MODES;
    return plist;
  });
  return withEntitlementsPlist(withModes, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

const config: ExpoConfig = {
  name: 'Alidade',
  slug: 'alidade',
  scheme: 'alidade',
  description,
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: START_COLOUR,
  locales: Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, texts]) => [
      language,
      { ios: permissionTexts(texts) },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissionTexts(CATALOGUES.en), ...DOCUMENT_INFO },
    entitlements: {
      // Most gateways broadcast their UDP.
      'com.apple.developer.networking.multicast': true,
      // Lets an alarm through a Focus such as Sleep.
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // expo-task-manager hands over each fix as a persisted job, and Android throws without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [FILE_INTENT_FILTER],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: START_COLOUR },
  plugins: [
    '@maplibre/maplibre-react-native',
    [
      'expo-audio',
      // Its background option adds a media service for lock-screen controls, which alarms lack.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // iOS 27 ends an app at launch that has no scenes. Expo SDK 58 has them without this.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: Object.keys(CATALOGUES) }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // A watch that starts in sight needs no permission for location "all the time".
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: NAVY,
        sounds: ALARM_TONES.map((tone) => `./assets/sounds/${tone}.wav`),
      },
    ],
    // Its backup rules would leave out the routes and the logbook. Ours leave out its key too.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: START_COLOUR },
    ],
  ],
};

export default withAndroidBackup(withFileIntents(withoutUnusedClaims(config)));
