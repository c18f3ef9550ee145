import type { FloorData } from "@/domain/export/export-data";
import type { ReportContext } from "@/domain/export/report/report-context";
import { joinLabels } from "@/domain/labels";
import { createFigureCard, type Figure } from "@/domain/pdf/parts/figures";
import { createFloorPlan } from "@/domain/pdf/parts/floor-plan";
import { createTable } from "@/domain/pdf/parts/table";
import { createParagraph, createTitle } from "@/domain/pdf/parts/text";
import type { PdfPart } from "@/domain/pdf/types";

/** The plan shrinks by one table row per floor, so that the cover stays one page. */
const PLAN_HEIGHT_FRACTION = 0.6;
const ROW_HEIGHT_FRACTION = 0.04;

export function buildCoverChapter(context: ReportContext): PdfPart[] {
  const { data, t, formatters } = context;
  const { name, type, addressLabel, floors } = data.building;
  const subtitle = joinLabels(
    t(`buildings.types.${type}`),
    addressLabel,
    data.scope === "floor" && floors[0].label,
  );
  const hasEstimate = floors.some((floor) => floor.isEstimate);
  return [
    createTitle({
      overline: joinLabels(t("report.title"), formatters.formatDate(data.exportedAt)),
      title: name,
    }),
    createParagraph(subtitle, "body", 4),
    ...(data.sections.includes("plans") ? buildCoverPlan(floors) : []),
    createFigureCard(listKeyFigures(context)),
    createFloorTable(context),
    ...(hasEstimate ? [createParagraph(t("export.estimateRemark"), "secondary")] : []),
  ];
}

function buildCoverPlan(floors: FloorData[]): PdfPart[] {
  const floorsWithRooms = floors.filter((floor) => floor.rooms.length > 0);
  if (floorsWithRooms.length === 0) return [];
  const { rooms } = floorsWithRooms.find((floor) => floor.level >= 0) ?? floorsWithRooms[0];
  const heightFraction = PLAN_HEIGHT_FRACTION - floors.length * ROW_HEIGHT_FRACTION;
  return [createFloorPlan(rooms, heightFraction, { padding: 16 })];
}

function listKeyFigures({ data, t, formatters }: ReportContext): Figure[] {
  const { floors, yearBuilt } = data.building;
  const rooms = floors.flatMap((floor) => floor.rooms);
  return [
    { label: t("report.floorArea"), value: formatters.formatTotalArea(rooms) },
    ...(data.scope === "building"
      ? [{ label: t("report.floors"), value: String(floors.length) }]
      : []),
    { label: t("report.rooms"), value: String(rooms.length) },
    ...(yearBuilt === null ? [] : [{ label: t("report.built"), value: String(yearBuilt) }]),
  ];
}

function createFloorTable({ data, t, formatters }: ReportContext): PdfPart {
  return createTable(
    [
      { header: t("report.floor"), weight: 3 },
      { header: t("report.rooms"), weight: 1, align: "right" },
      { header: t("report.floorArea"), weight: 1.5, align: "right" },
    ],
    data.building.floors.map((floor) => [
      floor.label,
      String(floor.rooms.length),
      { text: formatters.formatTotalArea(floor.rooms), style: "strong" },
    ]),
  );
}
