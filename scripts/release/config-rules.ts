import type { AndroidConfig } from 'expo/config-plugins';

import { APP_NAMES, LANGUAGES, type Language } from '@/core/language';

export type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

export interface LocaleFile {
  ios: Record<string, string>;
  android: Record<string, string>;
}

/** The output of the config plugins, and the files that a native build merges into it. */
export interface NativeConfig {
  infoPlist: Record<string, unknown>;
  appManifest: AndroidManifest;
  libraryManifests: AndroidManifest[];
  localeFiles: Record<string, LocaleFile>;
}

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// A build phase of expo-dev-launcher deletes the usage string with this text from release builds.
const DEV_LAUNCHER_MARKER = 'Expo Dev Launcher';

export const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

function compareSets(name: string, actual: string[], expected: string[]): string[] {
  return [
    ...actual
      .filter((item) => !expected.includes(item))
      .map((item) => `Unexpected ${name}: ${item}`),
    ...expected.filter((item) => !actual.includes(item)).map((item) => `Missing ${name}: ${item}`),
  ];
}

function compareValues(name: string, actual: unknown, expected: unknown): string[] {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  return actualJson === expectedJson ? [] : [`${name}=${actualJson}, expected ${expectedJson}`];
}

function listUsageKeys(strings: Record<string, unknown>): string[] {
  return Object.entries(strings)
    .filter(([key, text]) => key.endsWith('UsageDescription') && text !== '')
    .filter(([, text]) => !String(text).includes(DEV_LAUNCHER_MARKER))
    .map(([key]) => key);
}

function listMergedPermissions({ appManifest, libraryManifests }: NativeConfig): string[] {
  const names = new Set(
    [appManifest, ...libraryManifests]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map((element) => element.$['android:name']),
  );
  for (const element of appManifest.manifest['uses-permission'] ?? []) {
    if (element.$['tools:node'] === 'remove') names.delete(element.$['android:name']);
  }
  return [...names];
}

function findIosViolations({ infoPlist, localeFiles }: NativeConfig): string[] {
  return [
    ...compareSets('iOS usage string', listUsageKeys(infoPlist), IOS_USAGE_KEYS),
    ...IOS_USAGE_KEYS.flatMap((key) =>
      compareValues(key, infoPlist[key], localeFiles.en?.ios[key]),
    ),
    ...compareValues('iOS orientations', infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
    ]),
  ];
}

function findAndroidViolations(config: NativeConfig): string[] {
  const application = config.appManifest.manifest.application?.[0];
  return [
    ...compareSets('Android permission', listMergedPermissions(config), ANDROID_PERMISSIONS),
    ...compareValues('allowBackup', application?.$['android:allowBackup'], 'false'),
  ];
}

function findLocaleViolations(language: Language, localeFile: LocaleFile | undefined): string[] {
  if (localeFile === undefined) return [`Missing locale file: ${language}`];
  const { ios, android } = localeFile;
  const appName = APP_NAMES[language];
  return [
    ...compareSets(`${language} usage string`, listUsageKeys(ios), IOS_USAGE_KEYS),
    ...compareValues(`${language} CFBundleDisplayName`, ios.CFBundleDisplayName, appName),
    ...compareValues(`${language} app_name`, android.app_name, appName),
  ];
}

export function findConfigViolations(config: NativeConfig): string[] {
  return [
    ...findIosViolations(config),
    ...findAndroidViolations(config),
    ...LANGUAGES.flatMap((language) =>
      findLocaleViolations(language, config.localeFiles[language]),
    ),
  ];
}
