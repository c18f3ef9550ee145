import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DocumentImportPanel from "@/components/documents/document-import-panel";
import DocumentPicker from "@/components/documents/document-picker";
import DocumentThumbnail from "@/components/documents/document-thumbnail";
import { ClearButton } from "@/components/ui/clear-button";
import { ListRow } from "@/components/ui/list-row";
import { SelectionField, type RecordFieldProps } from "@/components/ui/selection-field";
import { toggleSelectedId } from "@/components/ui/selection-panel";
import { listDocuments } from "@/database/documents";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";

/** Selects documents of a building. A new document is stored with the building at once, and selected. */
export default function DocumentSelectionField({ onBusyChange, ...props }: RecordFieldProps) {
  const { buildingId, selectedIds, onChange } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isImportOpen, setIsImportOpen] = useState(false);
  const documents = useDatabaseQuery(listDocuments, { buildingId, ids: selectedIds });
  const hasBuildingDocuments = useDatabaseQuery(listDocuments, { buildingId }, 1).length > 0;

  return (
    <SelectionField
      label={t("documents.title")}
      hasRecords={hasBuildingDocuments}
      chooseAction={{ icon: "attach-outline", label: t("documents.picker.choose") }}
      picker={<DocumentPicker {...props} />}
      addAction={{
        icon: "add",
        label: t("documents.picker.addNew"),
        onPress: () => setIsImportOpen(true),
      }}
    >
      {documents.length > 0 && (
        <View className="-mt-2.5">
          {documents.map((document) => (
            <ListRow
              key={document.id}
              leading={<DocumentThumbnail document={document} />}
              title={document.title}
              subtitle={formatDate(document.date)}
              trailing={
                <ClearButton
                  label={t("inputs.remove", { label: document.title })}
                  onPress={() => onChange(toggleSelectedId(selectedIds, document.id))}
                />
              }
            />
          ))}
        </View>
      )}
      <DocumentImportPanel
        target={{ buildingId, category: "other" }}
        isOpen={isImportOpen}
        onClose={() => setIsImportOpen(false)}
        onBusyChange={onBusyChange}
        onImported={(importedDocuments) =>
          onChange([...selectedIds, ...importedDocuments.map(({ id }) => id)])
        }
      />
    </SelectionField>
  );
}
