import { writeCacheFile } from "@/dev/fakes/cache-files";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import { fitImageSize } from "@/domain/images";
import type { ImageProcessor } from "@/services/device/image-processor";

export function createPreviewImageProcessor({ fileStore }: FakeEnvironment): ImageProcessor {
  async function decodeImage(uri: string): Promise<ImageBitmap> {
    return createImageBitmap(new Blob([new Uint8Array(await fileStore.readBytes(uri))]));
  }

  return {
    async resizeToJpeg(uri, { maxSidePx, quality }) {
      const image = await decodeImage(uri);
      const size = fitImageSize(image, maxSidePx);
      const canvas = new OffscreenCanvas(size.width, size.height);
      canvas.getContext("2d")?.drawImage(image, 0, 0, size.width, size.height);
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
      const jpeg = new Uint8Array(await blob.arrayBuffer());
      return { ...size, uri: writeCacheFile(fileStore, "resized.jpg", jpeg) };
    },
  };
}
