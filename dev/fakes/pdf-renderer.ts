import type { FakeEnvironment } from "@/dev/fakes/environment";
import { storePrintedPdf } from "@/dev/pdf/store-pdf";
import type { PdfRenderer } from "@/services/device/pdf-renderer";

/** Writes a PDF signature followed by the HTML, so that a test can read the file as text. */
export function createFakePdfRenderer({ fileStore }: FakeEnvironment): PdfRenderer {
  return {
    readFonts: async () => [],
    printToFile: async (html) => storePrintedPdf(fileStore, `%PDF-1.7\n${html}\n%%EOF`),
  };
}
