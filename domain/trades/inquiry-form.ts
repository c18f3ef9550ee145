import type { TFunction } from "i18next";
import { z } from "zod";
import { getToday } from "@/domain/dates";
import { TRADE_CATEGORIES, type TradeCategory } from "@/domain/trades/companies";
import { URGENCIES, type InquiryContent, type RejectionReason } from "@/domain/trades/inquiries";
import { createNameSchema } from "@/domain/validation";

export const INQUIRY_STEPS = ["site", "job", "details", "contact", "review"] as const;
export type InquiryStep = (typeof INQUIRY_STEPS)[number];

export const MAX_PREFERRED_DATE_COUNT = 3;

const DESCRIPTION_LENGTH = { min: 20, max: 2000 };
const POSTAL_CODE_LENGTH = { min: 3, max: 12 };
const PHONE_DIGIT_COUNT = { min: 6, max: 20 };
const MAX_PHONE_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 300;

export interface InquiryInput extends Omit<InquiryContent, "floorLabel"> {
  buildingId: string;
  floorId: string | null;
  /** null lets the server pick a suitable company. */
  companyId: string | null;
  companyName: string | null;
}

export interface InquiryFormValues extends Omit<InquiryInput, "tradeCategory"> {
  tradeCategory: TradeCategory | null;
}

export const STEP_FIELDS: Record<InquiryStep, (keyof InquiryFormValues)[]> = {
  site: ["tradeCategory", "buildingId", "floorId", "siteAddress", "postalCode"],
  job: ["description", "urgency"],
  details: ["preferredDates"],
  contact: ["companyId", "contactName", "contactPhone"],
  review: [],
};

/** Returns the first step that shows one of fieldNames. */
export function findFirstStep(fieldNames: (string | null)[]): InquiryStep | undefined {
  return INQUIRY_STEPS.find((step) =>
    STEP_FIELDS[step].some((fieldName) => fieldNames.includes(fieldName)),
  );
}

export function describeRejection(t: TFunction, { code, message }: RejectionReason): string {
  if (code === "company_unavailable") return t("inquiries.errors.companyUnavailable");
  if (code === "invalid_character") return t("inquiries.errors.invalidCharacter");
  return t("inquiries.errors.rejected", { message });
}

function createDescriptionSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((description, context) => {
      // The server counts code points, so an emoji is one character.
      const length = Array.from(description).length;
      if (length < DESCRIPTION_LENGTH.min) {
        context.addIssue(
          t("inquiries.errors.descriptionTooShort", { count: DESCRIPTION_LENGTH.min - length }),
        );
      }
      if (length > DESCRIPTION_LENGTH.max) {
        context.addIssue(
          t("inquiries.errors.descriptionTooLong", { count: length - DESCRIPTION_LENGTH.max }),
        );
      }
    });
}

function isValidPhone(phone: string): boolean {
  const digitCount = phone.replace(/\D/g, "").length;
  return (
    digitCount >= PHONE_DIGIT_COUNT.min &&
    digitCount <= PHONE_DIGIT_COUNT.max &&
    phone.length <= MAX_PHONE_LENGTH &&
    !/\p{L}/u.test(phone)
  );
}

/** isCompanyRequired rules out "any suitable company", which could be one that has declined. */
export function createInquirySchema(
  t: TFunction,
  isCompanyRequired: boolean,
): z.ZodType<InquiryFormValues, InquiryFormValues> {
  const describeMaxLength = (maxLength: number): string =>
    t("common.validation.tooLong", { maxLength });
  return z.object({
    tradeCategory: z
      .enum(TRADE_CATEGORIES)
      .nullable()
      .refine(Boolean, t("inquiries.errors.tradeRequired")),
    buildingId: z.string().min(1, t("timeline.form.buildingRequired")),
    floorId: z.string().nullable(),
    siteAddress: z
      .string()
      .trim()
      .min(1, t("inquiries.errors.addressRequired"))
      .max(MAX_ADDRESS_LENGTH, describeMaxLength(MAX_ADDRESS_LENGTH)),
    postalCode: z
      .string()
      .trim()
      .min(POSTAL_CODE_LENGTH.min, t("inquiries.errors.postalCodeRequired"))
      .max(POSTAL_CODE_LENGTH.max, describeMaxLength(POSTAL_CODE_LENGTH.max)),
    description: createDescriptionSchema(t),
    urgency: z.enum(URGENCIES),
    preferredDates: z
      .array(z.iso.date())
      .refine((dates) => dates.every((date) => date >= getToday()), t("inquiries.errors.pastDate")),
    companyId: z
      .string()
      .nullable()
      .refine(
        (companyId) => companyId !== null || !isCompanyRequired,
        t("inquiries.errors.companyRequired"),
      ),
    companyName: z.string().nullable(),
    contactName: createNameSchema(t),
    contactPhone: z
      .string()
      .trim()
      .refine(isValidPhone, t("inquiries.errors.invalidPhone", PHONE_DIGIT_COUNT)),
  });
}

/** Returns input as it is stored and sent. A draft may still be invalid. */
export function normalizeInquiryInput(input: InquiryInput): InquiryInput {
  return {
    ...input,
    siteAddress: input.siteAddress.trim(),
    postalCode: input.postalCode.trim(),
    description: input.description.trim(),
    preferredDates: [...new Set(input.preferredDates)].sort(),
    contactName: input.contactName.trim(),
    // A number copied from the contacts app is wrapped in invisible direction marks.
    contactPhone: input.contactPhone.replace(/\p{Cf}/gu, "").trim(),
  };
}

/** Returns only the form's fields of a stored inquiry. */
export function pickInquiryInput(inquiry: InquiryInput): InquiryInput {
  return {
    tradeCategory: inquiry.tradeCategory,
    buildingId: inquiry.buildingId,
    floorId: inquiry.floorId,
    siteAddress: inquiry.siteAddress,
    postalCode: inquiry.postalCode,
    description: inquiry.description,
    urgency: inquiry.urgency,
    preferredDates: inquiry.preferredDates,
    companyId: inquiry.companyId,
    companyName: inquiry.companyName,
    contactName: inquiry.contactName,
    contactPhone: inquiry.contactPhone,
  };
}

const optionalTextSchema = z.string().optional().catch(undefined);

/** Reads the route parameters that prefill a new inquiry. An invalid one is ignored. */
export const inquiryPrefillSchema = z.object({
  tradeCategory: z.enum(TRADE_CATEGORIES).optional().catch(undefined),
  companyId: optionalTextSchema,
  buildingId: optionalTextSchema,
  floorId: optionalTextSchema,
  /** A timeline event whose building, text and photos the inquiry takes over. */
  eventId: optionalTextSchema,
  description: optionalTextSchema,
  /** Relative paths of stored JPEG files, separated by commas. */
  photoPaths: optionalTextSchema,
});

export type InquiryPrefill = z.infer<typeof inquiryPrefillSchema>;
