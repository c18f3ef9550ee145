import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DocumentCheckboxRow from "@/components/documents/document-checkbox-row";
import DocumentImportPanel from "@/components/documents/document-import-panel";
import { AppText } from "@/components/ui/app-text";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { Icon } from "@/components/ui/icon";
import type { IconAction } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import { toggleSelectedId } from "@/components/ui/selection-panel";
import { TaskFooter } from "@/components/ui/task-footer";
import { listDocuments } from "@/database/documents";
import { findListing } from "@/database/listings";
import type { Building } from "@/database/schema/buildings";
import type { StoredDocument } from "@/database/schema/documents";
import type { Listing } from "@/domain/listing/listing";
import { describeMissingFields, listMissingFields } from "@/domain/listing/missing-fields";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFileExport } from "@/hooks/use-file-export";
import { useFormatters } from "@/hooks/use-formatters";
import { usePageLimit } from "@/hooks/use-page-limit";
import { useServices } from "@/hooks/use-services";
import { createSaleArchive } from "@/services/listing/sale-archive";

const PAGE_SIZE = 50;

interface GeneratedFileRowsProps {
  building: Building;
  listing: Listing | undefined;
  isStreetHidden: boolean;
}

function GeneratedFileRows({ building, listing, isStreetHidden }: GeneratedFileRowsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const missingFields = listing ? Object.values(listMissingFields(listing, building)).flat() : [];
  const isIncomplete = missingFields.length > 0;
  const listingSummary = listing?.headline ?? t("listing.saleArchive.noListing");
  return (
    <>
      <ListRow
        icon="newspaper-outline"
        title={t("listing.title")}
        subtitle={isIncomplete ? describeMissingFields(t, missingFields) : listingSummary}
        trailing={isIncomplete && <Icon name="alert-circle" color="warning-text" />}
        hasChevron
        onPress={() => router.navigate(`/buildings/${building.id}/listing`)}
      />
      <ListRow
        icon="grid-outline"
        title={t("listing.saleArchive.plans")}
        subtitle={t(
          `listing.saleArchive.${isStreetHidden ? "plansWithoutStreet" : "plansWithAddress"}`,
        )}
      />
      <ListRow
        icon="list-outline"
        title={t("listing.saleArchive.index")}
        subtitle={t("listing.saleArchive.indexHint")}
      />
    </>
  );
}

/** Documents are private, so none starts selected. One that is added here is selected. */
export default function SaleArchiveForm({ building }: { building: Building }) {
  const buildingId = building.id;
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { formatByteSize } = useFormatters();
  const { task, exportFile } = useFileExport();
  const { limit, loadMore } = usePageLimit(PAGE_SIZE);
  const documents = useDatabaseQuery(listDocuments, { buildingId }, limit);
  const listing = useDatabaseQuery(findListing, buildingId);
  const [documentIds, setDocumentIds] = useState<string[]>([]);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const isStreetHidden = listing?.isStreetShown === false;
  const isExporting = task.state.status === "running";

  function selectAllDocuments(): void {
    setDocumentIds(listDocuments(services.database, { buildingId }).map(({ id }) => id));
  }

  function selectImportedDocuments(importedDocuments: StoredDocument[]): void {
    const importedIds = importedDocuments.map(({ id }) => id);
    setDocumentIds((selectedIds) => [...selectedIds, ...importedIds]);
    if (importedIds.length === 1) router.navigate(`/documents/${importedIds[0]}/edit`);
  }

  const addAction: IconAction = {
    icon: "add",
    label: t("documents.add"),
    disabled: isExporting,
    onPress: () => setIsImportOpen(true),
  };
  const selectionAction =
    documentIds.length >= documents.length
      ? { label: t("listing.saleArchive.selectNone"), onPress: () => setDocumentIds([]) }
      : { label: t("listing.saleArchive.selectAll"), onPress: selectAllDocuments };

  return (
    <ListScreen
      navigation="close"
      overline={building.name}
      title={t("listing.saleArchive.title")}
      actions={documents.length > 0 ? [addAction] : undefined}
      listHeader={
        <>
          <GeneratedFileRows
            building={building}
            listing={listing}
            isStreetHidden={isStreetHidden}
          />
          {documents.length > 0 && (
            <SectionHeader
              title={t("listing.saleArchive.documents", { selectedCount: documentIds.length })}
              action={selectionAction}
            />
          )}
          {documents.length > 0 && isStreetHidden && (
            <AppText variant="secondary" className="pb-1">
              {t("listing.saleArchive.streetInDocuments")}
            </AppText>
          )}
          <DocumentImportPanel
            target={{ buildingId, category: "other" }}
            isOpen={isImportOpen}
            onClose={() => setIsImportOpen(false)}
            onBusyChange={setIsImporting}
            onImported={selectImportedDocuments}
          />
        </>
      }
      data={documents}
      keyExtractor={(document) => document.id}
      onEndReached={() => loadMore(documents.length)}
      renderItem={({ item: document }) => (
        <DocumentCheckboxRow
          document={document}
          subtitleSuffix={formatByteSize(document.sizeBytes)}
          isChecked={documentIds.includes(document.id)}
          disabled={isExporting}
          onChange={() => setDocumentIds(toggleSelectedId(documentIds, document.id))}
        />
      )}
      emptyMessage={
        <EmptyListMessage
          title={t("listing.saleArchive.noDocuments.title")}
          message={t("listing.saleArchive.noDocuments.message")}
        >
          <PillButton variant="secondary" {...addAction} />
        </EmptyListMessage>
      }
      footer={
        <TaskFooter task={task}>
          <PillButton
            icon="share-outline"
            label={t("listing.saleArchive.export")}
            disabled={isImporting}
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
