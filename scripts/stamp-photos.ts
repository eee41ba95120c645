import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AppErrorCode } from '@/core/app-error';
import { isUndated, type BatchSettings } from '@/features/retro-stamp/batch-photo';
import type { BatchState } from '@/features/retro-stamp/batch-state';
import { createGazetteer } from '@/location/gazetteer/gazetteer';
import { inspectPhoto, type PhotoInfo } from '@/photo/inspect-photo';
import { formatUtcOffset } from '@/photo/metadata/utc-offset';
import { DEFAULT_STAMP_STYLE } from '@/stamp/stamp-options';
import type { ExportedFile } from '@dev/exported-file';
import { createNodeStampBatch } from '@dev/node/create-node-stamp-batch';

const USAGE = 'Usage: npm run -s stamp:photos -- <input_directory> <output_directory>';
const NON_IMAGE_FILE_NAME = /^\.|\.(json|jsonl|md|txt|csv|xmp)$/i;
const UNDATED_DATE_TIME = '2000-01-01T00:00:00';
const SETTINGS: BatchSettings = {
  stampOptions: {
    ...DEFAULT_STAMP_STYLE,
    format: 'dateAddressGps',
    use24h: true,
    language: 'en',
    hasWatermark: false,
  },
  quality: 'high',
};

interface PhotoResult {
  fileName: string;
  takenAtLocal: string | null;
  utcOffset: string | null;
  lat: number | null;
  lon: number | null;
  errorCode: AppErrorCode | null;
}

const gazetteer = createGazetteer();

/** Resolves with null for an unreadable file. The batch reports the cause. */
function readPhotoInfo({ fileName, bytes }: ExportedFile): Promise<PhotoInfo | null> {
  const reader = {
    getByteCount: () => bytes.length,
    readBytes: () => Promise.resolve(new Uint8Array(bytes)),
  };
  return inspectPhoto(reader, fileName).catch(() => null);
}

function findErrorCode({ activity, loadFailures }: BatchState): AppErrorCode | null {
  const [failure] = activity.status === 'finished' ? activity.result.failures : loadFailures;
  return failure?.errorCode ?? null;
}

/** Takes the steps of a user of the Stamp photos screen. Resolves with null on success. */
async function writeStampedPhoto(
  file: ExportedFile,
  outputPath: string,
): Promise<AppErrorCode | null> {
  const { batch, services, close } = await createNodeStampBatch({
    settings: SETTINGS,
    gazetteer,
    selectFiles: () => Promise.resolve([file]),
  });
  await batch.addPhotos('files');
  if (batch.state.getState().photos.some(isUndated)) {
    batch.editPhotos('all', { localDateTime: UNDATED_DATE_TIME });
  }
  await batch.savePhotos();
  await close();

  const [savedPhoto] = services.photoLibrary.photos.getState();
  if (savedPhoto !== undefined) await writeFile(outputPath, savedPhoto.bytes);
  return findErrorCode(batch.state.getState());
}

async function stampFile(inputPath: string, outputDirectory: string): Promise<PhotoResult> {
  const fileName = path.basename(inputPath);
  const file = { fileName, bytes: new Uint8Array(await readFile(inputPath)) };
  const info = await readPhotoInfo(file);
  // Only a phone decodes HEIC and AVIF.
  const isDecodable = info?.format !== 'heic' && info?.format !== 'avif';
  const outputPath = path.join(outputDirectory, `${fileName}.jpg`);
  const errorCode = isDecodable ? await writeStampedPhoto(file, outputPath) : null;
  if (errorCode !== null) console.error(`${fileName}: errorCode=${errorCode}`);
  return {
    fileName,
    takenAtLocal: info?.takenAt?.local ?? null,
    utcOffset: formatUtcOffset(info?.takenAt?.utcOffsetMinutes ?? null),
    lat: info?.position?.lat ?? null,
    lon: info?.position?.lon ?? null,
    errorCode,
  };
}

async function stampDirectory([inputDirectory, outputDirectory]: string[]): Promise<void> {
  if (inputDirectory === undefined || outputDirectory === undefined) throw new Error(USAGE);
  const fileNames = (await readdir(inputDirectory, { withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && !NON_IMAGE_FILE_NAME.test(entry.name))
    .map((entry) => entry.name)
    .sort();
  await mkdir(outputDirectory, { recursive: true });

  const results: PhotoResult[] = [];
  for (const fileName of fileNames) {
    results.push(await stampFile(path.join(inputDirectory, fileName), outputDirectory));
  }
  const resultsJson = `${JSON.stringify(results, null, 2)}\n`;
  await writeFile(path.join(outputDirectory, 'results.json'), resultsJson);
}

stampDirectory(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
