import { printToFileAsync } from 'expo-print';

import { runWithTimeout } from '@/core/run-with-timeout';
import type { PdfPrinter } from '@/services/pdf-printer';

import { createWriteError } from './write-error';

// iOS never settles the call if the OS terminates the web view's process, as under memory pressure.
const PRINT_TIMEOUT_MS = 180_000;

export const pdfPrinter: PdfPrinter = {
  printToPdf: async (html, { width, height }) => {
    try {
      // Both platforms default to no margins. Without `textZoom`, Android multiplies every font
      // size by the system's text size, and the text overflows its pages.
      const printing = printToFileAsync({ html, width, height, textZoom: 100 });
      const { uri } = await runWithTimeout('printToFileAsync', PRINT_TIMEOUT_MS, printing);
      return uri;
    } catch (cause) {
      throw createWriteError('printFailed', `printToPdf failed: htmlLength=${html.length}`, cause);
    }
  },
};
