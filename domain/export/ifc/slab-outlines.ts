import { EndType, inflatePathsD, JoinType } from "clipper2-ts";

import { EXTERIOR_WALL_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";
import { computeSignedArea, removeCollinearCorners } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";

/** Growing and shrinking by this margin closes the slab below a thick wall between two rooms. */
const CLOSING_MARGIN_M = 0.1;
const MITER_LIMIT = 4;
const DECIMAL_COUNT = 4;
const COLLINEAR_TOLERANCE_M = 0.005;

function offsetPolygons(polygons: Point[][], distanceM: number): Point[][] {
  return inflatePathsD(
    polygons,
    distanceM,
    JoinType.Miter,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMAL_COUNT,
  );
}

/** Returns one outline for each group of adjoining rooms, up to the outer faces of its walls. */
export function computeSlabOutlines(roomOutlines: Point[][]): Point[][] {
  const grownOutlines = offsetPolygons(roomOutlines, EXTERIOR_WALL_THICKNESS_M + CLOSING_MARGIN_M);
  // A hole between rooms is a room that was not captured, so the slab continues below it.
  const outerOutlines = grownOutlines.filter((outline) => computeSignedArea(outline) > 0);
  return offsetPolygons(outerOutlines, -CLOSING_MARGIN_M).map((outline) =>
    removeCollinearCorners(outline, COLLINEAR_TOLERANCE_M),
  );
}
