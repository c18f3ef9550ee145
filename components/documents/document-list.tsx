import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentImportPanel from "@/components/documents/document-import-panel";
import DocumentRow from "@/components/documents/document-row";
import { useDeleteDocument } from "@/components/documents/use-delete-document";
import { useDocumentPage } from "@/components/documents/use-document-page";
import { AppText } from "@/components/ui/app-text";
import { FilterChips } from "@/components/ui/choice-chips";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { FigureCard } from "@/components/ui/labeled-value";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { SearchInput } from "@/components/ui/search-input";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import type { Building } from "@/database/schema/buildings";
import type { StoredDocument } from "@/database/schema/documents";
import { DOCUMENT_CATEGORIES, type DocumentCategory } from "@/domain/documents";
import { insertYearHeadings } from "@/domain/year-sections";
import { useFormatters } from "@/hooks/use-formatters";

export default function DocumentList({ building }: { building: Building }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatAmount } = useFormatters();
  const deleteDocument = useDeleteDocument();
  const [category, setCategory] = useState<DocumentCategory>();
  // null hides the search field.
  const [query, setQuery] = useState<string | null>(null);
  const [isImportOpen, setIsImportOpen] = useState(false);
  const { documents, totals, totalsCategory, loadNextPage } = useDocumentPage(
    building.id,
    query ?? "",
    category,
  );

  const hasDocuments = documents.length > 0 || category !== undefined || query !== null;
  const categoryOptions = [undefined, ...DOCUMENT_CATEGORIES].map((value) => ({
    value,
    label: t(`documents.filters.${value ?? "all"}`),
  }));
  const totalFigures = totals.map(({ amountMinor, currency }) => ({
    label: `${t(`documents.filters.${totalsCategory}`)}, ${currency}`,
    value: formatAmount(amountMinor, currency),
  }));
  const addAction: IconAction = {
    icon: "add",
    label: t("documents.add"),
    onPress: () => setIsImportOpen(true),
  };
  const searchAction: IconAction =
    query === null
      ? { icon: "search-outline", label: t("documents.searchLabel"), onPress: () => setQuery("") }
      : { icon: "close", label: t("documents.endSearch"), onPress: () => setQuery(null) };

  function clearFilters(): void {
    setCategory(undefined);
    setQuery(null);
  }

  function showImportedDocuments(importedDocuments: StoredDocument[]): void {
    setQuery(null);
    if (importedDocuments.length === 1)
      router.navigate(`/documents/${importedDocuments[0].id}/edit`);
  }

  return (
    <ListScreen
      // Remounting scrolls to the top, where the search field appears.
      key={query === null ? "list" : "search"}
      navigation="back"
      overline={building.name}
      title={t("documents.title")}
      actions={hasDocuments ? [searchAction] : undefined}
      floatingAction={hasDocuments ? addAction : undefined}
      listHeader={
        <View className="gap-4">
          {query !== null && (
            <SearchInput
              label={t("documents.searchLabel")}
              value={query}
              onChange={setQuery}
              autoFocus
            />
          )}
          {hasDocuments && (
            <FilterChips
              label={t("documents.form.category")}
              options={categoryOptions}
              value={category}
              onChange={setCategory}
            />
          )}
          {totals.length > 0 && <FigureCard figures={totalFigures} />}
          <DocumentImportPanel
            target={{ buildingId: building.id, category: category ?? "other" }}
            isOpen={isImportOpen}
            onClose={() => setIsImportOpen(false)}
            onImported={showImportedDocuments}
          />
        </View>
      }
      data={insertYearHeadings(documents)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={loadNextPage}
      renderItem={({ item }) =>
        item.type === "year" ? (
          <AppText role="heading" variant="label" className="pt-5">
            {item.year}
          </AppText>
        ) : (
          <SwipeToDelete itemId={item.key} onDelete={() => deleteDocument(item.entry)}>
            {(deleteActionProps) => <DocumentRow document={item.entry} {...deleteActionProps} />}
          </SwipeToDelete>
        )
      }
      emptyMessage={
        hasDocuments ? (
          <EmptyListMessage
            icon="search-outline"
            title={t("documents.noMatches.title")}
            message={t("documents.noMatches.message")}
          >
            <PillButton
              variant="secondary"
              label={t("documents.noMatches.action")}
              onPress={clearFilters}
            />
          </EmptyListMessage>
        ) : (
          <EmptyListMessage
            icon="documents-outline"
            title={t("documents.empty.title")}
            message={t("documents.empty.message")}
          >
            <PillButton {...addAction} />
          </EmptyListMessage>
        )
      }
    />
  );
}
