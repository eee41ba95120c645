import { getErrorCode, type AppErrorCode } from '@/core/app-error';
import { getMessages } from '@/i18n/get-messages';
import type { ThumbnailServices } from '@/photo/import/create-thumbnail';
import type { Services } from '@/services/services';

import { createFileName } from './create-file-name';
import { createReportHtml, type EmbeddedEntry } from './create-report-html';
import { PAGE_SIZES_PT } from './page-layout';
import type { Report } from './report';
import { encodeImageBase64, getImageBudgetBytes } from './report-image';

type ReportServices = ThumbnailServices & Pick<Services, 'pdfPrinter'>;

interface CreationOptions {
  signal?: AbortSignal;
  /** Called after each photo. Printing starts after the last call. */
  onProgress?: (completedCount: number) => void;
}

export interface ReportFailure {
  status: 'failed';
  code: AppErrorCode;
  /** Null unless the failure occurred while a photo was being reduced. */
  entryIndex: number | null;
}

type ReportResult = { status: 'created'; uri: string } | { status: 'cancelled' } | ReportFailure;

async function printReport(
  { files, pdfPrinter }: ReportServices,
  report: Report,
  html: string,
  signal: AbortSignal | undefined,
): Promise<ReportResult> {
  const printedUri = await pdfPrinter.printToPdf(html, PAGE_SIZES_PT[report.paperSize]);
  try {
    if (signal?.aborted) return { status: 'cancelled' };
    const fallbackTitle = getMessages(report.language).report.title;
    const fileName = createFileName(report.title, fallbackTitle, files.listFileNames('temporary'));
    const uri = files.getUri('temporary', fileName);
    await files.moveFile(printedUri, uri);
    return { status: 'created', uri };
  } finally {
    files.deleteFile(printedUri);
  }
}

/**
 * Reduces the photos one at a time and prints them. The PDF stays in the `temporary` directory
 * until the next launch, and replaces no earlier one, because a share target may read it late.
 */
export async function createReportPdf(
  services: ReportServices,
  report: Report,
  { signal, onProgress }: CreationOptions = {},
): Promise<ReportResult> {
  const maxByteCount = getImageBudgetBytes(report.entries.length);
  const embeddedEntries: EmbeddedEntry[] = [];
  try {
    for (const entry of report.entries) {
      const jpegBase64 = await encodeImageBase64(services, entry.imageUri, maxByteCount);
      if (signal?.aborted) return { status: 'cancelled' };
      embeddedEntries.push({ ...entry, jpegBase64 });
      onProgress?.(embeddedEntries.length);
    }
    return await printReport(services, report, createReportHtml(report, embeddedEntries), signal);
  } catch (error) {
    const completedCount = embeddedEntries.length;
    const entryIndex = completedCount < report.entries.length ? completedCount : null;
    return { status: 'failed', code: getErrorCode(error), entryIndex };
  }
}
