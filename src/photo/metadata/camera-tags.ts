import { z } from 'zod';

import { EXIF_ORIENTATION_NORMAL } from '../photo-geometry';
import { getTagNumbers, getTagText, type TagGroup } from './photo-tags';
import type { Rational } from './tiff-encoder';

const MAX_TEXT_LENGTH = 255;

const rationalSchema = z.tuple([z.uint32(), z.uint32().positive()]).nullable().catch(null);
const isoSchema = z.int().min(1).max(0xffff).nullable().catch(null);
const orientationSchema = z.int().min(1).max(8).catch(EXIF_ORIENTATION_NORMAL);

/** The source's tags that the stamped photo keeps. */
export interface CameraTags {
  make: string | null;
  model: string | null;
  lensMake: string | null;
  lensModel: string | null;
  exposureTimeS: Rational | null;
  fNumber: Rational | null;
  focalLengthMm: Rational | null;
  iso: number | null;
}

function readText(exif: TagGroup, name: string): string | null {
  return getTagText(exif, name)?.slice(0, MAX_TEXT_LENGTH) ?? null;
}

export function readCameraTags(exif: TagGroup): CameraTags {
  return {
    make: readText(exif, 'Make'),
    model: readText(exif, 'Model'),
    lensMake: readText(exif, 'LensMake'),
    lensModel: readText(exif, 'LensModel'),
    exposureTimeS: rationalSchema.parse(getTagNumbers(exif, 'ExposureTime')),
    fNumber: rationalSchema.parse(getTagNumbers(exif, 'FNumber')),
    focalLengthMm: rationalSchema.parse(getTagNumbers(exif, 'FocalLength')),
    iso: isoSchema.parse(getTagNumbers(exif, 'ISOSpeedRatings')[0]),
  };
}

/** Returns 1 to 8. An absent or invalid value, such as the 0 that some phones write, reads as 1. */
export function readExifOrientation(exif: TagGroup): number {
  return orientationSchema.parse(getTagNumbers(exif, 'Orientation')[0]);
}
