import { findBuilding, listBuildings } from "@/database/buildings";
import { findCompany } from "@/database/companies";
import type { Database } from "@/database/database";
import { listReferencedPaths } from "@/database/file-references";
import { findFloor } from "@/database/floors";
import { createId } from "@/database/ids";
import { findPreviousInquiry } from "@/database/inquiries";
import { findTimelineEvent } from "@/database/timeline-events";
import { MAX_PHOTO_COUNT } from "@/domain/trades/inquiries";
import type { InquiryFormValues, InquiryPrefill } from "@/domain/trades/inquiry-form";
import { findPostalCode } from "@/domain/trades/postal-code";

export interface InquiryFormSeed {
  inquiryId: string;
  initialValues: InquiryFormValues;
  initialPhotoPaths: string[];
}

/** Returns the building's address. The building's previous inquiry fills in what it lacks. */
export function getSiteDefaults(
  database: Database,
  buildingId: string,
): Pick<InquiryFormValues, "siteAddress" | "postalCode"> {
  const previousInquiry = findPreviousInquiry(database, buildingId);
  const siteAddress =
    findBuilding(database, buildingId)?.addressLabel ?? previousInquiry?.siteAddress ?? "";
  return {
    siteAddress,
    postalCode: findPostalCode(siteAddress) ?? previousInquiry?.postalCode ?? "",
  };
}

/** Returns requestedId if that building exists, the id of the only building, or "". */
function resolveBuildingId(database: Database, requestedId: string | undefined): string {
  const buildingIds = listBuildings(database).map(({ id }) => id);
  return buildingIds.length === 1
    ? buildingIds[0]
    : (buildingIds.find((id) => id === requestedId) ?? "");
}

/** A link can supply the paths, so only JPEG files that a row refers to are accepted. */
function filterStoredPhotoPaths(database: Database, paths: string[]): string[] {
  if (paths.length === 0) return [];
  const storedPaths = listReferencedPaths(database);
  return paths
    .filter((path) => path.endsWith(".jpg") && storedPaths.has(path))
    .slice(0, MAX_PHOTO_COUNT);
}

/** Returns the start values of a new inquiry. Nothing is stored yet. */
export function createFormSeed(database: Database, prefill: InquiryPrefill): InquiryFormSeed {
  const event = prefill.eventId ? findTimelineEvent(database, prefill.eventId) : undefined;
  const floor = prefill.floorId ? findFloor(database, prefill.floorId) : undefined;
  const company = prefill.companyId ? findCompany(database, prefill.companyId) : undefined;
  const buildingId = resolveBuildingId(
    database,
    floor?.buildingId ?? event?.buildingId ?? prefill.buildingId,
  );
  const previousInquiry = findPreviousInquiry(database);
  return {
    inquiryId: createId(),
    initialValues: {
      ...getSiteDefaults(database, buildingId),
      tradeCategory: prefill.tradeCategory ?? null,
      buildingId,
      floorId: floor?.id ?? null,
      description: event
        ? `${event.title}\n${event.description}`.trim()
        : (prefill.description ?? ""),
      urgency: "normal",
      preferredDates: [],
      companyId: company?.id ?? null,
      companyName: company?.name ?? null,
      contactName: previousInquiry?.contactName ?? prefill.contactName ?? "",
      contactPhone: previousInquiry?.contactPhone ?? "",
    },
    initialPhotoPaths: filterStoredPhotoPaths(
      database,
      event?.photoPaths ?? prefill.photoPaths?.split(",") ?? [],
    ),
  };
}
