import type { FileStorage } from '@/services/file-storage';
import type { PdfPrinter } from '@/services/pdf-printer';

/** Neither a web page nor Jest can print to a file, so the output file holds the HTML itself. */
export function createPdfPrinterFake(files: FileStorage): PdfPrinter {
  return {
    printToPdf: async (html) => {
      const uri = files.getUri('temporary', `${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, new TextEncoder().encode(html));
      return uri;
    },
  };
}
