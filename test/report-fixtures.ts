import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import type { PhotoTime } from '@/core/photo-time';
import { createReportPdf } from '@/features/report/document/create-report-pdf';
import type { Report, ReportEntry } from '@/features/report/document/report';
import { REPORT_IMAGE_OPTIONS } from '@/features/report/document/report-image';
import { createThumbnail } from '@/photo/import/create-thumbnail';
import { inspectPhoto } from '@/photo/inspect-photo';
import type { StampRecord } from '@/photo/metadata/stamp-record';
import { createNodePhotoServices } from '@dev/node/create-node-photo-services';
import { createPdfPrinterFake } from '@dev/pdf-printer-fake';

export function createTime(local: string, utcOffsetMinutes: number | null = 0): PhotoTime {
  return { local, millisecond: 0, utcOffsetMinutes };
}

export function createStampRecord(overrides: Partial<StampRecord> = {}): StampRecord {
  return {
    dateTime: '2027/01/08 16:42:07',
    siteName: null,
    address: null,
    coordinates: null,
    customLine: null,
    origin: 'camera',
    isDateEdited: false,
    ...overrides,
  };
}

export function createReport(overrides: Partial<Report> = {}): Report {
  return {
    title: 'Daily log',
    author: null,
    createdAt: createTime('2027-01-09T18:00:00'),
    language: 'en',
    use24h: true,
    photosPerPage: 3,
    paperSize: 'a4',
    entries: [],
    ...overrides,
  };
}

/** Noise compresses worst, and a color profile could make a printer encode the image again. */
export function createNoiseJpeg() {
  const edgePx = REPORT_IMAGE_OPTIONS.maxLongEdgePx;
  const raw = { width: edgePx, height: edgePx, channels: 3 } as const;
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  return sharp(pixels, { raw }).withIccProfile('p3').jpeg().toBuffer();
}

export function getEmbeddedJpegs(html: string) {
  return [...html.matchAll(/base64,([^"]+)/g)].map(([, base64 = '']) =>
    Buffer.from(base64, 'base64'),
  );
}

export async function createPrintFixture() {
  const photoServices = await createNodePhotoServices();
  const { files } = photoServices;
  const services = { ...photoServices, pdfPrinter: createPdfPrinterFake(files) };

  /** Loads a photo as the report does after it is picked. */
  async function loadEntry(photoBytes: Uint8Array): Promise<ReportEntry> {
    const uri = files.getUri('temporary', crypto.randomUUID());
    await files.writeBytes(uri, photoBytes);
    const thumbnail = await createThumbnail(services, uri, REPORT_IMAGE_OPTIONS);
    return { imageUri: thumbnail.uri, info: await inspectPhoto(files, uri), caption: null };
  }

  /** Returns the HTML that the printer receives. */
  async function createHtml(overrides: Partial<Report>) {
    const result = await createReportPdf(services, createReport(overrides));
    if (result.status !== 'created') throw new Error(`status=${result.status}, expected created`);
    return new TextDecoder().decode(await files.readBytes(result.uri));
  }

  return { services, loadEntry, createHtml };
}
