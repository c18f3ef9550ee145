import {
  buildNeighborGuides,
  buildStackingGuides,
  listSnapFeatures,
} from "@/domain/arrange/snap-guides";
import type { SnapFeatures, SnapGuides } from "@/domain/arrange/snapping";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildRoomLabels } from "@/domain/floor-plan/room-labels";
import type { FloorGeometry, PlanAnnotationOptions, PlanText } from "@/domain/floor-plan/types";
import { computeBounds, getBoundsCenter } from "@/domain/geometry/bounds";
import { computeDominantAngle } from "@/domain/geometry/dominant-angle";
import {
  IDENTITY_PLACEMENT,
  composePlacements,
  transformPoints,
  transformRoomGeometry,
} from "@/domain/geometry/placements";
import type { Bounds, Placement, Point, RoomGeometry } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";

/** A room or a whole floor that can be dragged. placement maps its other fields to the scene. */
export interface MovableShape {
  id: string;
  placement: Placement;
  outlines: Point[][];
  center: Point;
  /** The direction of the dominant walls. */
  wallAngle: number;
  features: SnapFeatures;
  /** What other shapes snap to, in scene coordinates. */
  offeredGuides: SnapGuides;
}

export interface ArrangeScene {
  shapes: MovableShape[];
  /** The plan of each shape, in the shape's coordinates, by id. */
  plans: Record<string, FloorGeometry>;
  /** The room of each shape, by index. Empty if the shape is a whole floor. */
  labeledRooms: readonly RoomRecord[];
  /** The rooms of the floor below. */
  backdropOutlines: Point[][];
  backdropGuides: SnapGuides;
  bounds: Bounds;
}

interface RoomGroup {
  id: string;
  placement: Placement;
  rooms: readonly RoomRecord[];
}

function placeRooms(rooms: readonly RoomRecord[], placement: Placement): RoomGeometry[] {
  return rooms.map((room) =>
    transformRoomGeometry(room, composePlacements(room.placement, placement)),
  );
}

function buildShape({ id, placement, rooms }: RoomGroup): MovableShape {
  const geometries = placeRooms(rooms, IDENTITY_PLACEMENT);
  const outlines = geometries.map(({ outline }) => outline);
  const features = listSnapFeatures(geometries);
  return {
    id,
    placement,
    outlines,
    features,
    center: getBoundsCenter(computeBounds(outlines.flat())),
    wallAngle: computeDominantAngle(features.edges),
    offeredGuides: buildNeighborGuides(placeRooms(rooms, placement)),
  };
}

export function listPlacedCorners({ outlines, placement }: MovableShape): Point[] {
  return transformPoints(outlines.flat(), placement);
}

/** Returns the point offsetM above and to the right of the shape's top right corner. */
export function computeHandlePoint(shape: MovableShape, offsetM: number): Point {
  const [corner] = listPlacedCorners(shape).sort((a, b) => b.x + b.y - (a.x + a.y));
  return { x: corner.x + offsetM, y: corner.y + offsetM };
}

function buildScene(groups: readonly RoomGroup[], backdropRooms: RoomGeometry[]): ArrangeScene {
  const shapes = groups.map(buildShape);
  const backdropOutlines = backdropRooms.map(({ outline }) => outline);
  return {
    shapes,
    plans: Object.fromEntries(groups.map(({ id, rooms }) => [id, buildFloorGeometry(rooms)])),
    labeledRooms: [],
    backdropOutlines,
    backdropGuides: buildStackingGuides(backdropRooms),
    bounds: computeBounds([...shapes.flatMap(listPlacedCorners), ...backdropOutlines.flat()]),
  };
}

/** Each room is a shape of its own. */
export function buildRoomsScene(rooms: readonly RoomRecord[]): ArrangeScene {
  const groups = rooms.map((room) => ({
    id: room.id,
    placement: room.placement,
    rooms: [{ ...room, placement: IDENTITY_PLACEMENT }],
  }));
  return { ...buildScene(groups, []), labeledRooms: rooms };
}

/** floor is one shape over floorBelow, in building coordinates. */
export function buildFloorScene(floor: RoomGroup, floorBelow: RoomGroup): ArrangeScene {
  return buildScene([floor], placeRooms(floorBelow.rooms, floorBelow.placement));
}

/** Returns the lines of each room's label, in scene coordinates. Omits rooms too small for one. */
export function buildShapeLabels(
  scene: ArrangeScene,
  options: PlanAnnotationOptions,
): { shape: MovableShape; texts: PlanText[] }[] {
  return scene.labeledRooms.flatMap((room, index) => {
    const plan = buildFloorGeometry([room]);
    const texts = buildRoomLabels(
      { ...plan, rooms: [{ ...plan.rooms[0], number: index + 1 }] },
      options,
    );
    return texts.length > 0 ? { shape: scene.shapes[index], texts } : [];
  });
}
