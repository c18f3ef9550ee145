import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import RestoreSummary from "@/components/backup/restore-summary";
import { useRestore } from "@/components/backup/use-restore";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { TaskFooter } from "@/components/ui/task-footer";
import { createFormatters } from "@/domain/formatters";
import { resolveLanguage } from "@/domain/settings";
import { useFileExport } from "@/hooks/use-file-export";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { useDeviceServices, useRestart } from "@/hooks/use-services";
import { createRawFilesArchive } from "@/services/backup/raw-files";
import { isStorageFullError } from "@/services/errors";

/** Replaces the whole app while its data cannot be opened, so it has no routes and no settings. */
export default function RecoveryScreen({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const device = useDeviceServices();
  const restart = useRestart();
  const insets = useSafeAreaInsets();
  const language = resolveLanguage("system", device.deviceInfo.languageCodes);
  const formatters = createFormatters({ language, unitSystem: "metric" });
  const localization = { t, formatters };
  const { task, exportFile } = useFileExport();
  const restore = useRestore({ localization, task, hasData: true, onRestored: restart });
  const manifest = restore.stagedBackup?.manifest;
  useHardwareBack(manifest !== undefined, restore.cancelRestore);

  if (manifest) {
    return (
      <ScreenContainer
        title={t("backup.restore.title")}
        overline={t("backup.restore.madeAt", {
          dateTime: formatters.formatDateTime(manifest.createdAt),
        })}
        footer={
          <View className="gap-1" style={{ paddingBottom: insets.bottom }}>
            <PillButton
              label={t("backup.restore.confirm")}
              isBusy={restore.isActivating}
              onPress={restore.confirmRestore}
            />
            <PillButton variant="text" label={t("common.cancel")} onPress={restore.cancelRestore} />
          </View>
        }
      >
        <RestoreSummary
          manifest={manifest}
          formatters={formatters}
          warning={t("backup.restore.replacesUnreadableData")}
        />
      </ScreenContainer>
    );
  }
  return (
    <MessageScreen
      icon="medkit-outline"
      title={t("backup.recovery.title")}
      message={t(
        isStorageFullError(error) ? "backup.recovery.storageFull" : "backup.recovery.message",
      )}
    >
      <TaskFooter task={task}>
        <PillButton label={t("common.retry")} onPress={restart} />
        <PillButton
          variant="secondary"
          label={t("backup.restore.action")}
          onPress={restore.selectBackup}
        />
        <PillButton
          variant="text"
          label={t("backup.recovery.shareRawFiles")}
          onPress={() =>
            exportFile((control) => createRawFilesArchive(device, localization, control))
          }
        />
      </TaskFooter>
    </MessageScreen>
  );
}
