import { CURRENCY_CODES, formatAmount } from "@/domain/money";

test.each([
  [1842050, "EUR", "en", "€18,420.50"],
  [1842050, "EUR", "de", "18.420,50\u00a0€"],
  [64000, "CHF", "en", "CHF\u00a0640.00"],
  [-4500, "EUR", "en", "-€45.00"],
  [5, "USD", "en", "$0.05"],
  [1500, "JPY", "en", "¥1,500"],
  [1250, "KWD", "de", "1,250\u00a0KWD"],
] as const)(
  "formatAmount writes %d %s in %s as %s",
  (amountMinor, currency, language, expected) => {
    expect(formatAmount(amountMinor, currency, language)).toBe(expected);
  },
);

test("CURRENCY_CODES has no duplicate", () => {
  expect(new Set(CURRENCY_CODES).size).toBe(CURRENCY_CODES.length);
});
