import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import permissionTexts from './src/i18n/permissionTexts.json';

const APPLICATION_ID = 'app.wordstair';
const BRAND_COLOR = '#0A8644';
const DARK_BRAND_COLOR = '#0A5F33';

const audioBaseUrl = process.env.EXPO_PUBLIC_AUDIO_BASE_URL ?? '';
const buildProfile = process.env.EAS_BUILD_PROFILE;
const isReleaseBuild = buildProfile
  ? buildProfile !== 'development'
  : process.env.NODE_ENV === 'production';

// A release build blocks cleartext HTTP, and would silently use the device voice for every clip.
if (isReleaseBuild && !audioBaseUrl.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_AUDIO_BASE_URL must be an https:// URL in a release build; received "${audioBaseUrl}"`,
  );
}

const microphonePermission = permissionTexts.en.ios.NSMicrophoneUsageDescription;
const speechRecognitionPermission = permissionTexts.en.ios.NSSpeechRecognitionUsageDescription;

const config: ExpoConfig = {
  name: 'Wordstair',
  slug: 'wordstair',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './plugins/withStorageCapacity',
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionTexts) } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
