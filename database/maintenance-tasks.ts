import { desc, eq, getTableColumns } from "drizzle-orm";
import type { Database } from "@/database/database";
import { buildings } from "@/database/schema/buildings";
import {
  maintenanceTasks,
  taskCompletions,
  type MaintenanceTask,
} from "@/database/schema/maintenance-tasks";
import { timelineEvents, type TimelineEvent } from "@/database/schema/timeline-events";
import { createTimelineEvent } from "@/database/timeline-events";
import { getDayOfMonth, type CalendarDate } from "@/domain/dates";
import type { EventInput } from "@/domain/timeline-events";
import type { TaskInput } from "@/domain/upkeep/maintenance-tasks";
import { computeNextDueDate } from "@/domain/upkeep/schedule";

export interface TaskSummary extends MaintenanceTask {
  buildingName: string;
}

/** The fields of the logged event. Its title and building are the task's. */
type TaskCompletion = Pick<EventInput, "date" | "category"> &
  Partial<Omit<EventInput, "title" | "buildingId">>;

export function createMaintenanceTask(
  database: Database,
  input: TaskInput & { id?: string },
): MaintenanceTask {
  return database
    .insert(maintenanceTasks)
    .values({ ...input, anchorDay: getDayOfMonth(input.dueDate) })
    .returning()
    .get();
}

export function findMaintenanceTask(database: Database, taskId: string): TaskSummary | undefined {
  return database
    .select({ ...getTableColumns(maintenanceTasks), buildingName: buildings.name })
    .from(maintenanceTasks)
    .innerJoin(buildings, eq(buildings.id, maintenanceTasks.buildingId))
    .where(eq(maintenanceTasks.id, taskId))
    .all()[0];
}

function getMaintenanceTask(database: Database, taskId: string): MaintenanceTask {
  const task = findMaintenanceTask(database, taskId);
  if (!task) throw new Error(`No maintenance task has taskId=${taskId}.`);
  return task;
}

/** Only a changed dueDate moves anchorDay, so an edit in February keeps a task on the 31st. */
export function updateMaintenanceTask(database: Database, taskId: string, input: TaskInput): void {
  const task = getMaintenanceTask(database, taskId);
  const anchorDay = input.dueDate === task.dueDate ? task.anchorDay : getDayOfMonth(input.dueDate);
  database
    .update(maintenanceTasks)
    .set({ ...input, anchorDay })
    .where(eq(maintenanceTasks.id, taskId))
    .run();
}

/** The events of the task's completions stay on the timeline. */
export function deleteMaintenanceTask(database: Database, taskId: string): void {
  database.delete(maintenanceTasks).where(eq(maintenanceTasks.id, taskId)).run();
}

/**
 * Logs a timeline event, moves the task to its next due date and returns that date. A task that
 * does not repeat is replaced by its event, which takes over its id, and the result is null.
 */
export function completeMaintenanceTask(
  database: Database,
  taskId: string,
  completion: TaskCompletion,
): CalendarDate | null {
  return database.transaction((transaction) => {
    const task = getMaintenanceTask(transaction, taskId);
    const eventFields = { ...completion, title: task.title, buildingId: task.buildingId };
    const dueDate = computeNextDueDate(task, completion.date);
    if (dueDate === null) {
      createTimelineEvent(transaction, { ...eventFields, id: taskId });
      deleteMaintenanceTask(transaction, taskId);
    } else {
      const eventId = createTimelineEvent(transaction, eventFields).id;
      transaction.insert(taskCompletions).values({ taskId, eventId }).run();
      transaction
        .update(maintenanceTasks)
        .set({ dueDate })
        .where(eq(maintenanceTasks.id, taskId))
        .run();
    }
    return dueDate;
  });
}

/** Returns the events that the task's completions logged, newest first. */
export function listTaskCompletions(database: Database, taskId: string): TimelineEvent[] {
  return database
    .select(getTableColumns(timelineEvents))
    .from(taskCompletions)
    .innerJoin(timelineEvents, eq(timelineEvents.id, taskCompletions.eventId))
    .where(eq(taskCompletions.taskId, taskId))
    .orderBy(desc(timelineEvents.date), desc(timelineEvents.createdAt))
    .all();
}
