import {
  decodePhoto,
  getCornerColors,
  getStampCorner,
  readPhotoMetadata,
} from '@test/photo-assertions';
import { CORNER_COLORS, createJpegClaimingSize, createJpegFixture } from '@test/photo-fixtures';
import { createDetailsFixture, createPipelineFixture, stampFixture } from '@test/stamp-fixtures';
import sharp from 'sharp';

import { splitJpeg } from './container/jpeg-segments';
import { stampPhoto } from './stamp-photo';

const QUANTIZATION_TABLE_MARKER = 0xdb;

/** Returns the luminance table, which the JPEG quality determines. */
function readQuantizationTable(jpeg: Uint8Array) {
  const segment = splitJpeg(jpeg).segments.find(
    ({ marker }) => marker === QUANTIZATION_TABLE_MARKER,
  );
  if (segment === undefined) throw new Error('JPEG has no quantization table');
  return [...segment.payload];
}

/** sharp encodes large images several times faster than CanvasKit. */
function createLargeJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
}

describe.each([1, 2, 3, 4, 5, 6, 7, 8])('a source with Orientation %i', (exifOrientation) => {
  let jpeg: Uint8Array;

  beforeAll(async () => {
    jpeg = await stampFixture(await createJpegFixture({ exifOrientation }));
  });

  it('gives upright pixels', async () => {
    expect(getCornerColors(await decodePhoto(jpeg))).toEqual(CORNER_COLORS);
  });

  it('has its stamp at the bottom right', async () => {
    expect(getStampCorner(await decodePhoto(jpeg))).toBe('br');
  });

  it('is tagged with Orientation 1 and the upright size', async () => {
    const [width, height] = exifOrientation >= 5 ? [480, 640] : [640, 480];

    expect((await readPhotoMetadata(jpeg)).exif).toMatchObject({
      Orientation: { value: 1 },
      PixelXDimension: { value: width },
      PixelYDimension: { value: height },
    });
  });
});

describe.each([
  ['high', { width: 4032, height: 3024 }],
  ['standard', { width: 3024, height: 2268 }],
  ['light', { width: 2048, height: 1536 }],
] as const)('a 12 MP photo at %s quality', (quality, expectedSize) => {
  let jpeg: Uint8Array;

  beforeAll(async () => {
    jpeg = await stampFixture(await createLargeJpeg(4032, 3024), { quality });
  });

  it(`has a long edge of ${expectedSize.width} px`, async () => {
    expect((await readPhotoMetadata(jpeg)).size).toEqual(expectedSize);
  });

  it('keeps the date and the position', async () => {
    expect(await readPhotoMetadata(jpeg)).toMatchObject({
      takenAt: createDetailsFixture().takenAt,
      position: {
        lat: expect.closeTo(45.53012, 7) as number,
        lon: expect.closeTo(-122.68145, 7) as number,
      },
    });
  });
});

it.each([
  ['high', 95],
  ['standard', 90],
  ['light', 85],
] as const)('encodes %s with JPEG quality %i', async (quality, jpegQuality) => {
  const source = await createJpegFixture({ size: { width: 16, height: 16 } });
  const expectedJpeg = await sharp(source).jpeg({ quality: jpegQuality }).toBuffer();

  const jpeg = await stampFixture(source, { quality });

  expect(readQuantizationTable(jpeg)).toEqual(readQuantizationTable(expectedJpeg));
});

describe('landscapeRotationDegrees', () => {
  it.each([
    { taggedOrientation: 6, degrees: 270, exifOrientation: 1, size: { width: 640, height: 480 } },
    { taggedOrientation: 8, degrees: 90, exifOrientation: 1, size: { width: 640, height: 480 } },
    { taggedOrientation: 1, degrees: 270, exifOrientation: 8, size: { width: 480, height: 640 } },
    { taggedOrientation: 2, degrees: 90, exifOrientation: 7, size: { width: 480, height: 640 } },
  ] as const)(
    'rotates a portrait source with Orientation $taggedOrientation by $degrees',
    async ({ degrees, ...options }) => {
      const source = await createJpegFixture(options);

      const jpeg = await stampFixture(source, { landscapeRotationDegrees: degrees });

      expect(getCornerColors(await decodePhoto(jpeg))).toEqual(CORNER_COLORS);
    },
  );

  it('leaves a landscape source unrotated', async () => {
    const jpeg = await stampFixture(await createJpegFixture(), { landscapeRotationDegrees: 90 });

    expect(getCornerColors(await decodePhoto(jpeg))).toEqual(CORNER_COLORS);
  });
});

describe('size', () => {
  it.each([
    { width: 640, height: 480 },
    { width: 1, height: 1 },
  ])('never enlarges $width×$height', async (size) => {
    const jpeg = await stampFixture(await createJpegFixture({ size }), { quality: 'light' });

    expect((await readPhotoMetadata(jpeg)).size).toEqual(size);
  });

  it('rotates and reduces in the same pass', async () => {
    const source = await createJpegFixture({
      size: { width: 2400, height: 600 },
      exifOrientation: 6,
    });

    const photo = await decodePhoto(await stampFixture(source, { quality: 'light' }));

    expect(photo.size).toEqual({ width: 512, height: 2048 });
    expect(getCornerColors(photo)).toEqual(CORNER_COLORS);
  });

  it('saves 9248×6936 at full size', async () => {
    const jpeg = await stampFixture(await createLargeJpeg(9248, 6936));

    expect((await readPhotoMetadata(jpeg)).size).toEqual({ width: 9248, height: 6936 });
  });

  it('refuses 16320×12240 before decoding', async () => {
    const source = await createJpegClaimingSize({ width: 16320, height: 12240 });

    await expect(stampFixture(source)).rejects.toMatchObject({ code: 'photoTooManyPixels' });
  });
});

describe('failures', () => {
  it('rejects a JPEG that is cut at 50%', async () => {
    const source = await createJpegFixture();

    await expect(stampFixture(source.slice(0, source.length / 2))).rejects.toMatchObject({
      code: 'photoDamaged',
    });
  });

  it('reports a well-formed file that the decoder refuses as damaged', async () => {
    const source = await sharp(await createJpegFixture())
      .png()
      .toBuffer();
    const pixelDataOffset = source.indexOf('IDAT') + 4;
    source.fill(0xff, pixelDataOffset + 200, pixelDataOffset + 400);

    await expect(stampFixture(source)).rejects.toMatchObject({ code: 'photoDamaged' });
  });

  it('reports an exception on the worklet runtime as renderFailed', async () => {
    const { services, sourceUri } = await createPipelineFixture(await createJpegFixture());
    services.photoRenderer = { executeRender: () => Promise.reject(new Error('Out of memory')) };

    await expect(stampPhoto(services, sourceUri, createDetailsFixture())).rejects.toMatchObject({
      code: 'renderFailed',
    });
  });
});

it('leaves the source file unchanged', async () => {
  const source = await createJpegFixture({ exifOrientation: 6 });
  const { services, sourceUri } = await createPipelineFixture(source);

  await stampPhoto(services, sourceUri, createDetailsFixture());

  expect(await services.files.readBytes(sourceUri)).toEqual(source);
});
