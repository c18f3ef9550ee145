import type { FakeEnvironment } from "@/dev/fakes/environment";
import { toFilePath } from "@/services/device/file-store";
import type { ShareSheet } from "@/services/device/share-sheet";

/** Downloads the file. */
export function createPreviewShareSheet({ fileStore }: FakeEnvironment): ShareSheet {
  return {
    async shareFile({ uri }) {
      const link = document.createElement("a");
      link.href = fileStore.getDisplayUri(uri);
      link.download = toFilePath(uri).replace(/.*\//, "");
      link.click();
    },
  };
}
