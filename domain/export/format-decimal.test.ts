import { formatDecimal } from "@/domain/export/format-decimal";

test.each([
  [0.1 + 0.2, "0.3"],
  [-1.234567, "-1.23457"],
  [0.00001, "0.00001"],
  [-1e-7, "0"],
])("formatDecimal writes %p as %p", (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test.each([NaN, Infinity])("formatDecimal rejects %p", (value) => {
  expect(() => formatDecimal(value)).toThrow(RangeError);
});
