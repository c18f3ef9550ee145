// A DXF tag is a group code on one line and its value on the next. The codes used here:
// 0 type, 5 handle, 330 owner, 100 subclass, 8 layer, 10/20 and 11/21 points, 40 size, 50/51 angles.
import type { DxfLayer } from "@/domain/export/dxf/dxf-layers";
import { formatMtextContent } from "@/domain/export/dxf/mtext";
import { formatDecimal } from "@/domain/export/format-decimal";
import { createTextBuffer, type TextBuffer } from "@/domain/export/text-buffer";
import type { PlanArc, PlanText } from "@/domain/floor-plan/types";
import { convertToDegrees } from "@/domain/geometry/angles";
import type { Point, Segment } from "@/domain/geometry/types";

/** The first record of the BLOCK_RECORD table, which owns every entity. */
export const MODEL_SPACE_HANDLE = "11";

/** Lower handles belong to the tables, blocks and objects. */
const FIRST_ENTITY_HANDLE = 0x100;

/** DXF gives the height of a capital letter, which is this fraction of Arial's font size. */
const CAP_HEIGHT_RATIO = 0.72;

export interface ModelSpace {
  tags: TextBuffer;
  nextHandle: number;
  /** Added to the x coordinate of every following entity. */
  offsetX: number;
}

export function createModelSpace(): ModelSpace {
  return { tags: createTextBuffer(), nextHandle: FIRST_ENTITY_HANDLE, offsetX: 0 };
}

export function formatHandle(handle: number): string {
  return handle.toString(16).toUpperCase();
}

function addEntity(space: ModelSpace, type: string, layer: DxfLayer, tags: string): void {
  const handle = formatHandle(space.nextHandle++);
  space.tags.append(
    `0\n${type}\n5\n${handle}\n330\n${MODEL_SPACE_HANDLE}\n100\nAcDbEntity\n8\n${layer}\n${tags}`,
  );
}

function formatPoint(space: ModelSpace, { x, y }: Point): string {
  return `10\n${formatDecimal(x + space.offsetX)}\n20\n${formatDecimal(y)}\n`;
}

function formatPoints(space: ModelSpace, points: Point[]): string {
  return points.map((point) => formatPoint(space, point)).join("");
}

function formatDegrees(radians: number): string {
  return formatDecimal(convertToDegrees(radians));
}

/** Adds a closed polyline, and a solid fill below it if fillLayer is given. */
export function addPolygon(
  space: ModelSpace,
  layer: DxfLayer,
  points: Point[],
  fillLayer?: DxfLayer,
): void {
  const vertices = formatPoints(space, points);
  if (fillLayer) {
    const solidPattern = "10\n0\n20\n0\n30\n0\n210\n0\n220\n0\n230\n1\n2\nSOLID\n70\n1\n71\n0\n";
    const boundary = `91\n1\n92\n3\n72\n0\n73\n1\n93\n${points.length}\n${vertices}97\n0\n`;
    addEntity(
      space,
      "HATCH",
      fillLayer,
      `100\nAcDbHatch\n${solidPattern}${boundary}75\n0\n76\n1\n98\n0\n`,
    );
  }
  // AutoCAD ignores the closed flag (70) unless the vertex count (90) precedes it.
  addEntity(
    space,
    "LWPOLYLINE",
    layer,
    `100\nAcDbPolyline\n90\n${points.length}\n70\n1\n${vertices}`,
  );
}

export function addLine(space: ModelSpace, layer: DxfLayer, { start, end }: Segment): void {
  const endTags = `11\n${formatDecimal(end.x + space.offsetX)}\n21\n${formatDecimal(end.y)}\n`;
  addEntity(space, "LINE", layer, `100\nAcDbLine\n${formatPoint(space, start)}${endTags}`);
}

export function addArc(space: ModelSpace, layer: DxfLayer, arc: PlanArc): void {
  const circle = `${formatPoint(space, arc.center)}40\n${formatDecimal(arc.radius)}\n`;
  const angles = `50\n${formatDegrees(arc.startAngle)}\n51\n${formatDegrees(arc.endAngle)}\n`;
  addEntity(space, "ARC", layer, `100\nAcDbCircle\n${circle}100\nAcDbArc\n${angles}`);
}

/** Adds text that is centered on position (attachment point 71 = 5). */
export function addText(
  space: ModelSpace,
  layer: DxfLayer,
  { text, position, fontSizeM, rotation }: Omit<PlanText, "layer" | "anchor">,
): void {
  const placement = `${formatPoint(space, position)}30\n0\n40\n${formatDecimal(fontSizeM * CAP_HEIGHT_RATIO)}\n71\n5\n`;
  const direction = `11\n${formatDecimal(Math.cos(rotation))}\n21\n${formatDecimal(Math.sin(rotation))}\n31\n0\n`;
  addEntity(
    space,
    "MTEXT",
    layer,
    `100\nAcDbMText\n${placement}${formatMtextContent(text)}${direction}`,
  );
}
