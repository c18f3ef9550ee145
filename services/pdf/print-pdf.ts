import { getPageSize } from "@/domain/pdf/page-size";
import { renderDocumentHtml } from "@/domain/pdf/render-document";
import type { PdfDocument } from "@/domain/pdf/types";
import type { Services } from "@/services/services";
import { assertFreeSpace } from "@/services/storage/stored-files";

/** Prints on the region's paper size. The caller moves or removes the returned cache file. */
export async function printPdf(
  services: Services,
  document: PdfDocument,
  onLayoutProgress?: (fraction: number) => Promise<void>,
): Promise<string> {
  const { deviceInfo, fileStore, pdfRenderer } = services;
  const pageSize = getPageSize(deviceInfo.regionCode);
  const fonts = await pdfRenderer.readFonts();
  const html = await renderDocumentHtml(document, pageSize, fonts, onLayoutProgress);
  // The print engines report a full disk as a generic failure. A PDF is smaller than its HTML.
  assertFreeSpace(fileStore, html.length);
  return pdfRenderer.printToFile(html, pageSize);
}

export async function writePdfFile(
  services: Services,
  document: PdfDocument,
  targetUri: string,
  onLayoutProgress?: (fraction: number) => Promise<void>,
): Promise<void> {
  const printedUri = await printPdf(services, document, onLayoutProgress);
  try {
    services.fileStore.move(printedUri, targetUri);
  } finally {
    services.fileStore.remove(printedUri);
  }
}
