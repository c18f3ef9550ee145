import type { FloorGeometry } from "@/domain/floor-plan/types";
import { offsetPolygons } from "@/domain/geometry/clipping";
import { computeSignedArea, removeCollinearCorners } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";

/** Growing and then shrinking by this margin closes the slab below the walls between rooms. */
const CLOSING_MARGIN_M = 0.25;
const COLLINEAR_TOLERANCE_M = 0.005;
const MIN_SLAB_AREA_M2 = 0.1;

/** A hole, which has a negative area, is a room that was not captured: the slab continues there. */
function isOuterBoundary(outline: Point[]): boolean {
  return computeSignedArea(outline) >= MIN_SLAB_AREA_M2;
}

/** Returns one outline for each group of adjoining rooms, up to the outer faces of its walls. */
export function computeSlabOutlines({ rooms, walls }: FloorGeometry): Point[][] {
  const footprints = [
    ...rooms.map((room) => room.outline),
    ...walls.filter((wall) => wall.roomIds.length === 1).map((wall) => wall.footprint),
  ];
  const grownOutlines = offsetPolygons(footprints, CLOSING_MARGIN_M).filter(isOuterBoundary);
  return offsetPolygons(grownOutlines, -CLOSING_MARGIN_M)
    .filter(isOuterBoundary)
    .map((outline) => removeCollinearCorners(outline, COLLINEAR_TOLERANCE_M));
}
