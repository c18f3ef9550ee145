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

/** Both functions apply the EXIF orientation, and reject if the file is no readable image. */
export interface ImageProcessor {
  getSize(uri: string): Promise<ImageSize>;
  /** Re-encodes the pixels and copies no metadata, so the result has no location. */
  resizeToJpeg(uri: string, options: JpegOptions): Promise<JpegFile>;
}
