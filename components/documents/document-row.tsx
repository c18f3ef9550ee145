import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import DocumentThumbnail from "@/components/documents/document-thumbnail";
import { ListRow } from "@/components/ui/list-row";
import { StatusBadge } from "@/components/ui/status-badge";
import type { DeleteActionProps } from "@/components/ui/swipe-to-delete";
import type { DocumentSummary } from "@/database/documents";
import { joinLabels } from "@/domain/labels";
import { formatOptionalAmount } from "@/domain/money";
import { useFormatters } from "@/hooks/use-formatters";
import { useToday } from "@/hooks/use-today";

/** A row that opens the document. */
export default function DocumentRow({
  document,
  ...deleteActionProps
}: { document: DocumentSummary } & DeleteActionProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDayMonth, formatMonthYear, language } = useFormatters();
  const today = useToday();
  const { validUntil } = document;
  const details = validUntil
    ? [t("documents.validUntil", { date: formatMonthYear(validUntil) })]
    : [
        t(`documents.categories.${document.category}`),
        formatDayMonth(document.date),
        document.floorLabel,
      ];
  const isExpired = validUntil !== null && validUntil < today;

  return (
    <ListRow
      leading={<DocumentThumbnail document={document} />}
      title={document.title}
      subtitle={joinLabels(...details)}
      value={formatOptionalAmount(document.amountMinor, document.currency, language)}
      trailing={isExpired && <StatusBadge tone="warning" label={t("documents.expired")} />}
      onPress={() => router.navigate(`/documents/${document.id}`)}
      {...deleteActionProps}
    />
  );
}
