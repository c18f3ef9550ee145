import type { TFunction } from "i18next";
import { z } from "zod";
import { TRADE_CATEGORIES, type TradeCategory } from "@/domain/trades/companies";
import type { InquiryContent, RejectionReason } from "@/domain/trades/inquiries";
import { toSendableText } from "@/domain/trades/sendable-text";

export const INQUIRY_STEPS = ["site", "job", "details", "contact", "review"] as const;
export type InquiryStep = (typeof INQUIRY_STEPS)[number];

export const MAX_PREFERRED_DATE_COUNT = 3;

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

/** Returns input as it is stored and sent. A draft may still be invalid. */
export function normalizeInquiryInput(input: InquiryInput): InquiryInput {
  return {
    ...input,
    siteAddress: toSendableText(input.siteAddress),
    postalCode: toSendableText(input.postalCode),
    description: toSendableText(input.description),
    preferredDates: [...new Set(input.preferredDates)].sort(),
    contactName: toSendableText(input.contactName),
    // A number copied from the contacts app is wrapped in invisible direction marks.
    contactPhone: toSendableText(input.contactPhone.replace(/\p{Cf}/gu, "")),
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
  /** Used only if no previous inquiry has a contact name. */
  contactName: optionalTextSchema,
  /** Relative paths of stored JPEG files, separated by commas. */
  photoPaths: optionalTextSchema,
});

export type InquiryPrefill = z.infer<typeof inquiryPrefillSchema>;
