import type { Size } from '@/core/geometry';
import { APP_NAMES } from '@/core/language';
import type { GeoPosition } from '@/core/location';
import { createPhotoTime, getDateTimeFields, padNumber, type PhotoTime } from '@/core/photo-time';

import { encodeUtf8 } from '../container/bytes';
import { createSegment, type JpegSegment, SEGMENT_TYPES } from '../container/jpeg-segments';
import { EXIF_ORIENTATION_NORMAL } from '../photo-geometry';
import type { CameraTags } from './camera-tags';
import { EXIF_TAGS, GPS_TAGS, IMAGE_TAGS } from './exif-tag-ids';
import {
  encodeBytes,
  encodeLong,
  encodeRationals,
  encodeShort,
  encodeText,
  encodeTiff,
  encodeUndefined,
  type TiffField,
  type TiffValue,
} from './tiff-encoder';
import { formatUtcOffset } from './utc-offset';

const RESOLUTION_DPI = 72;
const RESOLUTION_UNIT_INCH = 2;
const CHROMA_CENTERED = 1;
const COMPONENTS_Y_CB_CR = [1, 2, 3, 0];
const COLOR_SPACE_SRGB = 1;
const COLOR_SPACE_UNCALIBRATED = 0xffff;
/** Angles are stored to 7 decimals of a degree, about 1 cm. Each step is a whole number of units. */
const STEPS_PER_DEGREE = 10_000_000;
const UNITS_PER_ARCSECOND = 100_000;
const UNITS_PER_STEP = (3600 * UNITS_PER_ARCSECOND) / STEPS_PER_DEGREE;
const CM_PER_M = 100;

export interface ExifContent {
  takenAt: PhotoTime;
  position: GeoPosition | null;
  size: Size;
  camera: CameraTags;
  hasColorProfile: boolean;
}

function formatExifDateTime(localDateTime: string): string {
  return localDateTime.replaceAll('-', ':').replace('T', ' ');
}

/** Rounds before splitting into degrees, minutes and seconds, so the seconds never reach 60. */
function encodeAngle(degrees: number): TiffValue {
  const unitsPerMinute = 60 * UNITS_PER_ARCSECOND;
  const unitCount = Math.round(Math.abs(degrees) * STEPS_PER_DEGREE) * UNITS_PER_STEP;
  const minuteCount = Math.floor(unitCount / unitsPerMinute);
  return encodeRationals(
    [Math.floor(minuteCount / 60), 1],
    [minuteCount % 60, 1],
    [unitCount % unitsPerMinute, UNITS_PER_ARCSECOND],
  );
}

function encodeDistance(distanceM: number | null): TiffValue | null {
  if (distanceM === null) return null;
  return encodeRationals([Math.round(Math.abs(distanceM) * CM_PER_M), CM_PER_M]);
}

function createGpsTimeFields(measuredAtMs: number | null): TiffField[] {
  if (measuredAtMs === null) return [];
  const utcDateTime = createPhotoTime(measuredAtMs, 0).local;
  const { hour, minute, second } = getDateTimeFields(utcDateTime);
  return [
    [GPS_TAGS.dateStamp, encodeText(formatExifDateTime(utcDateTime).slice(0, 'yyyy:MM:dd'.length))],
    [GPS_TAGS.timeStamp, encodeRationals([hour, 1], [minute, 1], [second, 1])],
  ];
}

function createGpsFields(position: GeoPosition | null): TiffField[] {
  if (position === null) return [];
  const { lat, lon, altitudeM, accuracyM, measuredAtMs } = position;
  return [
    [GPS_TAGS.versionId, encodeBytes(2, 3, 0, 0)],
    [GPS_TAGS.mapDatum, encodeText('WGS-84')],
    [GPS_TAGS.latitudeRef, encodeText(lat < 0 ? 'S' : 'N')],
    [GPS_TAGS.latitude, encodeAngle(lat)],
    [GPS_TAGS.longitudeRef, encodeText(lon < 0 ? 'W' : 'E')],
    [GPS_TAGS.longitude, encodeAngle(lon)],
    [GPS_TAGS.altitudeRef, altitudeM === null ? null : encodeBytes(altitudeM < 0 ? 1 : 0)],
    [GPS_TAGS.altitude, encodeDistance(altitudeM)],
    [GPS_TAGS.horizontalError, encodeDistance(accuracyM)],
    ...createGpsTimeFields(measuredAtMs),
  ];
}

function createImageFields({ takenAt, camera }: ExifContent): TiffField[] {
  return [
    [IMAGE_TAGS.make, encodeText(camera.make)],
    [IMAGE_TAGS.model, encodeText(camera.model)],
    // The pixels are already upright. Any other value would make viewers transform them again.
    [IMAGE_TAGS.orientation, encodeShort(EXIF_ORIENTATION_NORMAL)],
    [IMAGE_TAGS.software, encodeText(APP_NAMES.en)],
    [IMAGE_TAGS.dateTime, encodeText(formatExifDateTime(takenAt.local))],
    [IMAGE_TAGS.xResolution, encodeRationals([RESOLUTION_DPI, 1])],
    [IMAGE_TAGS.yResolution, encodeRationals([RESOLUTION_DPI, 1])],
    [IMAGE_TAGS.resolutionUnit, encodeShort(RESOLUTION_UNIT_INCH)],
    [IMAGE_TAGS.yCbCrPositioning, encodeShort(CHROMA_CENTERED)],
  ];
}

function createExifFields({ takenAt, size, camera, hasColorProfile }: ExifContent): TiffField[] {
  const dateTime = encodeText(formatExifDateTime(takenAt.local));
  const utcOffset = encodeText(formatUtcOffset(takenAt.utcOffsetMinutes));
  const colorSpace = hasColorProfile ? COLOR_SPACE_UNCALIBRATED : COLOR_SPACE_SRGB;
  return [
    [EXIF_TAGS.dateTimeOriginal, dateTime],
    [EXIF_TAGS.dateTimeDigitized, dateTime],
    [EXIF_TAGS.subSecTimeOriginal, encodeText(padNumber(takenAt.millisecond, 3))],
    [EXIF_TAGS.offsetTime, utcOffset],
    [EXIF_TAGS.offsetTimeOriginal, utcOffset],
    [EXIF_TAGS.offsetTimeDigitized, utcOffset],
    [EXIF_TAGS.exposureTime, camera.exposureTimeS && encodeRationals(camera.exposureTimeS)],
    [EXIF_TAGS.fNumber, camera.fNumber && encodeRationals(camera.fNumber)],
    [EXIF_TAGS.focalLength, camera.focalLengthMm && encodeRationals(camera.focalLengthMm)],
    [EXIF_TAGS.iso, camera.iso === null ? null : encodeShort(camera.iso)],
    [EXIF_TAGS.lensMake, encodeText(camera.lensMake)],
    [EXIF_TAGS.lensModel, encodeText(camera.lensModel)],
    [EXIF_TAGS.pixelXDimension, encodeLong(size.width)],
    [EXIF_TAGS.pixelYDimension, encodeLong(size.height)],
    [EXIF_TAGS.colorSpace, encodeShort(colorSpace)],
    [EXIF_TAGS.exifVersion, encodeUndefined(...encodeUtf8('0232'))],
    [EXIF_TAGS.flashpixVersion, encodeUndefined(...encodeUtf8('0100'))],
    [EXIF_TAGS.componentsConfiguration, encodeUndefined(...COMPONENTS_Y_CB_CR)],
  ];
}

export function createExifSegment(content: ExifContent): JpegSegment {
  const tiff = encodeTiff({
    image: createImageFields(content),
    exif: createExifFields(content),
    gps: createGpsFields(content.position),
  });
  return createSegment(SEGMENT_TYPES.exif, tiff);
}
