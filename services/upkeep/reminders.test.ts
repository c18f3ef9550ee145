import { completeMaintenanceTask, deleteMaintenanceTask } from "@/database/maintenance-tasks";
import { createTestDocument } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createTestTask, requestTestReminders } from "@/dev/testing/test-tasks";
import { toCalendarDate } from "@/domain/dates";
import { reconcileReminders } from "@/services/upkeep/reminders";

const buildingId = "house";

let services;
let scheduler;
let task;

beforeEach(async () => {
  services = await createTestServices();
  jest.useFakeTimers({ now: new Date("2027-01-01T12:00") });
  scheduler = services.notificationScheduler;
  createTestBuilding(services.database, { id: buildingId });
  task = createTestTask(services.database, {
    buildingId,
    dueDate: "2027-02-10",
    reminderLeadDays: 7,
  });
});

afterEach(() => jest.useRealTimers());

function listPendingDates() {
  return scheduler.listPending().map(({ triggerAt }) => toCalendarDate(triggerAt));
}

describe("permission", () => {
  test("reconcileReminders does not prompt", async () => {
    await reconcileReminders(services);

    expect(scheduler.getPromptCount()).toBe(0);
  });

  test("granting it schedules the existing reminders", async () => {
    await requestTestReminders(services);

    expect(scheduler.listPending()).toMatchObject([
      { title: "Clean gutters", body: "Due in 7 days · Lake House" },
      { title: "Clean gutters", body: "Due today · Lake House" },
      { title: "Clean gutters", body: "7 days overdue · Lake House" },
    ]);
  });

  test("a refusal is not followed by a second prompt", async () => {
    services.simulation.setState({ areNotificationsAllowed: false });

    await requestTestReminders(services);
    await requestTestReminders(services);

    expect(scheduler.getPromptCount()).toBe(1);
  });
});

describe("reconcileReminders", () => {
  beforeEach(() => requestTestReminders(services));

  function deliverFirstReminder() {
    const [{ id }] = scheduler.listPending();
    jest.setSystemTime(new Date("2027-02-03T09:30"));
    scheduler.deliverNotification(id);
    return id;
  }

  test("moves the reminders of a completed task to its next date", async () => {
    completeMaintenanceTask(services.database, task.id, { date: "2027-01-01", category: "other" });

    await reconcileReminders(services);

    expect(listPendingDates()).toEqual(["2028-02-03", "2028-02-10", "2028-02-17"]);
  });

  test("reminds of an expiring document", async () => {
    createTestDocument(services.database, {
      buildingId,
      title: "Policy",
      validUntil: "2027-12-31",
    });

    await reconcileReminders(services);

    expect(scheduler.listPending().slice(-2)).toMatchObject([
      { title: "Policy", body: "Expires in 30 days · Lake House" },
      { title: "Policy", body: "Expires today · Lake House" },
    ]);
  });

  test("keeps a delivered reminder while its task is open", async () => {
    const deliveredId = deliverFirstReminder();

    await reconcileReminders(services);

    expect(await scheduler.listNotificationIds()).toContain(deliveredId);
  });

  test("removes the pending and the delivered reminders of a deleted task", async () => {
    deliverFirstReminder();
    deleteMaintenanceTask(services.database, task.id);

    await reconcileReminders(services);

    expect(await scheduler.listNotificationIds()).toEqual([]);
  });

  test("keeps a reminder that the system has delayed", async () => {
    jest.setSystemTime(new Date("2027-02-03T09:30"));

    await reconcileReminders(services);

    expect(listPendingDates()).toContain("2027-02-03");
  });

  test("keeps a notification that is not a reminder", async () => {
    const summaryId = "expo-notifications://foreign_notifications?tag=ranker_group&id=1";
    scheduler.deliverNotification(summaryId);

    await reconcileReminders(services);

    expect(await scheduler.listNotificationIds()).toContain(summaryId);
  });

  test("schedules a reminder beyond the limit of 64 once earlier ones have elapsed", async () => {
    for (let index = 0; index < 32; index++) {
      createTestTask(services.database, { buildingId, dueDate: "2027-01-05" });
    }
    await reconcileReminders(services);
    expect(listPendingDates()).not.toContain(task.dueDate);
    jest.setSystemTime(new Date("2027-01-20T12:00"));

    await reconcileReminders(services);

    expect(listPendingDates()).toContain(task.dueDate);
  });

  test("applies overlapping calls in call order", async () => {
    createTestTask(services.database, { id: "deleted", buildingId, dueDate: "2027-06-01" });
    const firstRun = reconcileReminders(services);
    deleteMaintenanceTask(services.database, "deleted");

    await Promise.all([firstRun, reconcileReminders(services)]);

    expect(listPendingDates()).toEqual(["2027-02-03", "2027-02-10", "2027-02-17"]);
  });

  test("runs again after a failed call", async () => {
    jest.spyOn(scheduler, "removeNotification").mockRejectedValueOnce(new Error("System error"));
    deleteMaintenanceTask(services.database, task.id);
    await expect(reconcileReminders(services)).rejects.toThrow("System error");

    await reconcileReminders(services);

    expect(scheduler.listPending()).toEqual([]);
  });
});
