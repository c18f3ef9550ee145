import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import RestoreSummary from "@/components/backup/restore-summary";
import { useRestore } from "@/components/backup/use-restore";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { TaskFooter } from "@/components/ui/task-footer";
import { countRowsByTable } from "@/database/integrity";
import { useCancelableTask } from "@/hooks/use-cancelable-task";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useRestart } from "@/hooks/use-services";

export default function RestoreScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const restart = useRestart();
  const formatters = useFormatters();
  const currentCounts = useDatabaseQuery(countRowsByTable);
  const hasData = currentCounts.buildings > 0;
  const task = useCancelableTask();
  const restore = useRestore({
    localization: { t, formatters },
    task,
    hasData,
    onRestored() {
      router.dismissTo("/");
      restart();
    },
  });
  const manifest = restore.stagedBackup?.manifest;

  if (!manifest) {
    return (
      <MessageScreen
        navigation="back"
        icon="download-outline"
        title={t("backup.restore.action")}
        message={t("backup.restore.introduction")}
      >
        <TaskFooter task={task}>
          <PillButton label={t("backup.restore.chooseFile")} onPress={restore.selectBackup} />
        </TaskFooter>
      </MessageScreen>
    );
  }
  return (
    <ScreenContainer
      navigation="back"
      title={t("backup.restore.title")}
      overline={t("backup.restore.madeAt", {
        dateTime: formatters.formatDateTime(manifest.createdAt),
      })}
      footer={
        <PillButton
          label={t("backup.restore.confirm")}
          isBusy={restore.isActivating}
          onPress={restore.confirmRestore}
        />
      }
    >
      <RestoreSummary
        manifest={manifest}
        formatters={formatters}
        currentCounts={hasData ? currentCounts : undefined}
        warning={hasData ? t("backup.restore.replacesData") : undefined}
      />
    </ScreenContainer>
  );
}
