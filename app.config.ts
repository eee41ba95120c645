import type { ExpoConfig } from 'expo/config';

import englishLocale from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.timestampsitephotocamera';
const LANGUAGES = ['en', 'ja', 'zh-Hans', 'ko'];
const BRAND_COLOR = '#FFC61A';
const SPLASH_COLOR = '#0E0F11';
const INTER_DIRECTORY = './node_modules/@expo-google-fonts/inter';
const INTER_FONTS = [
  { weight: 400, path: `${INTER_DIRECTORY}/400Regular/Inter_400Regular.ttf` },
  { weight: 600, path: `${INTER_DIRECTORY}/600SemiBold/Inter_600SemiBold.ttf` },
  { weight: 700, path: `${INTER_DIRECTORY}/700Bold/Inter_700Bold.ttf` },
];
const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';

export const ANDROID_FONTS = [
  { fontFamily: 'Inter', fontDefinitions: INTER_FONTS },
  // Loading a font at run time copies it to the cache, so a full phone would show no icons.
  { fontFamily: 'material-community', fontDefinitions: [{ weight: 400, path: ICON_FONT_PATH }] },
];

const iosStrings = englishLocale.ios;

const config: ExpoConfig = {
  name: iosStrings.CFBundleDisplayName,
  slug: packageJson.name,
  scheme: 'timestampsitephotocamera',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app-icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // `orientation: 'portrait'` also allows upside down, where expo-camera crops photos wrongly.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-iap',
    [
      'expo-camera',
      {
        cameraPermission: iosStrings.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-font',
      {
        ios: { fonts: INTER_FONTS.map((font) => font.path) },
        android: { fonts: ANDROID_FONTS },
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: iosStrings.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    // The app shows neither the library read prompt nor the motion prompt. The App Store requires
    // both strings because the libraries link those APIs.
    [
      'expo-media-library',
      {
        savePhotosPermission: iosStrings.NSPhotoLibraryAddUsageDescription,
        photosPermission: iosStrings.NSPhotoLibraryUsageDescription,
        granularPermissions: [],
        isAccessMediaLocationEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: iosStrings.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 112, backgroundColor: SPLASH_COLOR },
    ],
  ],
};

export default config;
