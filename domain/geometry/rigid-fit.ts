import {
  computeCrossProduct,
  computeDotProduct,
  rotatePoint,
  subtractPoints,
} from "@/domain/geometry/points";
import { computeCentroid } from "@/domain/geometry/polygons";
import type { Placement, Point } from "@/domain/geometry/types";

/** Returns the placement that best maps each corner of source to the same index of target. */
export function fitPlacement(source: readonly Point[], target: readonly Point[]): Placement {
  const sourceCenter = computeCentroid(source);
  const targetCenter = computeCentroid(target);
  let sine = 0;
  let cosine = 0;
  source.forEach((corner, index) => {
    const sourceVector = subtractPoints(corner, sourceCenter);
    const targetVector = subtractPoints(target[index], targetCenter);
    sine += computeCrossProduct(sourceVector, targetVector);
    cosine += computeDotProduct(sourceVector, targetVector);
  });
  const rotation = Math.atan2(sine, cosine);
  return { ...subtractPoints(targetCenter, rotatePoint(sourceCenter, rotation)), rotation };
}
