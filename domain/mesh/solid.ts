import type { Point } from "@/domain/geometry/types";
import type { MeshMaterial, Prism } from "@/domain/mesh/types";
import type { RoomType } from "@/domain/rooms";

/** Selects a face's color. "section" is a wall's top or cut; a floor uses its room's type. */
export type Surface = Exclude<MeshMaterial, "floor"> | RoomType | "section" | "threshold";

/** A convex prism. Faces that result from a split are interior and are not drawn. */
export interface Solid extends Prism {
  /** The outward normal of the side that starts at each vertex, or null for an interior side. */
  sideNormals: (Point | null)[];
  isTopInterior: boolean;
  surface: Surface;
  /** The wall whose cut height limits this solid, if any. */
  wallIndex: number | null;
}

/** A vertical plane, normal · point = offsetM, or without a normal, the plane height = offsetM. */
export interface Plane {
  normal: Point | null;
  offsetM: number;
}

const PLANE_TOLERANCE_M = 1e-4;

function getSignedDistance(point: Point, normal: Point, offsetM: number): number {
  return point.x * normal.x + point.y * normal.y - offsetM;
}

/** The front of a plane is the side of its normal, or the upper side. */
export function classifySolid(
  { footprint, bottomM, topM }: Solid,
  { normal, offsetM }: Plane,
): "front" | "back" | "spanning" {
  let minDistance = bottomM - offsetM;
  let maxDistance = topM - offsetM;
  if (normal) {
    const { x, y } = normal;
    minDistance = Infinity;
    maxDistance = -Infinity;
    // This loop dominates the scene's build time, so it avoids iterators and calls.
    for (let index = 0; index < footprint.length; index++) {
      const point = footprint[index];
      const distance = point.x * x + point.y * y - offsetM;
      if (distance < minDistance) minDistance = distance;
      if (distance > maxDistance) maxDistance = distance;
    }
  }
  if (maxDistance <= PLANE_TOLERANCE_M) return "back";
  return minDistance >= -PLANE_TOLERANCE_M ? "front" : "spanning";
}

/** Sutherland–Hodgman clipping: keeps the part of a solid in front of a vertical plane. */
function clipSolid(solid: Solid, normal: Point, offsetM: number): Solid {
  const footprint: Point[] = [];
  const sideNormals: (Point | null)[] = [];
  const distances = solid.footprint.map((point) => {
    const distance = getSignedDistance(point, normal, offsetM);
    return Math.abs(distance) <= PLANE_TOLERANCE_M ? 0 : distance;
  });

  solid.footprint.forEach((start, index) => {
    const nextIndex = (index + 1) % distances.length;
    const end = solid.footprint[nextIndex];
    const startDistance = distances[index];
    const endDistance = distances[nextIndex];
    const normalAfterPlane = endDistance < 0 ? null : solid.sideNormals[index];
    if (startDistance >= 0) {
      footprint.push(start);
      sideNormals.push(startDistance === 0 ? normalAfterPlane : solid.sideNormals[index]);
    }
    if (startDistance * endDistance < 0) {
      const fraction = startDistance / (startDistance - endDistance);
      footprint.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
      sideNormals.push(normalAfterPlane);
    }
  });
  return { ...solid, footprint, sideNormals };
}

/** Splits a solid that spans the plane. */
export function splitSolid(
  solid: Solid,
  { normal, offsetM }: Plane,
): { front: Solid; back: Solid } {
  if (!normal) {
    return {
      front: { ...solid, bottomM: offsetM },
      back: { ...solid, topM: offsetM, isTopInterior: true },
    };
  }
  return {
    front: clipSolid(solid, normal, offsetM),
    back: clipSolid(solid, { x: -normal.x, y: -normal.y }, -offsetM),
  };
}
