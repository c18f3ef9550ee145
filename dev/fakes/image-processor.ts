import { decode as decodeJpeg } from "jpeg-js";
import UPNG from "upng-js";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import type { FakeEnvironment } from "@/dev/fakes/environment";
import type { Bitmap } from "@/dev/pictures/canvas";
import { encodeJpeg } from "@/dev/pictures/jpeg";
import { detectMimeType } from "@/domain/file-signature";
import { fitImageSize, type ImageSize } from "@/domain/images";
import type { ImageProcessor } from "@/services/device/image-processor";

function decodeImage(bytes: Uint8Array): Bitmap {
  if (detectMimeType(bytes) !== "image/png") return decodeJpeg(bytes, { useTArray: true });

  const png = UPNG.decode(new Uint8Array(bytes).buffer);
  return { width: png.width, height: png.height, data: new Uint8Array(UPNG.toRGBA8(png)[0]) };
}

/** Nearest-neighbor sampling. */
function resizeBitmap(source: Bitmap, { width, height }: ImageSize): Bitmap {
  const sourcePixels = new Uint32Array(source.data.buffer, 0, source.width * source.height);
  const sourceColumns = Array.from({ length: width }, (_, column) =>
    Math.floor((column * source.width) / width),
  );
  const pixels = new Uint32Array(width * height);
  for (let row = 0; row < height; row++) {
    const rowOffset = Math.floor((row * source.height) / height) * source.width;
    const rowPixels = sourceColumns.map((column) => sourcePixels[rowOffset + column]);
    pixels.set(rowPixels, row * width);
  }
  return { width, height, data: new Uint8Array(pixels.buffer) };
}

/** Reads JPEG and PNG. Unlike the phone, it reads no HEIC and ignores the EXIF orientation. */
export function createFakeImageProcessor({ fileStore }: FakeEnvironment): ImageProcessor {
  return {
    async resizeToJpeg(uri, { maxSidePx, quality }) {
      const source = decodeImage(await fileStore.readBytes(uri));
      const size = fitImageSize(source, maxSidePx);
      const jpeg = encodeJpeg(resizeBitmap(source, size), quality);
      return { ...size, uri: writeCacheFile(fileStore, "resized.jpg", jpeg) };
    },
  };
}
