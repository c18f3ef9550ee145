import { and, eq, inArray } from "drizzle-orm";

import { findBuilding } from "@/database/buildings";
import type { Database } from "@/database/database";
import { listDocuments, sumDocumentAmounts } from "@/database/documents";
import { listFloors } from "@/database/floors";
import { matchOptionalValue } from "@/database/query-parts";
import { listRooms } from "@/database/rooms";
import { notes } from "@/database/schema/notes";
import { photos } from "@/database/schema/photos";
import { listTimelineEvents, sumEventCosts } from "@/database/timeline-events";
import { getCurrentInstant } from "@/domain/dates";
import { resolveFloorPlacements } from "@/domain/arrange/floor-placements";
import type { BuildingData, ExportData, NoteData, PhotoData } from "@/domain/export/export-data";
import {
  listScopeSections,
  type ExportScope,
  type ExportSection,
} from "@/domain/export/export-options";

/** Returns the building with the floors in scope, each in its position within the whole building. */
export function loadBuildingData(
  database: Database,
  { buildingId, floorId }: ExportScope,
): BuildingData {
  const building = findBuilding(database, buildingId);
  if (!building) throw new Error(`No building has buildingId=${buildingId}.`);
  const allFloors = listFloors(database, buildingId).map((floor) => ({
    ...floor,
    rooms: listRooms(database, floor.id),
  }));
  const floors = resolveFloorPlacements(allFloors).filter(
    (floor) => floorId === null || floor.id === floorId,
  );
  if (floorId !== null && floors.length === 0) {
    throw new Error(`buildingId=${buildingId} has no floor with floorId=${floorId}.`);
  }
  return { ...building, floors };
}

/** Reads only the records of the selected sections. */
export function loadExportData(
  database: Database,
  scope: ExportScope,
  selectedSections: readonly ExportSection[],
): ExportData {
  const { buildingId, floorId } = scope;
  const sections = listScopeSections(scope).filter((section) => selectedSections.includes(section));
  const building = loadBuildingData(database, scope);
  const documentFilter = { buildingId, floorId: floorId ?? undefined };
  const hasCosts = sections.includes("costs");
  return {
    scope: floorId === null ? "building" : "floor",
    sections,
    exportedAt: getCurrentInstant(),
    building,
    photos: sections.includes("photos") ? listScopePhotos(database, scope) : [],
    notes: sections.includes("notes") ? listScopeNotes(database, building) : [],
    documents: sections.includes("documents") ? listDocuments(database, documentFilter) : [],
    timelineEvents: sections.includes("timeline")
      ? listTimelineEvents(database, { buildingId })
      : [],
    totals: {
      documents: hasCosts ? sumDocumentAmounts(database, documentFilter) : [],
      timelineEvents: hasCosts && floorId === null ? sumEventCosts(database, { buildingId }) : [],
    },
  };
}

export function listScopePhotos(
  database: Database,
  { buildingId, floorId }: ExportScope,
): PhotoData[] {
  return database
    .select()
    .from(photos)
    .where(
      and(
        eq(photos.buildingId, buildingId),
        matchOptionalValue(photos.floorId, floorId ?? undefined),
      ),
    )
    .orderBy(photos.takenAt)
    .all();
}

function listScopeNotes(database: Database, building: BuildingData): NoteData[] {
  const floorIds = building.floors.map((floor) => floor.id);
  return database
    .select()
    .from(notes)
    .where(inArray(notes.floorId, floorIds))
    .orderBy(notes.createdAt)
    .all();
}
