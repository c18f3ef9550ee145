import fc from "fast-check";
import { parseAmount } from "@/domain/amount-parser";
import { CURRENCY_CODES, formatAmount } from "@/domain/money";

describe.each(["en", "de"] as const)("parseAmount with language=%s", (language) => {
  test.each([
    ["16,55", 1655],
    ["16.55", 1655],
    ["€ 16,55", 1655],
    ["16.55 EUR", 1655],
    ["16,55 Euro", 1655],
    ["1.234,56", 123456],
    ["1,234.56", 123456],
    ["1 234,56", 123456],
    ["1\u202f234,56\u00a0€", 123456],
    ["1'234.56", 123456],
    ["1’234.56", 123456],
    ["1,23,456.00", 12345600],
    ["19.99", 1999],
    ["120,-", 12000],
    ["1.200,– €", 120000],
    ["-45,00", -4500],
    ["−€45.00", -4500],
    ["45,00-", -4500],
    [",5", 50],
    ["12.", 1200],
    ["１６．５５", 1655],
    ["\u200e 16,55\n", 1655],
  ])("reads %j as %d minor units", (text, amountMinor) => {
    expect(parseAmount(text, "EUR", language)).toEqual({ isValid: true, amountMinor });
  });

  test.each([
    ["1.2.3", "misplacedSeparator"],
    ["12 34", "misplacedSeparator"],
    ["abc", "notANumber"],
    ["1e5", "notANumber"],
    ["16€55", "notANumber"],
    ["€", "notANumber"],
    ["10-20", "notANumber"],
    ["1,2345", "tooManyDecimals"],
    ["999999999999", "tooLarge"],
    ["16.55 CHF", "currencyMismatch"],
    ["$16.55", "currencyMismatch"],
  ])("rejects %j with %s", (text, error) => {
    expect(parseAmount(text, "EUR", language)).toEqual({ isValid: false, error });
  });

  test("reads blank text as no amount", () => {
    expect(parseAmount("  ", "EUR", language)).toEqual({ isValid: true, amountMinor: null });
  });

  test("inverts formatAmount for every currency", () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(...CURRENCY_CODES), (amountMinor, currency) => {
        const text = formatAmount(amountMinor, currency, language);
        expect(parseAmount(text, currency, language)).toEqual({ isValid: true, amountMinor });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ["1.234", "EUR", "de", 123400],
  ["1,234", "EUR", "en", 123400],
  ["1,500", "JPY", "en", 1500],
  ["1.250", "KWD", "en", 1250],
  ["Fr. 640.–", "CHF", "de", 64000],
] as const)("parseAmount reads %s %s in %s as %d", (text, currency, language, amountMinor) => {
  expect(parseAmount(text, currency, language)).toEqual({ isValid: true, amountMinor });
});

test.each([
  ["1,234", "de"],
  ["1.234", "en"],
  ["1.500", "en"],
] as const)("parseAmount rejects %s in %s as ambiguous", (text, language) => {
  expect(parseAmount(text, "EUR", language)).toEqual({
    isValid: false,
    error: "ambiguousSeparator",
  });
});
