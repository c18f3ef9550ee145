import fc from "fast-check";
import {
  formatReading,
  parseReading,
  parseUnambiguousReading,
} from "@/domain/handover/meter-reading";

test.each([
  ["18204", 18_204_000],
  ["18204.5", 18_204_500],
  ["18204,5", 18_204_500],
  ["18.204,5", 18_204_500],
  ["18,204.5", 18_204_500],
  [" 18 204,5 ", 18_204_500],
  ["00412,338", 412_338],
  ["018.204,5", 18_204_500],
  ["008 204", 8_204_000],
  ["0.204", 204],
  ["0", 0],
])("%j has the single value %i", (text, expectedReading) => {
  expect(parseUnambiguousReading(text)).toBe(expectedReading);
});

test.each(["18.204", "18,204", "018.204"])("%j has a decimal and an integer candidate", (text) => {
  expect(parseReading(text).candidates).toEqual([18_204, 18_204_000]);
  expect(parseUnambiguousReading(text)).toBeNull();
});

test.each([
  ["18204 kWh", "notANumber"],
  ["1.2.3", "notANumber"],
  ["-5", "negative"],
  ["1.2345", "tooManyDecimals"],
  ["9".repeat(20), "tooLarge"],
])("%j is rejected as %s", (text, error) => {
  expect(parseReading(text)).toEqual({ candidates: [], error });
});

test("a whole reading is written with one decimal", () => {
  expect(formatReading(18_204_000, "electricity", "de")).toBe("18.204,0 kWh");
});

test("a formatted reading parses back to its value", () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1e12 }),
    fc.constantFrom("en", "de"),
    (reading, language) => {
      expect(parseReading(formatReading(reading, "other", language)).candidates[0]).toBe(reading);
    },
  );
  fc.assert(property, { seed: 1 });
});
