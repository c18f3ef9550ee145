import type { FloorData, RoomData } from "@/domain/export/export-data";
import { buildNoteParts, buildPhotoParts } from "@/domain/export/report/attachments";
import { createChapterTitle, type ReportContext } from "@/domain/export/report/report-context";
import { createFloorPlan } from "@/domain/pdf/parts/floor-plan";
import { createTable } from "@/domain/pdf/parts/table";
import { createHeading, createParagraph } from "@/domain/pdf/parts/text";
import type { PdfPart } from "@/domain/pdf/types";

const PLAN_HEIGHT_FRACTIONS = { aboveTable: 0.55, fullPage: 0.82 };
/** A longer room table does not fit below the plan, so the plan gets the page to itself. */
const MAX_ROOM_COUNT_BELOW_PLAN = 8;

/** Returns no parts if none of the selected sections has content for the floor. */
export function buildFloorChapter(context: ReportContext, floor: FloorData): PdfPart[] {
  const { data, t, formatters } = context;
  const parts = [
    ...(data.sections.includes("plans") ? buildPlanParts(context, floor) : []),
    ...prependHeading(
      t("report.floorPhotos", { floorLabel: floor.label }),
      buildPhotoParts(context, floor),
    ),
    ...prependHeading(
      t("report.floorNotes", { floorLabel: floor.label }),
      buildNoteParts(context, floor),
    ),
  ];
  if (parts.length === 0) return [];
  const figure = {
    label: t("report.floorArea"),
    value: formatters.formatTotalArea(floor.rooms),
  };
  return [
    createChapterTitle(context, floor.label, floor.rooms.length > 0 ? figure : undefined),
    ...parts,
  ];
}

function prependHeading(heading: string, parts: PdfPart[]): PdfPart[] {
  return parts.length === 0 ? [] : [createHeading(heading), ...parts];
}

function buildPlanParts(context: ReportContext, floor: FloorData): PdfPart[] {
  const { t, formatters } = context;
  if (floor.rooms.length === 0) return [];
  const planLayout = floor.rooms.length > MAX_ROOM_COUNT_BELOW_PLAN ? "fullPage" : "aboveTable";
  return [
    createFloorPlan(floor.rooms, PLAN_HEIGHT_FRACTIONS[planLayout], { formatters }),
    createRoomTable(context, floor.rooms),
    ...(floor.isEstimate ? [createParagraph(t("export.estimateRemark"), "secondary")] : []),
  ];
}

/** The first column repeats the number that the plan shows where a name does not fit. */
function createRoomTable(context: ReportContext, rooms: RoomData[]): PdfPart {
  const { t, formatters } = context;
  return createTable(
    [
      { header: t("report.roomNumber") },
      { header: t("report.room"), weight: 1 },
      { header: t("report.method") },
      { header: t("report.height") },
      { header: t("report.floorArea"), align: "right" },
    ],
    rooms.map((room, index) => [
      String(index + 1),
      room.name,
      describeCaptureMethod(context, room),
      formatters.formatLength(room.heightM),
      { text: formatters.formatArea(room.areaM2, room.isEstimate), style: "strong" },
    ]),
  );
}

function describeCaptureMethod({ t, formatters }: ReportContext, room: RoomData): string {
  const date = room.scannedAt === null ? "" : formatters.formatDate(room.scannedAt);
  return t(`report.methods.${room.captureMethod}`, { date });
}
