import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TapTarget } from "@/components/ui/tap-target";
import { getCurrentInstant } from "@/domain/dates";
import { useUpdateSettings } from "@/hooks/use-settings";
import { useValueOnFocus } from "@/hooks/use-value-on-focus";
import { describeLastBackup, isBackupReminderDue } from "@/services/backup/backup-status";

export default function BackupReminder() {
  const { t } = useTranslation();
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const isDue = useValueOnFocus(isBackupReminderDue, false);
  const lastBackupLabel = useValueOnFocus(describeLastBackup, "");
  if (!isDue) return null;

  return (
    <View className="mb-4 flex-row items-center rounded-3xl bg-surface pr-3">
      <TapTarget
        className="flex-1 flex-row items-center gap-3 py-4 pl-5 pr-2"
        onPress={() => router.navigate("/backup")}
      >
        <Icon name="archive-outline" />
        <View className="flex-1">
          <AppText variant="rowTitle">{t("backup.reminder.title")}</AppText>
          <AppText variant="secondary">{lastBackupLabel}</AppText>
        </View>
      </TapTarget>
      <IconButton
        icon="close"
        label={t("backup.reminder.dismiss")}
        onPress={() => updateSettings({ backupReminderDismissedAt: getCurrentInstant() })}
      />
    </View>
  );
}
