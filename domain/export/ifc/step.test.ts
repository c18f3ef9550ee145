import { formatReal, formatString } from "@/domain/export/ifc/step";

test.each([
  [4, "4."],
  [-0.5, "-0.5"],
  [1e-7, "0."],
])("formatReal writes %p as %p", (value, expected) => {
  expect(formatReal(value)).toBe(expected);
});

test.each([
  ["it's a\\b", "'it''s a\\\\b'"],
  ["Küche", "'K\\X2\\00FC\\X0\\che'"],
  ["🏠", "'\\X4\\0001F3E0\\X0\\'"],
  ["a\nb", "'a\\X2\\000A\\X0\\b'"],
  ["$&", "'$&'"],
  [null, "$"],
])("formatString writes %j as %j", (text, expected) => {
  expect(formatString(text)).toBe(expected);
});
