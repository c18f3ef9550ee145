import type { PlanViewport, ViewSize } from "@/domain/floor-plan/plan-viewport";
import { clamp } from "@/domain/geometry/intervals";
import type { Point } from "@/domain/geometry/types";

const MAX_ZOOM_FACTOR = 12;

/** Magnifies a fitted view by factor, then moves it by x and y points. */
type PlanZoom = Record<"factor" | "x" | "y", number>;

export const INITIAL_ZOOM: PlanZoom = { factor: 1, x: 0, y: 0 };

/** Moves zoom by offset, as far as the magnified view still fills size. */
export function panZoom({ factor, x, y }: PlanZoom, offset: Point, size: ViewSize): PlanZoom {
  "worklet";
  return {
    factor,
    x: clamp(x + offset.x, size.width * (1 - factor), 0),
    y: clamp(y + offset.y, size.height * (1 - factor), 0),
  };
}

/** Changes the factor of zoom while the view's focalPoint stays over the same point of the plan. */
export function scaleZoom(
  zoom: PlanZoom,
  targetFactor: number,
  focalPoint: Point,
  size: ViewSize,
): PlanZoom {
  "worklet";
  const factor = clamp(targetFactor, 1, MAX_ZOOM_FACTOR);
  const growth = factor / zoom.factor - 1;
  const offset = { x: (zoom.x - focalPoint.x) * growth, y: (zoom.y - focalPoint.y) * growth };
  return panZoom({ ...zoom, factor }, offset, size);
}

export function applyZoom(viewport: PlanViewport, { factor, x, y }: PlanZoom): PlanViewport {
  "worklet";
  return { x: viewport.x * factor + x, y: viewport.y * factor + y, scale: viewport.scale * factor };
}
