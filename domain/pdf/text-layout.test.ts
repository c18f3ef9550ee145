import fc from "fast-check";
import { layoutText, measureTextWidth, wrapText } from "@/domain/pdf/text-layout";

const textArbitrary = fc.oneof(
  fc.lorem({ maxCount: 80 }),
  fc.string({ unit: "grapheme", maxLength: 200, size: "max" }),
);

test("wrapText breaks between words", () => {
  expect(wrapText("Boiler service in March", "body", 80)).toEqual(["Boiler service", "in March"]);
});

test("wrapText keeps typed line breaks of any platform", () => {
  expect(wrapText("One\r\nTwo\n\nThree", "body", 200)).toEqual(["One", "Two", "", "Three"]);
});

test("no wrapped line is wider than maxWidth", () => {
  fc.assert(
    fc.property(textArbitrary, (text) =>
      wrapText(text, "body", 90).every((line) => measureTextWidth(line, "body") <= 90.001),
    ),
    { seed: 1 },
  );
});

test("wrapping drops only whitespace", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(wrapText(text, "body", 90).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
    { seed: 1 },
  );
});

test("layoutText ends with an ellipsis at maxLineCount", () => {
  const lines = layoutText("word ".repeat(50), "body", 100, 2);

  expect(lines.map((line) => line.content.markup.includes("…"))).toEqual([false, true]);
});
