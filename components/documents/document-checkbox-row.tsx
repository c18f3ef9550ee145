import { useTranslation } from "react-i18next";
import DocumentThumbnail from "@/components/documents/document-thumbnail";
import { CheckboxRow } from "@/components/ui/list-row";
import type { StoredDocument } from "@/database/schema/documents";
import { joinLabels } from "@/domain/labels";
import { useFormatters } from "@/hooks/use-formatters";

interface DocumentCheckboxRowProps {
  document: StoredDocument;
  /** Follows the category and the date. */
  subtitleSuffix?: string;
  isChecked: boolean;
  disabled?: boolean;
  onChange: () => void;
}

export default function DocumentCheckboxRow({
  document,
  subtitleSuffix,
  ...checkboxProps
}: DocumentCheckboxRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <CheckboxRow
      leading={<DocumentThumbnail document={document} />}
      title={document.title}
      subtitle={joinLabels(
        t(`documents.categories.${document.category}`),
        formatDate(document.date),
        subtitleSuffix,
      )}
      {...checkboxProps}
    />
  );
}
