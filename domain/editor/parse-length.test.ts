import { parseLength } from "@/domain/editor/parse-length";

test.each([
  "4.2",
  "4,20",
  "420 cm",
  "4.2m",
  " 4,2\u00a0M ",
  "4200mm",
  "4.200 mm",
  "4,200 mm",
  "4m20",
  "4 m 20 cm",
  "4,2 Meter",
  "４．２",
  "\u200b4.2",
])("parseLength reads %j as 4.2 m", (text) => {
  expect(parseLength(text, "metric")).toBeCloseTo(4.2, 9);
});

test.each([
  `13'9"`,
  "13′ 9″",
  "13 ft 9 in",
  "13.75",
  "13,75",
  "13’9”",
  "13‘9“",
  "13'9''",
  "13´9",
  `13'-9"`,
  `165"`,
  "13 feet 9 inches",
  "13 ft. 9 in.",
  "13¾",
])("parseLength reads %j as 13.75 ft", (text) => {
  expect(parseLength(text, "imperial")).toBeCloseTo(4.191, 9);
});

test.each([`13' 9 1/2"`, "13′ 9½″", `13' 9-1/2"`, `13'9.5"`])(
  "parseLength reads the fractional inches of %j",
  (text) => {
    expect(parseLength(text, "imperial")).toBeCloseTo(4.2037, 9);
  },
);

test("a typed unit overrides the unit system", () => {
  expect(parseLength("4.2 m", "imperial")).toBeCloseTo(4.2, 9);
  expect(parseLength("10 ft", "metric")).toBeCloseTo(3.048, 9);
});

test("a number may start or end with its decimal separator", () => {
  expect(parseLength(",8", "metric")).toBe(0.8);
  expect(parseLength("4.", "metric")).toBe(4);
});

test.each([
  "",
  "m",
  "abc",
  "-4",
  "4.2.1",
  "4 2",
  "1e3",
  "4 x 3",
  "4 m²",
  "4²",
  "4m2",
  `1/0"`,
  `5'13"`,
])("parseLength rejects %j", (text) => {
  expect(() => parseLength(text, "metric")).toThrow("is not a length");
});
