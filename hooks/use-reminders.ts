import { useRouter } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { listDueItems } from "@/database/due-items";
import { getDueItemPath } from "@/domain/upkeep/due-items";
import { parseReminderId } from "@/domain/upkeep/reminders";
import { subscribeToForeground } from "@/hooks/foreground";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";
import { promptForReminderPermission, reconcileReminders } from "@/services/upkeep/reminders";

const SCHEDULING_ERROR = new UserFacingError("upkeep.schedulingFailed");

/**
 * Reconciles the notifications at start-up, on return to the foreground, and when a due item or
 * the language changes. A tap on a notification opens its task or document.
 */
export function useReminders(): void {
  const router = useRouter();
  const services = useServices();
  const { showError } = useToast();
  const { language } = useSettings();
  const dueItems = useDatabaseQuery(listDueItems);

  useEffect(() => {
    function startReconciliation(): void {
      reconcileReminders(services).catch(() => showError(SCHEDULING_ERROR));
    }
    startReconciliation();
    return subscribeToForeground(startReconciliation);
  }, [services, showError, dueItems, language]);

  useEffect(
    () =>
      services.notificationScheduler.subscribeToTaps((notificationId) => {
        const reference = parseReminderId(notificationId);
        if (reference) router.navigate(getDueItemPath(reference));
      }),
    [services, router],
  );
}

/**
 * Returns the function to call after saving something with a reminder. It resolves once the prompt
 * is answered, schedules in the background, and never rejects.
 */
export function useRequestReminderPermission(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useToast();
  const reportFailure = (): void => showError(SCHEDULING_ERROR);
  return async () => {
    await promptForReminderPermission(services, t).catch(reportFailure);
    reconcileReminders(services).catch(reportFailure);
  };
}
