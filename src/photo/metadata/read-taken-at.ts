import type { PhotoTime } from '@/core/photo-time';

import { parseDateTime, parseMillisecond } from './parse-date-time';
import { getTagText, type PhotoTags, type TagGroup } from './photo-tags';
import { parseUtcOffset } from './utc-offset';

type TakenAtSource = 'exifOriginal' | 'exifCreateDate' | 'xmp';

export interface TakenAtReading {
  takenAt: PhotoTime | null;
  /** Null exactly if `takenAt` is null. */
  takenAtSource: TakenAtSource | null;
}

function readDateTime(tags: TagGroup, name: string): PhotoTime | null {
  return parseDateTime(getTagText(tags, name) ?? '');
}

/** EXIF stores the offset and the fraction of a second in tags of their own. */
function readExifTime(exif: TagGroup, tagSuffix: 'Original' | 'Digitized'): PhotoTime | null {
  const time = readDateTime(exif, `DateTime${tagSuffix}`);
  if (time === null) return null;
  const fractionDigits = getTagText(exif, `SubSecTime${tagSuffix}`);
  const utcOffset =
    getTagText(exif, `OffsetTime${tagSuffix}`) ?? getTagText(exif, 'OffsetTimeOriginal');
  return {
    local: time.local,
    millisecond: fractionDigits === null ? time.millisecond : parseMillisecond(fractionDigits),
    utcOffsetMinutes: parseUtcOffset(utcOffset ?? '') ?? time.utcOffsetMinutes,
  };
}

/** Returns the first valid capture date. A modification date is never one. */
export function readTakenAt({ exif, xmp }: PhotoTags): TakenAtReading {
  const readings: TakenAtReading[] = [
    { takenAt: readExifTime(exif, 'Original'), takenAtSource: 'exifOriginal' },
    { takenAt: readExifTime(exif, 'Digitized'), takenAtSource: 'exifCreateDate' },
    { takenAt: readDateTime(xmp, 'DateTimeOriginal'), takenAtSource: 'xmp' },
    { takenAt: readDateTime(xmp, 'DateCreated'), takenAtSource: 'xmp' },
    { takenAt: readDateTime(xmp, 'CreateDate'), takenAtSource: 'xmp' },
  ];
  return readings.find(({ takenAt }) => takenAt !== null) ?? { takenAt: null, takenAtSource: null };
}
