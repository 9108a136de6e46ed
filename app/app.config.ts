import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

const BRAND_COLOR = '#4B22C9';

/** Requested by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const CONFIG: ExpoConfig = {
  name: 'Point Sale Top Up',
  slug: 'point-sale-top-up',
  scheme: 'pointsaletopup',
  version: manifest.version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: BRAND_COLOR,
  primaryColor: BRAND_COLOR,
  android: {
    package: 'com.pointsaletopup.app',
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  // The router renders every mounted screen again on each navigation. The compiler memoizes them.
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    ['expo-camera', { recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
  ],
};

/** A function, because Expo loads this file once before it sets NODE_ENV for the build. */
export default function getConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// address in EXPO_PUBLIC_API_URL: "${apiUrl}"`,
    );
  }
  return CONFIG;
}
