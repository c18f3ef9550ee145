import { act, screen } from "expo-router/testing-library";
import { emitAppState, returnToForeground } from "@/__tests__/support/app-state";
import {
  answerDialog,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from "@/__tests__/support/render-app";
import { listDueItems } from "@/database/due-items";
import { deleteMaintenanceTask, findMaintenanceTask } from "@/database/maintenance-tasks";
import { listTimelineEvents } from "@/database/timeline-events";
import { createTestDocument } from "@/dev/testing/test-documents";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createTestTask, requestTestReminders } from "@/dev/testing/test-tasks";
import { addDays, getToday, toLocalDate } from "@/domain/dates";
import { RECONCILIATION_DEBOUNCE_MS } from "@/hooks/use-reminders";
import { createBackup } from "@/services/backup/create-backup";
import { activateBackup, stageBackup } from "@/services/backup/restore-backup";
import { getLocalization } from "@/services/settings/localization";

const buildingId = "house";

let services;
let scheduler;

beforeEach(async () => {
  services = await createTestServices();
  scheduler = services.notificationScheduler;
  createTestBuilding(services.database, { id: buildingId });
});

afterEach(() => jest.useRealTimers());

function getRelativeDate(dayOffset) {
  return addDays(getToday(), dayOffset);
}

function addTask(values = {}) {
  return createTestTask(services.database, { buildingId, ...values });
}

async function pickDate(label, date) {
  await pressControl(new RegExp(`^${label}`));
  act(() => services.datePicker.pickDate(date));
}

test("saving a corrected form hides the toast about its invalid fields", async () => {
  await renderApp(services, `/tasks?buildingId=${buildingId}`);
  await pressControl("Add task");
  await pressControl("Save");
  expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();

  await enterText("Title", "Clean gutters");
  await pressControl("Save");

  expect(screen.queryByText("Check the marked fields.")).toBeNull();
});

describe("Timeline tab", () => {
  test("overdue and upcoming items lead it, and later ones do not", async () => {
    addTask({ dueDate: getRelativeDate(90) });
    createTestDocument(services.database, { buildingId, validUntil: getRelativeDate(12) });
    addTask({ dueDate: getRelativeDate(-3) });

    await renderApp(services, "/timeline");

    const dueLabels = await screen.findAllByText(/overdue$|^Expires|^Due/);
    expect(dueLabels.map(({ props }) => props.children)).toEqual([
      "3 days overdue",
      "Expires in 12 days",
    ]);
  });

  test("items beyond the first three are behind a link to the full list", async () => {
    for (const dayOffset of [1, 2, 3, 4, 5]) addTask({ dueDate: getRelativeDate(dayOffset) });
    await renderApp(services, "/timeline");

    await pressControl("2 more due");

    expect(await screen.findByText("Due in 5 days")).toBeOnTheScreen();
  });

  test("a task becomes overdue while the app is in the background", async () => {
    addTask({ dueDate: getRelativeDate(1) });
    await renderApp(services, "/timeline");

    jest.setSystemTime(toLocalDate(getRelativeDate(3)));
    await returnToForeground();

    expect(await screen.findByText("2 days overdue")).toBeOnTheScreen();
  });

  test("an expired document can be taken off the list", async () => {
    createTestDocument(services.database, {
      buildingId,
      title: "Warranty",
      validUntil: "2024-08-29",
    });
    await renderApp(services, "/timeline");

    await pressControl("Mark as done: Warranty");
    await answerDialog(services, "Take off the list");

    expect(screen.queryByText("Warranty")).not.toBeOnTheScreen();
  });
});

describe("forms", () => {
  test("a suggestion fills in the title and the repeat", async () => {
    await renderApp(services, `/buildings/${buildingId}`);
    await pressControl(/^Upkeep/);

    await pressControl(/^Clean gutters/);
    await pressControl("Save");

    expect(listDueItems(services.database)).toMatchObject([
      { title: "Clean gutters", repeatMonths: 6 },
    ]);
  });

  test("a failed save keeps the input", async () => {
    await renderApp(services, "/tasks/new");
    await enterText("Title", "Bleed radiators");
    services.simulation.setState({ isStorageFull: true });

    await pressControl("Save");

    expect(screen.getByText("Not enough storage")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Bleed radiators")).toBeOnTheScreen();
  });

  test("a completion logs its cost and shows the next date", async () => {
    const task = addTask({ dueDate: "2099-01-31", repeatMonths: 1 });
    await renderApp(services, `/tasks/${task.id}`);

    await pressControl("Mark as done");
    await enterText("Cost (optional)", "145,50");
    await pressControl("Save as done");

    expect(listTimelineEvents(services.database, {})).toMatchObject([
      { date: getToday(), costMinor: 14550 },
    ]);
    expect(await screen.findByText("28 Feb 2099")).toBeOnTheScreen();
  });

  test("a completion date in the future is rejected", async () => {
    const task = addTask();
    await renderApp(services, `/tasks/${task.id}/complete`);

    await pickDate("Done on", getRelativeDate(1));
    await pressControl("Save as done");

    expect(screen.getByText("Choose today or an earlier day.")).toBeOnTheScreen();
    expect(findMaintenanceTask(services.database, task.id).dueDate).toBe(task.dueDate);
  });

  test("a completed one-time task shows its event, with the task's notes", async () => {
    const task = addTask({ repeatMonths: null, notes: "Use teak oil." });
    await renderApp(services, `/tasks/${task.id}`);

    await pressControl("Mark as done");
    await pressControl("Save as done");

    expect(await screen.findByText("Inspection · Lake House")).toBeOnTheScreen();
    expect(screen.getByText("Use teak oil.")).toBeOnTheScreen();
  });
});

describe("permission", () => {
  test("the first task with a reminder prompts", async () => {
    await renderApp(services, "/tasks/new");
    await pressControl("Heating service", "radio");
    expect(scheduler.getPromptCount()).toBe(0);

    await pressControl("Save");

    expect(scheduler.getPromptCount()).toBe(1);
  });

  test("a grant at the prompt schedules the new task's reminders", async () => {
    await renderApp(services, "/tasks/new?suggestionName=heatingService");

    await pressControl("Save");

    expect(scheduler.listPending()[0]).toMatchObject({
      title: "Heating service",
      body: "Due in 7 days · Lake House",
    });
  });

  test("a task without a reminder does not prompt", async () => {
    await renderApp(services, "/tasks/new");
    await enterText("Title", "Bleed radiators");
    await pressControl(/^Reminder:/);
    await pressControl("No reminder", "menuitem");

    await pressControl("Save");

    expect(listDueItems(services.database)).toMatchObject([{ reminderLeadDays: null }]);
    expect(scheduler.getPromptCount()).toBe(0);
  });

  test("the first document with a future validUntil prompts", async () => {
    const document = createTestDocument(services.database, { buildingId });
    await renderApp(services, `/documents/${document.id}/edit`);

    await pickDate("Valid until", getRelativeDate(100));
    await pressControl("Save");

    expect(scheduler.getPromptCount()).toBe(1);
  });

  test("after a refusal the task is listed, with a link to the system settings", async () => {
    services.simulation.setState({ areNotificationsAllowed: false });
    await renderApp(services, "/tasks");
    await pressControl(/^Heating service/);

    await pressControl("Save");
    await pressControl("Open Settings");

    expect(screen.getByText("Due in 14 days")).toBeOnTheScreen();
    expect(scheduler.getOpenSettingsCount()).toBe(1);
  });

  test("a grant in the system settings schedules the reminders on return", async () => {
    addTask();
    services.simulation.setState({ areNotificationsAllowed: false });
    await requestTestReminders(services);
    await renderApp(services);

    services.simulation.setState({ areNotificationsAllowed: true });
    await returnToForeground();

    expect(scheduler.listPending()).toHaveLength(2);
  });
});

describe("notifications", () => {
  let task;

  beforeEach(async () => {
    task = addTask({ notes: "The ladder is in the shed." });
    await requestTestReminders(services);
    expect(scheduler.listPending()).toHaveLength(2);
  });

  test("deleting the task cancels them", async () => {
    await renderApp(services, `/tasks/${task.id}`);

    await pressControl("Delete");
    await answerDialog(services, "Delete");
    await flushUpdates(RECONCILIATION_DEBOUNCE_MS);

    expect(scheduler.listPending()).toEqual([]);
  });

  test("leaving the app right after deleting the task cancels them", async () => {
    await renderApp(services, `/tasks/${task.id}`);
    await pressControl("Delete");
    await answerDialog(services, "Delete");

    await emitAppState("background");

    expect(scheduler.listPending()).toEqual([]);
  });

  test("a write that changes no due item does not schedule them again", async () => {
    await renderApp(services);
    const scheduleNotification = jest.spyOn(scheduler, "scheduleNotification");

    createTestBuilding(services.database);
    await flushUpdates(2 * RECONCILIATION_DEBOUNCE_MS);

    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  test("deleting the building cancels them", async () => {
    await renderApp(services, `/buildings/${buildingId}`);

    await pressControl("Delete building");
    expect(services.dialogPresenter.getOpenDialog().message).toContain("1 upkeep task");
    await answerDialog(services, "Delete");
    await flushUpdates(RECONCILIATION_DEBOUNCE_MS);

    expect(scheduler.listPending()).toEqual([]);
  });

  test("deleting all data cancels them", async () => {
    await renderApp(services, "/settings");

    await pressControl("Delete all data");
    await answerDialog(services, "Delete everything");
    await flushUpdates();

    expect(scheduler.listPending()).toEqual([]);
  });

  test("a language change translates them and their channel", async () => {
    await renderApp(services, "/settings");

    await pressControl(/Language/);
    await pressControl("Deutsch", "radio");

    expect(scheduler.listPending()[0].body).toBe("Heute fällig · Lake House");
    expect(scheduler.getChannelName()).toBe("Wartungserinnerungen");
  });

  test("a restore replaces them with those of the backup", async () => {
    deleteMaintenanceTask(services.database, task.id);
    const backedUpTask = addTask({ title: "Restored" });
    const { uri } = await createBackup(services);
    deleteMaintenanceTask(services.database, backedUpTask.id);
    await activateBackup(services, await stageBackup(services, getLocalization(services), uri));

    await renderApp(services);

    expect(scheduler.listPending().map(({ title }) => title)).toEqual(["Restored", "Restored"]);
  });

  test("a tap opens the task", async () => {
    await renderApp(services);

    act(() => scheduler.tapNotification(scheduler.listPending()[0].id));

    expect(await screen.findByText(task.notes)).toBeOnTheScreen();
  });

  test("a tap that launches the app opens the task", async () => {
    scheduler.tapNotification(scheduler.listPending()[0].id);

    await renderApp(services);

    expect(await screen.findByText(task.notes)).toBeOnTheScreen();
  });
});
