import { getDimensionInsets, type Insets } from "@/domain/floor-plan/dimensions";
import type { FloorGeometry } from "@/domain/floor-plan/types";
import { getBoundsCenter, getBoundsSize } from "@/domain/geometry/bounds";
import type { Bounds, Point } from "@/domain/geometry/types";

const MIN_EXTENT_M = 1;

export interface ViewSize {
  width: number;
  height: number;
}

/** Maps the plan (meters, y up) to a view (points, y down). x and y locate the plan's origin. */
export interface PlanViewport {
  x: number;
  y: number;
  /** Points per meter. */
  scale: number;
}

export function createInsets(padding: number): Insets {
  return { top: padding, right: padding, bottom: padding, left: padding };
}

export function convertPlanToView(point: Point, viewport: PlanViewport): Point {
  "worklet";
  return { x: viewport.x + point.x * viewport.scale, y: viewport.y - point.y * viewport.scale };
}

export function convertViewToPlan(point: Point, viewport: PlanViewport): Point {
  "worklet";
  return { x: (point.x - viewport.x) / viewport.scale, y: (viewport.y - point.y) / viewport.scale };
}

/** Returns the viewport that centers bounds inside insets, as large as possible. */
export function fitBounds(bounds: Bounds, size: ViewSize, insets: Insets): PlanViewport {
  const width = Math.max(1, size.width - insets.left - insets.right);
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const extent = getBoundsSize(bounds);
  const center = getBoundsCenter(bounds);
  const scale = Math.min(
    width / Math.max(extent.width, MIN_EXTENT_M),
    height / Math.max(extent.height, MIN_EXTENT_M),
  );
  return {
    x: insets.left + width / 2 - center.x * scale,
    y: insets.top + height / 2 + center.y * scale,
    scale,
  };
}

/** Like fitBounds, with space for the dimensions of floor. */
export function fitAnnotatedFloor(
  floor: FloorGeometry,
  size: ViewSize,
  insets: Insets,
): PlanViewport {
  const { top, right, bottom, left } = getDimensionInsets(floor);
  return fitBounds(floor.bounds, size, {
    top: insets.top + top,
    right: insets.right + right,
    bottom: insets.bottom + bottom,
    left: insets.left + left,
  });
}
