import type { TFunction } from "i18next";
import { z } from "zod";
import { createNameSchema, createOptionalTextSchema } from "@/domain/validation";

export const BUILDING_TYPES = ["house", "apartment", "commercial"] as const;
export type BuildingType = (typeof BUILDING_TYPES)[number];

const MAX_ADDRESS_LENGTH = 200;
const MIN_YEAR_BUILT = 1000;
/** A building under construction has its completion year in the future. */
const MAX_YEARS_AHEAD = 10;

export interface BuildingInput {
  name: string;
  addressLabel: string | null;
  type: BuildingType;
  yearBuilt: number | null;
}

export interface BuildingFormValues {
  name: string;
  addressLabel: string;
  type: BuildingType;
  yearBuilt: string;
}

export function createYearBuiltSchema(t: TFunction): z.ZodType<number | null, string> {
  const maxYear = new Date().getFullYear() + MAX_YEARS_AHEAD;
  const isValidYear = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= MIN_YEAR_BUILT && Number(text) <= maxYear;
  return z
    .string()
    .trim()
    .refine(
      (text) => text === "" || isValidYear(text),
      t("buildings.form.invalidYear", { minYear: MIN_YEAR_BUILT, maxYear }),
    )
    .transform((text) => (text === "" ? null : Number(text)));
}

export function createBuildingSchema(t: TFunction): z.ZodType<BuildingInput, BuildingFormValues> {
  return z.object({
    name: createNameSchema(t),
    addressLabel: createOptionalTextSchema(t, MAX_ADDRESS_LENGTH),
    type: z.enum(BUILDING_TYPES),
    yearBuilt: createYearBuiltSchema(t),
  });
}
