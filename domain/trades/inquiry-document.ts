import type { TFunction } from "i18next";
import { getToday } from "@/domain/dates";
import type { Formatters } from "@/domain/formatters";
import { joinLabels } from "@/domain/labels";
import { createPhotoGrid } from "@/domain/pdf/parts/images";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph, createTitle } from "@/domain/pdf/parts/text";
import type { PdfDocument } from "@/domain/pdf/types";
import type { InquiryContent } from "@/domain/trades/inquiries";
import { listSummaryRows } from "@/domain/trades/inquiry-summary";

interface InquiryDocumentInput {
  content: InquiryContent;
  photoDataUris: string[];
  t: TFunction;
  formatters: Formatters;
}

const SUMMARY_COLUMNS = [
  { header: "", weight: 1 },
  { header: "", weight: 3 },
];

export function buildInquiryDocument({
  content,
  photoDataUris,
  t,
  formatters,
}: InquiryDocumentInput): PdfDocument {
  const trade = t(`trades.categories.${content.tradeCategory}`);
  const photoParts = [
    createHeading(t("inputs.photos.title")),
    createPhotoGrid(
      photoDataUris.map((dataUri) => ({ dataUri })),
      { columnCount: 2, aspectRatio: 4 / 3, fit: "contain" },
    ),
  ];
  const parts = [
    createTitle({
      overline: joinLabels(t("inquiries.inquiry"), formatters.formatDate(getToday())),
      title: trade,
    }),
    createParagraph(content.description),
    createTable(
      SUMMARY_COLUMNS,
      listSummaryRows(content, t, formatters).map(({ label, value }) => [
        label,
        { text: value, style: "strong" },
      ]),
    ),
    ...(photoDataUris.length > 0 ? photoParts : []),
  ];
  return {
    title: joinLabels(t("inquiries.inquiry"), trade),
    language: formatters.language,
    footerText: joinLabels(content.contactName, content.contactPhone),
    chapters: [parts],
  };
}
