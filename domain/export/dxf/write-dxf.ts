import { formatDxfDocument } from "@/domain/export/dxf/dxf-document";
import {
  addArc,
  addLine,
  addPolygon,
  addText,
  createModelSpace,
  type ModelSpace,
} from "@/domain/export/dxf/dxf-entities";
import type { DxfLayer } from "@/domain/export/dxf/dxf-layers";
import type { ExportBuilding, ExportFloor, WriterOptions } from "@/domain/export/export-model";
import { forEachStorey } from "@/domain/export/storeys";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import type {
  FloorGeometry,
  PlanDrawing,
  PlanLine,
  PlanPolygon,
  PlanText,
} from "@/domain/floor-plan/types";
import { computeBounds, getBoundsCenter, getBoundsSize } from "@/domain/geometry/bounds";
import type { Point } from "@/domain/geometry/types";

export const DXF_LAYER_BY_PLAN_LAYER: Record<
  (PlanPolygon | PlanLine | PlanText)["layer"],
  DxfLayer
> = {
  room: "A-AREA",
  threshold: "A-FLOR-OPNG",
  openEdge: "A-FLOR-OPNG",
  furniture: "A-FURN",
  wall: "A-WALL",
  window: "A-GLAZ",
  door: "A-DOOR",
  roomName: "A-AREA-IDEN",
  roomArea: "A-AREA-IDEN",
  dimension: "A-ANNO-DIMS",
};

/** Text is sized for a print at about 1:50. */
const POINTS_PER_METER = 50;
const FLOOR_GAP_M = 3;
const HEADING_FONT_SIZE_M = 0.6;
const CAPTION_FONT_SIZE_M = 0.28;
const TITLE_LINE_HEIGHT_M = 0.6;
const TITLE_MARGIN_M = 1.2;
/** An upper estimate of the mean character width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

type TitleLine = Pick<PlanText, "text" | "fontSizeM">;

export function buildDxfDrawing(
  geometry: FloorGeometry,
  formatters: WriterOptions["formatters"],
): PlanDrawing {
  return buildPlanDrawing(geometry, {
    formatters,
    scale: POINTS_PER_METER,
    labelOverflow: "shrink",
  });
}

export function addDrawing(space: ModelSpace, drawing: PlanDrawing): void {
  for (const { layer, points } of drawing.polygons) {
    const fillLayer = layer === "wall" ? "A-WALL-PATT" : undefined;
    addPolygon(space, DXF_LAYER_BY_PLAN_LAYER[layer], points, fillLayer);
  }
  for (const line of drawing.lines) addLine(space, DXF_LAYER_BY_PLAN_LAYER[line.layer], line);
  for (const arc of drawing.arcs) addArc(space, DXF_LAYER_BY_PLAN_LAYER[arc.layer], arc);
  for (const text of drawing.texts) addText(space, DXF_LAYER_BY_PLAN_LAYER[text.layer], text);
}

function listTitleLines(
  buildingName: string,
  floor: ExportFloor,
  { formatters, texts }: WriterOptions,
): TitleLine[] {
  const isEstimate = floor.rooms.some((room) => room.isEstimate);
  const captions = [buildingName, `${texts.floorArea}: ${formatters.formatTotalArea(floor.rooms)}`];
  if (isEstimate) captions.push(texts.estimateRemark);
  if (floor.rooms.length > 0) captions.push(texts.assumedThicknessRemark);
  return [
    { text: floor.label, fontSizeM: HEADING_FONT_SIZE_M },
    ...captions.map((text) => ({ text, fontSizeM: CAPTION_FONT_SIZE_M })),
  ];
}

function estimateLineWidth({ text, fontSizeM }: TitleLine): number {
  return text.length * fontSizeM * CHARACTER_WIDTH_RATIO;
}

/** Returns an R2007 DXF in meters, with the floors from left to right and a title below each. */
export async function writeDxf(building: ExportBuilding, options: WriterOptions): Promise<string> {
  const space = createModelSpace();
  const occupiedCorners: Point[] = [];

  await forEachStorey(building, options.onProgress, ({ floor, geometry }) => {
    const drawing = buildDxfDrawing(geometry, options.formatters);
    const titleLines = listTitleLines(building.name, floor, options);
    const centerX = getBoundsCenter(drawing.bounds).x;
    const width = Math.max(
      getBoundsSize(drawing.bounds).width,
      ...titleLines.map(estimateLineWidth),
    );
    const leftX = centerX - width / 2;
    const titleY = drawing.bounds.minY - TITLE_MARGIN_M;
    if (occupiedCorners.length > 0) {
      space.offsetX = computeBounds(occupiedCorners).maxX + FLOOR_GAP_M - leftX;
    }

    addDrawing(space, drawing);
    titleLines.forEach((line, index) => {
      const position = { x: centerX, y: titleY - index * TITLE_LINE_HEIGHT_M };
      addText(space, "A-ANNO-TEXT", { ...line, position, rotation: 0 });
    });
    occupiedCorners.push(
      { x: leftX + space.offsetX, y: titleY - titleLines.length * TITLE_LINE_HEIGHT_M },
      { x: leftX + space.offsetX + width, y: drawing.bounds.maxY },
    );
  });

  return formatDxfDocument(space, computeBounds(occupiedCorners));
}
