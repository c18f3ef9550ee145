import polylabel from "polylabel";
import type { Point } from "@/domain/geometry/types";

const PRECISION_M = 0.1;

/** Returns the interior point of polygon that is farthest from its edges. */
export function computeLabelPoint(polygon: readonly Point[]): Point {
  const [x, y] = polylabel(
    [polygon.map((corner): [number, number] => [corner.x, corner.y])],
    PRECISION_M,
  );
  return { x, y };
}
