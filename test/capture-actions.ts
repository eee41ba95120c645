import { screen } from 'expo-router/testing-library';

import type { TestApp } from './launch-app';
import { readPhotoMetadata } from './photo-assertions';

export const EXPOSURE_DURATION_MS = 3000;

/** Makes the fake camera deliver each photo after `EXPOSURE_DURATION_MS`. */
export function delayExposures({ services: { files } }: TestApp) {
  const { writeBytes } = files;
  files.writeBytes = async (uri, bytes) => {
    if (uri.startsWith(files.getUri('camera', ''))) {
      await new Promise((resolve) => setTimeout(resolve, EXPOSURE_DURATION_MS));
    }
    return writeBytes(uri, bytes);
  };
}

export function getLiveStamp() {
  return screen.getByTestId('stamp-overlay');
}

/** Returns the stamp text that each library photo records in its XMP, oldest first. */
export function readSavedStamps(app: TestApp) {
  return Promise.all(
    app.getLibraryPhotos().map(async ({ bytes }) => (await readPhotoMetadata(bytes)).stampRecord),
  );
}
