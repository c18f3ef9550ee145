import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DocumentThumbnail from "@/components/documents/document-thumbnail";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { CheckboxRow, ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import { toggleSelectedId } from "@/components/ui/selection-panel";
import { TaskFooter } from "@/components/ui/task-footer";
import { listDocuments } from "@/database/documents";
import { findListing } from "@/database/listings";
import type { Building } from "@/database/schema/buildings";
import { joinLabels } from "@/domain/labels";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFileExport } from "@/hooks/use-file-export";
import { useFormatters } from "@/hooks/use-formatters";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useServices } from "@/hooks/use-services";
import { createSaleArchive } from "@/services/listing/sale-archive";

const PAGE_SIZE = 50;

function GeneratedFileRows({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const listing = useDatabaseQuery(findListing, buildingId);
  return (
    <>
      <ListRow
        icon="newspaper-outline"
        title={t("listing.title")}
        subtitle={listing?.headline ?? t("listing.saleArchive.noListing")}
        hasChevron
        onPress={() => router.push(`/buildings/${buildingId}/listing`)}
      />
      <ListRow
        icon="grid-outline"
        title={t("listing.saleArchive.plans")}
        subtitle={t("listing.saleArchive.plansHint")}
      />
      <ListRow
        icon="list-outline"
        title={t("listing.saleArchive.index")}
        subtitle={t("listing.saleArchive.indexHint")}
      />
    </>
  );
}

/** Documents are private, so none starts selected. */
export default function SaleArchiveForm({ building }: { building: Building }) {
  const buildingId = building.id;
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { formatDate, formatByteSize } = useFormatters();
  const { task, exportFile } = useFileExport();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const documents = useDatabaseQuery(listDocuments, { buildingId }, limit);
  const [documentIds, setDocumentIds] = useState<string[]>([]);

  function selectAllDocuments(): void {
    setDocumentIds(listDocuments(services.database, { buildingId }).map(({ id }) => id));
  }

  const selectionAction =
    documentIds.length >= documents.length
      ? { label: t("listing.saleArchive.selectNone"), onPress: () => setDocumentIds([]) }
      : { label: t("listing.saleArchive.selectAll"), onPress: selectAllDocuments };

  return (
    <ListScreen
      navigation="close"
      overline={building.name}
      title={t("listing.saleArchive.title")}
      listHeader={
        <>
          <GeneratedFileRows buildingId={buildingId} />
          {documents.length > 0 && (
            <SectionHeader
              title={t("listing.saleArchive.documents", { selectedCount: documentIds.length })}
              action={selectionAction}
            />
          )}
        </>
      }
      data={documents}
      keyExtractor={(document) => document.id}
      onEndReached={() => loadMore(documents.length)}
      renderItem={({ item: document }) => (
        <CheckboxRow
          leading={<DocumentThumbnail document={document} />}
          title={document.title}
          subtitle={joinLabels(
            t(`documents.categories.${document.category}`),
            formatDate(document.date),
            formatByteSize(document.sizeBytes),
          )}
          isChecked={documentIds.includes(document.id)}
          disabled={task.state.status === "running"}
          onChange={() => setDocumentIds(toggleSelectedId(documentIds, document.id))}
        />
      )}
      emptyMessage={
        <EmptyListMessage
          title={t("listing.saleArchive.noDocuments.title")}
          message={t("listing.saleArchive.noDocuments.message")}
        >
          <PillButton
            variant="secondary"
            label={t("listing.saleArchive.noDocuments.action")}
            onPress={() => router.push(`/buildings/${buildingId}/documents`)}
          />
        </EmptyListMessage>
      }
      footer={
        <TaskFooter task={task}>
          <PillButton
            icon="share-outline"
            label={t("listing.saleArchive.export")}
            onPress={() =>
              exportFile((control) =>
                createSaleArchive(services, { buildingId, documentIds }, control),
              )
            }
          />
        </TaskFooter>
      }
    />
  );
}
