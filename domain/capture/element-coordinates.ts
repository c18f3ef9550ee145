import type { CapturedElement } from "@/domain/capture/capture-schema";
import type { Point, Segment } from "@/domain/geometry/types";

/** Maps a point of element's local space to the plan: (world x, -world z), which is not mirrored. */
export function convertToPlanPoint({ transform }: CapturedElement, [x, y, z]: number[]): Point {
  return {
    x: transform[0] * x + transform[4] * y + transform[8] * z + transform[12],
    y: -(transform[2] * x + transform[6] * y + transform[10] * z + transform[14]),
  };
}

export function getElementCenter(element: CapturedElement): Point {
  return convertToPlanPoint(element, [0, 0, 0]);
}

/** Returns element's width in plan, directed so that its front (local +z) is on the left. */
export function getElementSegment(element: CapturedElement): Segment {
  const halfWidth = element.dimensions[0] / 2;
  return {
    start: convertToPlanPoint(element, [halfWidth, 0, 0]),
    end: convertToPlanPoint(element, [-halfWidth, 0, 0]),
  };
}

/** Returns the world y of an upright element's underside. */
export function getElementBottom({ transform, dimensions }: CapturedElement): number {
  return transform[13] - dimensions[1] / 2;
}
