import { createDocument, deleteDocumentRow } from "@/database/documents";
import { createId } from "@/database/ids";
import type { StoredDocument } from "@/database/schema/documents";
import { getToday } from "@/domain/dates";
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_MEGABYTES, type DocumentInput } from "@/domain/documents";
import { createFileName } from "@/domain/file-names";
import { detectMimeType, FILE_EXTENSIONS, SIGNATURE_BYTE_COUNT } from "@/domain/file-signature";
import { discardFile } from "@/services/device/file-store";
import { UserFacingError } from "@/services/errors";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import {
  assertFreeSpace,
  buildFilePath,
  deleteWithFiles,
  getFileUri,
  storeFiles,
} from "@/services/storage/stored-files";

type DocumentFile = Pick<StoredDocument, "title" | "mimeType" | "filePath">;

interface DocumentDetails extends Partial<DocumentInput> {
  buildingId: string;
  title: string;
}

/** Reads size and type from the file itself, and throws UserFacingError if either is not allowed. */
function inspectFile(
  services: Services,
  uri: string,
): Pick<StoredDocument, "mimeType" | "sizeBytes"> {
  const sizeBytes = services.fileStore.getSize(uri);
  if (sizeBytes === 0) throw new UserFacingError("documents.errors.empty");

  const mimeType = detectMimeType(services.fileStore.readHeader(uri, SIGNATURE_BYTE_COUNT));
  if (!mimeType) throw new UserFacingError("documents.errors.unsupportedType");

  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    const size = getLocalization(services).formatters.formatByteSize(sizeBytes);
    throw new UserFacingError("documents.errors.tooLarge", {
      size,
      maxMegabytes: MAX_DOCUMENT_MEGABYTES,
    });
  }
  return { mimeType, sizeBytes };
}

/** Stores the cache file at sourceUri as a document. The source is removed, also on failure. */
export function addDocument(
  services: Services,
  sourceUri: string,
  details: DocumentDetails,
): StoredDocument {
  try {
    const file = inspectFile(services, sourceUri);
    assertFreeSpace(services.fileStore, file.sizeBytes);
    const id = createId();
    const filePath = buildFilePath(
      details.buildingId,
      "documents",
      `${id}.${FILE_EXTENSIONS[file.mimeType]}`,
    );
    return storeFiles(services, [{ path: filePath, sourceUri }], (transaction) =>
      createDocument(transaction, {
        category: "other",
        date: getToday(),
        ...details,
        ...file,
        id,
        filePath,
      }),
    );
  } finally {
    discardFile(services.fileStore, sourceUri);
  }
}

/** Deletes the document, its file and its links to events. */
export function deleteDocument(services: Services, documentId: string): void {
  deleteWithFiles(services, (transaction) => deleteDocumentRow(transaction, documentId));
}

/** Stored files are named by id, so other apps get a copy that is named after the title. */
export function createNamedCopy(
  services: Services,
  { title, mimeType, filePath }: DocumentFile,
): Promise<ExportFile> {
  const fileName = createFileName([title], FILE_EXTENSIONS[mimeType]);
  return createExportFile(services.fileStore, { fileName, mimeType }, (uri) =>
    services.fileStore.copy(getFileUri(services, filePath), uri),
  );
}

export async function previewDocument(services: Services, document: DocumentFile): Promise<void> {
  const { uri, mimeType } = await createNamedCopy(services, document);
  const result = await services.documentPreviewer.openDocument(uri, mimeType);
  if (result === "noViewer") throw new UserFacingError("documents.errors.noViewer");
}
