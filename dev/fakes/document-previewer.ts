import type { DocumentPreviewer } from "@/services/device/document-previewer";

export interface FakeDocumentPreviewer extends DocumentPreviewer {
  openedUris: string[];
}

export function createFakeDocumentPreviewer(): FakeDocumentPreviewer {
  const openedUris: string[] = [];
  return {
    openedUris,
    async openDocument(uri) {
      openedUris.push(uri);
      return "opened";
    },
  };
}
