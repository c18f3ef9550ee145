import type { FloorGeometry } from "@/domain/floor-plan/types";
import { offsetPolygons } from "@/domain/geometry/clipping";
import { computeSignedArea, removeCollinearCorners } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";

/** Growing and then shrinking by this margin closes gaps between rooms, such as closets. */
const CLOSING_MARGIN_M = 0.35;
/** Closes the rounding gaps between adjoining footprints. */
const JOINT_MARGIN_M = 0.001;
const COLLINEAR_TOLERANCE_M = 0.005;
const MIN_SLAB_AREA_M2 = 0.1;

/** A hole, which has a negative area, is a room that was not captured: the slab continues there. */
function isOuterBoundary(outline: Point[]): boolean {
  return computeSignedArea(outline) >= MIN_SLAB_AREA_M2;
}

function offsetOuterBoundaries(polygons: Point[][], distance: number): Point[][] {
  return offsetPolygons(polygons, distance)
    .filter(isOuterBoundary)
    .map((outline) => removeCollinearCorners(outline, COLLINEAR_TOLERANCE_M));
}

/** Omits the rooms that other rooms enclose: they take time and cannot change the outline. */
function listPerimeterFootprints({ rooms, walls }: FloorGeometry): Point[][] {
  const perimeterRoomIds = new Set([
    ...walls.filter((wall) => wall.isThicknessAssumed).flatMap((wall) => wall.roomIds),
    ...rooms.filter((room) => room.openEdges.length > 0).map((room) => room.id),
  ]);
  const isOnPerimeter = (roomId: string): boolean => perimeterRoomIds.has(roomId);
  return [
    ...rooms.filter((room) => isOnPerimeter(room.id)).map((room) => room.outline),
    ...walls.filter((wall) => wall.roomIds.every(isOnPerimeter)).map((wall) => wall.footprint),
  ];
}

/** Returns one outline for each group of adjoining rooms, up to the outer faces of its walls. */
export function computeSlabOutlines(floor: FloorGeometry): Point[][] {
  // United first: grown by itself, the sharp end of a mitered wall would stick out of the slab.
  const unitedOutlines = offsetOuterBoundaries(listPerimeterFootprints(floor), JOINT_MARGIN_M);
  const grownOutlines = offsetOuterBoundaries(unitedOutlines, CLOSING_MARGIN_M - JOINT_MARGIN_M);
  return offsetOuterBoundaries(grownOutlines, -CLOSING_MARGIN_M);
}
