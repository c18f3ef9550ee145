import type { FloorGeometry } from "@/domain/floor-plan/types";
import { computeDotProduct, movePoint, subtractPoints } from "@/domain/geometry/points";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";
import type { Camera } from "@/domain/mesh/camera";
import { computeCutHeight } from "@/domain/mesh/cutaway";
import { createProjection, projectScene } from "@/domain/mesh/projection";
import { buildScene, listSolids } from "@/domain/mesh/scene";
import type { Solid } from "@/domain/mesh/solid";

interface RayHit {
  distanceM: number;
  faceName: string;
}

/** Faces nearer to each other than this are coplanar, and either may be drawn last. */
const COPLANAR_TOLERANCE_M = 0.003;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Finds where a ray from the floor leaves a solid. `run` is its horizontal travel per meter of height. */
function findRayExit(solid: Solid, cutHeightM: number, origin: Point, run: Point): RayHit | null {
  const isSection = solid.surface === "wall" && cutHeightM <= solid.topM;
  let faceName = `${isSection ? "section" : solid.surface} top`;
  let entryHeightM = solid.bottomM;
  let exitHeightM = Math.min(solid.topM, cutHeightM);
  solid.sideNormals.forEach((normal, index) => {
    if (!normal) return;
    const slope = computeDotProduct(normal, run);
    const heightM =
      computeDotProduct(normal, subtractPoints(solid.footprint[index], origin)) / slope;
    if (slope < 0) {
      entryHeightM = Math.max(entryHeightM, heightM);
    } else if (heightM < exitHeightM) {
      exitHeightM = heightM;
      faceName = `${solid.surface} side`;
    }
  });
  const distanceM = exitHeightM * Math.hypot(run.x, run.y, 1);
  return entryHeightM < exitHeightM ? { distanceM, faceName } : null;
}

/** Compares the face drawn last with the nearest face that ray casting finds among unsplit solids. */
export function checkDrawOrder(
  floor: FloorGeometry,
  camera: Camera,
  rayCount: number,
): { hitCount: number; errors: string[] } {
  const scene = buildScene(floor);
  const solids = listSolids(floor);
  const projection = createProjection(scene, camera, { width: 1000, height: 1000 });
  const { cameraDirection, projectVertex } = projection;
  const facesFrontToBack = projectScene(scene, projection).reverse();
  const cutHeights = scene.cutaways.map((cutaway) => computeCutHeight(cutaway, cameraDirection));
  const run = movePoint({ x: 0, y: 0 }, cameraDirection, 1 / Math.tan(camera.elevation));

  const errors: string[] = [];
  let hitCount = 0;
  for (let rayIndex = 1; rayIndex <= rayCount; rayIndex++) {
    const angle = rayIndex * GOLDEN_ANGLE;
    const radiusM = (scene.radiusM + scene.heightM) * Math.sqrt(rayIndex / rayCount);
    const origin = movePoint(scene.center, { x: Math.cos(angle), y: Math.sin(angle) }, radiusM);
    const hits = solids.flatMap((solid) => {
      const cutHeightM = solid.wallIndex === null ? Infinity : cutHeights[solid.wallIndex];
      return findRayExit(solid, cutHeightM, origin, run) ?? [];
    });
    if (hits.length === 0) continue;
    hitCount++;

    const minDistanceM = Math.max(...hits.map((hit) => hit.distanceM)) - COPLANAR_TOLERANCE_M;
    const expectedNames = hits
      .filter((hit) => hit.distanceM > minDistanceM)
      .map((hit) => hit.faceName);
    const pixel = projectVertex(origin, 0);
    const face = facesFrontToBack.find(({ points }) => isPointInPolygon(pixel, points));
    const actualName = `${face?.surface} ${face?.brightness === 1 ? "top" : "side"}`;
    if (!expectedNames.includes(actualName)) {
      errors.push(`rayIndex=${rayIndex}: expected ${expectedNames[0]}, got ${actualName}`);
    }
  }
  return { hitCount, errors };
}
