import type { TFunction } from "i18next";
import type { Formatters } from "@/domain/formatters";
import type { InquiryContent } from "@/domain/trades/inquiries";

type SummaryField = Exclude<keyof InquiryContent, "description">;

export interface SummaryRow {
  label: string;
  value: string;
}

/** Lists every field of content that is filled in, except the description. */
export function listSummaryRows(
  content: InquiryContent,
  t: TFunction,
  { formatDate }: Formatters,
): SummaryRow[] {
  const values: Record<SummaryField, string> = {
    tradeCategory: t(`trades.categories.${content.tradeCategory}`),
    urgency: t(`inquiries.urgencies.${content.urgency}.title`),
    preferredDates: content.preferredDates.map((date) => formatDate(date)).join("\n"),
    siteAddress: content.siteAddress,
    postalCode: content.postalCode,
    floorLabel: content.floorLabel ?? "",
    contactName: content.contactName,
    contactPhone: content.contactPhone,
  };
  return Object.entries(values)
    .filter(([, value]) => value !== "")
    .map(([field, value]) => ({ label: t(`inquiries.fields.${field as SummaryField}`), value }));
}
