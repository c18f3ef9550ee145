import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { PDF_FONT_ASSETS } from "@/constants/pdf-fonts";
import type { PdfRenderer } from "@/services/device/pdf-renderer";

export function createNativePdfRenderer(): PdfRenderer {
  return {
    readFonts: () =>
      Promise.all(
        PDF_FONT_ASSETS.map(async ({ weight, assetId }) => {
          const { localUri } = await Asset.fromModule(assetId).downloadAsync();
          if (localUri === null)
            throw new Error(`Font asset with weight=${weight} has no localUri`);
          return { weight, base64: await new File(localUri).base64() };
        }),
      ),
    async printToFile(html, { width, height }) {
      // Without textZoom, Android's WebView applies the system's font scale to the page.
      const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
      return uri;
    },
  };
}
