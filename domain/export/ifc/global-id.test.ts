import fc from "fast-check";
import { createGlobalIdPrefix, formatGlobalId } from "@/domain/export/ifc/global-id";

test("a GlobalId encodes 128 bits in 22 digits", () => {
  fc.assert(
    fc.property(fc.string(), (recordKey) => {
      expect(formatGlobalId(createGlobalIdPrefix(recordKey), "object")).toMatch(
        /^'[0-3][\w$]{21}'$/,
      );
    }),
    { seed: 1 },
  );
});

test("similar keys give different GlobalIds", () => {
  const prefixes = Array.from({ length: 20_000 }, (_, index) =>
    createGlobalIdPrefix(`wall/${index}`),
  );

  expect(new Set(prefixes).size).toBe(prefixes.length);
});

test("a key keeps its GlobalId between releases", () => {
  expect(createGlobalIdPrefix("space/a")).toBe("17JCGJC7T5azQWkQlveZN");
});
