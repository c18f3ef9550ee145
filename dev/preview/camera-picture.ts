import { renderPicture, type PictureName } from "@/dev/pictures";

const PICTURE_NAMES: PictureName[] = ["livingRoom", "dampPatch", "kitchen", "meter", "bathroom"];
let pictureCount = 0;

/** Returns a JPEG that differs from the previous one. */
export function renderNextCameraPicture(): Uint8Array {
  return renderPicture(PICTURE_NAMES[pictureCount++ % PICTURE_NAMES.length]);
}
