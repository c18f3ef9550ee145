import type { FloorWall } from "@/domain/floor-plan/types";
import { createAxis, getAxisOffset, getAxisPoint } from "@/domain/floor-plan/wall-axis";
import { clamp } from "@/domain/geometry/intervals";
import type { Opening } from "@/domain/geometry/types";

const MIN_SLICE_LENGTH_M = 0.001;

export interface WallSlice {
  /** In the order of FloorWall.footprint. At a mitered end, one face can have zero length. */
  footprint: FloorWall["footprint"];
  /** null where the wall is solid. */
  opening: Opening | null;
}

/** Cuts wall at the jambs of its openings. The slices run from start to end. */
export function sliceWall(wall: FloorWall): WallSlice[] {
  if (wall.openings.length === 0) return [{ footprint: wall.footprint, opening: null }];

  const axis = createAxis(wall.start, wall.end);
  const [leftStart, rightStart, rightEnd, leftEnd] = wall.footprint.map((corner) =>
    getAxisOffset(axis, corner),
  );
  const slices: WallSlice[] = [];

  function addSlice(from: number, to: number, opening: Opening | null): void {
    const leftFrom = clamp(from, leftStart, leftEnd);
    const leftTo = clamp(to, leftStart, leftEnd);
    const rightFrom = clamp(from, rightStart, rightEnd);
    const rightTo = clamp(to, rightStart, rightEnd);
    if (Math.max(leftTo - leftFrom, rightTo - rightFrom) < MIN_SLICE_LENGTH_M) return;
    const footprint: WallSlice["footprint"] = [
      getAxisPoint(axis, leftFrom, 0),
      getAxisPoint(axis, rightFrom, wall.thicknessM),
      getAxisPoint(axis, rightTo, wall.thicknessM),
      getAxisPoint(axis, leftTo, 0),
    ];
    slices.push({ footprint, opening });
  }

  let solidFrom = -Infinity;
  for (const opening of wall.openings) {
    addSlice(solidFrom, opening.offsetM, null);
    solidFrom = opening.offsetM + opening.widthM;
    addSlice(opening.offsetM, solidFrom, opening);
  }
  addSlice(solidFrom, Infinity, null);
  return slices;
}
