import { listDocuments } from "@/database/documents";
import { loadExportData } from "@/database/export-data";
import { findListing } from "@/database/listings";
import type { StoredDocument } from "@/database/schema/documents";
import { getToday } from "@/domain/dates";
import type { ExportData } from "@/domain/export/export-data";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { redactStreet, type Listing } from "@/domain/listing/listing";
import { assignEntryPaths, buildArchiveIndex } from "@/domain/listing/sale-archive";
import { joinUri, sumFileSizes } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import { writeFormatFile } from "@/services/export/format-writers";
import { writeListingFile } from "@/services/listing/listing-pdf";
import { writePdfFile } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { assertFreeSpace, getFileUri } from "@/services/storage/stored-files";
import {
  createProgressTracker,
  type ProgressTracker,
  type TaskControl,
} from "@/services/tasks/progress-tracker";

interface SaleArchiveRequest {
  buildingId: string;
  documentIds: string[];
}

interface ArchiveContent {
  planData: ExportData;
  listing: Listing | undefined;
  documents: StoredDocument[];
}

/** The report, the documents, the index and the ZIP. */
const STEP_COUNT_WITHOUT_LISTING = 4;

/** Copies and zips files natively, so that no document passes through JavaScript memory. */
export async function createSaleArchive(
  services: Services,
  { buildingId, documentIds }: SaleArchiveRequest,
  control?: TaskControl,
): Promise<ExportFile> {
  const { archiver, database, fileStore } = services;
  const { t } = getLocalization(services);
  const data = loadExportData(database, { buildingId, floorId: null }, ["plans"]);
  const listing = findListing(database, buildingId);
  const content: ArchiveContent = {
    planData: { ...data, building: redactStreet(data.building, listing) },
    listing,
    documents: listDocuments(database, { buildingId, ids: documentIds }),
  };
  assertFilesExist(services, content.documents);
  const tracker = createProgressTracker(STEP_COUNT_WITHOUT_LISTING + (listing ? 1 : 0), control);
  const fileName = createFileName(
    [t("listing.saleArchive.title"), content.planData.building.name],
    "zip",
  );

  return createExportFile(
    fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.zip },
    async (uri, outputDirectory) => {
      const stagingDirectory = joinUri(outputDirectory, "staging");
      await stageContent(services, content, stagingDirectory, tracker);
      await tracker.startStep(t("export.steps.zip"));
      // The archiver reports a full disk as a generic failure.
      assertFreeSpace(fileStore, sumFileSizes(fileStore.listFiles(stagingDirectory)));
      try {
        await archiver.zipDirectories([stagingDirectory], uri, {
          onProgress: tracker.reportStepFraction,
          signal: control?.signal,
        });
      } finally {
        fileStore.remove(stagingDirectory);
        // After an abort, this replaces the archiver's own error with TaskCanceledError.
        await tracker.advanceStep(1);
      }
    },
  );
}

function assertFilesExist(services: Services, documents: StoredDocument[]): void {
  for (const { filePath, title } of documents) {
    if (!services.fileStore.exists(getFileUri(services, filePath))) {
      throw new UserFacingError("listing.saleArchive.missingFile", { title });
    }
  }
}

async function stageContent(
  services: Services,
  { planData, listing, documents }: ArchiveContent,
  directory: string,
  tracker: ProgressTracker,
): Promise<void> {
  const { t, formatters } = getLocalization(services);
  const { building } = planData;
  const listingEntry = createPdfEntry(t("listing.title"));
  const planEntry = createPdfEntry(t("listing.saleArchive.plans"));
  const indexEntry = createPdfEntry(t("listing.saleArchive.index"));

  if (listing)
    await writeListingFile(
      services,
      building.id,
      listing,
      joinUri(directory, listingEntry.entryPath),
      tracker,
    );
  await writeFormatFile(
    services,
    planData,
    "pdf",
    joinUri(directory, planEntry.entryPath),
    tracker,
  );

  await tracker.startStep(t("listing.saleArchive.copyingDocuments"));
  const documentEntries = assignEntryPaths(documents, t);
  for (const [index, { filePath, entryPath }] of documentEntries.entries()) {
    services.fileStore.copy(getFileUri(services, filePath), joinUri(directory, entryPath));
    await tracker.advanceStep((index + 1) / documents.length);
  }

  await tracker.startStep(t("listing.saleArchive.writingIndex"));
  const generatedEntries = listing ? [listingEntry, planEntry] : [planEntry];
  const indexDocument = buildArchiveIndex({
    buildingName: building.name,
    date: getToday(),
    generatedEntries,
    documentEntries,
    t,
    formatters,
  });
  await writePdfFile(services, indexDocument, joinUri(directory, indexEntry.entryPath));
}

function createPdfEntry(title: string): { title: string; entryPath: string } {
  return { title, entryPath: createFileName([title], "pdf") };
}
