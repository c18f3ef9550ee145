import type { FakeEnvironment } from "@/dev/fakes/environment";
import { createFakeMediaPicker, type SelectedFile } from "@/dev/fakes/media-picker";
import { renderNextCameraPicture } from "@/dev/preview/camera-picture";
import type { MediaPicker } from "@/services/device/media-picker";

async function selectFiles(accept: string, multiple: boolean): Promise<SelectedFile[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

/** Picks through the browser's file dialog. Its camera returns drawn pictures. */
export function createPreviewMediaPicker(environment: FakeEnvironment): MediaPicker {
  const fakePicker = createFakeMediaPicker(environment);
  return {
    takePhoto() {
      fakePicker.queueSelection([{ name: "photo.jpg", content: renderNextCameraPicture() }]);
      return fakePicker.takePhoto();
    },
    async pickLibraryImages(options) {
      fakePicker.queueSelection(await selectFiles("image/*", options?.maxCount !== 1));
      return fakePicker.pickLibraryImages(options);
    },
    async pickFiles(options) {
      const accept = options.mimeTypes?.join(",") ?? "";
      fakePicker.queueSelection(await selectFiles(accept, options.allowsMultiple));
      return fakePicker.pickFiles(options);
    },
    getPendingImages: fakePicker.getPendingImages,
  };
}
