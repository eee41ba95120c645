import { File, Paths } from 'expo-file-system';

import { setFreeDiskSpace } from '@test/set-free-disk-space';

import { fileStorage } from './file-storage';

// expo-file-system runs on the in-memory mock that the package ships.
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const BYTES = new Uint8Array([1, 2, 3]);
const SOURCE_URI = fileStorage.getUri('sources', 'a.jpg');
const OUTPUT_URI = fileStorage.getUri('outputs', 'a.jpg');

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

it.each([
  ['sources', 'file:///mock/document/sources/a.jpg'],
  ['outputs', 'file:///mock/document/outputs/a.jpg'],
  ['temporary', 'file:///mock/cache/temporary/a.jpg'],
  ['camera', 'file:///mock/cache/Camera/a.jpg'],
] as const)('resolves the %s directory', (directory, expected) => {
  expect(fileStorage.getUri(directory, 'a.jpg')).toBe(expected);
});

it('escapes every character of a file name that a URI cannot hold', () => {
  const fileName = '現場 [B] 100% {1}|^.pdf';
  expect(fileStorage.getUri('temporary', fileName)).toBe(
    `file:///mock/cache/temporary/${encodeURIComponent(fileName)}`,
  );
});

it('reads back the written bytes', async () => {
  await fileStorage.writeBytes(OUTPUT_URI, BYTES);
  expect(await fileStorage.readBytes(OUTPUT_URI)).toEqual(BYTES);
});

it('reads a file as base64', async () => {
  await fileStorage.writeBytes(OUTPUT_URI, BYTES);
  expect(await fileStorage.readBase64(OUTPUT_URI)).toBe('AQID');
});

it('lists no files for a directory that does not exist', () => {
  expect(fileStorage.listFileNames('camera')).toEqual([]);
});

it('has no byte count for a missing file', () => {
  expect(fileStorage.getByteCount(OUTPUT_URI)).toBeNull();
});

it('rejects a read of a missing file', async () => {
  await expect(fileStorage.readBytes(OUTPUT_URI)).rejects.toMatchObject({ code: 'fileMissing' });
});

it('leaves no file after a short write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    this.create();
  });
  await expect(fileStorage.writeBytes(OUTPUT_URI, BYTES)).rejects.toThrow('writeFile failed');
  expect(fileStorage.listFileNames('outputs')).toEqual([]);
  expect(fileStorage.listFileNames('temporary')).toEqual([]);
});

it.each([
  [1_000_000, 'storageFull'],
  [5_000_000_000, 'fileAccessFailed'],
  [null, 'fileAccessFailed'],
])('classifies a failed write with %p free bytes as %s', async (freeByteCount, code) => {
  setFreeDiskSpace(freeByteCount);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('I/O error');
  });
  await expect(fileStorage.writeBytes(OUTPUT_URI, BYTES)).rejects.toMatchObject({ code });
});

describe.each([
  ['moveFile', []],
  ['copyFile', ['a.jpg']],
] as const)('%s', (method, expectedSourceNames) => {
  it('replaces the destination', async () => {
    await fileStorage.writeBytes(SOURCE_URI, BYTES);
    await fileStorage.writeBytes(OUTPUT_URI, new Uint8Array([9]));
    await fileStorage[method](SOURCE_URI, OUTPUT_URI);
    expect(await fileStorage.readBytes(OUTPUT_URI)).toEqual(BYTES);
    expect(fileStorage.listFileNames('sources')).toEqual(expectedSourceNames);
  });

  it('keeps the destination when the source is missing', async () => {
    await fileStorage.writeBytes(OUTPUT_URI, BYTES);
    await expect(fileStorage[method](SOURCE_URI, OUTPUT_URI)).rejects.toMatchObject({
      code: 'fileMissing',
    });
    expect(fileStorage.getByteCount(OUTPUT_URI)).toBe(BYTES.length);
  });
});
