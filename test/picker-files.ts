import type { ExportedFile } from '@dev/exported-file';

import { createJpegFixture, type JpegFixtureOptions } from './photo-fixtures';

/** A small JPEG for the picker fake, dated 2026/09/14 18:05:31 unless `options` differs. */
export async function createPickerFile(
  options: JpegFixtureOptions = {},
  fileName = 'photo.jpg',
): Promise<ExportedFile> {
  const defaults = { size: { width: 160, height: 120 }, dateTimeOriginal: '2026:09:14 18:05:31' };
  return { fileName, bytes: await createJpegFixture({ ...defaults, ...options }) };
}

/** Returns photos from consecutive years, starting in 1901. */
export function createPickerFiles(fileCount: number) {
  const size = { width: 32, height: 24 };
  return Promise.all(
    Array.from({ length: fileCount }, (_, index) =>
      createPickerFile(
        { size, dateTimeOriginal: `${1901 + index}:09:14 18:05:31` },
        `image:${index}`,
      ),
    ),
  );
}

export function createUndatedFile() {
  return createPickerFile({ dateTimeOriginal: undefined });
}

export async function createTruncatedFile(): Promise<ExportedFile> {
  const bytes = await createJpegFixture();
  return { fileName: 'truncated.jpg', bytes: bytes.slice(0, Math.floor(bytes.length / 2)) };
}
