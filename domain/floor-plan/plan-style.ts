import type { ColorName } from "@/constants/tokens";
import type { PlanText } from "@/domain/floor-plan/types";
import type { RoomType } from "@/domain/rooms";

export const ROOM_COLOR_NAMES: Record<RoomType, ColorName> = {
  living: "room-living",
  dining: "room-living",
  kitchen: "room-kitchen",
  bedroom: "room-bedroom",
  bathroom: "room-bath",
  hallway: "room-other",
  office: "room-other",
  storage: "room-other",
  other: "room-other",
};

/** width and dash are points, at every zoom level. */
export interface PlanStroke {
  color: ColorName;
  width: number;
  opacity?: number;
  dash?: number;
}

export interface PlanPathStyle {
  fill?: ColorName;
  stroke?: PlanStroke;
}

export const PATH_STYLES = {
  furniture: { fill: "card", stroke: { color: "muted", width: 0.7, opacity: 0.55 } },
  openEdge: { stroke: { color: "muted", width: 0.8, dash: 3 } },
  // The stroke hides antialiasing seams between adjoining footprints.
  wall: { fill: "wall", stroke: { color: "wall", width: 0.4 } },
  window: { fill: "card", stroke: { color: "accent", width: 0.7 } },
  doorLeaf: { fill: "card", stroke: { color: "muted", width: 0.7 } },
  doorSwing: { stroke: { color: "muted", width: 0.9 } },
  dimension: { stroke: { color: "muted", width: 0.7 } },
} satisfies Record<string, PlanPathStyle>;

export const TEXT_STYLES: Record<PlanText["layer"], { color: ColorName; isBold: boolean }> = {
  roomName: { color: "foreground", isBold: true },
  roomArea: { color: "muted", isBold: false },
  dimension: { color: "muted", isBold: false },
};

/** The distance from the center of Inter's capitals to their baseline. */
export const BASELINE_OFFSET_EM = 0.36;
