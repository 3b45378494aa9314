import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.pipsqueak.organ';
// The config loader cannot import the TypeScript theme; a test holds these equal to its tokens.
const BACKGROUND_COLOR = '#12101A';
const ICON_BACKGROUND_COLOR = '#1A162B';

export default {
  name: 'Pipsqueak',
  slug: 'pipsqueak',
  scheme: 'pipsqueak',
  version,
  platforms: ['ios', 'android'],
  orientation: 'landscape',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
        // The App Store requires this text because the library links its recorder.
        iosMicrophonePermission: 'Pipsqueak does not use the microphone.',
      },
    ],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-status-bar', { hidden: true, style: 'light' }],
    ['expo-navigation-bar', { hidden: true, style: 'light' }],
    './plugins/withAndroidLandscape',
    './plugins/withAndroidOfflineRelease',
    './plugins/withAndroidStorageLimit',
  ],
} satisfies ExpoConfig;
