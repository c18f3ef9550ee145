import type { InquiryWithPhotos } from "@/database/inquiries";
import { EXPORT_MIME_TYPES } from "@/domain/export/export-options";
import { createFileName } from "@/domain/file-names";
import { buildInquiryDocument } from "@/domain/trades/inquiry-document";
import { createExportFile, type ExportFile } from "@/services/export/export-cache";
import { embedPhotos } from "@/services/pdf/embed-photos";
import { writePdfFile } from "@/services/pdf/print-pdf";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getFileUri } from "@/services/storage/stored-files";

export function createInquiryPdf(
  services: Services,
  inquiry: InquiryWithPhotos,
): Promise<ExportFile> {
  const { t, formatters } = getLocalization(services);
  const fileName = createFileName(
    [t("inquiries.inquiry"), t(`trades.categories.${inquiry.tradeCategory}`), inquiry.siteAddress],
    "pdf",
  );
  return createExportFile(
    services.fileStore,
    { fileName, mimeType: EXPORT_MIME_TYPES.pdf },
    async (uri) => {
      const photoUris = inquiry.photos.map(({ path }) => getFileUri(services, path));
      const photoDataUris = await embedPhotos(services, photoUris);
      await writePdfFile(
        services,
        buildInquiryDocument({ content: inquiry, photoDataUris, t, formatters }),
        uri,
      );
    },
  );
}
