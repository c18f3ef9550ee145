import type { ExportBuilding, ExportFloor, WriterOptions } from "@/domain/export/export-model";
import { buildFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import type { FloorGeometry } from "@/domain/floor-plan/types";

/** A scan sees only surfaces, so the structure between two storeys is assumed. */
export const SLAB_THICKNESS_M = 0.25;

/** The clear height of a floor without rooms, which still lifts the floors above it. */
const EMPTY_FLOOR_HEIGHT_M = 2.5;

/** A floor in building coordinates. */
export interface Storey {
  floor: ExportFloor;
  geometry: FloorGeometry;
  /** The height of the finished floor above that of the lowest exported storey. */
  elevationM: number;
}

function computeClearHeight({ rooms }: ExportFloor): number {
  if (rooms.length === 0) return EMPTY_FLOOR_HEIGHT_M;
  const walls = rooms.flatMap((room) => room.walls);
  return [...rooms, ...walls].reduce((maximum, { heightM }) => Math.max(maximum, heightM), 0);
}

/** Returns the elevation of a storey that stands on floorsBelow. */
export function computeElevation(floorsBelow: ExportFloor[]): number {
  return floorsBelow.reduce((sum, floor) => sum + computeClearHeight(floor) + SLAB_THICKNESS_M, 0);
}

/** Builds and writes one storey at a time, from the lowest, and awaits onProgress after each. */
export async function forEachStorey(
  building: ExportBuilding,
  onProgress: WriterOptions["onProgress"],
  writeStorey: (storey: Storey) => void,
): Promise<void> {
  for (const [index, floor] of building.floors.entries()) {
    const geometry = buildFloorGeometry(floor.rooms, floor.placement);
    writeStorey({ floor, geometry, elevationM: computeElevation(building.floors.slice(0, index)) });
    await onProgress((index + 1) / building.floors.length);
  }
}
