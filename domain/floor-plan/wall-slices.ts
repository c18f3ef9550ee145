import type { FloorWall } from "@/domain/floor-plan/types";
import { createAxis, getAxisOffset, getAxisPoint } from "@/domain/floor-plan/wall-axis";
import { clamp } from "@/domain/geometry/intervals";
import type { Opening } from "@/domain/geometry/types";

const MIN_SLICE_LENGTH_M = 0.001;

export interface WallSlice {
  /** In the order of FloorWall.footprint. At a mitered end, one face can have zero length. */
  footprint: FloorWall["footprint"];
  /** From bottom to top. Empty where the wall is solid. */
  openings: Opening[];
}

/** Cuts wall at the jambs of openings. The slices run from start to end. */
export function sliceWall(wall: FloorWall, openings = wall.openings): WallSlice[] {
  if (openings.length === 0) return [{ footprint: wall.footprint, openings: [] }];

  const axis = createAxis(wall.start, wall.end);
  const [leftStart, rightStart, rightEnd, leftEnd] = wall.footprint.map((corner) =>
    getAxisOffset(axis, corner),
  );
  const slices: WallSlice[] = [];

  function addSlice(from: number, to: number): void {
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
    const sliceOpenings = openings
      .filter(({ offsetM, widthM }) => offsetM <= from && to <= offsetM + widthM)
      .sort((a, b) => a.sillM - b.sillM);
    slices.push({ footprint, openings: sliceOpenings });
  }

  const cutOffsets = [-Infinity, Infinity];
  for (const { offsetM, widthM } of openings) cutOffsets.push(offsetM, offsetM + widthM);
  cutOffsets.sort((a, b) => a - b);
  for (let index = 1; index < cutOffsets.length; index++) {
    addSlice(cutOffsets[index - 1], cutOffsets[index]);
  }
  return slices;
}
