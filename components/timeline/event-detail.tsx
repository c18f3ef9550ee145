import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentRow from "@/components/documents/document-row";
import { HandoverEventSection } from "@/components/handover/handover-event-section";
import { AppText } from "@/components/ui/app-text";
import { FigureCard } from "@/components/ui/labeled-value";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import { listDocuments } from "@/database/documents";
import { listPhotos } from "@/database/photos";
import { deleteTimelineEvent, type EventSummary } from "@/database/timeline-events";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { usePhotoLabel } from "@/hooks/use-photo-label";
import { useServices } from "@/hooks/use-services";

function LinkedPhotos({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getPhotoLabel = usePhotoLabel();
  const photos = useDatabaseQuery(listPhotos, { ids: photoIds });
  if (photos.length === 0) return null;

  return (
    <>
      <SectionHeader title={t("inputs.photos.title")} />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo) => (
          <TapTarget
            key={photo.id}
            aria-label={getPhotoLabel(photo)}
            onPress={() => router.navigate(`/photos/${photo.id}?photoIds=${photoIds.join(",")}`)}
            className="w-1/2 p-1"
          >
            <StoredImage path={photo.path} className="aspect-[4/3] w-full rounded-2xl" />
          </TapTarget>
        ))}
      </View>
    </>
  );
}

export default function EventDetail({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useServices();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { formatDate, language } = useFormatters();
  const documents = useDatabaseQuery(listDocuments, { ids: event.linkedDocIds });

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("timeline.delete.title", { title: event.title }),
      message: t("timeline.delete.message"),
    });
    if (!isConfirmed) return;
    deleteTimelineEvent(database, event.id);
    goBack();
  });
  const openForm = (): void => router.navigate(`/events/${event.id}/edit`);

  const dateFigure = { label: t("timeline.form.date"), value: formatDate(event.date) };
  const cost = formatOptionalAmount(event.costMinor, event.currency, language);
  const hasLinks = documents.length > 0 || event.linkedPhotoIds.length > 0;
  const isInvoiceMissing = event.category === "repair" && !cost && documents.length === 0;

  return (
    <ScreenContainer
      navigation="back"
      overline={joinLabels(t(`timeline.categories.${event.category}`), event.buildingName)}
      title={event.title}
      actions={[
        { icon: "trash-outline", label: t("common.delete"), onPress: confirmDeletion },
        { icon: "create-outline", label: t("common.edit"), onPress: openForm },
      ]}
      footer={
        event.category === "damage" && (
          <PillButton
            icon="construct-outline"
            label={t("inquiries.requestRepair")}
            onPress={() => router.navigate(`/inquiries/new?eventId=${event.id}`)}
          />
        )
      }
    >
      <FigureCard
        figures={
          cost ? [dateFigure, { label: t("timeline.detail.cost"), value: cost }] : [dateFigure]
        }
      />
      {event.description !== "" && (
        <AppText selectable className="mb-1 mt-5">
          {event.description}
        </AppText>
      )}
      <HandoverEventSection eventId={event.id} />
      <LinkedPhotos photoIds={event.linkedPhotoIds} />
      {documents.length > 0 && <SectionHeader title={t("documents.title")} />}
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {(isInvoiceMissing || !hasLinks) && (
        <PillButton
          variant="secondary"
          icon="attach-outline"
          label={t(isInvoiceMissing ? "timeline.detail.addInvoice" : "timeline.detail.addLinks")}
          onPress={openForm}
          className="mt-5"
        />
      )}
    </ScreenContainer>
  );
}
