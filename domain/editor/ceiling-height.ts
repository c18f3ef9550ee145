import { EditError } from "@/domain/editor/edit-error";
import { replaceWalls } from "@/domain/editor/fit-openings";
import { MAX_CEILING_HEIGHT_M, MIN_CEILING_HEIGHT_M } from "@/domain/editor/limits";
import type { RoomGeometry } from "@/domain/geometry/types";

/** A wall that ends further below the ceiling is a knee wall or a parapet. */
const FULL_HEIGHT_TOLERANCE_M = 0.3;

/** Sets the height of the room and of its full-height walls. Lower walls keep theirs. */
export function setCeilingHeight(geometry: RoomGeometry, heightM: number): RoomGeometry {
  if (heightM < MIN_CEILING_HEIGHT_M || heightM > MAX_CEILING_HEIGHT_M) {
    throw new EditError(
      "ceilingOutOfRange",
      `heightM=${heightM} is outside [${MIN_CEILING_HEIGHT_M}, ${MAX_CEILING_HEIGHT_M}]`,
    );
  }
  const walls = geometry.walls.map((wall) => {
    const isFullHeight = wall.heightM >= geometry.heightM - FULL_HEIGHT_TOLERANCE_M;
    return { ...wall, heightM: isFullHeight ? heightM : Math.min(wall.heightM, heightM) };
  });
  return { ...replaceWalls(geometry, walls), heightM };
}
