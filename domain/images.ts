import moment from "moment";

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales size down until its longest side is maxSidePx. Never enlarges. */
export function fitImageSize(size: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/**
 * Returns the capture time in the EXIF tags as a UTC ISO string, or null if it is absent or invalid.
 * A time without OffsetTimeOriginal is read in the device's time zone.
 */
export function parseExifTime(tags: Record<string, unknown>): string | null {
  const { DateTimeOriginal: localTime, OffsetTimeOriginal: utcOffset } = tags;
  if (typeof localTime !== "string") return null;

  const time = moment(localTime, "YYYY:MM:DD HH:mm:ss", true);
  if (!time.isValid()) return null;

  const hasUtcOffset = typeof utcOffset === "string" && /^[+-]\d\d:\d\d$/.test(utcOffset);
  return (hasUtcOffset ? time.utcOffset(utcOffset, true) : time).toISOString();
}
