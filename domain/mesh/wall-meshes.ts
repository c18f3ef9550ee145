import type { FloorWall } from "@/domain/floor-plan/types";
import { getHeightInterval } from "@/domain/floor-plan/wall-openings";
import { sliceWall } from "@/domain/floor-plan/wall-slices";
import { subtractIntervals } from "@/domain/geometry/intervals";
import { computeDistance } from "@/domain/geometry/points";
import { getPointAlong } from "@/domain/geometry/segments";
import type { Opening, Point } from "@/domain/geometry/types";
import type { Prism, WallMesh } from "@/domain/mesh/types";

/** Floors and walls start at this height, so the wall below a door forms its threshold. */
export const MODEL_BOTTOM_M = -0.05;

const MIN_EXTENT_M = 0.001;
const FRAME_WIDTH_M = 0.05;
const FRAME_DEPTH_M = 0.07;
const PANE_DEPTH_M = 0.02;

/** A jamb in a mitered corner leaves a slice with two coincident corners. */
function removeCoincidentCorners(footprint: readonly Point[]): Point[] {
  return footprint.filter(
    (corner, index) =>
      computeDistance(corner, footprint[(index + 1) % footprint.length]) > MIN_EXTENT_M,
  );
}

function listWallPrisms(wall: FloorWall): Prism[] {
  const prisms: Prism[] = [];
  for (const slice of sliceWall(wall)) {
    const footprint = removeCoincidentCorners(slice.footprint);
    if (footprint.length < 3) continue;
    const wallHeight = { from: MODEL_BOTTOM_M, to: wall.heightM };
    for (const { from, to } of subtractIntervals(
      wallHeight,
      slice.openings.map(getHeightInterval),
    )) {
      if (to - from > MIN_EXTENT_M) prisms.push({ footprint, bottomM: from, topM: to });
    }
  }
  return prisms;
}

/** Returns a rectangle between two offsets along the wall, centered in its thickness. */
function computeInsetFootprint(
  wall: FloorWall,
  startM: number,
  endM: number,
  depthM: number,
): Point[] {
  const leftM = (Math.min(depthM, wall.thicknessM) - wall.thicknessM) / 2;
  const rightM = -wall.thicknessM - leftM;
  return [
    getPointAlong(wall, startM, leftM),
    getPointAlong(wall, startM, rightM),
    getPointAlong(wall, endM, rightM),
    getPointAlong(wall, endM, leftM),
  ];
}

function buildWindow(wall: FloorWall, opening: Opening): { frame: Prism[]; pane: Prism } {
  const frameWidthM = Math.min(FRAME_WIDTH_M, opening.widthM / 4, opening.heightM / 4);
  const startM = opening.offsetM;
  const endM = startM + opening.widthM;
  const paneStartM = startM + frameWidthM;
  const paneEndM = endM - frameWidthM;
  const bottomM = opening.sillM;
  const topM = bottomM + opening.heightM;
  const railFootprint = computeInsetFootprint(wall, paneStartM, paneEndM, FRAME_DEPTH_M);
  const pane = {
    footprint: computeInsetFootprint(wall, paneStartM, paneEndM, PANE_DEPTH_M),
    bottomM: bottomM + frameWidthM,
    topM: topM - frameWidthM,
  };
  const frame = [
    { footprint: computeInsetFootprint(wall, startM, paneStartM, FRAME_DEPTH_M), bottomM, topM },
    { footprint: computeInsetFootprint(wall, paneEndM, endM, FRAME_DEPTH_M), bottomM, topM },
    { footprint: railFootprint, bottomM, topM: pane.bottomM },
    { footprint: railFootprint, bottomM: pane.topM, topM },
  ];
  return { frame, pane };
}

/** Builds a wall with a hole for each opening, and a frame and a pane for each window. */
export function buildWallMeshes(wall: FloorWall, wallIndex: number): WallMesh[] {
  const meshes: WallMesh[] = [
    { kind: "wall", material: "wall", wallIndex, prisms: listWallPrisms(wall) },
  ];
  for (const opening of wall.openings) {
    if (opening.kind !== "window") continue;
    const { frame, pane } = buildWindow(wall, opening);
    meshes.push(
      { kind: "window", material: "frame", wallIndex, prisms: frame },
      { kind: "window", material: "glazing", wallIndex, prisms: [pane] },
    );
  }
  return meshes.filter((mesh) => mesh.prisms.length > 0);
}
