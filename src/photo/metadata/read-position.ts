import { coordinatesSchema, type GeoPosition } from '@/core/location';

import { parseDateTime } from './parse-date-time';
import { getTagNumbers, getTagText, type PhotoTags, type TagGroup } from './photo-tags';

/** A larger altitude or error is a placeholder, such as 0xFFFFFFFF/1. */
const MAX_DISTANCE_M = 100_000;
const BELOW_SEA_LEVEL = 1;
const DECIMAL_NUMBERS = /-?\d+(?:\.\d+)?(?:e-?\d+)?(?:\/\d+)?/gi;

// In this module, NaN stands for an absent or invalid number until validatePosition removes it.

/** Returns the quotient of each rational. Receivers write 0/0 for a term that they do not know. */
function readExifRationals(exif: TagGroup, name: string): number[] {
  const numbers = getTagNumbers(exif, name);
  const numerators = numbers.filter((_, index) => index % 2 === 0);
  return numerators.map((numerator, index) => numerator / (numbers[2 * index + 1] ?? 1));
}

/** Returns the decimals and fractions in `text`, such as `48,53.32N` or `324145/1000`. */
function parseXmpNumbers(text: string | null): number[] {
  return (text?.match(DECIMAL_NUMBERS) ?? []).map((term) => {
    const [numerator, denominator = '1'] = term.split('/');
    return Number(numerator) / Number(denominator);
  });
}

function convertToDegrees([degrees = NaN, minutes, seconds]: number[], hemisphere: string): number {
  const magnitude = Math.abs(degrees) + Math.abs(minutes || 0) / 60 + Math.abs(seconds || 0) / 3600;
  const isNegative = degrees < 0 || Object.is(degrees, -0) || /^[SW]/i.test(hemisphere);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}

function readExifAngle(exif: TagGroup, name: 'GPSLatitude' | 'GPSLongitude'): number {
  const hemisphere = getTagText(exif, `${name}Ref`) ?? '';
  // EXIF angles are unsigned, so without the hemisphere the position would be a guess.
  if (!/^[NSEW]/i.test(hemisphere)) return NaN;
  return convertToDegrees(readExifRationals(exif, name), hemisphere);
}

/** Reads `48,53.32N`, `48,53,19N`, signed degrees, or degrees with a separate reference tag. */
function readXmpAngle(xmp: TagGroup, names: string[]): number {
  const name = names.find((candidate) => getTagText(xmp, candidate) !== null);
  if (name === undefined) return NaN;
  const text = getTagText(xmp, name);
  const hemisphere = text?.match(/^[NSEW]|[NSEW]$/i)?.[0] ?? getTagText(xmp, `${name}Ref`) ?? '';
  return convertToDegrees(parseXmpNumbers(text), hemisphere);
}

function readExifTimeMs(exif: TagGroup): number | null {
  const date = getTagText(exif, 'GPSDateStamp') ?? '';
  const time = readExifRationals(exif, 'GPSTimeStamp').map(Math.floor).join(':');
  const utcTime = parseDateTime(`${date} ${time}`);
  return utcTime === null ? null : Date.parse(`${utcTime.local}Z`);
}

function convertToAltitudeM([distanceM = NaN]: number[], [reference]: number[]): number {
  return reference === BELOW_SEA_LEVEL && distanceM > 0 ? -distanceM : distanceM;
}

function validateDistance(distanceM: number | null): number | null {
  return distanceM !== null && Math.abs(distanceM) <= MAX_DISTANCE_M ? distanceM : null;
}

function validatePosition(position: GeoPosition): GeoPosition | null {
  // Cameras without a fix, and Android's photo picker, write zeros.
  const isZero = position.lat === 0 && position.lon === 0;
  if (isZero || !coordinatesSchema.safeParse(position).success) return null;
  return {
    ...position,
    altitudeM: validateDistance(position.altitudeM),
    accuracyM: validateDistance(position.accuracyM),
  };
}

function readExifPosition(exif: TagGroup): GeoPosition | null {
  return validatePosition({
    lat: readExifAngle(exif, 'GPSLatitude'),
    lon: readExifAngle(exif, 'GPSLongitude'),
    altitudeM: convertToAltitudeM(
      readExifRationals(exif, 'GPSAltitude'),
      getTagNumbers(exif, 'GPSAltitudeRef'),
    ),
    accuracyM: readExifRationals(exif, 'GPSHPositioningError')[0] ?? null,
    measuredAtMs: readExifTimeMs(exif),
  });
}

function readXmpPosition(xmp: TagGroup): GeoPosition | null {
  return validatePosition({
    // The other names, including the misspelled one, are those of DJI drones.
    lat: readXmpAngle(xmp, ['GPSLatitude', 'GpsLatitude']),
    lon: readXmpAngle(xmp, ['GPSLongitude', 'GpsLongitude', 'GpsLongtitude']),
    altitudeM: convertToAltitudeM(
      parseXmpNumbers(getTagText(xmp, 'GPSAltitude')),
      parseXmpNumbers(getTagText(xmp, 'GPSAltitudeRef')),
    ),
    accuracyM: parseXmpNumbers(getTagText(xmp, 'GPSHPositioningError'))[0] ?? null,
    measuredAtMs: null,
  });
}

export function readPosition({ exif, xmp }: PhotoTags): GeoPosition | null {
  return readExifPosition(exif) ?? readXmpPosition(xmp);
}
