import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon";
import { LabeledValue } from "@/components/ui/labeled-value";
import { StatusBadge } from "@/components/ui/status-badge";
import { countPortfolio } from "@/database/record-counts";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useSettings } from "@/hooks/use-settings";
import { useValueOnFocus } from "@/hooks/use-value-on-focus";
import { describeLastBackup, hasChangesSinceBackup } from "@/services/backup/backup-status";
import { measureUsedBytes } from "@/services/storage/stored-files";

export default function BackupStatusCard() {
  const { t } = useTranslation();
  const { formatByteSize, formatDateTime, formatNumber } = useFormatters();
  const { lastBackup } = useSettings();
  const counts = useDatabaseQuery(countPortfolio);
  const lastBackupLabel = useValueOnFocus(describeLastBackup, "");
  const hasChanges = useValueOnFocus(hasChangesSinceBackup, false);
  const usedBytes = useValueOnFocus(measureUsedBytes, 0);

  return (
    <Card>
      <View className="p-5">
        <View className="mb-3 flex-row flex-wrap items-center justify-between gap-3">
          <IconTile name={lastBackup ? "shield-checkmark-outline" : "shield-outline"} />
          {lastBackup && (
            <StatusBadge
              label={t(hasChanges ? "backup.changed" : "backup.upToDate")}
              tone={hasChanges ? "warning" : "success"}
            />
          )}
        </View>
        <AppText variant="heading">{lastBackupLabel}</AppText>
        <AppText variant="secondary">
          {lastBackup ? formatDateTime(lastBackup.createdAt) : t("backup.onlyCopy")}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-3 border-t border-border p-5">
        <LabeledValue
          className="grow"
          label={t("backup.tables.buildings")}
          value={formatNumber(counts.building, 0)}
        />
        <LabeledValue
          className="grow"
          label={t("backup.tables.rooms")}
          value={formatNumber(counts.room, 0)}
        />
        <LabeledValue className="grow" label={t("backup.size")} value={formatByteSize(usedBytes)} />
      </View>
    </Card>
  );
}
