import { Asset } from "expo-asset";
import { PDF_FONT_ASSETS } from "@/constants/pdf-fonts";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { PRINT_ENDPOINT_PATH } from "@/dev/pdf/print-endpoint";
import { storePrintedPdf } from "@/dev/pdf/store-pdf";
import type { PdfRenderer } from "@/services/device/pdf-renderer";

async function fetchBytes(url: string, options?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`url=${url} answered status=${response.status}: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

/** Prints with headless Chromium, through the endpoint that dev/metro.config.js mounts. */
export function createPreviewPdfRenderer({ fileStore }: FakeEnvironment): PdfRenderer {
  return {
    readFonts: () =>
      Promise.all(
        PDF_FONT_ASSETS.map(async ({ weight, assetId }) => {
          const bytes = await fetchBytes(Asset.fromModule(assetId).uri);
          return {
            weight,
            base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")),
          };
        }),
      ),
    async printToFile(html) {
      const pdf = await fetchBytes(PRINT_ENDPOINT_PATH, { method: "POST", body: html });
      return storePrintedPdf(fileStore, pdf);
    },
  };
}
