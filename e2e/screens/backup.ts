import { corruptDatabase, openBackupScreen } from "@/e2e/support/backup";
import type { Scenario } from "@/e2e/support/scenarios";

const REMINDER_DELAY_MS = 31 * 24 * 60 * 60 * 1000;

export const backUpAndRestore: Scenario = async ({ app, page, t, captureState }) => {
  await app.loadDemoData();
  await app.pressControl(t("common.tabs.settings"), "tab");
  await page.clock.setSystemTime(Date.now() + REMINDER_DELAY_MS);
  await app.pressControl(t("common.tabs.buildings"), "tab");
  await app.getText(t("backup.reminder.title")).waitFor();
  await captureState("backup-reminder");

  await openBackupScreen({ app, t });
  await captureState("backup-none");
  await app.setSimulation({ isStorageFull: true });
  await app.pressControl(t("backup.action"));
  await captureState("backup-storage-full");
  await app.setSimulation({ isStorageFull: false });
  const { content } = await app.receiveSharedFile(() => app.pressControl(t("backup.action")));
  await captureState("backup-ready");

  await app.pressControl(new RegExp(t("backup.restore.action")));
  await captureState("backup-restore-start");
  await app.selectFiles(() => app.pressControl(t("backup.restore.chooseFile")), {
    "backup.zip": content.subarray(0, 1000),
  });
  await app.getText(t("backup.errors.truncated")).waitFor();
  await captureState("backup-restore-refused");
  await app.selectFiles(() => app.pressControl(t("backup.restore.chooseFile")), {
    "backup.zip": content,
  });
  await app.getControl(t("backup.restore.confirm")).waitFor();
  await captureState("backup-restore-review");
  await app.pressControl(t("common.back"));
  await app.pressControl(t("common.back"));

  await page.evaluate(() => {
    window.raumfolioDev.device.archiver.zipDirectories = (
      _directoryUris,
      _archiveUri,
      { onProgress },
    ) => new Promise(() => onProgress(0.4));
  });
  await openBackupScreen({ app, t });
  await app.pressControl(t("backup.action"));
  await app.getText(t("backup.steps.packing")).waitFor();
  await captureState("backup-progress");

  await corruptDatabase(page);
  await app.reload();
  await captureState("backup-recovery");
  await app.selectFiles(() => app.pressControl(t("backup.restore.action")), {
    "backup.zip": content,
  });
  await app.getControl(t("backup.restore.confirm")).waitFor();
  await captureState("backup-recovery-review");
};
