import type { Point } from "@/domain/geometry/types";
import { classifySolid, type Plane, type Solid, splitSolid } from "@/domain/mesh/solid";

/**
 * A binary space partition of solids by vertical and horizontal planes. It yields an exact
 * back-to-front order for any camera above the model, also for solids that intersect, and stays
 * valid when a solid is lowered. The solids of one leaf occupy the same volume.
 */
export type BspTree = { solids: Solid[] } | { normal: Point | null; front: BspTree; back: BspTree };

/** The number of solids per node whose faces are tried as the splitting plane. */
const SAMPLE_SIZE = 5;
/** The cost of one split, relative to an imbalance of one solid. */
const SPLIT_COST = 12;

function listFacePlanes(solid: Solid): Plane[] {
  const planes: Plane[] = [
    { normal: null, offsetM: solid.bottomM },
    { normal: null, offsetM: solid.topM },
  ];
  solid.sideNormals.forEach((normal, index) => {
    const { x, y } = solid.footprint[index];
    if (normal) planes.push({ normal, offsetM: normal.x * x + normal.y * y });
  });
  return planes;
}

/** Returns Infinity if one side of plane is empty, or as soon as the cost cannot be below maxCost. */
function computePlaneCost(solids: Solid[], plane: Plane, maxCost: number): number {
  // A side with this many solids makes the imbalance at least maxCost.
  const maxSideCount = (solids.length + Math.min(maxCost, solids.length)) / 2;
  let frontCount = 0;
  let backCount = 0;
  let splitCost = 0;
  for (let index = 0; index < solids.length; index++) {
    const side = classifySolid(solids[index], plane);
    if (side === "front") frontCount++;
    else if (side === "back") backCount++;
    else splitCost += SPLIT_COST;
    if (frontCount >= maxSideCount || backCount >= maxSideCount || splitCost >= maxCost)
      return Infinity;
  }
  return splitCost + Math.abs(frontCount - backCount);
}

function findBestPlane(solids: Solid[], stride: number): Plane | null {
  let bestPlane: Plane | null = null;
  let lowestCost = Infinity;
  for (let index = 0; index < solids.length; index += stride) {
    for (const plane of listFacePlanes(solids[index])) {
      const cost = computePlaneCost(solids, plane, lowestCost);
      if (cost < lowestCost) {
        bestPlane = plane;
        lowestCost = cost;
      }
    }
  }
  return bestPlane;
}

export function buildBspTree(solids: Solid[]): BspTree {
  if (solids.length <= 1) return { solids };
  const plane =
    findBestPlane(solids, Math.ceil(solids.length / SAMPLE_SIZE)) ?? findBestPlane(solids, 1);
  if (!plane) return { solids };

  const sides: Record<"front" | "back", Solid[]> = { front: [], back: [] };
  for (const solid of solids) {
    const side = classifySolid(solid, plane);
    if (side === "spanning") {
      const { front, back } = splitSolid(solid, plane);
      sides.front.push(front);
      sides.back.push(back);
    } else {
      sides[side].push(solid);
    }
  }
  return { normal: plane.normal, front: buildBspTree(sides.front), back: buildBspTree(sides.back) };
}

/** Lists the leaves from far to near. `cameraDirection` points from the model to the camera. */
export function listLeavesBackToFront(tree: BspTree, cameraDirection: Point): Solid[][] {
  "worklet";
  const leaves: Solid[][] = [];
  const stack = [tree];
  for (let node = stack.pop(); node; node = stack.pop()) {
    if ("solids" in node) {
      leaves.push(node.solids);
      continue;
    }
    const { normal, front, back } = node;
    const isCameraInFront =
      !normal || normal.x * cameraDirection.x + normal.y * cameraDirection.y > 0;
    if (isCameraInFront) stack.push(front, back);
    else stack.push(back, front);
  }
  return leaves;
}
