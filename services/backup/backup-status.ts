import moment from "moment";
import { findFirstBuildingInstant } from "@/database/buildings";
import type { Instant } from "@/domain/dates";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { getDatabaseUri, readChangeCounter } from "@/services/storage/database-file";

const REMINDER_INTERVAL_DAYS = 30;

function isRecent(instant: Instant | null): boolean {
  return instant !== null && moment().diff(instant, "days") < REMINDER_INTERVAL_DAYS;
}

export function hasChangesSinceBackup({ dataDirectory, fileStore, settings }: Services): boolean {
  const { lastBackup } = settings.getState();
  if (!lastBackup) return true;
  return lastBackup.changeCounter !== readChangeCounter(fileStore, getDatabaseUri(dataDirectory));
}

/** The interval starts with the last backup, or the first building, and again with a dismissal. */
export function isBackupReminderDue(services: Services): boolean {
  const { lastBackup, backupReminderDismissedAt } = services.settings.getState();
  const firstBuildingInstant = findFirstBuildingInstant(services.database);
  return (
    firstBuildingInstant !== null &&
    !isRecent(lastBackup?.createdAt ?? firstBuildingInstant) &&
    !isRecent(backupReminderDismissedAt) &&
    hasChangesSinceBackup(services)
  );
}

/** Returns "Last backup 3 days ago" or "No backup yet". */
export function describeLastBackup(services: Services): string {
  const { t, formatters } = getLocalization(services);
  const { lastBackup } = services.settings.getState();
  if (!lastBackup) return t("backup.noBackup");
  return t("backup.lastBackup", { timeAgo: formatters.formatTimeAgo(lastBackup.createdAt) });
}
