import JSZip from "jszip";
import { createUsdzArchive, createUsdzArchiveAsync } from "@/domain/export/usdz/usdz-archive";

const LAYER_TEXT = "#usda 1.0\n# Küche 台所\n";

async function ignoreProgress() {}

test.each([
  ["one chunk", LAYER_TEXT],
  ["several chunks", LAYER_TEXT.repeat(50_000)],
])("a ZIP reader finds a layer of %s with a correct checksum", async (_, layerText) => {
  const bytes = await createUsdzArchiveAsync(layerText, ignoreProgress);

  const archive = await JSZip.loadAsync(bytes, { checkCRC32: true });
  expect(await archive.file("model.usda").async("string")).toBe(layerText);
});

test("the layer is stored uncompressed at a multiple of 64 bytes", async () => {
  const bytes = await createUsdzArchiveAsync(LAYER_TEXT, ignoreProgress);

  expect(Buffer.from(bytes).indexOf(LAYER_TEXT)).toBe(64);
});

test("the synchronous variant gives the same bytes", async () => {
  expect(createUsdzArchive(LAYER_TEXT)).toEqual(
    await createUsdzArchiveAsync(LAYER_TEXT, ignoreProgress),
  );
});
