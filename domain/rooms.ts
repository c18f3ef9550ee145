import { computeArea } from "@/domain/geometry/polygons";
import type { RoomGeometry, RoomPlacement } from "@/domain/geometry/types";
import { roundArea } from "@/domain/units";

export const ROOM_TYPES = [
  "living",
  "dining",
  "kitchen",
  "bedroom",
  "bathroom",
  "hallway",
  "office",
  "storage",
  "other",
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const CAPTURE_METHODS = ["scanned", "corrected", "drawn"] as const;
export type CaptureMethod = (typeof CAPTURE_METHODS)[number];

/** The fields of a stored room that geometry and exports read. */
export interface RoomRecord extends RoomGeometry {
  id: string;
  name: string;
  roomType: RoomType;
  placement: RoomPlacement;
  /** The outline's area, rounded to 0.01 m². */
  areaM2: number;
  /** True if the user kept a scan with low wall coverage. */
  isEstimate: boolean;
}

/** Returns the geometry fields of a stored room, with the area that belongs to them. */
export function measureGeometry(geometry: RoomGeometry): RoomGeometry & { areaM2: number } {
  const { outline, walls, openings, furniture, heightM } = geometry;
  return { outline, walls, openings, furniture, heightM, areaM2: roundArea(computeArea(outline)) };
}
