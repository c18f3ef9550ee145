import { PATH_STYLES, type PlanPathStyle, ROOM_COLOR_NAMES } from "@/domain/floor-plan/plan-style";
import type { PlanArc, PlanDrawing, PlanLine, PlanPolygon } from "@/domain/floor-plan/types";
import { addPoints, rotatePoint } from "@/domain/geometry/points";
import type { Point } from "@/domain/geometry/types";

export interface PlanPath extends PlanPathStyle {
  /** SVG path data in plan coordinates: meters, y up. */
  data: string;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 1000) / 1000} ${Math.round(y * 1000) / 1000}`;
}

export function formatPolygonPath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join("L")}Z`;
}

function formatArcPath({ center, radius, startAngle, endAngle }: PlanArc): string {
  const [start, end] = [startAngle, endAngle].map((angle) =>
    formatPoint(addPoints(center, rotatePoint({ x: radius, y: 0 }, angle))),
  );
  return `M${start}A${formatPoint({ x: radius, y: radius })} 0 0 1 ${end}`;
}

/** Groups the shapes of drawing into styled paths, from back to front, for Skia and SVG. */
export function buildPlanPaths({ polygons, lines, arcs }: PlanDrawing): PlanPath[] {
  function listPolygons(layer: PlanPolygon["layer"]): string[] {
    return polygons
      .filter((item) => item.layer === layer)
      .map(({ points }) => formatPolygonPath(points));
  }

  function listLines(layer: PlanLine["layer"]): string[] {
    return lines
      .filter((line) => line.layer === layer)
      .map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`);
  }

  const floorPaths = [...new Set(Object.values(ROOM_COLOR_NAMES))].map((fill) => ({
    fill,
    data: polygons
      .filter((polygon) => "roomType" in polygon && ROOM_COLOR_NAMES[polygon.roomType] === fill)
      .map(({ points }) => formatPolygonPath(points))
      .join(""),
  }));

  return [
    ...floorPaths,
    ...listPolygons("furniture").map((data) => ({ ...PATH_STYLES.furniture, data })),
    { ...PATH_STYLES.openEdge, data: listLines("openEdge").join("") },
    { ...PATH_STYLES.window, data: [...listPolygons("window"), ...listLines("window")].join("") },
    { ...PATH_STYLES.doorLeaf, data: listPolygons("door").join("") },
    { ...PATH_STYLES.doorSwing, data: [...listLines("door"), ...arcs.map(formatArcPath)].join("") },
    { ...PATH_STYLES.wall, data: listPolygons("wall").join("") },
    { ...PATH_STYLES.dimension, data: listLines("dimension").join("") },
  ].filter(({ data }) => data !== "");
}
