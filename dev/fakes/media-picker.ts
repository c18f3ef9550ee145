import { writeCacheFile } from "@/dev/fakes/cache-files";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { renderPicture } from "@/dev/pictures";
import type { MediaPicker, PickedImage } from "@/services/device/media-picker";

export interface SelectedFile {
  name: string;
  content: string | Uint8Array;
  takenAt?: string;
}

export interface FakeMediaPicker extends MediaPicker {
  /**
   * Sets the result of the next picker or camera; [] cancels it. Without a queued selection the
   * camera returns a drawn picture and the pickers are canceled.
   */
  queueSelection(files: SelectedFile[]): void;
  /** Simulates a camera result that arrived after Android destroyed the activity. */
  setPendingImages(files: SelectedFile[]): void;
}

export function createFakeMediaPicker({ fileStore, simulation }: FakeEnvironment): FakeMediaPicker {
  const selections: SelectedFile[][] = [];
  let pendingFiles: SelectedFile[] = [];

  function copyToCache({ name, content, takenAt }: SelectedFile): PickedImage {
    return { uri: writeCacheFile(fileStore, name, content), name, takenAt: takenAt ?? null };
  }

  function takeSelection(maxCount?: number): PickedImage[] {
    return (selections.shift() ?? []).slice(0, maxCount).map(copyToCache);
  }

  return {
    async takePhoto() {
      const selection = selections.shift();
      if (!simulation.getState().isCameraAllowed) return { status: "denied" };

      const [file] = selection ?? [
        { name: "photo.jpg", content: renderPicture("livingRoom", 160) },
      ];
      return file ? { status: "picked", image: copyToCache(file) } : { status: "canceled" };
    },
    pickLibraryImages: async ({ maxCount } = {}) => takeSelection(maxCount),
    pickFiles: async ({ allowsMultiple }) => takeSelection(allowsMultiple ? undefined : 1),
    getPendingImages: async () => pendingFiles.splice(0).map(copyToCache),
    queueSelection(files) {
      selections.push(files);
    },
    setPendingImages(files) {
      pendingFiles = [...files];
    },
  };
}
