import { Platform } from "react-native";
import ReactNativeBlobUtil from "react-native-blob-util";
import type { DocumentPreviewer } from "@/services/device/document-previewer";
import { toFilePath } from "@/services/device/file-store";

export function createNativeDocumentPreviewer(): DocumentPreviewer {
  return {
    async openDocument(uri, mimeType) {
      const path = toFilePath(uri);
      try {
        // iOS presents from the root view controller, so this fails below a native modal.
        if (Platform.OS === "ios") await ReactNativeBlobUtil.ios.openDocument(path);
        else await ReactNativeBlobUtil.android.actionViewIntent(path, mimeType);
        return "opened";
      } catch (error) {
        if (error instanceof Error && "code" in error && error.code === "ENOAPP") return "noViewer";
        throw error;
      }
    },
  };
}
