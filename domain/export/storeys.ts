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
  /** The height of the finished floor above that of the lowest storey. */
  elevationM: number;
}

function computeClearHeight({ rooms, walls }: FloorGeometry): number {
  if (rooms.length === 0) return EMPTY_FLOOR_HEIGHT_M;
  return [...rooms, ...walls].reduce((maximum, { heightM }) => Math.max(maximum, heightM), 0);
}

/** Builds and writes one storey at a time, from the lowest, and awaits onProgress after each. */
export async function forEachStorey(
  building: ExportBuilding,
  onProgress: WriterOptions["onProgress"],
  writeStorey: (storey: Storey) => void,
): Promise<void> {
  let elevationM = 0;
  for (const [index, floor] of building.floors.entries()) {
    const geometry = buildFloorGeometry(floor.rooms, floor.placement);
    writeStorey({ floor, geometry, elevationM });
    elevationM += computeClearHeight(geometry) + SLAB_THICKNESS_M;
    await onProgress((index + 1) / building.floors.length);
  }
}
