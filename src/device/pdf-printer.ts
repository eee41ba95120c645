import { printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '@/services/pdf-printer';

import { createWriteError } from './write-error';

export const pdfPrinter: PdfPrinter = {
  printToPdf: async (html, { width, height }) => {
    try {
      // Both platforms default to no margins.
      const { uri } = await printToFileAsync({ html, width, height });
      return uri;
    } catch (cause) {
      throw createWriteError('printFailed', `printToPdf failed: htmlLength=${html.length}`, cause);
    }
  },
};
