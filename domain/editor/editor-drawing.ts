import { addDimension, addDimensions } from "@/domain/floor-plan/dimensions";
import { findLabelBox } from "@/domain/floor-plan/label-space";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { estimateTextWidth } from "@/domain/floor-plan/text-width";
import type { FloorGeometry, PlanAnnotationOptions, PlanDrawing } from "@/domain/floor-plan/types";
import { EXTERIOR_WALL_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { computeBounds, expandBounds, getBoundsCenter } from "@/domain/geometry/bounds";
import { offsetSegments } from "@/domain/geometry/clipping";
import { computeArea, computeSignedArea, listEdges } from "@/domain/geometry/polygons";
import { getParallelSegment, reverseSegment } from "@/domain/geometry/segment-transforms";
import { computeDistanceToSegment } from "@/domain/geometry/segments";
import type { Bounds, Point, Segment } from "@/domain/geometry/types";
import { roundArea } from "@/domain/units";

// Sizes are points.
const AREA_FONT_SIZES = [20, 14];
const TRACE_HALF_WIDTH = 3;
const OUTER_DIMENSION_DISTANCE = 14;
const INNER_DIMENSION_DISTANCE = 7;

/** Adds text inside outline, clear of walls. Adds nothing if it does not fit. */
function addAreaLabel(
  drawing: PlanDrawing,
  text: string,
  { outline, walls }: { outline: Point[]; walls: readonly Segment[] },
  scale: number,
): void {
  const barriers = [...listEdges(outline), ...walls];
  const obstacles = drawing.polygons
    .filter(({ layer }) => layer === "furniture")
    .map(({ points }) => computeBounds(points));
  const otherLabels = drawing.texts.map(({ position, fontSizeM }) =>
    expandBounds(computeBounds([position]), fontSizeM),
  );
  const space = { outline, bounds: computeBounds(outline), barriers, obstacles, otherLabels };
  for (const fontSize of AREA_FONT_SIZES) {
    const fontSizeM = fontSize / scale;
    const widthM = estimateTextWidth(text, fontSizeM, true) + fontSizeM;
    const box = findLabelBox(space, widthM, 1.5 * fontSizeM);
    if (!box) continue;
    const anchor = getBoundsCenter(box);
    drawing.texts.push({
      layer: "roomName",
      text,
      anchor,
      position: anchor,
      fontSizeM,
      rotation: 0,
    });
    return;
  }
}

/** Two outer dimensions cross at a reflex corner, so one is omitted. Adds that one inside the room. */
function addMissingDimensions(
  drawing: PlanDrawing,
  outline: Point[],
  options: PlanAnnotationOptions,
): void {
  const anchors = drawing.texts.map(({ anchor }) => anchor);
  const maxDistanceM = EXTERIOR_WALL_THICKNESS_M + OUTER_DIMENSION_DISTANCE / options.scale;
  for (const edge of listEdges(outline)) {
    if (anchors.some((anchor) => computeDistanceToSegment(anchor, edge) < maxDistanceM)) continue;
    const line = getParallelSegment(edge, INNER_DIMENSION_DISTANCE / options.scale);
    addDimension(drawing, reverseSegment(line), options);
  }
}

/** Returns the bounds of floor, including the leaves of doors that open outward. */
export function computeRoomDrawingBounds(floor: FloorGeometry): Bounds {
  const { polygons, lines } = buildPlanDrawing(floor);
  return computeBounds([
    ...polygons.flatMap(({ points }) => points),
    ...lines.map(({ end }) => end),
  ]);
}

/** Draws a floor of one room with the length of each wall and a large area label. */
export function buildRoomDrawing(
  floor: FloorGeometry,
  options: PlanAnnotationOptions,
): PlanDrawing {
  const [{ outline, areaM2, isEstimate }] = floor.rooms;
  const drawing = buildPlanDrawing(floor);
  const areaText = options.formatters.formatArea(areaM2, isEstimate);
  addDimensions(drawing, floor, options);
  addMissingDimensions(drawing, outline, options);
  addAreaLabel(drawing, areaText, { outline, walls: floor.walls }, options.scale);
  return drawing;
}

/** Draws the walls typed so far. If they give an outline, adds its floor and its closing wall. */
export function buildTraceDrawing(
  walls: readonly Segment[],
  outline: Point[] | null,
  options: PlanAnnotationOptions,
): PlanDrawing {
  const { formatters, scale } = options;
  const corners = walls.flatMap(({ start, end }) => [start, end]);
  const wallPolygons = offsetSegments(walls, TRACE_HALF_WIDTH / scale);
  const drawing: PlanDrawing = {
    polygons: wallPolygons.map((points) => ({ layer: "wall", points })),
    lines: [],
    arcs: [],
    texts: [],
    bounds: computeBounds(corners),
  };
  if (outline) {
    const areaText = formatters.formatArea(roundArea(computeArea(outline)));
    drawing.polygons.push({ layer: "room", points: outline, roomId: "draft", roomType: "other" });
    drawing.lines.push({ layer: "openEdge", start: corners[corners.length - 1], end: corners[0] });
    addAreaLabel(drawing, areaText, { outline, walls }, scale);
  }
  const outwardSign = computeSignedArea(corners) > 0 ? -1 : 1;
  const leftDistance = (outwardSign * OUTER_DIMENSION_DISTANCE) / scale;
  for (const wall of [...walls, ...drawing.lines]) {
    const line = getParallelSegment(wall, leftDistance);
    addDimension(drawing, outwardSign < 0 ? line : reverseSegment(line), options);
  }
  return drawing;
}
