import type { TFunction } from "i18next";
import type { CalendarDate } from "@/domain/dates";
import { DOCUMENT_CATEGORIES, type DocumentCategory } from "@/domain/documents";
import { createFileName, deduplicatePaths } from "@/domain/file-names";
import { FILE_EXTENSIONS, type SupportedMimeType } from "@/domain/file-signature";
import type { Formatters } from "@/domain/formatters";
import { joinLabels } from "@/domain/labels";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createTitle } from "@/domain/pdf/parts/text";
import type { PdfDocument, PdfPart } from "@/domain/pdf/types";

interface ArchivedDocument {
  title: string;
  category: DocumentCategory;
  date: CalendarDate;
  mimeType: SupportedMimeType;
}

interface IndexEntry {
  title: string;
  date: CalendarDate;
  entryPath: string;
}

interface IndexContext {
  buildingName: string;
  date: CalendarDate;
  /** The exposé and the report. */
  generatedEntries: Omit<IndexEntry, "date">[];
  documentEntries: (ArchivedDocument & IndexEntry)[];
  t: TFunction;
  formatters: Formatters;
}

/** Adds a unique path such as "Invoices/2026-03-14 - Heat pump.pdf" to each document. */
export function assignEntryPaths<Document extends ArchivedDocument>(
  documents: Document[],
  t: TFunction,
): (Document & IndexEntry)[] {
  const entryPaths = deduplicatePaths(
    documents.map(({ category, date, title, mimeType }) => {
      const fileName = createFileName([date, title], FILE_EXTENSIONS[mimeType]);
      return `${t(`listing.saleArchive.directories.${category}`)}/${fileName}`;
    }),
  );
  return documents.map((document, index) => ({ ...document, entryPath: entryPaths[index] }));
}

export function buildArchiveIndex(context: IndexContext): PdfDocument {
  const { buildingName, date, generatedEntries, documentEntries, t, formatters } = context;
  const title = t("listing.saleArchive.index");
  const subject = joinLabels(t("listing.saleArchive.title"), buildingName);
  const categoryParts = DOCUMENT_CATEGORIES.flatMap((category) =>
    buildEntryParts(
      context,
      t(`listing.saleArchive.directories.${category}`),
      documentEntries.filter((entry) => entry.category === category),
    ),
  );
  return {
    title: joinLabels(subject, title),
    language: formatters.language,
    footerText: t("listing.saleArchive.compiledOn", { date: formatters.formatDate(date) }),
    chapters: [
      [
        createTitle({ overline: subject, title }),
        ...buildEntryParts(
          context,
          t("listing.saleArchive.overview"),
          generatedEntries.map((entry) => ({ ...entry, date })),
        ),
        ...categoryParts,
      ],
    ],
  };
}

function buildEntryParts(
  { formatters }: IndexContext,
  heading: string,
  entries: IndexEntry[],
): PdfPart[] {
  if (entries.length === 0) return [];
  return [
    createHeading(heading),
    createTable(
      [
        { header: "", weight: 9 },
        { header: "", weight: 2, align: "right" },
      ],
      entries.map(({ title, date, entryPath }) => [
        { text: title, style: "strong", detail: entryPath },
        formatters.formatDate(date),
      ]),
    ),
  ];
}
