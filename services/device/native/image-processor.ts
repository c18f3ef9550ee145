import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { fitImageSize, type ImageSize } from "@/domain/images";
import type { ImageProcessor } from "@/services/device/image-processor";

/** Releases the native bitmap after readImage, since a batch of photos would exhaust the memory. */
async function withRenderedImage<Result>(
  source: string | ImageRef,
  size: ImageSize | null,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const context = ImageManipulator.manipulate(source);
  let image: ImageRef | undefined;
  try {
    if (size) context.resize(size);
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

export function createNativeImageProcessor(): ImageProcessor {
  return {
    resizeToJpeg: (uri, { maxSidePx, quality }) =>
      withRenderedImage(uri, null, (original) =>
        withRenderedImage(original, fitImageSize(original, maxSidePx), (resized) =>
          resized.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
        ),
      ),
  };
}
