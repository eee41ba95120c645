import fc from 'fast-check';
import sharp from 'sharp';

import { AppError } from '@/core/app-error';

import { concatBytes, encodeUtf8 } from './bytes';
import { createProfileSegments, joinProfileSegments } from './jpeg-profile';
import { splitJpeg } from './jpeg-segments';
import { parseContainer, readContainer } from './read-container';

const FORMATS = ['jpeg', 'png', 'webp', 'avif'] as const;
const SIZE = { width: 96, height: 64 };

function createImage() {
  const pixels = Uint8Array.from(
    { length: SIZE.width * SIZE.height * 3 },
    (_, index) => index ** 2 % 251,
  );
  return sharp(pixels, { raw: { ...SIZE, channels: 3 } });
}

function readBytes(bytes: Uint8Array, byteCount: number | null = bytes.length) {
  const files = {
    getByteCount: () => byteCount,
    readBytes: () => Promise.resolve(new Uint8Array(bytes)),
  };
  return readContainer(files, 'photo.jpeg');
}

function returnsOrThrowsAppError(operation: () => unknown) {
  try {
    operation();
    return true;
  } catch (error) {
    return error instanceof AppError;
  }
}

/** Overwrites bytes among the headers, and cuts the file anywhere. */
function createMutations(original: Uint8Array) {
  const edits = fc.array(fc.tuple(fc.nat(600), fc.constantFrom(0, 1, 0x7f, 0xda, 0xe1, 0xff)));
  return fc
    .tuple(edits, fc.option(fc.nat(original.length), { freq: 2 }))
    .map(([changes, length]) => {
      const bytes = new Uint8Array(original);
      for (const [offset, value] of changes) bytes[offset] = value;
      return bytes.subarray(0, length ?? bytes.length);
    });
}

describe.each(FORMATS)('a %s file', (format) => {
  let bytes: Buffer;

  beforeAll(async () => {
    bytes = await createImage().withIccProfile('p3').toFormat(format, { effort: 1 }).toBuffer();
  });

  it('is recognized by its bytes, whatever its name', async () => {
    expect(await readBytes(bytes)).toMatchObject({ format, storedSize: SIZE });
  });

  it('may be followed by a trailer', async () => {
    expect((await readBytes(concatBytes([bytes, encodeUtf8('SEFH trailer SEFT')]))).format).toBe(
      format,
    );
  });

  it.each([0.02, 0.5, 0.99])('is damaged when cut at %f of its length', async (fraction) => {
    await expect(readBytes(bytes.subarray(0, bytes.length * fraction))).rejects.toMatchObject({
      code: 'photoDamaged',
    });
  });

  it('is parsed or rejected with an AppError after any mutation', () => {
    const property = fc.property(createMutations(bytes), (mutated) =>
      returnsOrThrowsAppError(() => parseContainer(mutated)),
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('readContainer', () => {
  it('rejects a missing file', async () => {
    await expect(readBytes(new Uint8Array(), null)).rejects.toMatchObject({ code: 'fileMissing' });
  });

  it('rejects a file over 100 MB without reading it', async () => {
    const files = {
      getByteCount: () => 100_000_001,
      readBytes: () => Promise.reject(new Error('Unexpected read')),
    };

    await expect(readContainer(files, 'photo')).rejects.toMatchObject({
      code: 'photoFileTooLarge',
    });
  });

  it('rejects an empty file as damaged', async () => {
    await expect(readBytes(new Uint8Array())).rejects.toMatchObject({ code: 'photoDamaged' });
  });

  it.each([
    ['PDF', '%PDF-1.7'],
    ['GIF', 'GIF89a'],
    ['video', '\0\0\0\x14ftypisom\0\0\0\0mp41'],
  ])('rejects a %s as unsupported', async (_, content) => {
    await expect(readBytes(encodeUtf8(content))).rejects.toMatchObject({
      code: 'photoUnsupported',
    });
  });

  it('rejects a truncated progressive JPEG, which would decode as a blurred image', async () => {
    const jpeg = await createImage().jpeg({ progressive: true }).toBuffer();

    await expect(readBytes(jpeg.subarray(0, jpeg.length * 0.8))).rejects.toMatchObject({
      code: 'photoDamaged',
    });
  });

  it("does not take an embedded thumbnail's end for the end of a truncated JPEG", async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const thumbnailSegment = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
    const truncated = concatBytes([jpeg.subarray(0, 2), thumbnailSegment, jpeg.subarray(2, -100)]);

    await expect(readBytes(truncated)).rejects.toMatchObject({ code: 'photoDamaged' });
  });

  it('rejects a lossless JPEG as unsupported', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    jpeg.set([0xff, 0xc3], jpeg.indexOf(Uint8Array.of(0xff, 0xc0)));

    await expect(readBytes(jpeg)).rejects.toMatchObject({ code: 'photoUnsupported' });
  });
});

describe('JPEG segments', () => {
  it('skips stray bytes and padding between segments', async () => {
    const jpeg = new Uint8Array(await createImage().jpeg().toBuffer());
    const padded = concatBytes([
      jpeg.subarray(0, 2),
      [0, 0x20, 0xff, 0, 0xff, 0xff],
      jpeg.subarray(2),
    ]);

    expect(splitJpeg(padded)).toEqual(splitJpeg(jpeg));
  });

  it('splits or throws an AppError after any mutation', async () => {
    const mutations = createMutations(await createImage().withMetadata().jpeg().toBuffer());
    const property = fc.property(mutations, (bytes) =>
      returnsOrThrowsAppError(() => splitJpeg(bytes)),
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('restores a profile from several segments in any order', () => {
    const profile = Uint8Array.from({ length: 140_000 }, (_, index) => index % 251);

    const restored = joinProfileSegments(createProfileSegments(profile).reverse());

    expect(Buffer.compare(restored, profile)).toBe(0);
  });
});
