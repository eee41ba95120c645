import type { LocationResult } from '@/core/location';
import { createPhotoTime } from '@/core/photo-time';
import type { PhotoDetails } from '@/photo/photo-details';
import { DEFAULT_STAMP_STYLE } from '@/stamp/stamp-options';

import { createJpegFixture } from '../photo-fixtures';

const FIRST_CAPTURE_MS = Date.parse('2026-03-14T09:26:53.589Z');
const CAPTURE_INTERVAL_MS = 1000;

export const FIX: LocationResult = {
  status: 'fix',
  position: { lat: 45.53012, lon: -122.68145, altitudeM: null, accuracyM: 5, measuredAtMs: null },
  address: 'Portland, Oregon',
};

/** Each `captureIndex` has its own second and its own site name. */
export function createDetails(captureIndex: number): PhotoDetails {
  return {
    origin: 'camera',
    takenAt: createPhotoTime(FIRST_CAPTURE_MS + captureIndex * CAPTURE_INTERVAL_MS, 0),
    isDateEdited: false,
    location: { status: 'noFix' },
    quality: 'high',
    deviceOrientation: 0,
    stampOptions: {
      ...DEFAULT_STAMP_STYLE,
      format: 'dateAddress',
      use24h: true,
      language: 'en',
      siteName: `Site ${captureIndex}`,
      addressOverride: null,
      customLine: null,
      hasWatermark: false,
    },
  };
}

export const SOURCE_SIZE = { width: 64, height: 48 };

const sourceJpeg = createJpegFixture({ size: SOURCE_SIZE });

/** The text after the end of the image identifies a photo that is saved without its stamp. */
export async function createSourceBytes(captureIndex: number) {
  return new Uint8Array(Buffer.concat([await sourceJpeg, Buffer.from(`Source ${captureIndex}`)]));
}

/** EXIF dates and XMP are plain text in the file. */
export function readFileText(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('latin1');
}

export function readCaptureIndex(bytes: Uint8Array) {
  return Number(/(?:Site|Source) (\d+)/.exec(readFileText(bytes))?.[1]);
}
