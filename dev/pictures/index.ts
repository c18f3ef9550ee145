import { createCanvas } from "@/dev/pictures/canvas";
import {
  drawBoiler,
  drawDampPatch,
  drawFacade,
  drawMeter,
  drawPaper,
} from "@/dev/pictures/details";
import { drawBathroom, drawBedroom, drawKitchen, drawLivingRoom } from "@/dev/pictures/interiors";
import { encodeJpeg } from "@/dev/pictures/jpeg";

const LANDSCAPE = { width: 800, height: 600 };
const PORTRAIT = { width: 600, height: 800 };

const PICTURES = {
  livingRoom: { ...LANDSCAPE, draw: drawLivingRoom },
  kitchen: { ...LANDSCAPE, draw: drawKitchen },
  bedroom: { ...LANDSCAPE, draw: drawBedroom },
  bathroom: { ...LANDSCAPE, draw: drawBathroom },
  facade: { ...LANDSCAPE, draw: drawFacade },
  dampPatch: { ...LANDSCAPE, draw: drawDampPatch },
  meter: { ...LANDSCAPE, draw: drawMeter },
  boiler: { ...LANDSCAPE, draw: drawBoiler },
  paper: { ...PORTRAIT, draw: drawPaper },
};

export type PictureName = keyof typeof PICTURES;

const jpegCache = new Map<string, Uint8Array>();

/** Returns the picture as JPEG bytes. */
export function renderPicture(name: PictureName, widthPx = 800): Uint8Array {
  const cacheKey = `${name}:${widthPx}`;
  const cachedJpeg = jpegCache.get(cacheKey);
  if (cachedJpeg) return cachedJpeg;

  const { width, height, draw } = PICTURES[name];
  const scale = widthPx / width;
  const canvas = createCanvas(widthPx, Math.round(height * scale), scale);
  draw(canvas);
  const jpeg = encodeJpeg(canvas.bitmap, 0.88);
  jpegCache.set(cacheKey, jpeg);
  return jpeg;
}
