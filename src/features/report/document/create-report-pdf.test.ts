import sharp from 'sharp';

import { AppError } from '@/core/app-error';
import { createJpegFixture } from '@test/photo-fixtures';
import {
  createNoiseJpeg,
  createPrintFixture,
  createReport,
  getEmbeddedJpegs,
} from '@test/report-fixtures';
import { stampFixture } from '@test/stamp-fixtures';

import { createReportPdf } from './create-report-pdf';
import { encodeImageBase64, getImageBudgetBytes } from './report-image';

async function createHtmlForPhoto(photoBytes: Uint8Array) {
  const { loadEntry, createHtml } = await createPrintFixture();
  return createHtml({ entries: [await loadEntry(photoBytes)] });
}

async function createTwoPhotoReport() {
  const { services, loadEntry } = await createPrintFixture();
  const jpeg = await createJpegFixture();
  const report = createReport({ entries: [await loadEntry(jpeg), await loadEntry(jpeg)] });
  const initialNames = services.files.listFileNames('temporary');
  const listNewFileNames = () =>
    services.files.listFileNames('temporary').filter((name) => !initialNames.includes(name));
  return { services, report, listNewFileNames };
}

afterEach(() => jest.useRealTimers());

describe('position', () => {
  it('is printed if the stamp shows it', async () => {
    const photo = await stampFixture(await createJpegFixture(), {
      stampOptions: { format: 'dateAddressGps' },
    });

    expect(await createHtmlForPhoto(photo)).toContain('45.530');
  });

  it('is in neither the text nor the embedded image if the stamp does not show it', async () => {
    const html = await createHtmlForPhoto(await stampFixture(await createJpegFixture()));

    expect(html).not.toContain('45.530');
    expect(await sharp(getEmbeddedJpegs(html)[0]).metadata()).not.toHaveProperty('exif');
  });
});

describe('embedded image', () => {
  it('is upright and reduced, with its aspect ratio', async () => {
    const photo = await createJpegFixture({
      size: { width: 2880, height: 480 },
      exifOrientation: 6,
    });

    const [jpeg] = getEmbeddedJpegs(await createHtmlForPhoto(photo));

    expect(await sharp(jpeg).metadata()).toMatchObject({ width: 240, height: 1440 });
  });

  it('starts with a JFIF segment', async () => {
    const [jpeg] = getEmbeddedJpegs(await createHtmlForPhoto(await createJpegFixture()));

    expect(jpeg?.toString('latin1', 6, 10)).toBe('JFIF');
  });

  it('meets the budget of a 100-photo report even if it is noise', async () => {
    const { services, loadEntry } = await createPrintFixture();
    const { imageUri } = await loadEntry(await createNoiseJpeg());

    const base64 = await encodeImageBase64(services, imageUri, getImageBudgetBytes(100));

    expect(Buffer.byteLength(base64, 'base64')).toBeLessThanOrEqual(getImageBudgetBytes(100));
  });

  it.each([
    [30, 8_000_000],
    [100, 25_000_000],
  ])('budgets leave 1 MB for fonts with %d photos', (photoCount, maxPdfByteCount) => {
    expect(photoCount * getImageBudgetBytes(photoCount)).toBeLessThan(maxPdfByteCount - 1_000_000);
  });
});

describe('files', () => {
  it('leaves only the PDF, named after the title', async () => {
    const { services, report, listNewFileNames } = await createTwoPhotoReport();

    await createReportPdf(services, report);

    expect(listNewFileNames()).toEqual(['Daily log.pdf']);
  });

  it('keeps an earlier PDF with the same title', async () => {
    const { services, report, listNewFileNames } = await createTwoPhotoReport();

    await createReportPdf(services, report);
    await createReportPdf(services, report);

    expect(listNewFileNames()).toEqual(['Daily log.pdf', 'Daily log (2).pdf']);
  });

  it.each([
    ['between photos', 1],
    ['during printing', 2],
  ])('leaves none after a cancellation %s', async (_phase, cancelledAtCount) => {
    const { services, report, listNewFileNames } = await createTwoPhotoReport();
    const controller = new AbortController();

    const result = await createReportPdf(services, report, {
      signal: controller.signal,
      onProgress: (completedCount) => {
        if (completedCount === cancelledAtCount) controller.abort();
      },
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(listNewFileNames()).toEqual([]);
  });
});

describe('failure', () => {
  it('identifies the entry whose image is missing', async () => {
    const { services, report } = await createTwoPhotoReport();
    services.files.deleteFile(report.entries[1]?.imageUri ?? '');

    expect(await createReportPdf(services, report)).toEqual({
      status: 'failed',
      code: 'fileMissing',
      entryIndex: 1,
    });
  });

  it('identifies no entry if the printer rejects', async () => {
    const { services, report } = await createTwoPhotoReport();
    services.pdfPrinter.printToPdf = () => Promise.reject(new AppError('printFailed', 'Injected'));

    expect(await createReportPdf(services, report)).toEqual({
      status: 'failed',
      code: 'printFailed',
      entryIndex: null,
    });
  });
});
