import type { TFunction } from "i18next";
import { z } from "zod";
import { parseAmount, type AmountParseError } from "@/domain/amount-parser";
import type { Language } from "@/domain/languages";
import { formatAmountDigits, type Money } from "@/domain/money";

/** The state of an amount input: the text as typed, and the chosen currency. */
export interface AmountFieldValue {
  text: string;
  currency: string;
}

const EXAMPLE_AMOUNT_MINOR = 123456;

export function createAmountFieldValue(
  amountMinor: number | null,
  currency: string,
  language: Language,
): AmountFieldValue {
  return {
    text: amountMinor === null ? "" : formatAmountDigits(amountMinor, currency, language),
    currency,
  };
}

export function describeAmountError(
  t: TFunction,
  error: AmountParseError,
  currency: string,
  language: Language,
): string {
  const example = formatAmountDigits(EXAMPLE_AMOUNT_MINOR, currency, language);
  return t(`inputs.amountErrors.${error}`, { currency, example });
}

/** Parses an optional amount. Blank text gives null. */
export function createAmountSchema(
  t: TFunction,
  language: Language,
): z.ZodType<Money | null, AmountFieldValue> {
  return z
    .object({ text: z.string(), currency: z.string() })
    .transform(({ text, currency }, context) => {
      const result = parseAmount(text, currency, language);
      if (!result.isValid) {
        context.addIssue(describeAmountError(t, result.error, currency, language));
        return z.NEVER;
      }
      return result.amountMinor === null ? null : { amountMinor: result.amountMinor, currency };
    });
}
