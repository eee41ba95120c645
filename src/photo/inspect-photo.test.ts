import { readPhotoMetadata } from '@test/photo-assertions';
import {
  createJpegClaimingSize,
  createJpegFixture,
  createXmpPacket,
  type JpegFixtureOptions,
} from '@test/photo-fixtures';
import sharp from 'sharp';

import { encodeUtf8 } from './container/bytes';
import { createSegment, replaceAppSegments, SEGMENT_TYPES } from './container/jpeg-segments';
import { EXIF_TAGS, GPS_TAGS, IMAGE_TAGS } from './metadata/exif-tag-ids';
import {
  encodeBytes,
  encodeRationals,
  encodeText,
  type Rational,
  type TiffField,
} from './metadata/tiff-encoder';

const SIZE = { width: 64, height: 48 };
const GPS_STATUS_TAG = 0x09;
const CREATE_DATE_FIELD: TiffField = [
  EXIF_TAGS.dateTimeDigitized,
  encodeText('2022:02:02 02:02:02'),
];
const XMP_DATE = { 'xmp:CreateDate': '2023-03-03T03:03:03-07:00' };

async function inspectFixture(options: JpegFixtureOptions) {
  return readPhotoMetadata(await createJpegFixture({ size: SIZE, ...options }));
}

/** `angle` is written for both axes, and lists rationals such as `33/1 30/1 0/0`. */
function createGpsFields(
  angle: string,
  latitudeRef: string | null,
  longitudeRef: string | null,
): TiffField[] {
  const rationals = angle.split(' ').map((term) => term.split('/').map(Number) as Rational);
  return [
    [GPS_TAGS.latitudeRef, encodeText(latitudeRef)],
    [GPS_TAGS.latitude, encodeRationals(...rationals)],
    [GPS_TAGS.longitudeRef, encodeText(longitudeRef)],
    [GPS_TAGS.longitude, encodeRationals(...rationals)],
  ];
}

describe.each(['jpeg', 'png', 'webp', 'avif'] as const)('a %s file', (format) => {
  it('gives its EXIF date, position and upright size', async () => {
    const jpeg = await createJpegFixture({
      size: SIZE,
      exifOrientation: 6,
      dateTimeOriginal: '2026:01:08 16:42:07',
      utcOffset: '+05:45',
      position: { lat: -33.5, lon: -70.25 },
    });

    const info = await readPhotoMetadata(await sharp(jpeg).keepExif().toFormat(format).toBuffer());

    expect(info).toMatchObject({
      format,
      size: { width: 48, height: 64 },
      takenAt: { local: '2026-01-08T16:42:07', utcOffsetMinutes: 345 },
      position: { lat: -33.5, lon: -70.25 },
    });
  });

  it('gives its XMP date', async () => {
    const image = sharp(await createJpegFixture({ size: SIZE })).withXmp(createXmpPacket(XMP_DATE));

    const info = await readPhotoMetadata(await image.toFormat(format).toBuffer());

    expect(info).toMatchObject({
      takenAt: { local: '2023-03-03T03:03:03', utcOffsetMinutes: -420 },
      takenAtSource: 'xmp',
    });
  });
});

describe('date', () => {
  it('prefers DateTimeOriginal', async () => {
    const info = await inspectFixture({
      dateTimeOriginal: '2021:01:01 01:01:01',
      fields: { exif: [CREATE_DATE_FIELD] },
      xmp: XMP_DATE,
    });

    expect(info).toMatchObject({
      takenAt: { local: '2021-01-01T01:01:01' },
      takenAtSource: 'exifOriginal',
    });
  });

  it.each(['    :  :     :  :  ', '0000:00:00 00:00:00'])(
    'uses CreateDate when DateTimeOriginal is %j',
    async (dateTimeOriginal) => {
      const info = await inspectFixture({
        dateTimeOriginal,
        fields: { exif: [CREATE_DATE_FIELD] },
        xmp: XMP_DATE,
      });

      expect(info).toMatchObject({
        takenAt: { local: '2022-02-02T02:02:02' },
        takenAtSource: 'exifCreateDate',
      });
    },
  );

  it('skips an XMP date without a time for one that has it', async () => {
    const info = await inspectFixture({
      xmp: { 'photoshop:DateCreated': '2023-03-03', ...XMP_DATE },
    });

    expect(info.takenAt?.local).toBe('2023-03-03T03:03:03');
  });

  it('never uses a modification date', async () => {
    const info = await inspectFixture({
      fields: { image: [[IMAGE_TAGS.dateTime, encodeText('2024:04:04 04:04:04')]] },
      xmp: { 'xmp:ModifyDate': '2024-04-04T04:04:04' },
    });

    expect(info).toMatchObject({ takenAt: null, takenAtSource: null });
  });

  it('treats a blank offset as unknown', async () => {
    const info = await inspectFixture({
      dateTimeOriginal: '2021:01:01 01:01:01',
      utcOffset: '   :  ',
    });

    expect(info.takenAt?.utcOffsetMinutes).toBeNull();
  });
});

describe('position', () => {
  it.each([
    ['degrees, minutes and seconds', createGpsFields('33/1 29/1 6000/100', 'S', 'W')],
    ['decimal minutes with 0/0 seconds', createGpsFields('33/1 3000/100 0/0', 'S', 'W')],
    ['a single rational', createGpsFields('335/10', 'S', 'W')],
    ['hemispheres as words', createGpsFields('33/1 30/1 0/1', 'south', 'West')],
  ])('is read from EXIF with %s', async (_, gps) => {
    const { position } = await inspectFixture({ fields: { gps } });

    expect([position?.lat, position?.lon]).toEqual([
      expect.closeTo(-33.5, 7),
      expect.closeTo(-33.5, 7),
    ]);
  });

  it.each([
    ['33,30.0S', '0,15.0W'],
    ['33,30,0S', '0,15,0W'],
    ['-33.5', '-0.25'],
    ['\u221233.5', '\u22120.25'],
    ['S 33.5', 'W 0.25'],
    ['33.5 South', '0.25 West'],
    ['33° 30′ 0″ S', '0° 15′ 0″ W'],
    ['33/1 30/1 0/1 S', '0/1 15/1 0/0 W'],
  ])('is read from XMP as %s and %s', async (lat, lon) => {
    const info = await inspectFixture({
      xmp: { 'exif:GPSLatitude': lat, 'exif:GPSLongitude': lon },
    });

    expect(info.position).toMatchObject({ lat: -33.5, lon: -0.25 });
  });

  it('is north and east for unsigned decimal degrees in XMP', async () => {
    const xmp = { 'exif:GPSLatitude': '33.5', 'exif:GPSLongitude': '+0.25' };

    expect((await inspectFixture({ xmp })).position).toMatchObject({ lat: 33.5, lon: 0.25 });
  });

  it.each([
    ['minutes but no hemispheres', '33,26.934', '70,40.158'],
    ['a decimal comma in the minutes', '48,51,4980N', '2,17,6700E'],
    ["another language's hemisphere", '33.4489 S', '70.6693 O'],
  ])('is null when XMP has %s', async (_, lat, lon) => {
    const xmp = { 'exif:GPSLatitude': lat, 'exif:GPSLongitude': lon };

    expect((await inspectFixture({ xmp })).position).toBeNull();
  });

  it.each<[string, TiffField]>([
    ['the receiver had lost its fix', [GPS_STATUS_TAG, encodeText('V')]],
    ['it uses the Tokyo datum', [GPS_TAGS.mapDatum, encodeText('TOKYO')]],
  ])('is null when %s', async (_, field) => {
    const info = await inspectFixture({ position: { lat: 2, lon: 2 }, fields: { gps: [field] } });

    expect(info.position).toBeNull();
  });

  it('prefers EXIF to XMP', async () => {
    const xmp = { 'exif:GPSLatitude': '1,0N', 'exif:GPSLongitude': '1,0E' };

    const info = await inspectFixture({ position: { lat: 2, lon: 2 }, xmp });

    expect(info.position).toMatchObject({ lat: 2, lon: 2 });
  });

  it.each<[string, TiffField[]]>([
    ['absent', []],
    ['an empty block', [[GPS_TAGS.versionId, encodeBytes(2, 3, 0, 0)]]],
    ['zeroed', createGpsFields('0/1 0/1 0/1', 'N', 'E')],
    ['0/0 rationals', createGpsFields('0/0 0/0 0/0', 'N', 'E')],
    ["overwritten with NULs by Android's picker", createGpsFields('0/0 0/0 0/0', '\0', '\0')],
    ['without hemispheres', createGpsFields('33/1 30/1 0/1', null, null)],
    ['with exchanged hemispheres', createGpsFields('33/1 30/1 0/1', 'W', 'N')],
    ['with over 60 seconds', createGpsFields('33/1 26/1 56040/1', 'S', 'W')],
    ['out of range', createGpsFields('200/1 0/1 0/1', 'N', 'E')],
    ['divided by zero', createGpsFields('33/1 30/0 0/1', 'N', 'E')],
  ])('is null when GPS is %s', async (_, gps) => {
    expect((await inspectFixture({ fields: { gps } })).position).toBeNull();
  });

  it('drops a placeholder altitude', async () => {
    const gps: TiffField[] = [[GPS_TAGS.altitude, encodeRationals([0xffffffff, 1])]];

    const info = await inspectFixture({ position: { lat: 2, lon: 2 }, fields: { gps } });

    expect(info.position?.altitudeM).toBeNull();
  });
});

describe('invalid metadata', () => {
  it.each([0, 9])('reads Orientation %i as upright', async (exifOrientation) => {
    expect((await inspectFixture({ exifOrientation })).size).toEqual(SIZE);
  });

  it('trims padding and garbage from camera text', async () => {
    const image: TiffField[] = [[IMAGE_TAGS.model, encodeText('FinePix  \0\0x7')]];

    expect((await inspectFixture({ fields: { image } })).camera.model).toBe('FinePix');
  });

  it('keeps the EXIF date when the XMP is malformed', async () => {
    const info = await inspectFixture({
      dateTimeOriginal: '2021:01:01 01:01:01',
      xmp: { 'xmp:Label': '"><' },
    });

    expect(info.takenAt?.local).toBe('2021-01-01T01:01:01');
  });

  it('reads XMP that ends with a NUL', async () => {
    const segment = createSegment(SEGMENT_TYPES.xmp, encodeUtf8(`${createXmpPacket(XMP_DATE)}\0`));

    const info = await readPhotoMetadata(
      replaceAppSegments(await createJpegFixture({ size: SIZE }), [segment]),
    );

    expect(info.takenAt?.local).toBe('2023-03-03T03:03:03');
  });

  it('accepts a photo whose EXIF is unreadable', async () => {
    const segment = createSegment(SEGMENT_TYPES.exif, new Uint8Array(40).fill(0xee));

    const info = await readPhotoMetadata(
      replaceAppSegments(await createJpegFixture({ size: SIZE }), [segment]),
    );

    expect(info).toMatchObject({ size: SIZE, takenAt: null, position: null, stampRecord: null });
  });
});

describe('pixel limit', () => {
  it('accepts exactly 110 megapixels', async () => {
    const size = { width: 11_000, height: 10_000 };

    expect((await readPhotoMetadata(await createJpegClaimingSize(size))).size).toEqual(size);
  });

  it('rejects one more row', async () => {
    const jpeg = await createJpegClaimingSize({ width: 11_000, height: 10_001 });

    await expect(readPhotoMetadata(jpeg)).rejects.toMatchObject({ code: 'photoTooManyPixels' });
  });
});
