import type { RoomGeometry } from "@/domain/geometry/types";
import type { RoomType } from "@/domain/rooms";

/** A "lowCoverage" room may be kept as an estimate. An "incomplete" room is never saved. */
export type ScanQuality = "complete" | "lowCoverage" | "incomplete";

export interface ParsedRoom {
  /** In the capture's coordinates: (world x, -world z). */
  geometry: RoomGeometry;
  /** From RoomPlan's section label; "other" if there is none. */
  roomType: RoomType;
  quality: ScanQuality;
  /** floors[0].identifier, which a room keeps when it is merged into a structure. */
  floorIdentifier: string | null;
  /** RoomPlan's story index, relative to the start of the AR session. */
  story: number;
  /** A CapturedRoom document: the input unchanged, or this room's entry of a structure. */
  rawJson: string;
}

export interface ParsedCapture {
  kind: "room" | "structure";
  /** The rooms share one coordinate system. */
  rooms: ParsedRoom[];
}

type CaptureErrorReason =
  "tooManyElements" | "tooManyWalls" | "invalidJson" | "notCapture" | "invalidElement";

export class CaptureError extends Error {
  constructor(
    readonly reason: CaptureErrorReason,
    message: string,
  ) {
    super(message);
    this.name = "CaptureError";
  }
}
