import { listDecimalInterpretations, parseDecimalNumber } from "@/domain/decimal-number";

test("three digits after a single separator have two interpretations", () => {
  expect(listDecimalInterpretations("18.204")).toMatchObject([
    { integerDigits: "18", fractionDigits: "204" },
    { integerDigits: "18204", fractionDigits: "" },
  ]);
});

test.each(["18204", "0,204", "1820.456", "18,20", "1.820.456"])(
  "%s has one interpretation",
  (text) => {
    expect(listDecimalInterpretations(text)).toHaveLength(1);
  },
);

test("parseDecimalNumber scales to fractionDigitCount", () => {
  expect(parseDecimalNumber("142,5", 3, "en")).toEqual({ isValid: true, scaledValue: 142500 });
});

test("parseDecimalNumber never returns negative zero", () => {
  expect(parseDecimalNumber("-0,00", 2, "de")).toEqual({ isValid: true, scaledValue: 0 });
});
