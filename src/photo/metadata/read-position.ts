import { coordinatesSchema, type GeoPosition } from '@/core/location';

import { parseDateTime } from './parse-date-time';
import { getTagNumbers, getTagText, type PhotoTags, type TagGroup } from './photo-tags';

/** A larger altitude or error is a placeholder, such as 0xFFFFFFFF/1. */
const MAX_DISTANCE_M = 100_000;
const BELOW_SEA_LEVEL = 1;
const UNICODE_MINUS = '\u2212';
const DECIMAL_NUMBERS = /-?\d+(?:\.\d+)?(?:e-?\d+)?(?:\/\d+)?/gi;
/** GPSStatus of a receiver without a fix. The position beside it is the last known one. */
const STATUS_VOID = 'V';
/** Coordinates in these datums lie hundreds of meters from the same coordinates in WGS 84. */
const SHIFTED_DATUM_PATTERN = /tokyo|gcj|bd-?09/i;

interface Axis {
  exifName: string;
  xmpNames: string[];
  signsByHemisphere: Partial<Record<string, number>>;
}

// The further XMP names, including the misspelled one, are those of DJI drones.
const LATITUDE: Axis = {
  exifName: 'GPSLatitude',
  xmpNames: ['GPSLatitude', 'GpsLatitude'],
  signsByHemisphere: { N: 1, S: -1 },
};
const LONGITUDE: Axis = {
  exifName: 'GPSLongitude',
  xmpNames: ['GPSLongitude', 'GpsLongitude', 'GpsLongtitude'],
  signsByHemisphere: { E: 1, W: -1 },
};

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

/** Returns NaN unless `hemisphere` belongs to `axis`, because the sign would be a guess. */
function convertToDegrees(terms: number[], hemisphere: string, axis: Axis): number {
  const [degrees = NaN, ...subunits] = terms;
  const [minutes = 0, seconds = 0] = subunits.map((term) => Math.abs(term || 0));
  const sign = axis.signsByHemisphere[hemisphere.charAt(0).toUpperCase()];
  if (sign === undefined || minutes > 60 || seconds > 60) return NaN;

  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = sign < 0 || degrees < 0 || Object.is(degrees, -0);
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}

function readExifAngle(exif: TagGroup, axis: Axis): number {
  const hemisphere = getTagText(exif, `${axis.exifName}Ref`) ?? '';
  return convertToDegrees(readExifRationals(exif, axis.exifName), hemisphere, axis);
}

/** Reads `48,53.32N`, `48,53,19N`, signed degrees, or degrees with a separate reference tag. */
function readXmpAngle(xmp: TagGroup, axis: Axis): number {
  const name = axis.xmpNames.find((candidate) => getTagText(xmp, candidate) !== null);
  if (name === undefined) return NaN;
  const text = (getTagText(xmp, name) ?? '').replace(UNICODE_MINUS, '-');
  const hemisphere = /^[a-z]+|[a-z]+$/i.exec(text)?.[0] ?? getTagText(xmp, `${name}Ref`);
  if (hemisphere === null) return Number(text);
  return convertToDegrees(parseXmpNumbers(text), hemisphere, axis);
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
    lat: readExifAngle(exif, LATITUDE),
    lon: readExifAngle(exif, LONGITUDE),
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
    lat: readXmpAngle(xmp, LATITUDE),
    lon: readXmpAngle(xmp, LONGITUDE),
    altitudeM: convertToAltitudeM(
      parseXmpNumbers(getTagText(xmp, 'GPSAltitude')),
      parseXmpNumbers(getTagText(xmp, 'GPSAltitudeRef')),
    ),
    accuracyM: parseXmpNumbers(getTagText(xmp, 'GPSHPositioningError'))[0] ?? null,
    measuredAtMs: null,
  });
}

function isPositionUnreliable(tags: TagGroup): boolean {
  return (
    getTagText(tags, 'GPSStatus') === STATUS_VOID ||
    SHIFTED_DATUM_PATTERN.test(getTagText(tags, 'GPSMapDatum') ?? '')
  );
}

export function readPosition({ exif, xmp }: PhotoTags): GeoPosition | null {
  if (isPositionUnreliable(exif) || isPositionUnreliable(xmp)) return null;
  return readExifPosition(exif) ?? readXmpPosition(xmp);
}
