import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { DocumentPreviewer } from "@/services/device/document-previewer";

/** Opens the file in a new browser tab. */
export function createPreviewDocumentPreviewer({ fileStore }: FakeEnvironment): DocumentPreviewer {
  return {
    async openDocument(uri, mimeType) {
      const bytes = new Uint8Array(await fileStore.readBytes(uri));
      window.open(URL.createObjectURL(new Blob([bytes], { type: mimeType })));
      return "opened";
    },
  };
}
