import type { FloorWall } from "@/domain/floor-plan/types";
import { isPointInPolygon, orientCounterClockwise } from "@/domain/geometry/polygons";
import { getPointAlong, projectPoint } from "@/domain/geometry/segments";
import type { Point } from "@/domain/geometry/types";
import type { Prism, WallMesh } from "@/domain/mesh/types";

const INSET_M = 0.005;

/** Returns the triangle that squares a mitered end, or null if it would protrude from the walls. */
function buildFiller(wall: FloorWall, left: Point, right: Point, walls: FloorWall[]): Prism | null {
  const leftM = projectPoint(wall, left).offset;
  const rightM = projectPoint(wall, right).offset;
  if (Math.abs(rightM - leftM) < 2 * INSET_M) return null;

  const probe = getPointAlong(wall, rightM - Math.sign(rightM - leftM) * INSET_M, -INSET_M);
  if (!walls.some((other) => other !== wall && isPointInPolygon(probe, other.footprint)))
    return null;
  const footprint = orientCounterClockwise([left, right, getPointAlong(wall, rightM)]);
  return { footprint, bottomM: 0, topM: wall.heightM };
}

/** Squares mitered wall ends, so that lowering one wall leaves no notch in its neighbor. */
export function buildCornerFillers(walls: FloorWall[]): WallMesh[] {
  return walls.map((wall, wallIndex) => {
    const [leftStart, rightStart, rightEnd, leftEnd] = wall.footprint;
    const prisms = [
      buildFiller(wall, leftStart, rightStart, walls),
      buildFiller(wall, leftEnd, rightEnd, walls),
    ].filter((prism) => prism !== null);
    return { kind: "wall", material: "wall", wallIndex, prisms };
  });
}
