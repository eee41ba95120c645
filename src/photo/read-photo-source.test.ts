import {
  decodePhoto,
  getCornerColors,
  hasColorAt,
  readPhotoMetadata,
} from '@test/photo-assertions';
import { CORNER_COLORS, createJpegFixture, FIXTURE_BACKGROUND } from '@test/photo-fixtures';
import { createDetailsFixture, createPipelineFixture, stampFixture } from '@test/stamp-fixtures';
import sharp from 'sharp';

import { concatBytes, encodeUtf8 } from './container/bytes';
import { readExifOrientation } from './metadata/camera-tags';
import { readExifTags } from './metadata/photo-tags';
import { stampPhoto } from './stamp-photo';

describe('formats that Skia decodes', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('rotates a %s exactly once', async (format) => {
    const stored = sharp(await createJpegFixture({ exifOrientation: 6 }));
    const source = await stored.keepExif().toFormat(format).toBuffer();

    expect(getCornerColors(await decodePhoto(await stampFixture(source)))).toEqual(CORNER_COLORS);
  });

  it.each([
    ['progressive', (jpeg: Uint8Array) => sharp(jpeg).jpeg({ progressive: true })],
    ['gray', (jpeg: Uint8Array) => sharp(jpeg).toColourspace('b-w').jpeg()],
    ['CMYK', (jpeg: Uint8Array) => sharp(jpeg).withIccProfile('cmyk').jpeg()],
    ['16-bit PNG', (jpeg: Uint8Array) => sharp(jpeg).toColourspace('rgb16').png()],
    ['interlaced PNG', (jpeg: Uint8Array) => sharp(jpeg).png({ progressive: true })],
    ['lossless WebP', (jpeg: Uint8Array) => sharp(jpeg).webp({ lossless: true })],
  ])('keeps the gray level of a %s image', async (_, convertFixture) => {
    const source = await convertFixture(await createJpegFixture()).toBuffer();

    const photo = await decodePhoto(await stampFixture(source));

    expect(hasColorAt(photo, 320, 100, FIXTURE_BACKGROUND)).toBe(true);
  });

  it('accepts a Samsung panorama whose trailer replaces the end-of-image marker', async () => {
    const jpeg = await createJpegFixture();
    const source = concatBytes([jpeg.subarray(0, -2), encodeUtf8('Panorama_Shot_Info SEFH SEFT')]);

    expect(getCornerColors(await decodePhoto(await stampFixture(source)))).toEqual(CORNER_COLORS);
  });

  it('ignores the video that follows a motion photo', async () => {
    const source = concatBytes([await createJpegFixture(), new Uint8Array(50_000).fill(0xd9)]);

    expect(getCornerColors(await decodePhoto(await stampFixture(source)))).toEqual(CORNER_COLORS);
  });

  it.each([
    ['png', {}],
    ['png', { palette: true }],
    ['webp', {}],
    ['webp', { lossless: true }],
  ] as const)('puts the transparency of a %s %j on white', async (format, options) => {
    const source = await sharp(await createJpegFixture({ size: { width: 64, height: 64 } }))
      .extend({ top: 32, background: 'transparent' })
      .toFormat(format, options)
      .toBuffer();

    expect(hasColorAt(await decodePhoto(await stampFixture(source)), 0, 0, '#FFFFFF')).toBe(true);
  });
});

describe.each(['jpeg', 'png', 'webp'] as const)('a Display P3 %s', (format) => {
  let source: Buffer;
  let jpeg: Uint8Array;

  beforeAll(async () => {
    source = await sharp({ create: { width: 64, height: 64, channels: 3, background: '#E52820' } })
      .withIccProfile('p3')
      .toFormat(format)
      .toBuffer();
    jpeg = await stampFixture(source);
  });

  it('keeps its profile', async () => {
    expect((await sharp(jpeg).metadata()).icc).toEqual((await sharp(source).metadata()).icc);
  });

  it('shows the same color in a color-managed viewer', async () => {
    const srgbJpeg = await sharp(jpeg).jpeg().toBuffer();

    expect(hasColorAt(await decodePhoto(srgbJpeg), 0, 0, '#E52820')).toBe(true);
  });
});

describe('formats that only the OS decodes', () => {
  /** AVIF shares its container with HEIC, which sharp cannot encode. */
  async function createHeif(orientation: number) {
    const stored = sharp(await createJpegFixture({ size: { width: 64, height: 48 } }));
    return stored
      .withExif({ IFD0: { Model: 'iPhone 15' } })
      .withMetadata({ orientation })
      .avif({ effort: 0 })
      .toBuffer();
  }

  async function createHeifWithExifOnly(orientation: number) {
    const heif = await createHeif(orientation);
    return Buffer.from(heif.toString('latin1').replace(/irot|imir/g, 'free'), 'latin1');
  }

  const createUprightJpeg = () => createJpegFixture();

  /** `decode` replaces the OS decoder, and receives the EXIF Orientation of its input file. */
  async function stampHeif(
    heif: Uint8Array,
    decode: (exifOrientation: number) => Promise<Uint8Array> = createUprightJpeg,
  ) {
    const { services, sourceUri } = await createPipelineFixture(heif);
    const { files } = services;
    services.imageConverter.convertToJpeg = async (inputUri) => {
      const jpeg = await decode(readExifOrientation(readExifTags(await files.readBytes(inputUri))));
      const uri = files.getUri('temporary', 'converted.jpg');
      await files.writeBytes(uri, jpeg);
      return { uri, size: await sharp(jpeg).metadata() };
    };
    const { bytes } = await stampPhoto(services, sourceUri, createDetailsFixture());
    return { bytes, files };
  }

  describe.each([2, 3, 6])('with Orientation %i', (exifOrientation) => {
    const createStoredJpeg = () => createJpegFixture({ exifOrientation });

    it("are not transformed again after the OS applied the container's transform", async () => {
      const { bytes } = await stampHeif(await createHeif(exifOrientation));

      expect(getCornerColors(await decodePhoto(bytes))).toEqual(CORNER_COLORS);
    });

    it.each([
      ['applies', (value: number) => (value === 1 ? createStoredJpeg() : createUprightJpeg())],
      ['ignores', createStoredJpeg],
    ])('are upright if the OS %s an orientation that only EXIF states', async (_, decode) => {
      const { bytes } = await stampHeif(await createHeifWithExifOnly(exifOrientation), decode);

      expect(getCornerColors(await decodePhoto(bytes))).toEqual(CORNER_COLORS);
    });
  });

  it('take the camera tags from the original', async () => {
    const { bytes } = await stampHeif(await createHeif(6));

    expect((await readPhotoMetadata(bytes)).camera.model).toBe('iPhone 15');
  });

  it('leave no temporary file', async () => {
    const { files } = await stampHeif(await createHeifWithExifOnly(6));

    expect(files.listFileNames('temporary')).toEqual([]);
  });

  it('are unsupported where the OS has no decoder', async () => {
    await expect(stampFixture(await createHeif(6))).rejects.toMatchObject({
      code: 'photoUnsupported',
    });
  });
});
