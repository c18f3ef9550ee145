import type { Database } from "@/database/database";
import { createMaintenanceTask } from "@/database/maintenance-tasks";
import type { MaintenanceTask } from "@/database/schema/maintenance-tasks";
import { addDays, getToday } from "@/domain/dates";
import type { TaskInput } from "@/domain/upkeep/maintenance-tasks";
import type { Services } from "@/services/services";
import { getLocalization } from "@/services/settings/localization";
import { promptForReminderPermission, reconcileReminders } from "@/services/upkeep/reminders";

/** Creates a yearly task that is due in ten days, with a reminder on that day. */
export function createTestTask(
  database: Database,
  values: Partial<TaskInput> & { id?: string; buildingId: string },
): MaintenanceTask {
  return createMaintenanceTask(database, {
    title: "Clean gutters",
    notes: null,
    dueDate: addDays(getToday(), 10),
    repeatMonths: 12,
    reminderLeadDays: 0,
    ...values,
  });
}

/** Answers the permission prompt as the simulation dictates, and waits for the reconciliation. */
export async function requestTestReminders(services: Services): Promise<void> {
  await promptForReminderPermission(services, getLocalization(services).t);
  await reconcileReminders(services);
}
