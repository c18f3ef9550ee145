import type { TFunction } from "i18next";
import { listDueItems } from "@/database/due-items";
import { toCalendarDate } from "@/domain/dates";
import { joinLabels } from "@/domain/labels";
import { describeDueDate, type DueItem } from "@/domain/upkeep/due-items";
import { parseReminderId, planReminders } from "@/domain/upkeep/reminders";
import type { DeviceServices } from "@/services/device/device-services";
import type { NotificationScheduler } from "@/services/device/notification-scheduler";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";

/** Keyed by the scheduler, which outlives the services that a restore or a deletion replaces. */
const latestRuns = new WeakMap<NotificationScheduler, Promise<void>>();

async function applyReminders(services: Services, items: DueItem[]): Promise<void> {
  const { notificationScheduler } = services;
  const { t, formatters } = getLocalization(services);
  const existingIds = await notificationScheduler.listNotificationIds();
  const { pending, elapsed } = planReminders(items, new Date());

  const expectedIds = new Set([...pending, ...elapsed].map(({ id }) => id));
  // Android also lists its own group summary, and dismissing that dismisses the whole group.
  const obsoleteIds = existingIds.filter((id) => parseReminderId(id) && !expectedIds.has(id));
  for (const id of obsoleteIds) await notificationScheduler.removeNotification(id);

  if ((await notificationScheduler.getPermission()) !== "granted") return;
  await notificationScheduler.configureChannel(t("upkeep.channelName"));
  // Existing ids are scheduled again: after a force stop, Android lists them but has lost their alarms.
  for (const { id, item, triggerAt } of pending) {
    const dueText = describeDueDate(t, formatters, item, toCalendarDate(triggerAt));
    const body = joinLabels(dueText, item.buildingName);
    await notificationScheduler.scheduleNotification({ id, title: item.title, body, triggerAt });
  }
}

/**
 * Makes the system's notifications match items, the due items of all buildings. It never prompts.
 * The database is not read after this returns, and overlapping calls apply in call order.
 */
export async function reconcileReminders(
  services: Services,
  items: DueItem[] = listDueItems(services.database),
): Promise<void> {
  const previousRun = latestRuns.get(services.notificationScheduler);
  const run = Promise.allSettled([previousRun]).then(() => applyReminders(services, items));
  latestRuns.set(services.notificationScheduler, run);
  await run;
}

/** Shows the system prompt, unless the permission is granted or blocked. Needs no open database. */
export async function promptForReminderPermission(
  { notificationScheduler }: DeviceServices,
  t: TFunction,
): Promise<void> {
  if ((await notificationScheduler.getPermission()) !== "requestable") return;
  await notificationScheduler.configureChannel(t("upkeep.channelName"));
  await notificationScheduler.requestPermission();
}
