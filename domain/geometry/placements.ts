import { addPoints, rotatePoint } from "@/domain/geometry/points";
import type { Furniture, Placement, Point, RoomGeometry, Segment } from "@/domain/geometry/types";

export const IDENTITY_PLACEMENT: Placement = { x: 0, y: 0, rotation: 0 };

export function transformPoint(point: Point, placement: Placement): Point {
  "worklet";
  return addPoints(rotatePoint(point, placement.rotation), placement);
}

export function transformPoints(points: readonly Point[], placement: Placement): Point[] {
  "worklet";
  return points.map((point) => transformPoint(point, placement));
}

export function transformSegment<T extends Segment>(segment: T, placement: Placement): T {
  "worklet";
  return {
    ...segment,
    start: transformPoint(segment.start, placement),
    end: transformPoint(segment.end, placement),
  };
}

export function transformRoomGeometry(room: RoomGeometry, placement: Placement): RoomGeometry {
  return {
    outline: transformPoints(room.outline, placement),
    walls: room.walls.map((wall) => transformSegment(wall, placement)),
    openings: room.openings,
    furniture: room.furniture.map((item) => ({
      ...item,
      center: transformPoint(item.center, placement),
      rotation: item.rotation + placement.rotation,
    })),
    heightM: room.heightM,
  };
}

/** Returns the placement that applies first, then second. */
export function composePlacements(first: Placement, second: Placement): Placement {
  "worklet";
  return { ...transformPoint(first, second), rotation: first.rotation + second.rotation };
}

export function invertPlacement({ x, y, rotation }: Placement): Placement {
  "worklet";
  return { ...rotatePoint({ x: -x, y: -y }, -rotation), rotation: -rotation };
}

/** Returns the four corners of item, counter-clockwise. */
export function computeFurnitureFootprint(item: Furniture): Point[] {
  const x = item.widthM / 2;
  const y = item.depthM / 2;
  const corners = [
    { x: -x, y: -y },
    { x, y: -y },
    { x, y },
    { x: -x, y },
  ];
  return transformPoints(corners, { x: item.center.x, y: item.center.y, rotation: item.rotation });
}

/** Maps fractions of item's footprint (x from its left, y from its front) to plan coordinates. */
export function mapToFootprint(fractions: readonly Point[], item: Furniture): Point[] {
  const { center, rotation, widthM, depthM } = item;
  const points = fractions.map(({ x, y }) => ({ x: (0.5 - x) * widthM, y: (0.5 - y) * depthM }));
  return transformPoints(points, { x: center.x, y: center.y, rotation });
}
