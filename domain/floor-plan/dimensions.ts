import { estimateTextWidth } from "@/domain/floor-plan/text-width";
import type { FloorGeometry, PlanAnnotationOptions, PlanDrawing } from "@/domain/floor-plan/types";
import { EXTERIOR_WALL_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { computeBounds } from "@/domain/geometry/bounds";
import { computeOverlap, type Interval, subtractIntervals } from "@/domain/geometry/intervals";
import { isPointInPolygon, listEdges, removeCollinearCorners } from "@/domain/geometry/polygons";
import {
  computeAngle,
  computeDirection,
  computeLength,
  doSegmentsIntersect,
  getPointAlong,
} from "@/domain/geometry/segments";
import type { Point, Segment } from "@/domain/geometry/types";

// Sizes are points.
const LINE_DISTANCE = 11;
const TEXT_DISTANCE = 8;
const FONT_SIZE = 10;
const TEXT_CLEARANCE = 22;
const TICK_SIZE = 2.5;
const MARGIN = LINE_DISTANCE + TEXT_DISTANCE + FONT_SIZE / 2;

/** A shorter link of a chain is the thickness of a wall. */
const MIN_LENGTH_M = 0.45;
const STRAIGHTNESS_TOLERANCE_M = 0.03;

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Returns the space, in points, that dimensions take around floor.bounds. */
export function getDimensionInsets(floor: FloorGeometry): Insets {
  const trailingMargin = floor.rooms.length === 1 ? MARGIN : 0;
  return { top: MARGIN, left: MARGIN, right: trailingMargin, bottom: trailingMargin };
}

// Each dimension line is directed so that its right side faces away from the plan.

function listEdgeLines(outline: Point[], scale: number): Segment[] {
  const leftDistance = -(EXTERIOR_WALL_THICKNESS_M + LINE_DISTANCE / scale);
  const lines = listEdges(removeCollinearCorners(outline, STRAIGHTNESS_TOLERANCE_M))
    .map((edge) => ({
      start: getPointAlong(edge, 0, leftDistance),
      end: getPointAlong(edge, computeLength(edge), leftDistance),
    }))
    .filter((line) => !isPointInPolygon(getPointAlong(line, computeLength(line) / 2), outline))
    .sort((a, b) => computeLength(b) - computeLength(a));
  // The two lines of a reflex corner cross. The shorter one goes if they cross near its text.
  return lines.filter((line, index) => {
    const middle = computeLength(line) / 2;
    const reach = Math.min(middle, TEXT_CLEARANCE / scale);
    const textSpan = {
      start: getPointAlong(line, middle - reach),
      end: getPointAlong(line, middle + reach),
    };
    return !lines.slice(0, index).some((longerLine) => doSegmentsIntersect(longerLine, textSpan));
  });
}

/** Takes each extent that no earlier one hides, then the distances that remain between them. */
function buildChain(extents: Interval[]): Interval[] {
  const links: Interval[] = [];
  const total = { from: Infinity, to: -Infinity };
  for (const extent of extents) {
    if (links.every((link) => computeOverlap(link, extent) < MIN_LENGTH_M / 2)) links.push(extent);
    total.from = Math.min(total.from, extent.from);
    total.to = Math.max(total.to, extent.to);
  }
  return [...links, ...subtractIntervals(total, links)];
}

function listChainLines(floor: FloorGeometry, scale: number): Segment[] {
  const roomBounds = floor.rooms.map((room) => computeBounds(room.outline));
  const widths = [...roomBounds]
    .sort((a, b) => b.maxY - a.maxY)
    .map(({ minX, maxX }) => ({ from: minX, to: maxX }));
  const depths = [...roomBounds]
    .sort((a, b) => a.minX - b.minX)
    .map(({ minY, maxY }) => ({ from: minY, to: maxY }));
  const y = floor.bounds.maxY + LINE_DISTANCE / scale;
  const x = floor.bounds.minX - LINE_DISTANCE / scale;
  return [
    ...buildChain(widths).map(({ from, to }) => ({ start: { x: to, y }, end: { x: from, y } })),
    ...buildChain(depths).map(({ from, to }) => ({ start: { x, y: to }, end: { x, y: from } })),
  ];
}

/** Returns the angle at which text along line reads from the bottom or from the right. */
function computeTextRotation(line: Segment): number {
  const { x, y } = computeDirection(line);
  // The bias keeps nearly vertical lines from flipping their text.
  return computeAngle(x + y / 10 > 0 ? line : { start: line.end, end: line.start });
}

export function addDimension(
  drawing: PlanDrawing,
  line: Segment,
  options: PlanAnnotationOptions,
): void {
  const { formatters, scale } = options;
  const length = computeLength(line);
  const text = formatters.formatLength(length);
  const fontSizeM = FONT_SIZE / scale;
  if (length < Math.max(MIN_LENGTH_M, estimateTextWidth(text, fontSizeM))) return;

  const tick = TICK_SIZE / scale;
  drawing.lines.push({ layer: "dimension", start: line.start, end: line.end });
  for (const offset of [0, length]) {
    const start = getPointAlong(line, offset - tick, -tick);
    drawing.lines.push({
      layer: "dimension",
      start,
      end: getPointAlong(line, offset + tick, tick),
    });
  }
  drawing.texts.push({
    layer: "dimension",
    text,
    position: getPointAlong(line, length / 2, -TEXT_DISTANCE / scale),
    anchor: getPointAlong(line, length / 2),
    fontSizeM,
    rotation: computeTextRotation(line),
  });
}

/**
 * Adds inner dimensions to drawing: every edge of a single room, or else one chain above the floor
 * and one to its left.
 */
export function addDimensions(
  drawing: PlanDrawing,
  floor: FloorGeometry,
  options: PlanAnnotationOptions,
): void {
  const { scale } = options;
  const lines =
    floor.rooms.length === 1
      ? listEdgeLines(floor.rooms[0].outline, scale)
      : listChainLines(floor, scale);
  for (const line of lines) addDimension(drawing, line, options);

  const insets = getDimensionInsets(floor);
  drawing.bounds = {
    minX: floor.bounds.minX - insets.left / scale,
    minY: floor.bounds.minY - insets.bottom / scale,
    maxX: floor.bounds.maxX + insets.right / scale,
    maxY: floor.bounds.maxY + insets.top / scale,
  };
}
