import type { FileStorage } from '@/services/file-storage';
import type { PdfPrinter } from '@/services/pdf-printer';

/** Neither a web page nor Jest can print to a file, so the output file holds the HTML itself. */
export function createPdfPrinterFake(files: FileStorage): PdfPrinter {
  return {
    printToPdf: async (html, { width, height }) => {
      // Selects the paper when the file is printed from a browser.
      const paperStyle = `<style>@page { size: ${width}pt ${height}pt; }</style>`;
      const uri = files.getUri('temporary', `${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, new TextEncoder().encode(html + paperStyle));
      return uri;
    },
  };
}
