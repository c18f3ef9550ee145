import type { ScanQuality } from "@/domain/capture/types";
import { computeArea, isSelfIntersecting, listEdges } from "@/domain/geometry/polygons";
import { sumLengths } from "@/domain/geometry/segments";
import type { RoomGeometry } from "@/domain/geometry/types";
import { findOpenEdges } from "@/domain/geometry/wall-coverage";

export const MIN_ROOM_AREA_M2 = 0.5;
/** RoomPlan closes the floor of an abandoned scan, so only the missing walls reveal it. */
const MIN_WALL_COVERAGE = 0.75;

export function assessScanQuality({ outline, walls }: RoomGeometry): ScanQuality {
  if (computeArea(outline) < MIN_ROOM_AREA_M2 || isSelfIntersecting(outline)) return "incomplete";
  const coverage = 1 - sumLengths(findOpenEdges(outline, walls)) / sumLengths(listEdges(outline));
  return coverage < MIN_WALL_COVERAGE ? "lowCoverage" : "complete";
}
