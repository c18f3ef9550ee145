import type { TFunction } from "i18next";
import { z } from "zod";
import { getToday } from "@/domain/dates";
import { describeInvalidPhone, isValidPhone } from "@/domain/phone-numbers";
import { TRADE_CATEGORIES } from "@/domain/trades/companies";
import { URGENCIES } from "@/domain/trades/inquiries";
import type { InquiryFormValues } from "@/domain/trades/inquiry-form";
import { toSendableText } from "@/domain/trades/sendable-text";
import { createNameSchema } from "@/domain/validation";

interface CompanyRules {
  /** Rules out "any suitable company", which could be one that has declined. */
  isCompanyRequired: boolean;
  /** Returns whether the directory lists companyId under the inquiry's trade. */
  isCompanyListed(companyId: string): boolean;
}

const DESCRIPTION_LENGTH = { min: 20, max: 2000 };
const POSTAL_CODE_LENGTH = { min: 3, max: 12 };
const MAX_ADDRESS_LENGTH = 300;

const sendableTextSchema = z.string().overwrite(toSendableText);

function createDescriptionSchema(t: TFunction): z.ZodString {
  return sendableTextSchema.superRefine((description, context) => {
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

/** The server ignores everything but digits and letters when it matches a company. */
function isCompletePostalCode(postalCode: string): boolean {
  return postalCode.replace(/[^0-9a-z]/gi, "").length >= POSTAL_CODE_LENGTH.min;
}

export function createInquirySchema(
  t: TFunction,
  { isCompanyRequired, isCompanyListed }: CompanyRules,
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
    siteAddress: sendableTextSchema
      .min(1, t("inquiries.errors.addressRequired"))
      .max(MAX_ADDRESS_LENGTH, describeMaxLength(MAX_ADDRESS_LENGTH)),
    postalCode: sendableTextSchema
      .refine(isCompletePostalCode, t("inquiries.errors.postalCodeRequired"))
      .max(POSTAL_CODE_LENGTH.max, describeMaxLength(POSTAL_CODE_LENGTH.max)),
    description: createDescriptionSchema(t),
    urgency: z.enum(URGENCIES),
    preferredDates: z.array(
      z.iso.date().refine((date) => date >= getToday(), t("inquiries.errors.pastDate")),
    ),
    companyId: z
      .string()
      .nullable()
      .refine(
        (companyId) => companyId !== null || !isCompanyRequired,
        t("inquiries.errors.companyRequired"),
      )
      .refine(
        (companyId) => companyId === null || isCompanyListed(companyId),
        t("inquiries.errors.companyUnavailable"),
      ),
    companyName: z.string().nullable(),
    contactName: sendableTextSchema.pipe(createNameSchema(t)),
    contactPhone: sendableTextSchema.refine(isValidPhone, describeInvalidPhone(t)),
  });
}
