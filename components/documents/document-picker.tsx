import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentCheckboxRow from "@/components/documents/document-checkbox-row";
import { useDocumentPage } from "@/components/documents/use-document-page";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { SearchInput } from "@/components/ui/search-input";
import {
  SelectionList,
  toggleSelectedId,
  type SelectionProps,
} from "@/components/ui/selection-panel";

/** A searchable list that selects among a building's documents, inside a SelectionPanel. */
export default function DocumentPicker({ buildingId, selectedIds, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const { documents, loadNextPage } = useDocumentPage(buildingId, query);

  return (
    <SelectionList
      overline={t("inputs.selectedCount", { count: selectedIds.length })}
      title={t("documents.title")}
      listHeader={
        <View className="pb-2">
          <SearchInput label={t("documents.searchLabel")} value={query} onChange={setQuery} />
        </View>
      }
      data={documents}
      keyExtractor={(document) => document.id}
      onEndReached={loadNextPage}
      renderItem={({ item: document }) => (
        <DocumentCheckboxRow
          document={document}
          isChecked={selectedIds.includes(document.id)}
          onChange={() => onChange(toggleSelectedId(selectedIds, document.id))}
        />
      )}
      emptyMessage={
        <EmptyListMessage
          icon="documents-outline"
          title={t("documents.noMatches.title")}
          message={t("documents.noMatches.message")}
        />
      }
    />
  );
}
