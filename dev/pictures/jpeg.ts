import { Buffer } from "buffer";
import { encode } from "jpeg-js";
import type { Bitmap } from "@/dev/pictures/canvas";

// jpeg-js wraps its output in the global Buffer, which only Node has.
globalThis.Buffer ??= Buffer;

/** quality is between 0 and 1. */
export function encodeJpeg(bitmap: Bitmap, quality: number): Uint8Array {
  return new Uint8Array(encode(bitmap, quality * 100).data);
}
