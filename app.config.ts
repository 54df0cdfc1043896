import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.twoshores';
const BRAND_COLOR = '#1F66D6';

// Passkeys belong to the API's domain, which serves the two well-known files.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.EAS_BUILD && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${JSON.stringify(apiUrl)}`);
}

const config: ExpoConfig = {
  name: 'Two Shores',
  slug: 'two-shores',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : [],
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    '@react-native-community/datetimepicker',
    // The texts are English, and Android would mirror them on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Two Shores uses Face ID to unlock your private space.' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Two Shores uses the camera to photograph a receipt.',
        photosPermission: 'Two Shores attaches the photo that you choose as a receipt.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F0F0F0',
        dark: { backgroundColor: '#141414' },
      },
    ],
  ],
};

export default config;
