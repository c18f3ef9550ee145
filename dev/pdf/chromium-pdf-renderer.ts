import { readFile } from "node:fs/promises";
import { printHtml } from "@/dev/pdf/print-html";
import { storePrintedPdf } from "@/dev/pdf/store-pdf";
import type { FileStore } from "@/services/device/file-store";
import type { PdfRenderer } from "@/services/device/pdf-renderer";

const FONT_VARIANTS = [
  { weight: 400, variant: "400Regular" },
  { weight: 500, variant: "500Medium" },
  { weight: 700, variant: "700Bold" },
  { weight: 900, variant: "900Black" },
] as const;

/** Prints real PDFs from a Node script. */
export function createChromiumPdfRenderer({ fileStore }: { fileStore: FileStore }): PdfRenderer {
  return {
    readFonts: () =>
      Promise.all(
        FONT_VARIANTS.map(async ({ weight, variant }) => {
          const path = require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
          return { weight, base64: await readFile(path, "base64") };
        }),
      ),
    printToFile: async (html) => storePrintedPdf(fileStore, await printHtml(html)),
  };
}
