import type { Size } from '@/core/geometry';

export interface PdfPrinter {
  /**
   * Prints `html` without margins and resolves with the URI of a PDF in the cache, which the caller
   * owns. Images must be data URIs. Rejects with `printFailed` or `storageFull`, also on a timeout.
   */
  printToPdf: (html: string, pageSizePt: Size) => Promise<string>;
}
