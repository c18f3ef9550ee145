import type { Formatters } from "@/domain/formatters";
import type { Placement } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";

export interface ExportFloor {
  id: string;
  level: number;
  /** The label that the user sees, with the default already applied. */
  label: string;
  /** Maps floor coordinates to building coordinates, with automatic alignment already resolved. */
  placement: Placement;
  rooms: RoomRecord[];
}

/** The input of the CAD writers. The export of one floor or room is a building with one floor. */
export interface ExportBuilding {
  id: string;
  name: string;
  addressLabel: string | null;
  /** Ordered by ascending level. Floors without rooms are included. */
  floors: ExportFloor[];
  /** The height of the storeys below floors[0], which are not exported. */
  baseElevationM: number;
}

/** Translated texts that the writers put into the files. */
export interface ExportTexts {
  /** The label of an area total: "Floor area". */
  floorArea: string;
  /** Explains "≈" on a room that was kept as an estimate. */
  estimateRemark: string;
  /** States that wall and slab thicknesses are assumed, not measured. */
  assumedThicknessRemark: string;
}

export interface WriterOptions {
  formatters: Pick<Formatters, "formatArea" | "formatTotalArea" | "formatLength">;
  texts: ExportTexts;
  exportedAt: Date;
  /**
   * Awaited at least once for each floor, so that the caller can yield to the UI.
   * A rejection cancels the writer, which then rejects with the same error.
   */
  onProgress: (fraction: number) => Promise<void>;
}
