import { detectMimeType } from "@/domain/file-signature";

test.each([
  ["a PDF", "%PDF-1.7\n", "application/pdf"],
  ["a PDF after a byte order mark and blank lines", "\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"],
  ["a JPEG", "\xff\xd8\xff\xe1", "image/jpeg"],
  ["a PNG", "\x89PNG\r\n\x1a\n", "image/png"],
  ["a HEIC", "\0\0\0\x18ftypheic\0\0\0\0mif1heic", "image/heic"],
  ["a HEIC with the generic major brand", "\0\0\0\x18ftypmif1\0\0\0\0mif1heic", "image/heic"],
  ["an AVIF", "\0\0\0\x18ftypavif\0\0\0\0mif1miaf", null],
  ["a Word file", "PK\x03\x04[Content_Types].xml", null],
  ["a ZIP archive with a stored PDF", "PK\x03\x04invoice.pdf%PDF-1.7", null],
  ["no bytes", "", null],
])("detectMimeType classifies %s", (_name, header, expected) => {
  expect(detectMimeType(Buffer.from(header, "latin1"))).toBe(expected);
});
