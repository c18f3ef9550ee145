import type { TFunction } from "i18next";
import { z } from "zod";
import { parseDecimalNumber } from "@/domain/decimal-number";
import type { Formatters } from "@/domain/formatters";
import { SQUARE_FEET_PER_SQUARE_METER, type UnitSystem } from "@/domain/units";

export const ENERGY_UNIT = "kWh/(m²·a)";
export const AREA_UNITS_PER_M2: Record<UnitSystem, number> = {
  metric: 1,
  imperial: SQUARE_FEET_PER_SQUARE_METER,
};

const FRACTION_DIGIT_COUNT = 2;

/** Formats value without trailing zeros, as it was typed: "128" or "2.5". */
export function formatQuantity(value: number, { formatNumber }: Formatters): string {
  return formatNumber(value, FRACTION_DIGIT_COUNT).replace(/[.,]00$|0$/, "");
}

/** Parses an optional number with either decimal mark. Blank text gives null. */
export function createQuantitySchema(
  t: TFunction,
  formatters: Formatters,
  range: { min: number; max: number },
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === "") return null;
      const result = parseDecimalNumber(text, FRACTION_DIGIT_COUNT, formatters.language);
      if (!result.isValid) {
        context.addIssue(t("listing.errors.invalidNumber"));
        return z.NEVER;
      }
      const value = result.scaledValue / 10 ** FRACTION_DIGIT_COUNT;
      if (value < range.min || value > range.max) {
        const [min, max] = [range.min, range.max].map((limit) => formatQuantity(limit, formatters));
        context.addIssue(t("listing.errors.outOfRange", { min, max }));
      }
      return value;
    });
}
