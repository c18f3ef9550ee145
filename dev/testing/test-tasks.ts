import type { Database } from "@/database/database";
import { createMaintenanceTask } from "@/database/maintenance-tasks";
import type { MaintenanceTask } from "@/database/schema/maintenance-tasks";
import { getToday } from "@/domain/dates";
import type { TaskInput } from "@/domain/upkeep/maintenance-tasks";
import { addDays } from "@/domain/upkeep/schedule";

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
