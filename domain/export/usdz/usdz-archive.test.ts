import JSZip from "jszip";

import { createUsdzArchive } from "@/domain/export/usdz/usdz-archive";

const LAYER_TEXT = "#usda 1.0\n# Küche 台所\n";

test("a ZIP reader finds the layer with a correct checksum", async () => {
  const archive = await JSZip.loadAsync(createUsdzArchive(LAYER_TEXT), { checkCRC32: true });

  expect(await archive.file("model.usda").async("string")).toBe(LAYER_TEXT);
});

test("the layer is stored uncompressed at a multiple of 64 bytes", () => {
  expect(Buffer.from(createUsdzArchive(LAYER_TEXT)).indexOf(LAYER_TEXT)).toBe(64);
});
