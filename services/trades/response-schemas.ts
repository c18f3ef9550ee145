// Run-time checks of the generated types. A body that fails them is not the trade server's.
import { z } from "zod";
import { TRADE_CATEGORIES } from "@/domain/trades/companies";
import { SERVER_STATUSES } from "@/domain/trades/inquiries";
import type {
  CompanyResponse,
  ErrorResponse,
  InquiryCreatedResponse,
  InquiryStatusResponse,
  PhotoUploadResponse,
} from "@/services/trades/api-types";

const companySchema: z.ZodType<CompanyResponse> = z.object({
  id: z.string(),
  name: z.string(),
  // A newer server may know more trades than this version of the app.
  trades: z
    .array(z.string())
    .transform((trades) => TRADE_CATEGORIES.filter((category) => trades.includes(category))),
  serviceArea: z.string(),
  phone: z.string().nullable(),
});

export const companyListSchema: z.ZodType<CompanyResponse[]> = z.array(companySchema);

export const inquiryCreatedSchema: z.ZodType<InquiryCreatedResponse> = z.object({
  remoteId: z.guid(),
  status: z.literal("sent"),
});

export const inquiryStatusSchema: z.ZodType<InquiryStatusResponse> = z.object({
  status: z.enum(SERVER_STATUSES),
  statusHistory: z
    .array(z.object({ status: z.enum(SERVER_STATUSES), at: z.iso.datetime({ offset: true }) }))
    .min(1),
  company: companySchema.nullable(),
  appointment: z.string().nullable(),
  companyMessage: z.string().nullable(),
  declineReason: z.enum(["no_matching_company", "declined_by_company"]).nullable(),
});

export const photoUploadSchema: z.ZodType<PhotoUploadResponse> = z.object({ photoKey: z.string() });

export const errorSchema: z.ZodType<ErrorResponse> = z.object({
  code: z.enum([
    "bad_request",
    "not_found",
    "method_not_allowed",
    "conflict",
    "content_too_large",
    "validation_failed",
    "rate_limited",
    "internal_error",
    "unavailable",
  ]),
  message: z.string(),
  fieldErrors: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
});
