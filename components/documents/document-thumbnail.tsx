import { IconTile, type IconName } from "@/components/ui/icon";
import { StoredImage } from "@/components/ui/stored-image";
import type { StoredDocument } from "@/database/schema/documents";
import type { DocumentCategory } from "@/domain/documents";

export const DOCUMENT_ICONS: Record<DocumentCategory, IconName> = {
  invoice: "receipt-outline",
  energyCertificate: "flash-outline",
  insurance: "shield-checkmark-outline",
  contract: "ribbon-outline",
  other: "document-text-outline",
};

export default function DocumentThumbnail({ document }: { document: StoredDocument }) {
  if (document.mimeType === "application/pdf")
    return <IconTile name={DOCUMENT_ICONS[document.category]} />;
  return <StoredImage path={document.filePath} className="h-[46px] w-[46px] rounded-2xl" />;
}
