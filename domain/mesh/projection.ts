import type { ViewSize } from "@/domain/floor-plan/plan-viewport";
import type { Point } from "@/domain/geometry/types";
import { listLeavesBackToFront } from "@/domain/mesh/bsp-tree";
import { type Camera, DEFAULT_CAMERA } from "@/domain/mesh/camera";
import { computeCutHeight } from "@/domain/mesh/cutaway";
import type { Scene } from "@/domain/mesh/scene";
import type { Solid, Surface } from "@/domain/mesh/solid";

// These functions run on the UI thread for every frame. A worklet is not hoisted, so each is
// defined before its callers.

/** A convex polygon in viewport coordinates. */
export interface ProjectedFace {
  points: Point[];
  surface: Surface;
  /** From 0, turned away from the light, to 1, facing upwards. */
  brightness: number;
}

export interface Projection {
  /** The horizontal unit vector from the model to the camera. */
  cameraDirection: Point;
  projectVertex: (point: Point, heightM: number) => Point;
}

const VIEWPORT_FILL_RATIO = 0.9;

export function createProjection(scene: Scene, camera: Camera, viewport: ViewSize): Projection {
  "worklet";
  const { center, radiusM } = scene;
  // The scale ignores the current angles, so the model keeps its size while the camera orbits.
  const projectedHeightM =
    2 * radiusM * Math.sin(DEFAULT_CAMERA.elevation) +
    scene.heightM * Math.cos(DEFAULT_CAMERA.elevation);
  const fitScale = Math.min(viewport.width / (2 * radiusM), viewport.height / projectedHeightM);
  const scale = VIEWPORT_FILL_RATIO * fitScale * camera.zoom;
  const depthScale = scale * Math.sin(camera.elevation);
  const heightScale = scale * Math.cos(camera.elevation);
  const sine = Math.sin(camera.azimuth);
  const cosine = Math.cos(camera.azimuth);
  const originX = viewport.width / 2 + camera.offsetX;
  const originY = viewport.height / 2 + camera.offsetY + (heightScale * scene.heightM) / 2;
  return {
    cameraDirection: { x: sine, y: -cosine },
    projectVertex: (point, heightM) => {
      const x = point.x - center.x;
      const y = point.y - center.y;
      return {
        x: originX + scale * (x * cosine + y * sine),
        y: originY + depthScale * (x * sine - y * cosine) - heightScale * heightM,
      };
    },
  };
}

function appendSolid(
  faces: ProjectedFace[],
  solid: Solid,
  cutHeightM: number,
  { cameraDirection, projectVertex }: Projection,
): void {
  "worklet";
  const { footprint, sideNormals, bottomM, surface } = solid;
  if (cutHeightM <= bottomM) return;
  const isCut = cutHeightM <= solid.topM;
  const topM = isCut ? cutHeightM : solid.topM;
  const topPoints = footprint.map((point) => projectVertex(point, topM));

  for (let index = 0; index < footprint.length; index++) {
    const normal = sideNormals[index];
    if (!normal || normal.x * cameraDirection.x + normal.y * cameraDirection.y <= 0) continue;
    const nextIndex = (index + 1) % footprint.length;
    const bottomStart = projectVertex(footprint[index], bottomM);
    const bottomEnd = projectVertex(footprint[nextIndex], bottomM);
    // The light comes from the camera's left.
    const leftComponent = normal.x * cameraDirection.y - normal.y * cameraDirection.x;
    faces.push({
      points: [bottomStart, bottomEnd, topPoints[nextIndex], topPoints[index]],
      surface,
      brightness: (leftComponent + 1) / 3,
    });
  }

  if (isCut || !solid.isTopInterior) {
    const topSurface = isCut && surface === "wall" ? "section" : surface;
    faces.push({ points: topPoints, surface: topSurface, brightness: 1 });
  }
}

/** Lists the faces that are turned toward the camera, in the order in which to draw them. */
export function projectScene(scene: Scene, projection: Projection): ProjectedFace[] {
  "worklet";
  const { cameraDirection, projectVertex } = projection;
  const cutHeights = scene.cutaways.map((cutaway) => computeCutHeight(cutaway, cameraDirection));
  const getCutHeight = (solid: Solid): number =>
    solid.wallIndex === null ? Number.MAX_VALUE : cutHeights[solid.wallIndex];

  const faces = scene.ground.map(({ footprint, surface }) => ({
    points: footprint.map((point) => projectVertex(point, 0)),
    surface,
    brightness: 1,
  }));
  for (const leaf of listLeavesBackToFront(scene.tree, cameraDirection)) {
    // Within one volume, a solid that is cut lower lies inside the others.
    const solids =
      leaf.length > 1 ? leaf.slice().sort((a, b) => getCutHeight(a) - getCutHeight(b)) : leaf;
    for (const solid of solids) appendSolid(faces, solid, getCutHeight(solid), projection);
  }
  return faces;
}
