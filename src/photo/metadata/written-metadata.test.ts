import { readPhotoMetadata } from '@test/photo-assertions';
import { createJpegFixture } from '@test/photo-fixtures';
import { createLocationResult, stampFixture } from '@test/stamp-fixtures';
import ExifReader from 'exifreader';
import fc from 'fast-check';

import { createPhotoTime } from '@/core/photo-time';
import { normalizeOptionalLine } from '@/core/user-text';

import { EXIF_TAGS, IMAGE_TAGS } from './exif-tag-ids';
import { getTagNumbers, getTagText } from './photo-tags';
import { encodeRationals, encodeShort, encodeText } from './tiff-encoder';

const SIZE = { width: 16, height: 16 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const BODY_SERIAL_NUMBER_TAG = 0xa431;

let source: Uint8Array;

beforeAll(async () => {
  source = await createJpegFixture({ size: SIZE });
});

afterEach(() => jest.restoreAllMocks());

async function stampAndRead(overrides: Parameters<typeof stampFixture>[1], sourceBytes = source) {
  return readPhotoMetadata(await stampFixture(sourceBytes, overrides));
}

describe('time', () => {
  it.each([
    ['2026-11-01T05:30:00Z', -240, '-04:00'],
    ['2026-11-01T06:30:00Z', -300, '-05:00'],
  ])(
    "tells New York's repeated hour apart at %s",
    async (instant, offsetMinutes, expectedOffset) => {
      const { exif } = await stampAndRead({
        takenAt: createPhotoTime(Date.parse(instant), offsetMinutes),
      });

      expect(getTagText(exif, 'DateTimeOriginal')).toBe('2026:11:01 01:30:00');
      expect(getTagText(exif, 'OffsetTimeOriginal')).toBe(expectedOffset);
    },
  );

  it("keeps an import's time that daylight saving skips in New York", async () => {
    const original = await createJpegFixture({
      size: SIZE,
      dateTimeOriginal: '2026:03:08 02:30:00',
    });
    const { takenAt } = await readPhotoMetadata(original);

    const info = await stampAndRead({ takenAt: takenAt ?? undefined }, original);

    expect(info).toMatchObject({
      takenAt: { local: '2026-03-08T02:30:00', utcOffsetMinutes: null },
      stampRecord: { dateTime: '2026/03/08 02:30:00' },
    });
  });

  it("never consults the phone's locale or time zone", async () => {
    const spies = [
      jest.spyOn(Intl, 'DateTimeFormat'),
      jest.spyOn(Intl, 'NumberFormat'),
      jest.spyOn(Number.prototype, 'toLocaleString'),
      jest.spyOn(Date.prototype, 'toLocaleString'),
      jest.spyOn(Date.prototype, 'toLocaleDateString'),
      jest.spyOn(Date.prototype, 'toLocaleTimeString'),
      jest.spyOn(Date.prototype, 'getHours'),
    ];

    await stampAndRead({ stampOptions: { format: 'dateAddressGps', use24h: false } });

    expect(spies.filter((spy) => spy.mock.calls.length > 0)).toEqual([]);
  });

  it('round-trips any date and offset', async () => {
    const times = fc.record({
      epochMs: fc.integer({ min: Date.UTC(1971, 0), max: Date.UTC(2199, 0) }),
      utcOffsetMinutes: fc.option(fc.integer({ min: -12 * 60, max: 14 * 60 })),
    });
    const property = fc.asyncProperty(times, async ({ epochMs, utcOffsetMinutes }) => {
      const takenAt = { ...createPhotoTime(epochMs, 0), utcOffsetMinutes };

      expect((await stampAndRead({ takenAt })).takenAt).toEqual(takenAt);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('position', () => {
  it.each([
    [-33.4489, -70.6693, 'S', 'W'],
    [51.5, -0.1276, 'N', 'W'],
    [0, -0.000001, 'N', 'W'],
    [-0.3713, 36.05642, 'S', 'E'],
  ])('writes (%f, %f) with the references %s and %s', async (lat, lon, ...expected) => {
    const { exif } = await stampAndRead({ location: createLocationResult({ lat, lon }) });

    expect([getTagText(exif, 'GPSLatitudeRef'), getTagText(exif, 'GPSLongitudeRef')]).toEqual(
      expected,
    );
  });

  it('carries seconds that round to 60 into the degrees', async () => {
    const { exif } = await stampAndRead({
      location: createLocationResult({ lat: 35.999999999, lon: 1 }),
    });

    expect(getTagNumbers(exif, 'GPSLatitude')).toEqual([36, 1, 0, 1, 0, expect.any(Number)]);
  });

  it("writes the fix's altitude below sea level, accuracy and time", async () => {
    const position = {
      lat: 31.5,
      lon: 35.5,
      altitudeM: -430.25,
      accuracyM: 4.5,
      measuredAtMs: Date.parse('2027-01-08T23:59:58Z'),
    };

    const info = await stampAndRead({ location: { status: 'geocodeFailed', position } });

    expect(info.position).toEqual(position);
  });

  it('writes no GPS tag without a position, even if the source has one', async () => {
    const geotagged = await createJpegFixture({ size: SIZE, position: { lat: 1, lon: 2 } });

    const { exif } = await stampAndRead({ location: { status: 'denied' } }, geotagged);

    expect(Object.keys(exif).filter((name) => name.startsWith('GPS'))).toEqual([]);
  });

  it("round-trips any coordinates through exifreader's own conversion", async () => {
    const coordinates = fc.record({
      lat: fc.integer({ min: -90e9, max: 90e9 }).map((nanodegrees) => nanodegrees / 1e9),
      lon: fc.integer({ min: -180e9, max: 180e9 }).map((nanodegrees) => nanodegrees / 1e9),
    });
    const property = fc.asyncProperty(coordinates, async ({ lat, lon }) => {
      const jpeg = await stampFixture(source, { location: createLocationResult({ lat, lon }) });

      const { gps } = ExifReader.load(jpeg, { expanded: true, excludeTags: { xmp: true } });
      expect([gps?.Latitude, gps?.Longitude]).toEqual([
        expect.closeTo(lat, 6),
        expect.closeTo(lon, 6),
      ]);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('source tags', () => {
  it('keeps the camera, lens and exposure', async () => {
    const original = await createJpegFixture({
      size: SIZE,
      fields: {
        image: [
          [IMAGE_TAGS.make, encodeText('小米')],
          [IMAGE_TAGS.model, encodeText('007')],
        ],
        exif: [
          [EXIF_TAGS.lensMake, encodeText('Leica')],
          [EXIF_TAGS.lensModel, encodeText('23mm f/1.6')],
          [EXIF_TAGS.exposureTime, encodeRationals([1, 250])],
          [EXIF_TAGS.fNumber, encodeRationals([16, 10])],
          [EXIF_TAGS.focalLength, encodeRationals([87, 10])],
          [EXIF_TAGS.iso, encodeShort(50)],
        ],
      },
    });

    expect((await stampAndRead({}, original)).camera).toEqual({
      make: '小米',
      model: '007',
      lensMake: 'Leica',
      lensModel: '23mm f/1.6',
      exposureTimeS: [1, 250],
      fNumber: [16, 10],
      focalLengthMm: [87, 10],
      iso: 50,
    });
  });

  it('drops other tags, such as the serial number', async () => {
    const original = await createJpegFixture({
      size: SIZE,
      fields: { exif: [[BODY_SERIAL_NUMBER_TAG, encodeText('SN-123456')]] },
    });

    expect(Buffer.from(await stampFixture(original)).includes('SN-123456')).toBe(false);
  });
});

describe('stamp record', () => {
  it('holds the visible text, the origin and the edited flag', async () => {
    const { stampRecord } = await stampAndRead({
      origin: 'import',
      isDateEdited: true,
      stampOptions: { format: 'dateAddressGps', siteName: 'Site B', customLine: 'Rebar' },
    });

    expect(stampRecord).toEqual({
      siteName: 'Site B',
      dateTime: '2027/01/08 16:42:07',
      address: '1100 NW 10th Ave, Portland, OR',
      coordinates: '45.53012, -122.68145',
      customLine: 'Rebar',
      origin: 'import',
      isDateEdited: true,
    });
  });

  it('omits what the stamp does not show', async () => {
    const { stampRecord } = await stampAndRead({ stampOptions: { format: 'date' } });

    expect(stampRecord).toMatchObject({ address: null, coordinates: null });
  });

  it.each([
    '007',
    '1e3',
    'True',
    '<b>A&B</b> "1"',
    '&amp; ]]> <!-- <?xpacket end="w"?>',
    '👷‍♀️ 𠮷 현장',
    'Ã©',
  ])('keeps the site name %s literally', async (siteName) => {
    expect((await stampAndRead({ stampOptions: { siteName } })).stampRecord?.siteName).toBe(
      siteName,
    );
  });

  it('round-trips any text as it is printed', async () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: 'binary-ascii' }),
      fc.string({ unit: 'grapheme' }),
    );
    const property = fc.asyncProperty(texts, async (customLine) => {
      const { stampRecord } = await stampAndRead({ stampOptions: { customLine } });

      expect(stampRecord?.customLine).toBe(normalizeOptionalLine(customLine));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
