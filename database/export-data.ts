import { findBuilding } from "@/database/buildings";
import type { Database } from "@/database/database";
import { listDocuments, sumDocumentAmounts } from "@/database/documents";
import { listFloors } from "@/database/floors";
import { listNotes } from "@/database/notes";
import { listPhotos } from "@/database/photos";
import { listRooms } from "@/database/rooms";
import { listTimelineEvents, sumEventCosts } from "@/database/timeline-events";
import { resolveFloorPlacements } from "@/domain/arrange/floor-placements";
import { getCurrentInstant } from "@/domain/dates";
import type { BuildingData, ExportData } from "@/domain/export/export-data";
import {
  listScopeSections,
  type ExportScope,
  type ExportSection,
} from "@/domain/export/export-options";
import { computeElevation } from "@/domain/export/storeys";

/** Returns the building with the floors in scope, each in its position within the whole building. */
export function loadBuildingData(
  database: Database,
  { buildingId, floorId }: ExportScope,
): BuildingData {
  const building = findBuilding(database, buildingId);
  if (!building) throw new Error(`No building has buildingId=${buildingId}.`);
  const floors = resolveFloorPlacements(
    listFloors(database, buildingId).map((floor) => ({
      ...floor,
      rooms: listRooms(database, floor.id),
    })),
  );
  if (floorId === null) return { ...building, floors, baseElevationM: 0 };

  const floorIndex = floors.findIndex((floor) => floor.id === floorId);
  if (floorIndex === -1) {
    throw new Error(`buildingId=${buildingId} has no floor with floorId=${floorId}.`);
  }
  const baseElevationM = computeElevation(floors.slice(0, floorIndex));
  return { ...building, floors: [floors[floorIndex]], baseElevationM };
}

/** Reads only the records of the selected sections. Photos and notes are oldest first. */
export function loadExportData(
  database: Database,
  scope: ExportScope,
  selectedSections: readonly ExportSection[],
): ExportData {
  const { buildingId, floorId } = scope;
  const sections = listScopeSections(scope).filter((section) => selectedSections.includes(section));
  const building = loadBuildingData(database, scope);
  const scopeFilter = { buildingId, floorId: floorId ?? undefined };
  const hasCosts = sections.includes("costs");
  return {
    scope: floorId === null ? "building" : "floor",
    sections,
    exportedAt: getCurrentInstant(),
    building,
    photos: sections.includes("photos") ? listPhotos(database, scopeFilter).reverse() : [],
    notes: sections.includes("notes")
      ? building.floors.flatMap((floor) => listNotes(database, { floorId: floor.id }).reverse())
      : [],
    documents: sections.includes("documents") ? listDocuments(database, scopeFilter) : [],
    timelineEvents: sections.includes("timeline")
      ? listTimelineEvents(database, { buildingId })
      : [],
    totals: {
      invoices: hasCosts
        ? sumDocumentAmounts(database, { ...scopeFilter, category: "invoice" })
        : [],
      timelineEvents: hasCosts && floorId === null ? sumEventCosts(database, { buildingId }) : [],
    },
  };
}
