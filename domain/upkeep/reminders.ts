import type { DueItem, DueItemReference } from "@/domain/upkeep/due-items";

interface Reminder {
  id: string;
  item: DueItem;
  triggerAt: Date;
}

interface ReminderPlan {
  /** The reminders to schedule, earliest first. */
  pending: Reminder[];
  /** Their time has passed, but they still apply: delivered, or delayed by the system. */
  elapsed: Reminder[];
}

/** iOS keeps at most this many pending notifications per app. */
const MAX_PENDING_COUNT = 64;

const REMINDER_HOUR = 9;
const FOLLOW_UP_DAY_COUNT = 7;
/** iOS rejects a trigger that has passed by the time the request arrives. */
const SCHEDULING_MARGIN_MS = 5000;

/** Returns the advance notice, the due day and, for a task, one follow-up, in days after dueDate. */
function listDayOffsets({ kind, reminderLeadDays }: DueItem): number[] {
  if (reminderLeadDays === null) return [];
  const dayOffsets = reminderLeadDays > 0 ? [-reminderLeadDays, 0] : [0];
  return kind === "task" ? [...dayOffsets, FOLLOW_UP_DAY_COUNT] : dayOffsets;
}

function listReminders(item: DueItem): Reminder[] {
  const [year, month, day] = item.dueDate.split("-").map(Number);
  return listDayOffsets(item).map((dayOffset) => ({
    id: [item.kind, item.id, item.dueDate, dayOffset].join("_"),
    item,
    triggerAt: new Date(year, month - 1, day + dayOffset, REMINDER_HOUR),
  }));
}

/** Returns null if reminderId does not come from planReminders. */
export function parseReminderId(reminderId: string): DueItemReference | null {
  const [kind, id] = reminderId.split("_");
  return (kind === "task" || kind === "document") && id ? { kind, id } : null;
}

export function planReminders(items: DueItem[], now: Date): ReminderPlan {
  const cutoffMs = now.getTime() + SCHEDULING_MARGIN_MS;
  const reminders = items
    .flatMap(listReminders)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime());
  return {
    pending: reminders
      .filter(({ triggerAt }) => triggerAt.getTime() > cutoffMs)
      .slice(0, MAX_PENDING_COUNT),
    elapsed: reminders.filter(({ triggerAt }) => triggerAt.getTime() <= cutoffMs),
  };
}
