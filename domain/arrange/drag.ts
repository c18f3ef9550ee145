// These functions run on the UI thread. Points are in scene coordinates.
import type { MovableShape } from "@/domain/arrange/arrange-scene";
import {
  type SnapGuides,
  type SnapResult,
  rotatePlacement,
  snapAngle,
  snapPlacement,
} from "@/domain/arrange/snapping";
import { invertPlacement, transformPoint } from "@/domain/geometry/placements";
import { addPoints, subtractPoints } from "@/domain/geometry/points";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import { computeAngle } from "@/domain/geometry/segments";
import type { Placement, Point } from "@/domain/geometry/types";

export interface DragStart {
  kind: "move" | "rotate";
  shape: MovableShape;
  point: Point;
  guides: SnapGuides;
}

export interface DragPosition extends SnapResult {
  shapeId: string;
  isAngleSnapped: boolean;
}

/** Where shapes overlap, the selected one is on top. */
export function findShapeAt(
  shapes: readonly MovableShape[],
  point: Point,
  selectedId: string,
): MovableShape | undefined {
  "worklet";
  const hitShapes = shapes.filter(({ outlines, placement }) => {
    const localPoint = transformPoint(point, invertPlacement(placement));
    return outlines.some((outline) => isPointInPolygon(localPoint, outline));
  });
  return hitShapes.find(({ id }) => id === selectedId) ?? hitShapes[hitShapes.length - 1];
}

/** Returns backdropGuides with the guides of every shape except the dragged one. */
export function collectGuides(
  shapes: readonly MovableShape[],
  draggedId: string,
  backdropGuides: SnapGuides,
): SnapGuides {
  "worklet";
  const guideSets = shapes.filter(({ id }) => id !== draggedId).map((shape) => shape.offeredGuides);
  guideSets.push(backdropGuides);
  return {
    edges: guideSets.flatMap((guides) => guides.edges),
    doors: guideSets.flatMap((guides) => guides.doors),
    flushEdges: guideSets.flatMap((guides) => guides.flushEdges),
  };
}

export function rotateShape({ placement, center }: MovableShape, angle: number): Placement {
  "worklet";
  return rotatePlacement(placement, angle, transformPoint(center, placement));
}

export function translateShape({ placement }: MovableShape, displacement: Point): Placement {
  "worklet";
  return { ...placement, ...addPoints(placement, displacement) };
}

/** Returns where the shape is when the finger has moved from start.point to point. */
export function computeDragPosition(
  start: DragStart,
  point: Point,
  toleranceM: number,
): DragPosition {
  "worklet";
  const { shape } = start;
  if (start.kind === "move") {
    const placement = translateShape(shape, subtractPoints(point, start.point));
    const result = snapPlacement(shape.features, placement, start.guides, toleranceM);
    return { ...result, shapeId: shape.id, isAngleSnapped: false };
  }
  const pivot = transformPoint(shape.center, shape.placement);
  const turn =
    computeAngle({ start: pivot, end: point }) - computeAngle({ start: pivot, end: start.point });
  const startAngle = shape.wallAngle + shape.placement.rotation;
  const angle = snapAngle(startAngle + turn);
  return {
    shapeId: shape.id,
    placement: rotateShape(shape, angle - startAngle),
    guides: [],
    isAngleSnapped: angle !== startAngle + turn,
  };
}

export function hasNewSnap(previous: DragPosition | null, position: DragPosition): boolean {
  "worklet";
  return (
    (position.isAngleSnapped && !previous?.isAngleSnapped) ||
    position.guides.some((guide) => !previous?.guides.includes(guide))
  );
}

export function getCurrentPlacement(
  shape: Pick<MovableShape, "id" | "placement">,
  position: DragPosition | null,
): Placement {
  "worklet";
  return position?.shapeId === shape.id ? position.placement : shape.placement;
}

export function listGuideEnds(position: DragPosition | null): Point[] {
  "worklet";
  return position ? position.guides.flatMap(({ start, end }) => [start, end]) : [];
}
