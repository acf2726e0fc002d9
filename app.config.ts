import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APPLICATION_ID = 'app.pith.foods';
const DARK_BACKGROUND = '#0F1419';
const LIGHT_BACKGROUND = '#F6F7FB';

/** Permissions that the Android template or a library adds, and that the app does not use. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

// A development build loads its code from Metro, over the network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : ['INTERNET'])];

const config: ExpoConfig = {
  name: 'Pith',
  slug: 'pith',
  scheme: 'pith',
  version: packageJson.version,
  description: packageJson.description,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
    },
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/mark.png', themeColor: DARK_BACKGROUND },
  experiments: { reactCompiler: true },
  plugins: [
    // An app that is built with Xcode 27 must use the scene life cycle to launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Without the system's scrim, the navigation bar shows the app's own background.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/mark.png',
        imageWidth: 104,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
