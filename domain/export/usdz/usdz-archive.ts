// USDZ is an uncompressed ZIP whose entry data starts at a multiple of 64 bytes. General ZIP
// libraries cannot align entries, so the container is written here.
import type { WriterOptions } from "@/domain/export/export-model";

const ENTRY_NAME = "model.usda";
const DATA_OFFSET = 64;
const LOCAL_HEADER_SIZE = 30;
const CENTRAL_HEADER_SIZE = 46;
const END_RECORD_SIZE = 22;
const EXTRA_HEADER_SIZE = 4;
const PADDING_FIELD_ID = 0x1986;
const ZIP_VERSION = 20;
const DOS_DATE_1980_01_01 = 0x21;
const CRC_CHUNK_BYTES = 500_000;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = remainder & 1 ? 0xedb88320 ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

function updateCrc32(previousCrc: number, bytes: Uint8Array): number {
  let crc = ~previousCrc;
  for (let index = 0; index < bytes.length; index++) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}

/** Returns a USDZ package whose only entry is layerText. */
export function createUsdzArchive(layerText: string): Uint8Array {
  const data = new TextEncoder().encode(layerText);
  return buildContainer(data, updateCrc32(0, data));
}

/** Like createUsdzArchive, but awaits onProgress before each chunk of the checksum. */
export async function createUsdzArchiveAsync(
  layerText: string,
  onProgress: WriterOptions["onProgress"],
): Promise<Uint8Array> {
  const data = new TextEncoder().encode(layerText);
  let crc = 0;
  for (let offset = 0; offset < data.length; offset += CRC_CHUNK_BYTES) {
    await onProgress(offset / data.length);
    crc = updateCrc32(crc, data.subarray(offset, offset + CRC_CHUNK_BYTES));
  }
  return buildContainer(data, crc);
}

function buildContainer(data: Uint8Array, crc: number): Uint8Array {
  const name = new TextEncoder().encode(ENTRY_NAME);
  const extraOffset = LOCAL_HEADER_SIZE + name.length;
  const centralOffset = DATA_OFFSET + data.length;
  const endOffset = centralOffset + CENTRAL_HEADER_SIZE + name.length;
  const archive = new Uint8Array(endOffset + END_RECORD_SIZE);
  const view = new DataView(archive.buffer);

  // Both headers hold these fields in the same order. Flags, method and time stay zero.
  function writeEntryFields(offset: number): void {
    view.setUint16(offset, ZIP_VERSION, true);
    view.setUint16(offset + 8, DOS_DATE_1980_01_01, true);
    view.setUint32(offset + 10, crc, true);
    view.setUint32(offset + 14, data.length, true); // compressed size
    view.setUint32(offset + 18, data.length, true);
    view.setUint16(offset + 22, name.length, true);
  }

  view.setUint32(0, 0x04034b50, true); // local file header
  writeEntryFields(4);
  view.setUint16(28, DATA_OFFSET - extraOffset, true);
  archive.set(name, LOCAL_HEADER_SIZE);
  view.setUint16(extraOffset, PADDING_FIELD_ID, true);
  view.setUint16(extraOffset + 2, DATA_OFFSET - extraOffset - EXTRA_HEADER_SIZE, true);
  archive.set(data, DATA_OFFSET);

  view.setUint32(centralOffset, 0x02014b50, true); // central directory header
  view.setUint16(centralOffset + 4, ZIP_VERSION, true);
  writeEntryFields(centralOffset + 6);
  archive.set(name, centralOffset + CENTRAL_HEADER_SIZE);

  view.setUint32(endOffset, 0x06054b50, true); // end of central directory
  view.setUint16(endOffset + 8, 1, true); // entries on this disk
  view.setUint16(endOffset + 10, 1, true); // entries in total
  view.setUint32(endOffset + 12, endOffset - centralOffset, true);
  view.setUint32(endOffset + 16, centralOffset, true);
  return archive;
}
