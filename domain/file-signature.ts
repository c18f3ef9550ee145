export const FILE_EXTENSIONS = {
  "application/pdf": "pdf",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/heic": "heic",
} as const;

export type SupportedMimeType = keyof typeof FILE_EXTENSIONS;

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const SIGNATURE_BYTE_COUNT = 1024;

const HEIC_BRANDS = ["heic", "heix", "heim", "heis", "hevc", "hevx"];

/** Checks the major and compatible brands of the ISO base media "ftyp" box. */
function hasHeicBrand(headerText: string): boolean {
  if (!headerText.startsWith("ftyp", 4)) return false;
  const boxLength = headerText.charCodeAt(3);
  const brands = headerText.slice(8, boxLength).match(/[^]{4}/g) ?? [];
  return brands.some((brand) => HEIC_BRANDS.includes(brand));
}

/** Returns the type that the leading bytes of a file identify, or null if it is not supported. */
export function detectMimeType(header: Uint8Array): SupportedMimeType | null {
  const headerText = String.fromCharCode(...header.subarray(0, SIGNATURE_BYTE_COUNT));
  if (headerText.startsWith("\xff\xd8\xff")) return "image/jpeg";
  if (headerText.startsWith("\x89PNG\r\n\x1a\n")) return "image/png";
  if (hasHeicBrand(headerText)) return "image/heic";
  // A ZIP archive that stores a PDF uncompressed also contains the PDF signature.
  if (headerText.includes("%PDF-") && !headerText.startsWith("PK")) return "application/pdf";
  return null;
}
