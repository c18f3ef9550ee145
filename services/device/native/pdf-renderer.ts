import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import { PDF_FONT_ASSETS } from "@/constants/pdf-fonts";
import type { PdfRenderer } from "@/services/device/pdf-renderer";
import { UserFacingError } from "@/services/errors";

/**
 * Android's WebView loads HTML as a Base64 data URL, and drops one of over 20 MiB without an error
 * (Chromium's kMaxLengthOfDataURLString). That is 15.7 MB of HTML, nearly all of it ASCII.
 */
const MAX_ANDROID_HTML_LENGTH = 15_000_000;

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
      if (Platform.OS === "android" && html.length > MAX_ANDROID_HTML_LENGTH) {
        throw new UserFacingError("export.errors.pdfTooLarge");
      }
      // Without textZoom, Android's WebView applies the system's font scale to the page.
      const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
      return uri;
    },
  };
}
