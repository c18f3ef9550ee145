import type { TFunction } from "i18next";
import { z } from "zod";
import {
  createAmountFieldValue,
  createAmountSchema,
  type AmountFieldValue,
} from "@/domain/amount-field";
import { createYearBuiltSchema } from "@/domain/buildings";
import { getToday, type CalendarDate } from "@/domain/dates";
import type { Formatters } from "@/domain/formatters";
import {
  CERTIFICATE_TYPES,
  OFFER_TYPES,
  type CertificateType,
  type Listing,
  type OfferType,
} from "@/domain/listing/listing";
import {
  AREA_UNITS_PER_M2,
  createQuantitySchema,
  formatQuantity,
} from "@/domain/listing/quantities";
import { describeInvalidPhone, isValidPhone } from "@/domain/phone-numbers";
import { createOptionalTextSchema, MAX_NAME_LENGTH } from "@/domain/validation";

/** The energy step also edits yearBuilt, which is stored with the building. */
export interface ListingInput extends Listing {
  yearBuilt: number | null;
}

/** Grouped by form step, so that an error's path names its step. */
export interface ListingFormValues {
  offer: {
    offerType: OfferType;
    headline: string;
    description: string;
    price: AmountFieldValue;
    livingArea: string;
    roomCount: string;
    locality: string;
    isStreetShown: boolean;
  };
  media: Pick<Listing, "photoIds" | "floorIds">;
  energy: EnergyFormValues;
  contact: { contactName: string; contactPhone: string; contactEmail: string };
}

interface EnergyFormValues {
  certificateType: CertificateType | null;
  certificateDate: CalendarDate | null;
  finalEnergy: string;
  primaryEnergy: string;
  energySource: string;
  energyClass: string;
  yearBuilt: string;
}

type StepSchema<Step extends keyof ListingFormValues> = z.ZodType<
  Pick<ListingInput, keyof ListingFormValues[Step] & keyof ListingInput>,
  ListingFormValues[Step]
>;

const MAX_HEADLINE_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_ENERGY_CLASS_LENGTH = 8;
const MAX_PHOTO_COUNT = 40;
const LIVING_AREA_RANGE = { min: 1, max: 1_000_000 };
const ROOM_COUNT_RANGE = { min: 1, max: 1000 };
const ENERGY_RANGE = { min: 0, max: 2000 };
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const UNAVAILABLE_CERTIFICATE: Omit<EnergyFormValues, "yearBuilt"> = {
  certificateType: "unavailable",
  certificateDate: null,
  finalEnergy: "",
  primaryEnergy: "",
  energySource: "",
  energyClass: "",
};

/** Only the headline is required, so that an unfinished exposé can be saved. */
export function createListingSchema(
  t: TFunction,
  formatters: Formatters,
): z.ZodType<ListingInput, ListingFormValues> {
  const offerSchema = z.object({
    offerType: z.enum(OFFER_TYPES),
    headline: createOptionalTextSchema(t, MAX_HEADLINE_LENGTH).pipe(
      z.string(t("listing.errors.headlineRequired")),
    ),
    description: createOptionalTextSchema(t, MAX_DESCRIPTION_LENGTH),
    price: createAmountSchema(t, formatters.language).refine(
      (price) => price === null || price.amountMinor > 0,
      t("listing.errors.priceNotPositive"),
    ),
    livingArea: createQuantitySchema(t, formatters, LIVING_AREA_RANGE),
    roomCount: createQuantitySchema(t, formatters, ROOM_COUNT_RANGE),
    locality: createOptionalTextSchema(t, MAX_NAME_LENGTH),
    isStreetShown: z.boolean(),
  });
  return z
    .object({
      offer: offerSchema,
      media: createMediaSchema(t),
      energy: createEnergySchema(t, formatters),
      contact: createContactSchema(t),
    })
    .transform(({ offer: { price, livingArea, ...offer }, media, energy, contact }) => ({
      ...offer,
      ...media,
      ...energy,
      ...contact,
      priceMinor: price?.amountMinor ?? null,
      currency: price?.currency ?? null,
      livingAreaM2:
        livingArea === null ? null : livingArea / AREA_UNITS_PER_M2[formatters.unitSystem],
    }));
}

function createMediaSchema(t: TFunction): StepSchema<"media"> {
  return z.object({
    photoIds: z
      .array(z.string())
      .max(MAX_PHOTO_COUNT, t("listing.errors.tooManyPhotos", { maxCount: MAX_PHOTO_COUNT })),
    floorIds: z.array(z.string()),
  });
}

function createEnergySchema(t: TFunction, formatters: Formatters): StepSchema<"energy"> {
  const certificateSchema: StepSchema<"energy"> = z.object({
    certificateType: z.enum(CERTIFICATE_TYPES).nullable(),
    certificateDate: z.iso
      .date()
      .refine((date) => date <= getToday(), t("listing.errors.futureDate"))
      .nullable(),
    finalEnergy: createQuantitySchema(t, formatters, ENERGY_RANGE),
    primaryEnergy: createQuantitySchema(t, formatters, ENERGY_RANGE),
    energySource: createOptionalTextSchema(t, MAX_NAME_LENGTH),
    energyClass: createOptionalTextSchema(t, MAX_ENERGY_CLASS_LENGTH),
    yearBuilt: createYearBuiltSchema(t),
  });
  // "unavailable" hides the certificate's fields, so their text is neither checked nor saved.
  return z
    .transform((values: EnergyFormValues) =>
      values.certificateType === "unavailable" ? { ...values, ...UNAVAILABLE_CERTIFICATE } : values,
    )
    .pipe(certificateSchema);
}

function createContactSchema(t: TFunction): StepSchema<"contact"> {
  const textSchema = createOptionalTextSchema(t, MAX_NAME_LENGTH);
  return z.object({
    contactName: textSchema,
    contactPhone: textSchema.refine(
      (phone) => phone === null || isValidPhone(phone),
      describeInvalidPhone(t),
    ),
    contactEmail: textSchema.refine(
      (email) => email === null || EMAIL_PATTERN.test(email),
      t("listing.errors.invalidEmail"),
    ),
  });
}

/** A field that listing lacks starts empty. */
export function createListingFormValues(
  listing: Partial<ListingInput>,
  defaultCurrency: string,
  formatters: Formatters,
): ListingFormValues {
  function formatInput(value: number | null | undefined, factor = 1): string {
    return typeof value === "number" ? formatQuantity(value * factor, formatters) : "";
  }

  return {
    offer: {
      offerType: listing.offerType ?? "sale",
      headline: listing.headline ?? "",
      description: listing.description ?? "",
      price: createAmountFieldValue(
        listing.priceMinor ?? null,
        listing.currency ?? defaultCurrency,
        formatters.language,
      ),
      livingArea: formatInput(listing.livingAreaM2, AREA_UNITS_PER_M2[formatters.unitSystem]),
      roomCount: formatInput(listing.roomCount),
      locality: listing.locality ?? "",
      isStreetShown: listing.isStreetShown ?? false,
    },
    media: { photoIds: listing.photoIds ?? [], floorIds: listing.floorIds ?? [] },
    energy: {
      certificateType: listing.certificateType ?? null,
      certificateDate: listing.certificateDate ?? null,
      finalEnergy: formatInput(listing.finalEnergy),
      primaryEnergy: formatInput(listing.primaryEnergy),
      energySource: listing.energySource ?? "",
      energyClass: listing.energyClass ?? "",
      yearBuilt: listing.yearBuilt?.toString() ?? "",
    },
    contact: {
      contactName: listing.contactName ?? "",
      contactPhone: listing.contactPhone ?? "",
      contactEmail: listing.contactEmail ?? "",
    },
  };
}
