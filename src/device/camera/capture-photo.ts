import type { CameraPictureOptions, CameraView } from 'expo-camera';

import { runWithTimeout } from '@/core/run-with-timeout';

import { createWriteError } from '../write-error';

// An Android capture that loses its camera binding never settles. A slow one takes a few seconds.
const CAPTURE_TIMEOUT_MS = 20_000;

// `skipProcessing` keeps the camera's own JPEG on Android; `exif` keeps its tags in the file on iOS.
const PICTURE_OPTIONS: CameraPictureOptions = { quality: 1, exif: true, skipProcessing: true };

/**
 * Resolves with the photo's URI. A photo that arrives after the timeout is not deleted: it stays in
 * the `camera` directory, from which the save queue recovers it.
 */
export async function capturePhoto(camera: CameraView): Promise<string> {
  try {
    // Despite the declared type, the result is undefined without a native view, and has no `uri`
    // after a failed write on iOS.
    const picture = await runWithTimeout<{ uri?: string } | undefined>(
      'takePictureAsync',
      CAPTURE_TIMEOUT_MS,
      camera.takePictureAsync(PICTURE_OPTIONS),
    );
    if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri');
    return picture.uri;
  } catch (cause) {
    throw createWriteError('cameraFailed', `capturePhoto failed: ${String(cause)}`, cause);
  }
}
