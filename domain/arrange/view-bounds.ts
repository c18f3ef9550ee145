import type { Insets } from "@/domain/floor-plan/dimensions";
import {
  type PlanViewport,
  type ViewSize,
  convertPlanToView,
} from "@/domain/floor-plan/plan-viewport";
import { expandBounds, getBoundsSize } from "@/domain/geometry/bounds";
import type { Bounds } from "@/domain/geometry/types";

const MARGIN_FRACTION = 0.08;

/** Returns contentBounds with free space around it, into which a shape can be dragged. */
export function computeViewBounds(contentBounds: Bounds): Bounds {
  const { width, height } = getBoundsSize(contentBounds);
  return expandBounds(contentBounds, Math.max(width, height) * MARGIN_FRACTION);
}

export function isFullyVisible(
  bounds: Bounds,
  viewport: PlanViewport,
  size: ViewSize,
  insets: Insets,
): boolean {
  const topLeft = convertPlanToView({ x: bounds.minX, y: bounds.maxY }, viewport);
  const bottomRight = convertPlanToView({ x: bounds.maxX, y: bounds.minY }, viewport);
  return (
    topLeft.x >= insets.left &&
    topLeft.y >= insets.top &&
    bottomRight.x <= size.width - insets.right &&
    bottomRight.y <= size.height - insets.bottom
  );
}
