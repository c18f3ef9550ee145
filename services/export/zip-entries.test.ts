import { randomBytes } from "node:crypto";
import JSZip from "jszip";
import { zipEntries } from "@/services/export/zip-entries";

const INCOMPRESSIBLE_ENTRY = { fileName: "Gebäude.pdf", content: randomBytes(400_000) };

test("zipEntries keeps the content across pauses", async () => {
  const onProgress = jest.fn(() => new Promise((resolve) => setTimeout(resolve)));

  const archive = await JSZip.loadAsync(await zipEntries([INCOMPRESSIBLE_ENTRY], onProgress));

  const content = await archive.file("Gebäude.pdf").async("nodebuffer");
  expect(onProgress.mock.calls.length).toBeGreaterThan(3);
  expect(content.equals(INCOMPRESSIBLE_ENTRY.content)).toBe(true);
});

test("zipEntries rejects if onProgress rejects", async () => {
  const onProgress = () => Promise.reject(new Error("canceled"));

  await expect(zipEntries([INCOMPRESSIBLE_ENTRY], onProgress)).rejects.toThrow("canceled");
});
