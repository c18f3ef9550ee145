import { loadBuildingData } from "@/database/export-data";
import { findListing, listListingPhotos } from "@/database/listings";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import type { Listing } from "@/domain/listing/listing";
import { buildListingDocument } from "@/domain/listing/listing-document";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import { embedPhoto, FULL_WIDTH_PHOTO_SIDE_PX } from "@/services/pdf/embed-photos";
import { writePdfFile } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri } from "@/services/storage/stored-files";
import {
  createProgressTracker,
  type ProgressTracker,
  type TaskControl,
} from "@/services/tasks/progress-tracker";

export async function createListingPdf(
  services: Services,
  buildingId: string,
  control?: TaskControl,
): Promise<ExportFile> {
  const listing = findListing(services.database, buildingId);
  if (!listing) throw new Error(`buildingId=${buildingId} has no listing.`);
  const fileName = createFileName(
    [getLocalization(services).t("listing.title"), listing.headline],
    "pdf",
  );
  return createExportFile(
    services.fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.pdf },
    (uri) =>
      writeListingFile(services, buildingId, listing, uri, createProgressTracker(1, control)),
  );
}

/** Writes the exposé to uri, as one step of tracker. */
export async function writeListingFile(
  services: Services,
  buildingId: string,
  listing: Listing,
  uri: string,
  tracker: ProgressTracker,
): Promise<void> {
  const localization = getLocalization(services);
  await tracker.startStep(localization.t("listing.creatingPdf"));

  const photos = listListingPhotos(services.database, buildingId);
  const photoDataUris: string[] = [];
  for (const [index, photo] of photos.entries()) {
    const maxSidePx = index === 0 ? FULL_WIDTH_PHOTO_SIDE_PX : undefined;
    photoDataUris.push(await embedPhoto(services, getFileUri(services, photo.path), maxSidePx));
    await tracker.advanceStep((index + 1) / (photos.length + 1));
  }

  const building = loadBuildingData(services.database, { buildingId, floorId: null });
  const floors = building.floors.filter(
    (floor) => listing.floorIds.includes(floor.id) && floor.rooms.length > 0,
  );
  const document = buildListingDocument({
    listing,
    building,
    floors,
    photoDataUris,
    ...localization,
  });
  await writePdfFile(services, document, uri);
  await tracker.advanceStep(1);
}
