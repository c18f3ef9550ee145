import type { PdfFont, Size } from "@/domain/pdf/types";

export interface PdfRenderer {
  /** Returns the bundled Inter files, which a document embeds because print engines cannot load them. */
  readFonts(): Promise<PdfFont[]>;
  /** Prints self-contained HTML without margins. Returns the URI of a new PDF in the cache. */
  printToFile(html: string, pageSize: Size): Promise<string>;
}
