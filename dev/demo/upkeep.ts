import moment from "moment";
import { findDocument, updateDocument } from "@/database/documents";
import { dismissExpiry } from "@/database/due-items";
import { completeMaintenanceTask, createMaintenanceTask } from "@/database/maintenance-tasks";
import { getDemoDocumentId } from "@/dev/demo/documents";
import { DEMO_IDS } from "@/dev/demo/ids";
import { addDays, getToday, toCalendarDate } from "@/domain/dates";
import type { TaskInput } from "@/domain/upkeep/maintenance-tasks";
import type { Services } from "@/services/services";

export const DEMO_GUTTERS_TASK_ID = "00000000-0000-4000-8000-000000008801";

const TASK_DEFAULTS = {
  buildingId: DEMO_IDS.lakeHouse,
  notes: null,
  repeatMonths: 12,
  reminderLeadDays: 7,
};

/** dayOffset counts from today, so that the demo always has an upcoming and a later task. */
const TASKS: (Partial<TaskInput> & { title: string; dayOffset: number })[] = [
  {
    title: "Test smoke alarms",
    dayOffset: 5,
    buildingId: DEMO_IDS.cityFlat,
    notes: "Hall and bedroom.",
  },
  { title: "Rinse water filter", dayOffset: 41, repeatMonths: 2, reminderLeadDays: 0 },
  { title: "Oil the terrace", dayOffset: 110, repeatMonths: null, reminderLeadDays: null },
  {
    title: "Heating service",
    dayOffset: 300,
    reminderLeadDays: 30,
    notes: "The warranty depends on it.",
  },
];

/** Adds a yearly task that was done a year ago and is overdue again. */
function addOverdueTask({ database }: Services): void {
  const lastDueDate = toCalendarDate(moment().subtract({ years: 1, days: 6 }).toDate());
  createMaintenanceTask(database, {
    ...TASK_DEFAULTS,
    id: DEMO_GUTTERS_TASK_ID,
    title: "Clean gutters",
    dueDate: lastDueDate,
    notes: "The downpipe on the lake side blocks first. The long ladder is in the boathouse.",
  });
  completeMaintenanceTask(database, DEMO_GUTTERS_TASK_ID, {
    date: lastDueDate,
    category: "inspection",
    costMinor: 14500,
    currency: "EUR",
  });
}

/** Changes two of the demo documents, so it runs after them. */
export function addDemoUpkeep(services: Services): void {
  const { database } = services;
  addOverdueTask(services);
  for (const { dayOffset, ...fields } of TASKS) {
    createMaintenanceTask(database, {
      ...TASK_DEFAULTS,
      ...fields,
      dueDate: addDays(getToday(), dayOffset),
    });
  }
  const insurance = findDocument(database, getDemoDocumentId("insurance"))!;
  updateDocument(database, insurance.id, { ...insurance, validUntil: addDays(getToday(), 22) });
  const warranty = findDocument(database, getDemoDocumentId("roofWarranty"))!;
  dismissExpiry(database, warranty.id, warranty.validUntil!);
}
