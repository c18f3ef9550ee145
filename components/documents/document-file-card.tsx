import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentThumbnail from "@/components/documents/document-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { StoredImage } from "@/components/ui/stored-image";
import type { StoredDocument } from "@/database/schema/documents";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { previewDocument } from "@/services/documents/documents";

interface DocumentFileCardProps {
  document: StoredDocument;
  /** Shows an image document across the card instead of as a thumbnail. */
  isExpanded?: boolean;
}

/** Names the file's type and size, and opens it: a PDF in the system's viewer, an image full screen. */
export default function DocumentFileCard({ document, isExpanded = false }: DocumentFileCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { formatByteSize } = useFormatters();
  const isPdf = document.mimeType === "application/pdf";
  const hasLargeImage = isExpanded && !isPdf;
  const typeName = document.mimeType.split("/")[1].toUpperCase();
  const [openFile] = useAction(() =>
    isPdf
      ? previewDocument(services, document)
      : router.navigate(`/documents/${document.id}/image`),
  );

  return (
    <Card onPress={openFile} className="overflow-hidden">
      {hasLargeImage && <StoredImage path={document.filePath} className="h-80 w-full" />}
      <View className="flex-row items-center gap-3 px-5 py-4">
        {!hasLargeImage && <DocumentThumbnail document={document} />}
        <View className="flex-1">
          <AppText variant="rowTitle">
            {t(isPdf ? "documents.detail.openPdf" : "documents.detail.openImage")}
          </AppText>
          <AppText variant="secondary">
            {joinLabels(typeName, formatByteSize(document.sizeBytes))}
          </AppText>
        </View>
        <Icon name={isPdf ? "open-outline" : "expand-outline"} size={20} />
      </View>
    </Card>
  );
}
