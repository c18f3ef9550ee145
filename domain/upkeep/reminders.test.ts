import moment from "moment";
import { addDays } from "@/domain/dates";
import { parseReminderId, planReminders } from "@/domain/upkeep/reminders";

const NOW = new Date("2027-01-01T12:00");
const TASK = { kind: "task", id: "gutters", dueDate: "2027-04-01", reminderLeadDays: 7 };

function listLocalTimes(reminders) {
  return reminders.map(({ triggerAt }) => moment(triggerAt).format("YYYY-MM-DD HH:mm"));
}

test("a task reminds in advance, on the day and a week later, at 9:00 local time", () => {
  expect(listLocalTimes(planReminders([TASK], NOW).pending)).toEqual([
    "2027-03-25 09:00",
    "2027-04-01 09:00",
    "2027-04-08 09:00",
  ]);
});

test("reminderLeadDays=0 gives no advance reminder", () => {
  const { pending } = planReminders([{ ...TASK, reminderLeadDays: 0 }], NOW);

  expect(listLocalTimes(pending)).toEqual(["2027-04-01 09:00", "2027-04-08 09:00"]);
});

test("reminderLeadDays=null gives no reminder", () => {
  expect(planReminders([{ ...TASK, reminderLeadDays: null }], NOW)).toEqual({
    pending: [],
    elapsed: [],
  });
});

test("a document gets no follow-up", () => {
  const { pending } = planReminders([{ ...TASK, kind: "document", reminderLeadDays: 30 }], NOW);

  expect(listLocalTimes(pending)).toEqual(["2027-03-02 09:00", "2027-04-01 09:00"]);
});

test("a reminder that triggers within the scheduling margin counts as elapsed", () => {
  const { elapsed } = planReminders([TASK], new Date("2027-03-25T08:59:59"));

  expect(listLocalTimes(elapsed)).toEqual(["2027-03-25 09:00"]);
});

test("only the earliest 64 reminders are pending", () => {
  const dueDates = Array.from({ length: 100 }, (_, index) => addDays("2027-02-01", index));
  const items = dueDates.map((dueDate) => ({
    kind: "document",
    id: dueDate,
    dueDate,
    reminderLeadDays: 0,
  }));

  const { pending } = planReminders(items.reverse(), NOW);

  expect(pending.map(({ item }) => item.dueDate)).toEqual(dueDates.slice(0, 64));
});

test("parseReminderId returns the reminder's item", () => {
  const [reminder] = planReminders([TASK], NOW).pending;

  expect(parseReminderId(reminder.id)).toEqual({ kind: "task", id: "gutters" });
});
