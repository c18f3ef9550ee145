import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { PillButton } from "@/components/ui/pill-button";
import { SectionHeader } from "@/components/ui/section-header";
import { countInquiries } from "@/database/inquiries";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useFormatters } from "@/hooks/use-formatters";
import { useRestart, useServices } from "@/hooks/use-services";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useValueOnFocus } from "@/hooks/use-value-on-focus";
import { describeLastBackup } from "@/services/backup/backup-status";
import { deleteAllData } from "@/services/storage/delete-all-data";
import { measureUsedBytes } from "@/services/storage/stored-files";

export default function DataSettings() {
  const { t } = useTranslation();
  const services = useServices();
  const { formatByteSize } = useFormatters();
  const { crashReports } = useSettings();
  const updateSettings = useUpdateSettings();
  const confirm = useConfirm();
  const restart = useRestart();
  const router = useRouter();
  const usedBytes = useValueOnFocus(measureUsedBytes, 0);
  const lastBackupLabel = useValueOnFocus(describeLastBackup, "");

  const [confirmAndDeleteAll] = useAction(async () => {
    const remark = countInquiries(services.database) > 0 && t("inquiries.deletionRemark");
    const isConfirmed = await confirm({
      title: t("settings.deleteAll.title"),
      message: [t("settings.deleteAll.message"), remark].filter(Boolean).join(" "),
      confirmLabel: t("settings.deleteAll.confirm"),
    });
    if (!isConfirmed) return;
    deleteAllData(services);
    restart();
  });

  return (
    <View>
      <SectionHeader title={t("settings.yourData")} />
      <ListRow
        icon="archive-outline"
        title={t("backup.settingsRow")}
        subtitle={lastBackupLabel}
        hasChevron
        onPress={() => router.navigate("/backup")}
      />
      <SwitchRow
        icon="bug-outline"
        title={t("settings.crashReports.title")}
        subtitle={t(crashReports ? "settings.crashReports.on" : "settings.crashReports.off")}
        isChecked={crashReports}
        onChange={(isChecked) => updateSettings({ crashReports: isChecked })}
      />
      <ListRow
        icon="server-outline"
        title={t("settings.storageUsed")}
        subtitle={t("settings.storageHint")}
        value={formatByteSize(usedBytes)}
      />
      <PillButton
        variant="danger"
        icon="trash-outline"
        label={t("settings.deleteAll.action")}
        className="mt-7"
        onPress={confirmAndDeleteAll}
      />
    </View>
  );
}
