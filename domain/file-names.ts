/** File systems allow 255 bytes. The rest is left for separators, a counter and the extension. */
const MAX_BASE_NAME_BYTES = 180;
const SEGMENT_SEPARATOR = " - ";
const FALLBACK_BASE_NAME = "Raumfolio";

/** Reserved by Windows, Android or URIs, plus control and direction-override characters. */
const UNSAFE_CHARACTERS =
  /[<>:"/\\|?*#%[\]{}^`\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Joins user text, such as a building name and a floor label, to a portable file name. */
export function createFileName(segments: string[], extension: string): string {
  const maxSegmentBytes = MAX_BASE_NAME_BYTES / segments.length;
  const baseName =
    segments
      .map((segment) => sanitizeSegment(segment, maxSegmentBytes))
      .filter((segment) => segment !== "")
      .join(SEGMENT_SEPARATOR) || FALLBACK_BASE_NAME;
  return `${WINDOWS_DEVICE_NAME.test(baseName) ? "_" : ""}${baseName}.${extension}`;
}

/** Appends " (2)", " (3)" and so on to paths that would collide on a case-insensitive disk. */
export function deduplicatePaths(paths: string[]): string[] {
  const usedPaths = new Set<string>();
  return paths.map((path) => {
    let uniquePath = path;
    for (let copyNumber = 2; usedPaths.has(uniquePath.toUpperCase()); copyNumber++) {
      uniquePath = path.replace(/\.\w+$/, (extension) => ` (${copyNumber})${extension}`);
    }
    usedPaths.add(uniquePath.toUpperCase());
    return uniquePath;
  });
}

function sanitizeSegment(segment: string, maxBytes: number): string {
  const safeText = segment
    .normalize("NFC")
    .replace(LONE_SURROGATES, "")
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  return truncateToBytes(safeText, maxBytes).replace(/[. ]+$/, "");
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncatedText = "";
  for (const character of text) {
    if (encoder.encode(truncatedText + character).length > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}
