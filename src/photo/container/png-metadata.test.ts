import { deflateSync } from 'node:zlib';

import { readPhotoMetadata } from '@test/photo-assertions';
import { createJpegFixture, createXmpPacket } from '@test/photo-fixtures';
import sharp from 'sharp';

import { concatBytes, encodeUint32, encodeUtf8 } from './bytes';

const LOCAL_DATE_TIME = '2026-01-08T16:42:07';
const XMP = encodeUtf8(createXmpPacket({ 'xmp:CreateDate': LOCAL_DATE_TIME }));
const END_CHUNK_BYTE_COUNT = 12;

async function readDateWithChunk(type: string, header: string, content: Uint8Array) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } })
    .png()
    .toBuffer();
  const payload = concatBytes([encodeUtf8(header), content]);
  const chunk = concatBytes([
    encodeUint32(payload.length),
    encodeUtf8(type),
    payload,
    [0, 0, 0, 0],
  ]);
  const file = concatBytes([
    png.subarray(0, -END_CHUNK_BYTE_COUNT),
    chunk,
    png.subarray(-END_CHUNK_BYTE_COUNT),
  ]);
  return (await readPhotoMetadata(file)).takenAt?.local;
}

function encodeRawProfile(name: string, content: Uint8Array) {
  const hexLines = Buffer.from(content).toString('hex').replace(/.{72}/g, '$&\n');
  return deflateSync(`\n${name}\n    ${content.length}\n${hexLines}\n`);
}

describe('PNG text chunks', () => {
  it.each([
    ['iTXt', 'XML:com.adobe.xmp\0\0\0\0\0', XMP],
    ['iTXt', 'XML:com.adobe.xmp\0\x01\0en\0\0', deflateSync(XMP)],
    ['tEXt', 'XML:com.adobe.xmp\0', XMP],
    ['zTXt', 'XML:com.adobe.xmp\0\0', deflateSync(XMP)],
    ['zTXt', 'Raw profile type xmp\0\0', encodeRawProfile('xmp', XMP)],
  ])('give the XMP in %s after %j', async (type, header, content) => {
    expect(await readDateWithChunk(type, header, content)).toBe(LOCAL_DATE_TIME);
  });

  it.each(['exif', 'APP1'])('give the EXIF in a raw profile of type %s', async (name) => {
    const jpeg = await createJpegFixture({ dateTimeOriginal: '2026:01:08 16:42:07' });
    const { exif = new Uint8Array() } = await sharp(jpeg).metadata();

    const date = await readDateWithChunk(
      'zTXt',
      `Raw profile type ${name}\0\0`,
      encodeRawProfile(name, exif),
    );

    expect(date).toBe(LOCAL_DATE_TIME);
  });

  it.each([0, 9])('are inflated across several steps at compression level %i', async (level) => {
    const label = Array.from({ length: 5000 }, (_, index) => index ** 2).join();
    const xmp = createXmpPacket({ 'xmp:Label': label, 'xmp:CreateDate': LOCAL_DATE_TIME });

    expect(
      await readDateWithChunk('zTXt', 'XML:com.adobe.xmp\0\0', deflateSync(xmp, { level })),
    ).toBe(LOCAL_DATE_TIME);
  });

  it.each([
    ['is invalid', XMP],
    ['inflates to 20 MB', deflateSync(concatBytes([XMP, Buffer.alloc(20_000_000, ' ')]))],
  ])('are ignored when the compressed data %s', async (_, content) => {
    expect(await readDateWithChunk('zTXt', 'XML:com.adobe.xmp\0\0', content)).toBeUndefined();
  });
});
