import { createChapterTitle, type ReportContext } from "@/domain/export/report/report-context";
import { formatOptionalAmount, type Money } from "@/domain/money";
import { createTable, type TableCell, type TableColumn } from "@/domain/pdf/parts/table";
import { createParagraph } from "@/domain/pdf/parts/text";
import type { PdfPart } from "@/domain/pdf/types";

interface RecordRow {
  date: string;
  title: string;
  detail: string;
  category: string;
  amountMinor: number | null;
  currency: string | null;
}

/** The timeline, the document index and the totals follow each other without a page break. */
export function buildRecordsChapter(context: ReportContext): PdfPart[] {
  return [
    ...buildTimelineParts(context),
    ...buildDocumentParts(context),
    ...buildTotalParts(context),
  ];
}

function buildTimelineParts(context: ReportContext): PdfPart[] {
  const { data, t } = context;
  const rows = data.timelineEvents.map((event) => ({
    ...event,
    detail: event.description,
    category: t(`timeline.categories.${event.category}`),
    amountMinor: event.costMinor,
  }));
  return buildRecordParts(context, t("report.timeline"), rows);
}

function buildDocumentParts(context: ReportContext): PdfPart[] {
  const { data, t, formatters } = context;
  const rows = data.documents.map((document) => ({
    ...document,
    detail:
      document.validUntil === null
        ? ""
        : t("report.validUntil", { date: formatters.formatDate(document.validUntil) }),
    category: t(`documents.categories.${document.category}`),
  }));
  return buildRecordParts(context, t("report.documents"), rows);
}

function buildRecordParts(context: ReportContext, title: string, records: RecordRow[]): PdfPart[] {
  const { data, t, formatters } = context;
  if (records.length === 0) return [];
  const hasCosts = data.sections.includes("costs");
  const columns: TableColumn[] = [
    { header: t("report.date") },
    { header: t("report.entry"), weight: 1 },
    { header: t("report.category") },
  ];
  if (hasCosts) columns.push({ header: t("report.amount"), align: "right" });

  const rows = records.map(({ date, title: text, detail, category, amountMinor, currency }) => {
    const cells: TableCell[] = [formatters.formatDate(date), { text, detail }, category];
    const amount = formatOptionalAmount(amountMinor, currency, formatters.language) ?? "";
    if (hasCosts) cells.push({ text: amount, style: "strong" });
    return cells;
  });
  return [createChapterTitle(context, title), createTable(columns, rows)];
}

function buildTotalParts(context: ReportContext): PdfPart[] {
  const { data, t, formatters } = context;
  const totalsBySource = [data.totals.timelineEvents, data.totals.invoices];
  const currencies = [...new Set(totalsBySource.flat().map((total) => total.currency))];
  if (currencies.length === 0) return [];

  function createTotalCell(totals: Money[], currency: string): TableCell {
    const total = totals.find((candidate) => candidate.currency === currency);
    return total
      ? { text: formatters.formatAmount(total.amountMinor, currency), style: "strong" }
      : "–";
  }

  return [
    createChapterTitle(context, t("report.costs")),
    createTable(
      [
        { header: t("report.currency"), weight: 1 },
        { header: t("report.timelineTotal"), weight: 1, align: "right" },
        { header: t("report.invoiceTotal"), weight: 1, align: "right" },
      ],
      currencies.map((currency) => [
        currency,
        ...totalsBySource.map((totals) => createTotalCell(totals, currency)),
      ]),
    ),
    createParagraph(t("report.totalsRemark"), "secondary"),
  ];
}
