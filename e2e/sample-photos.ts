import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Coordinates } from '@/core/location';

import { pressButton } from './fixtures';

export interface SamplePhoto {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface SamplePhotoOptions {
  /** `roof` is portrait; the others are landscape. */
  scene: 'roof' | 'street' | 'skyline';
  name?: string;
  /** Such as `2026:09:14 18:05:31`. */
  dateTimeOriginal?: string;
  position?: Coordinates;
}

function createGpsTags({ lat, lon }: Coordinates) {
  const formatDegrees = (degrees: number) =>
    `${Math.round(Math.abs(degrees) * 1e5)}/100000 0/1 0/1`;
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatDegrees(lat),
    GPSLongitudeRef: lon < 0 ? 'W' : 'E',
    GPSLongitude: formatDegrees(lon),
  };
}

export async function createSamplePhoto(options: SamplePhotoOptions): Promise<SamplePhoto> {
  const { scene, name = `${scene}.jpg`, dateTimeOriginal, position } = options;
  const buffer = await sharp(`assets/images/${scene}.jpg`)
    // libvips calls the EXIF directory IFD2 and the GPS directory IFD3.
    .withExif({
      IFD2: dateTimeOriginal === undefined ? {} : { DateTimeOriginal: dateTimeOriginal },
      IFD3: position === undefined ? {} : createGpsTags(position),
    })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Returns the first half of a JPEG. */
export async function createTruncatedPhoto(name: string): Promise<SamplePhoto> {
  const photo = await createSamplePhoto({ scene: 'street', name });
  return { ...photo, buffer: photo.buffer.subarray(0, Math.floor(photo.buffer.length / 2)) };
}

/** Presses the button that opens the picker, and selects `photos` in the browser's file chooser. */
export async function pickPhotos(page: Page, buttonName: string | RegExp, photos: SamplePhoto[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(photos);
}
