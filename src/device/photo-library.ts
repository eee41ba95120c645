import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PermissionsAndroid, Platform } from 'react-native';

import { AppError } from '@/core/app-error';
import type { PhotoLibrary } from '@/services/photo-library';

import { createWriteError } from './write-error';

const ANDROID_11_API_LEVEL = 30;

async function requestAddOnlyAccess(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    return granted;
  }
  // expo-media-library's request would also prompt on Android 11 and later, which need no permission.
  if (Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const result = await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE');
  return result === 'granted';
}

export const photoLibrary: PhotoLibrary = {
  addPhoto: async (uri) => {
    try {
      // An album argument, and every getter of the asset, would need read access.
      if (await requestAddOnlyAccess()) return (await Asset.create(uri)).id;
    } catch (cause) {
      throw createWriteError('libraryWriteFailed', `addPhoto failed: uri=${uri}`, cause);
    }
    throw new AppError('libraryDenied', `Add-only access is denied: uri=${uri}`);
  },
};
