import { computeDistance } from "@/domain/geometry/points";
import { computeDistanceToSegment, computeLength } from "@/domain/geometry/segments";
import type { RoomGeometry, RoomWall } from "@/domain/geometry/types";

const JOINT_TOLERANCE_M = 0.005;
const HEIGHT_TOLERANCE_M = 0.05;

function isContinuation(wall: RoomWall, nextWall: RoomWall): boolean {
  const joinedSegment = { start: wall.start, end: nextWall.end };
  return (
    wall !== nextWall &&
    computeDistance(wall.end, nextWall.start) < JOINT_TOLERANCE_M &&
    computeDistanceToSegment(wall.end, joinedSegment) < JOINT_TOLERANCE_M &&
    Math.abs(wall.heightM - nextWall.heightM) < HEIGHT_TOLERANCE_M
  );
}

function appendWall(geometry: RoomGeometry, wall: RoomWall, nextWall: RoomWall): RoomGeometry {
  const heightM = Math.max(wall.heightM, nextWall.heightM);
  const joinedWall = { ...wall, end: nextWall.end, heightM };
  const nextOffsetM = computeLength(joinedWall) - computeLength(nextWall);
  return {
    ...geometry,
    walls: geometry.walls
      .filter((other) => other !== nextWall)
      .map((other) => (other === wall ? joinedWall : other)),
    openings: geometry.openings.map((opening) =>
      opening.wallId === nextWall.id
        ? { ...opening, wallId: wall.id, offsetM: opening.offsetM + nextOffsetM }
        : opening,
    ),
  };
}

/**
 * RoomPlan may record one straight wall in several pieces. Joining them lets an opening be
 * measured from the real corners and moved across the joint.
 */
export function joinSplitWalls(geometry: RoomGeometry): RoomGeometry {
  for (const wall of geometry.walls) {
    const nextWall = geometry.walls.find((other) => isContinuation(wall, other));
    if (nextWall) return joinSplitWalls(appendWall(geometry, wall, nextWall));
  }
  return geometry;
}
