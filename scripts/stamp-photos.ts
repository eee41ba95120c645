import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodePhotoServices } from '@dev/node/create-node-photo-services';

import { type AppErrorCode, getErrorCode } from '@/core/app-error';
import type { GeoPosition, LocationResult } from '@/core/location';
import type { PhotoTime } from '@/core/photo-time';
import { createGazetteer } from '@/location/gazetteer/gazetteer';
import { inspectPhoto, type PhotoInfo } from '@/photo/inspect-photo';
import { formatUtcOffset } from '@/photo/metadata/utc-offset';
import type { PhotoDetails } from '@/photo/photo-details';
import { stampPhoto } from '@/photo/stamp-photo';
import { DEFAULT_STAMP_STYLE, type StampOptions } from '@/stamp/stamp-options';

const USAGE = 'Usage: npm run -s stamp:photos -- <input_directory> <output_directory>';
const NON_IMAGE_FILE_NAME = /^\.|\.(json|jsonl|md|txt|csv|xmp)$/i;
const UNDATED_TIME: PhotoTime = {
  local: '2000-01-01T00:00:00',
  millisecond: 0,
  utcOffsetMinutes: null,
};
const STAMP_OPTIONS: StampOptions = {
  ...DEFAULT_STAMP_STYLE,
  format: 'dateAddressGps',
  use24h: true,
  language: 'en',
  siteName: null,
  addressOverride: null,
  customLine: null,
  hasWatermark: false,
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

async function resolveLocation(position: GeoPosition | null): Promise<LocationResult> {
  if (position === null) return { status: 'noFix' };
  const { address } = await gazetteer.reverse(position.lat, position.lon, STAMP_OPTIONS.language);
  return address === null
    ? { status: 'geocodeFailed', position }
    : { status: 'fix', position, address };
}

async function createDetails({ takenAt, position }: PhotoInfo): Promise<PhotoDetails> {
  return {
    origin: 'import',
    takenAt: takenAt ?? UNDATED_TIME,
    isDateEdited: takenAt === null,
    location: await resolveLocation(position),
    stampOptions: STAMP_OPTIONS,
    quality: 'high',
    deviceOrientation: 0,
  };
}

async function stampFile(inputPath: string, outputDirectory: string): Promise<PhotoResult> {
  const fileName = path.basename(inputPath);
  const services = await createNodePhotoServices();
  const uri = services.files.getUri('sources', fileName);
  let info: PhotoInfo | null = null;
  let errorCode: AppErrorCode | null = null;
  try {
    await services.files.writeBytes(uri, await readFile(inputPath));
    info = await inspectPhoto(services.files, uri);
    // Only a phone decodes HEIC and AVIF.
    if (info.format !== 'heic' && info.format !== 'avif') {
      const { bytes } = await stampPhoto(services, uri, await createDetails(info));
      await writeFile(path.join(outputDirectory, `${fileName}.jpg`), bytes);
    }
  } catch (error) {
    errorCode = getErrorCode(error);
    console.error(`${fileName}: ${String(error)}`);
  }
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
