import {
  completeMaintenanceTask,
  deleteMaintenanceTask,
  findMaintenanceTask,
  listTaskCompletions,
  updateMaintenanceTask,
} from "@/database/maintenance-tasks";
import { deleteTimelineEvent, listTimelineEvents } from "@/database/timeline-events";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { createTestTask } from "@/dev/testing/test-tasks";

let database;
let databaseDriver;
let task;

beforeEach(async () => {
  ({ database, databaseDriver } = await createTestServices());
  const buildingId = createTestBuilding(database).id;
  task = createTestTask(database, { buildingId, dueDate: "2027-01-31", repeatMonths: 1 });
});

function completeTask(date, eventFields = {}) {
  return completeMaintenanceTask(database, task.id, {
    date,
    category: "inspection",
    ...eventFields,
  });
}

test("a completion logs an event with the task's title and building", () => {
  completeTask("2027-01-30", { costMinor: 14500, currency: "EUR" });

  expect(listTimelineEvents(database, {})).toMatchObject([
    { title: task.title, buildingId: task.buildingId, date: "2027-01-30", costMinor: 14500 },
  ]);
});

test("a completion stores the next due date", () => {
  completeTask("2027-01-31");

  expect(findMaintenanceTask(database, task.id).dueDate).toBe("2027-02-28");
});

test("an edit that keeps the clamped due date also keeps the 31st", () => {
  const dueDate = completeTask("2027-01-31");

  updateMaintenanceTask(database, task.id, { ...task, dueDate, title: "Read meters" });

  expect(completeTask(dueDate)).toBe("2027-03-31");
});

test("an edit of the due date sets the day of later occurrences", () => {
  updateMaintenanceTask(database, task.id, { ...task, dueDate: "2027-02-10" });

  expect(completeTask("2027-02-10")).toBe("2027-03-10");
});

test("a task that does not repeat is replaced by its event", () => {
  updateMaintenanceTask(database, task.id, { ...task, repeatMonths: null });

  completeTask("2027-01-31");

  expect(findMaintenanceTask(database, task.id)).toBeUndefined();
  expect(listTimelineEvents(database, {})).toMatchObject([{ id: task.id }]);
});

test("a completion whose task update fails logs no event", () => {
  databaseDriver.onStatement = (statement) => {
    if (statement.startsWith('update "maintenance_tasks"')) throw new Error("disk I/O error");
  };

  expect(() => completeTask("2027-01-31")).toThrow("disk I/O error");
  expect(listTimelineEvents(database, {})).toEqual([]);
});

test("completing a deleted task throws", () => {
  deleteMaintenanceTask(database, task.id);

  expect(() => completeTask("2027-01-31")).toThrow(`taskId=${task.id}`);
});

test("listTaskCompletions returns the newest event first", () => {
  completeTask("2027-01-31");
  completeTask("2027-03-01");

  expect(listTaskCompletions(database, task.id).map(({ date }) => date)).toEqual([
    "2027-03-01",
    "2027-01-31",
  ]);
});

test("deleting an event removes it from the task's completions", () => {
  completeTask("2027-01-31");

  deleteTimelineEvent(database, listTimelineEvents(database, {})[0].id);

  expect(listTaskCompletions(database, task.id)).toEqual([]);
});

test("deleting a task keeps its events", () => {
  completeTask("2027-01-31");

  deleteMaintenanceTask(database, task.id);

  expect(listTimelineEvents(database, {})).toHaveLength(1);
});
