import fc from "fast-check";
import { createFileName, deduplicatePaths } from "@/domain/file-names";

test.each([
  [["Lake House", "Ground"], "Lake House - Ground.pdf"],
  [["Müller 台所 🏠"], "Müller 台所 🏠.pdf"],
  [["Mu\u0308ller"], "Müller.pdf"],
  [['Flat 3/4: "A"?\n'], "Flat 3 4 A.pdf"],
  [["../../data"], "data.pdf"],
  [["Hauptstr. "], "Hauptstr.pdf"],
  [["***"], "Raumfolio.pdf"],
  [["///", "Ground"], "Ground.pdf"],
  [["Aux"], "_Aux.pdf"],
])("createFileName turns %j into %s", (segments, expectedName) => {
  expect(createFileName(segments, "pdf")).toBe(expectedName);
});

test("createFileName keeps the floor label after a very long building name", () => {
  expect(createFileName(["台".repeat(80), "Ground"], "dxf")).toMatch(/^台+ - Ground\.dxf$/);
});

test("createFileName returns one URI-encodable path segment of at most 255 bytes", () => {
  const segment = fc.string({ unit: "binary", maxLength: 200, size: "max" });
  fc.assert(
    fc.property(fc.array(segment, { minLength: 1, maxLength: 3 }), (segments) => {
      const fileName = createFileName([...segments, "\ud83d"], "usdz");

      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      expect(encodeURIComponent(fileName)).not.toMatch(/^\.|%2F|%5C/);
    }),
    { seed: 1 },
  );
});

test("deduplicatePaths numbers paths that differ only in case", () => {
  expect(deduplicatePaths(["a/Roof.pdf", "a/roof.pdf", "b/Roof.pdf"])).toEqual([
    "a/Roof.pdf",
    "a/roof (2).pdf",
    "b/Roof.pdf",
  ]);
});

test("deduplicatePaths skips a number that a title already uses", () => {
  expect(deduplicatePaths(["A (2).pdf", "A.pdf", "A.pdf"])).toEqual([
    "A (2).pdf",
    "A.pdf",
    "A (3).pdf",
  ]);
});
