import { buildPhotoParts } from "@/domain/export/report/attachments";
import { buildCoverChapter } from "@/domain/export/report/cover-chapter";
import { buildFloorChapter } from "@/domain/export/report/floor-chapter";
import { buildRecordsChapter } from "@/domain/export/report/records-chapter";
import { createChapterTitle, type ReportContext } from "@/domain/export/report/report-context";
import { joinLabels } from "@/domain/labels";
import type { PdfDocument, PdfPart } from "@/domain/pdf/types";

export function buildReport(context: ReportContext): PdfDocument {
  const { data, t, formatters } = context;
  return {
    title: joinLabels(data.building.name, t("report.title")),
    language: formatters.language,
    footerText: t("report.areaDisclaimer"),
    chapters: [
      buildCoverChapter(context),
      ...data.building.floors.map((floor) => buildFloorChapter(context, floor)),
      buildBuildingPhotosChapter(context),
      buildRecordsChapter(context),
    ],
  };
}

function buildBuildingPhotosChapter(context: ReportContext): PdfPart[] {
  const parts = buildPhotoParts(context, null);
  if (parts.length === 0) return [];
  return [createChapterTitle(context, context.t("report.buildingPhotos")), ...parts];
}
