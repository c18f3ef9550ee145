import { type DecimalParseError, parseDecimalNumber } from "@/domain/decimal-number";
import type { Language } from "@/domain/languages";
import { CURRENCY_CODES, getCurrencyExponent, getCurrencySymbol } from "@/domain/money";

export type AmountParseError = DecimalParseError | "currencyMismatch";

/** amountMinor is null for blank text. */
export type AmountParseResult =
  { isValid: true; amountMinor: number | null } | { isValid: false; error: AmountParseError };

/** Upper-case spellings that people type besides the ISO code and the display symbol. */
const CURRENCY_CODES_BY_ALIAS = new Map<string, string[]>([
  ["$", ["ARS", "AUD", "CAD", "CLP", "COP", "HKD", "MXN", "NZD", "SGD", "TWD"]],
  ["¥", ["CNY"]],
  ["EURO", ["EUR"]],
  ["EUROS", ["EUR"]],
  ["FR", ["CHF"]],
  ["FRANKEN", ["CHF"]],
  ["KR", ["DKK", "ISK", "NOK", "SEK"]],
  ["KČ", ["CZK"]],
  ["SFR", ["CHF"]],
  ["US$", ["USD"]],
  ["ZŁ", ["PLN"]],
]);

/** Letters and currency symbols. An abbreviation such as "Fr." includes its period. */
const CURRENCY_TOKEN_PATTERN = /(s?fr|kr)\.|[a-zčł$£¥\u20a0-\u20bf]+/i;

function listMatchingCurrencies(currencyToken: string): string[] {
  const spelling = currencyToken.replace(".", "").toUpperCase();
  return [
    ...CURRENCY_CODES.filter((code) => code === spelling || getCurrencySymbol(code) === spelling),
    ...(CURRENCY_CODES_BY_ALIAS.get(spelling) ?? []),
  ];
}

/** Parses a typed or pasted amount into minor units of currency. */
export function parseAmount(text: string, currency: string, language: Language): AmountParseResult {
  if (text.trim() === "") return { isValid: true, amountMinor: null };

  const currencyToken = CURRENCY_TOKEN_PATTERN.exec(text)?.[0];
  if (currencyToken) {
    const matchingCurrencies = listMatchingCurrencies(currencyToken);
    const isBetweenDigits = text.split(currencyToken).every((part) => /\d/.test(part));
    if (matchingCurrencies.length === 0 || isBetweenDigits)
      return { isValid: false, error: "notANumber" };
    if (!matchingCurrencies.includes(currency))
      return { isValid: false, error: "currencyMismatch" };
  }

  const numberText = text.replace(CURRENCY_TOKEN_PATTERN, "");
  const result = parseDecimalNumber(numberText, getCurrencyExponent(currency), language);
  return result.isValid ? { isValid: true, amountMinor: result.scaledValue } : result;
}
