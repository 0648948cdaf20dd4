import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import englishStrings from './plugins/locales/en.json';
import type { AppConfiguration } from './src/adapters';

const APPLICATION_ID = 'app.yamabiko.guide';
const BRAND_COLOR = '#0F766E';
const SPLASH_BACKGROUND_COLOR = '#111827';
const NOTIFICATION_ICON_PATH = './assets/notification-icon.png';

function readServerUrl(): string {
  const value = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!value) {
    throw new Error(
      "EXPO_PUBLIC_SERVER_URL is not set. Set it to the server's base URL, such as https://guide.example.org, in the environment or in .env.local.",
    );
  }
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !/^https?:$/.test(url.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an http or https URL without credentials, query or fragment; received "${value}".`,
    );
  }
  // Both systems block cleartext HTTP in a release build.
  if (process.env.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must use https in a release build; received "${value}".`,
    );
  }
  return url.href.replace(/\/+$/, '');
}

export default function createExpoConfig(): ExpoConfig {
  const { CFBundleDisplayName: name, ...usageDescriptions } = englishStrings.ios;
  const mapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const configuration: AppConfiguration = {
    serverUrl: readServerUrl(),
    appVersion: packageJson.version,
  };

  return {
    name,
    slug: 'yamabiko',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    locales: { en: './plugins/locales/en.json', ja: './plugins/locales/ja.json' },
    extra: { configuration },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...usageDescriptions, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: BRAND_COLOR,
      },
      // expo-task-manager schedules persisted jobs, which require this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      // Mods run in reverse order, so these come first to edit what the libraries' plugins add.
      './plugins/withBeaconScanPermission',
      './plugins/withoutBackgroundFetch',
      './plugins/withoutPushEntitlement',
      './plugins/withPackBackupExclusion',
      ['./plugins/withRequiredMapsApiKey', { apiKey: mapsApiKey }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      'expo-background-task',
      ['expo-localization', { supportedLocales: ['en', 'ja'] }],
      [
        'expo-location',
        {
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
        },
      ],
      ['expo-notifications', { icon: NOTIFICATION_ICON_PATH, color: BRAND_COLOR }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: SPLASH_BACKGROUND_COLOR,
        },
      ],
      'react-native-ble-plx',
      ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey }],
    ],
  };
}
