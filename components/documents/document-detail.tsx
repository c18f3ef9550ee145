import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentFileCard from "@/components/documents/document-file-card";
import { useDeleteDocument } from "@/components/documents/use-delete-document";
import { EVENT_ICONS } from "@/components/timeline/event-icons";
import { FigureCard, type Figure } from "@/components/ui/labeled-value";
import { ListRow } from "@/components/ui/list-row";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import { findBuilding } from "@/database/buildings";
import type { DocumentSummary } from "@/database/documents";
import { listTimelineEvents } from "@/database/timeline-events";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createNamedCopy } from "@/services/documents/documents";

export default function DocumentDetail({ document }: { document: DocumentSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const shareFile = useShareFile();
  const { formatDate, language } = useFormatters();
  const building = useDatabaseQuery(findBuilding, document.buildingId);
  const linkedEvents = useDatabaseQuery(listTimelineEvents, { linkedDocumentId: document.id });
  const deleteDocument = useDeleteDocument(useGoBack());
  const [shareDocument] = useAction(async () =>
    shareFile(await createNamedCopy(services, document)),
  );

  const figures = [
    { label: t("documents.form.date"), value: formatDate(document.date) },
    {
      label: t("documents.detail.amount"),
      value: formatOptionalAmount(document.amountMinor, document.currency, language),
    },
    {
      label: t("documents.detail.validUntil"),
      value: document.validUntil && formatDate(document.validUntil),
    },
  ].filter((figure): figure is Figure => Boolean(figure.value));

  return (
    <ScreenContainer
      navigation="back"
      overline={joinLabels(
        t(`documents.categories.${document.category}`),
        building?.name,
        document.floorLabel,
      )}
      title={document.title}
      actions={[
        {
          icon: "trash-outline",
          label: t("common.delete"),
          onPress: () => deleteDocument(document),
        },
        {
          icon: "create-outline",
          label: t("common.edit"),
          onPress: () => router.navigate(`/documents/${document.id}/edit`),
        },
      ]}
      footer={<PillButton icon="share-outline" label={t("common.share")} onPress={shareDocument} />}
    >
      <View className="gap-3">
        <FigureCard figures={figures} />
        <DocumentFileCard document={document} isExpanded />
      </View>
      {linkedEvents.length > 0 && <SectionHeader title={t("documents.detail.linkedEvents")} />}
      {linkedEvents.map((event) => (
        <ListRow
          key={event.id}
          icon={EVENT_ICONS[event.category]}
          title={event.title}
          subtitle={joinLabels(t(`timeline.categories.${event.category}`), formatDate(event.date))}
          hasChevron
          onPress={() => router.navigate(`/events/${event.id}`)}
        />
      ))}
    </ScreenContainer>
  );
}
