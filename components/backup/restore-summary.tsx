import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { BackupManifest } from "@/domain/backup/manifest";
import type { Formatters } from "@/domain/formatters";

const SUMMARY_TABLES = [
  "buildings",
  "floors",
  "rooms",
  "photos",
  "notes",
  "documents",
  "timeline_events",
  "inquiries",
  "handovers",
  "maintenance_tasks",
] as const;

interface RestoreSummaryProps {
  manifest: BackupManifest;
  formatters: Formatters;
  /** The row counts that the restore replaces. Without them, only the backup's are shown. */
  currentCounts?: BackupManifest["rowCounts"];
  warning?: string;
}

function CountTable({ manifest, formatters, currentCounts }: RestoreSummaryProps) {
  const { t } = useTranslation();
  const rows = SUMMARY_TABLES.filter(
    (table) => table === "buildings" || manifest.rowCounts[table] || currentCounts?.[table],
  ).map((table) => ({
    name: t(`backup.tables.${table}`),
    currentCount: formatters.formatNumber(currentCounts?.[table] ?? 0, 0),
    backupCount: formatters.formatNumber(manifest.rowCounts[table] ?? 0, 0),
  }));

  return (
    <Card className="gap-2.5 p-5">
      <View aria-hidden className="flex-row">
        <AppText variant="label" className="flex-1">
          {t("backup.restore.content")}
        </AppText>
        {currentCounts && (
          <>
            <AppText variant="label">{t("backup.restore.phoneColumn")}</AppText>
            <AppText variant="label" className="min-w-[32%] text-right">
              {t("backup.restore.backupColumn")}
            </AppText>
          </>
        )}
      </View>
      {rows.map((row) => (
        <View
          key={row.name}
          accessible
          role="group"
          aria-label={currentCounts && t("backup.restore.comparisonLabel", row)}
          className="flex-row"
        >
          <AppText className="flex-1">{row.name}</AppText>
          {currentCounts && (
            <AppText color="muted" isTabular>
              {row.currentCount}
            </AppText>
          )}
          <AppText variant="rowTitle" isTabular className="min-w-[32%] text-right">
            {row.backupCount}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Shows what a verified backup holds and what it replaces. */
export default function RestoreSummary(props: RestoreSummaryProps) {
  const { t } = useTranslation();
  const { manifest, formatters, warning } = props;
  return (
    <View className="gap-3">
      <NoticeBanner
        tone="success"
        icon="checkmark-circle-outline"
        message={t("backup.restore.verified", {
          size: formatters.formatByteSize(manifest.totalBytes),
        })}
      />
      {manifest.lostPaths.length > 0 && (
        <NoticeBanner
          tone="warning"
          icon="warning-outline"
          message={t("backup.restore.lostFiles", { count: manifest.lostPaths.length })}
        />
      )}
      {warning ? <NoticeBanner tone="warning" icon="warning-outline" message={warning} /> : null}
      <CountTable {...props} />
      <AppText variant="secondary">{t("backup.restore.details")}</AppText>
    </View>
  );
}
