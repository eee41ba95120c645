import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/services/pdf-printer';

import { createWriteError } from './write-error';

export const pdfPrinter: PdfPrinter = {
  printToPdf: async (html, { width, height }) => {
    try {
      // Both platforms default to no margins. Without `textZoom`, Android multiplies every font
      // size by the system's text size, and the text overflows its pages.
      const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
      return uri;
    } catch (cause) {
      throw createWriteError('printFailed', `printToPdf failed: htmlLength=${html.length}`, cause);
    }
  },
};
