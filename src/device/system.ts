import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import type { System } from '@/services/system';

const ANDROID_13_API_LEVEL = 33;

function openAppSettings(): void {
  void Linking.openSettings();
}

function openAndroidSettings(action: string): void {
  // A manufacturer can remove the page, and the intent then rejects.
  Linking.sendIntent(action).catch(openAppSettings);
}

function openLocationSettings(): void {
  if (Platform.OS === 'android') {
    openAndroidSettings('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    openAppSettings();
  }
}

function openLanguageSettings(): void {
  // On iOS, and from Android 13, the app's own page has a language setting.
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) {
    openAndroidSettings('android.settings.LOCALE_SETTINGS');
  } else {
    openAppSettings();
  }
}

export function createSystem(): System {
  return {
    vendor: Platform.OS === 'android' ? 'google' : 'apple',
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    openAppSettings,
    openLocationSettings,
    openLanguageSettings,
  };
}
