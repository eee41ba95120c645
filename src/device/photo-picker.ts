import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoPicker, PickedPhoto, PickerSource } from '@/services/photo-picker';

import { createTemporaryUri, fileStorage } from './file-storage';
import { createWriteError } from './write-error';

const ANDROID_10_API_LEVEL = 29;

async function pickFromLibrary(maxCount: number): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // With any other values of these three options, the picker re-encodes the photo.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  const photos = [];
  for (const asset of assets ?? []) {
    // asset.uri is the picker's own copy in the cache.
    const uri = createTemporaryUri();
    await fileStorage.moveFile(asset.uri, uri);
    photos.push({ uri, fileName: asset.fileName ?? Paths.basename(asset.uri) });
  }
  return photos;
}

async function pickFromFiles(maxCount: number): Promise<PickedPhoto[]> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_10_API_LEVEL) {
    // If the user refuses, the picker still works but Android zeroes the GPS tags.
    await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  }
  const mimeTypes = ['image/*'];
  const { result } = await (maxCount > 1
    ? File.pickFileAsync({ mimeTypes, multipleFiles: true })
    : File.pickFileAsync({ mimeTypes }));
  // This picker has no selection limit, and on Android it returns the user's originals.
  const originals = [result ?? []].flat().slice(0, maxCount);
  const photos = [];
  for (const original of originals) {
    const uri = createTemporaryUri();
    await fileStorage.copyFile(original.uri, uri);
    photos.push({ uri, fileName: original.name });
  }
  return photos;
}

async function pickPhotos(source: PickerSource, maxCount: number): Promise<PickedPhoto[]> {
  try {
    return await (source === 'files' ? pickFromFiles(maxCount) : pickFromLibrary(maxCount));
  } catch (cause) {
    throw createWriteError('pickerFailed', `pickPhotos failed: source=${source}`, cause);
  }
}

export function createPhotoPicker(): PhotoPicker {
  return { isGpsRemovedByLibraryPicker: Platform.OS === 'android', pickPhotos };
}
