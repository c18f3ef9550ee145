import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import BackupStatusCard from "@/components/backup/backup-status-card";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { SectionHeader } from "@/components/ui/section-header";
import { TaskFooter } from "@/components/ui/task-footer";
import { useCancelableTask } from "@/hooks/use-cancelable-task";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createBackup, type BackupFile } from "@/services/backup/create-backup";

/** The share sheet does not report whether the file was saved, so it can be opened again. */
function FinishedBackup({ file }: { file: BackupFile }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const shareFile = useShareFile();
  return (
    <>
      {file.lostFileCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon="warning-outline"
          message={t("backup.ready.lostFiles", { count: file.lostFileCount })}
        />
      )}
      <NoticeBanner
        tone="info"
        message={t("backup.ready.message", { size: formatByteSize(file.sizeBytes) })}
      />
      <PillButton
        icon="share-outline"
        label={t("backup.ready.action")}
        onPress={() => shareFile(file)}
      />
    </>
  );
}

export default function BackupScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const task = useCancelableTask();
  const shareFile = useShareFile();
  const [backupFile, setBackupFile] = useState<BackupFile>();

  async function createAndShareBackup(): Promise<void> {
    const file = await task.run((control) => createBackup(services, control));
    if (!file) return;
    setBackupFile(file);
    shareFile(file);
  }

  return (
    <ScreenContainer
      navigation="back"
      title={t("backup.title")}
      overline={t("backup.overline")}
      footer={
        <TaskFooter task={task}>
          {backupFile ? (
            <FinishedBackup file={backupFile} />
          ) : (
            <PillButton
              icon="archive-outline"
              label={t("backup.action")}
              onPress={createAndShareBackup}
            />
          )}
        </TaskFooter>
      }
    >
      <BackupStatusCard />
      <AppText variant="secondary" className="mb-2 mt-4">
        {t("backup.explanation")}
      </AppText>
      <SectionHeader title={t("backup.restore.section")} />
      <ListRow
        icon="download-outline"
        title={t("backup.restore.action")}
        subtitle={t("backup.restore.hint")}
        hasChevron
        disabled={task.state.status === "running"}
        onPress={() => router.navigate("/restore")}
      />
    </ScreenContainer>
  );
}
