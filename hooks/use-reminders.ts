import { useRouter } from "expo-router";
import isEqual from "fast-deep-equal";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { listDueItems } from "@/database/due-items";
import { getDueItemPath, type DueItem } from "@/domain/upkeep/due-items";
import { parseReminderId } from "@/domain/upkeep/reminders";
import { useServices } from "@/hooks/use-services";
import { useSettings } from "@/hooks/use-settings";
import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";
import { promptForReminderPermission, reconcileReminders } from "@/services/upkeep/reminders";

/** Forms that autosave write on every keystroke, and reading all due items can take a frame. */
export const RECONCILIATION_DEBOUNCE_MS = 500;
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

  useEffect(() => {
    let reconciledItems: DueItem[];
    let debounceTimer: ReturnType<typeof setTimeout> | undefined;

    function startReconciliation(items = listDueItems(services.database)): void {
      reconciledItems = items;
      reconcileReminders(services, items).catch(() => showError(SCHEDULING_ERROR));
    }

    function flushPendingWrites(): void {
      if (debounceTimer === undefined) return;
      clearTimeout(debounceTimer);
      debounceTimer = undefined;
      const items = listDueItems(services.database);
      if (!isEqual(items, reconciledItems)) startReconciliation(items);
    }

    startReconciliation();
    const unsubscribeFromWrites = services.connection.subscribe(() => {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flushPendingWrites, RECONCILIATION_DEBOUNCE_MS);
    });
    // Timers do not fire in the background.
    const appStateSubscription = AppState.addEventListener("change", (appState) =>
      appState === "active" ? startReconciliation() : flushPendingWrites(),
    );
    return () => {
      clearTimeout(debounceTimer);
      unsubscribeFromWrites();
      appStateSubscription.remove();
    };
  }, [services, showError, language]);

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
