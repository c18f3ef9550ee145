import { joinSplitWalls } from "@/domain/editor/join-split-walls";
import { type WallStep, buildOutline, buildRoomGeometry } from "@/domain/editor/outline";
import type { RoomGeometry } from "@/domain/geometry/types";

export const ROOM_SHAPES = ["rectangle", "lShape", "wallByWall"] as const;
export type RoomShape = (typeof ROOM_SHAPES)[number];

/** The unsaved room. Undo restores an earlier draft. */
export interface RoomDraft {
  /** null for a room that is already stored. */
  shape: RoomShape | null;
  geometry: RoomGeometry;
  /** The walls of an outline that is still open, or null. They replace geometry once closed. */
  openSteps: WallStep[] | null;
}

const DEFAULT_HEIGHT_M = 2.5;
const RECTANGLE_STEPS: WallStep[] = [
  { turnDegrees: 0, lengthM: 4 },
  { turnDegrees: -90, lengthM: 3 },
  { turnDegrees: -90, lengthM: 4 },
];
const L_SHAPE_STEPS: WallStep[] = [
  { turnDegrees: 0, lengthM: 5 },
  { turnDegrees: -90, lengthM: 2.4 },
  { turnDegrees: -90, lengthM: 2 },
  { turnDegrees: 90, lengthM: 1.4 },
  { turnDegrees: -90, lengthM: 3 },
];

export function createShapeDraft(shape: RoomShape, heightM = DEFAULT_HEIGHT_M): RoomDraft {
  const outline = buildOutline(shape === "lShape" ? L_SHAPE_STEPS : RECTANGLE_STEPS);
  return {
    shape,
    geometry: buildRoomGeometry(outline, heightM),
    openSteps: shape === "wallByWall" ? [] : null,
  };
}

export function createStoredRoomDraft(room: RoomGeometry): RoomDraft {
  return { shape: null, geometry: joinSplitWalls(room), openSteps: null };
}

export function closeOutline(draft: RoomDraft, steps: readonly WallStep[]): RoomDraft {
  const geometry = buildRoomGeometry(buildOutline(steps), draft.geometry.heightM);
  return { ...draft, geometry, openSteps: null };
}
