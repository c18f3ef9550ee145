import { useEffect, useRef, useState } from "react";
import { useAction } from "@/hooks/use-action";
import type { CancelableTask } from "@/hooks/use-cancelable-task";
import { useConfirm } from "@/hooks/use-confirm";
import { useDeviceServices } from "@/hooks/use-services";
import {
  activateBackup,
  discardStagedBackup,
  stageBackup,
  type StagedBackup,
} from "@/services/backup/restore-backup";
import type { Localization } from "@/services/settings/localization";
import { promptForReminderPermission } from "@/services/upkeep/reminders";

interface RestoreOptions {
  localization: Localization;
  task: CancelableTask;
  /** Whether the user must confirm that existing data is replaced. */
  hasData: boolean;
  /** Called after the switch. It must restart the app. */
  onRestored: () => void;
}

export interface Restore {
  stagedBackup: StagedBackup | undefined;
  isActivating: boolean;
  selectBackup(): Promise<void>;
  confirmRestore(): Promise<void>;
  cancelRestore(): void;
}

/** The steps of a restore. It needs no open database, so the recovery screen uses it too. */
export function useRestore({ localization, task, hasData, onRestored }: RestoreOptions): Restore {
  const { t } = localization;
  const device = useDeviceServices();
  const confirm = useConfirm();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup>();
  const confirmedBackupRef = useRef<StagedBackup>(undefined);

  // Once confirmed, the directory may be the active one, so only start-up may remove it.
  useEffect(
    () => () => {
      if (stagedBackup && stagedBackup !== confirmedBackupRef.current)
        discardStagedBackup(device, stagedBackup);
    },
    [device, stagedBackup],
  );

  async function selectBackup(): Promise<void> {
    // The picker is part of the task, because it copies the whole file before it resolves.
    const backup = await task.run(async (control) => {
      const [file] = await device.mediaPicker.pickFiles({ allowsMultiple: false });
      return file && stageBackup(device, localization, file.uri, control);
    });
    if (backup) setStagedBackup(backup);
  }

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t("backup.restore.dialog.title"),
      message: t("backup.restore.dialog.message"),
      confirmLabel: t("backup.restore.dialog.confirm"),
    });
  }

  const [confirmRestore, isActivating] = useAction(async () => {
    if (!stagedBackup || (hasData && !(await confirmReplacement()))) return;
    // A new phone has not granted the permission yet. Start-up then schedules the reminders.
    // A failed prompt must not keep the user from their data.
    if (stagedBackup.hasReminders)
      await promptForReminderPermission(device, t).catch(() => undefined);
    confirmedBackupRef.current = stagedBackup;
    await activateBackup(device, stagedBackup);
    onRestored();
    // A toast would not survive the restart.
    void device.dialogPresenter.showDialog({
      title: t("backup.restore.done"),
      actions: [{ id: "done", label: t("common.done") }],
    });
  });

  return {
    stagedBackup,
    isActivating,
    selectBackup,
    confirmRestore,
    cancelRestore: () => setStagedBackup(undefined),
  };
}
