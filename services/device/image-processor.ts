import type { ImageSize } from "@/domain/images";

export interface JpegFile extends ImageSize {
  /** A new file in the cache directory. The caller moves or removes it. */
  uri: string;
}

export interface JpegOptions {
  /** Upper limit for the longest side. A smaller image keeps its size. */
  maxSidePx: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Applies the EXIF orientation and copies no metadata, so the result has no location. Rejects if
   * the file at uri is not a readable image.
   */
  resizeToJpeg(uri: string, options: JpegOptions): Promise<JpegFile>;
}
