import type { NewTimelineEvent } from "@/database/schema/timeline-events";
import { createTimelineEvent } from "@/database/timeline-events";
import { getDemoDocumentId, type DemoDocumentName } from "@/dev/demo/documents";
import { DEMO_IDS } from "@/dev/demo/ids";
import { DEMO_PHOTO_IDS } from "@/dev/demo/notes-and-photos";
import type { Services } from "@/services/services";

interface DemoEvent extends Omit<NewTimelineEvent, "buildingId"> {
  buildingId?: string;
  documentNames?: DemoDocumentName[];
  photoNames?: (keyof typeof DEMO_PHOTO_IDS)[];
}

export const DEMO_EVENT_IDS = {
  boiler: "00000000-0000-4000-8000-000000007101",
  dampPatch: "00000000-0000-4000-8000-000000007102",
};

const EVENTS: DemoEvent[] = [
  {
    title: "Boiler serviced",
    category: "inspection",
    date: "2026-11-12",
    costMinor: 18445,
    description: "Pressure topped up to 1.6 bar.",
    documentNames: ["boilerService"],
  },
  {
    id: DEMO_EVENT_IDS.dampPatch,
    title: "Damp patch in the kitchen",
    category: "damage",
    date: "2026-09-21",
    description: "Under the window, after three days of rain.",
    photoNames: ["dampPatch", "kitchen"],
  },
  {
    buildingId: DEMO_IDS.cityFlat,
    title: "Leak under the sink",
    category: "repair",
    date: "2026-08-28",
    costMinor: 36000,
    description: "Trap cracked, base swollen.",
    documentNames: ["sinkRepair"],
  },
  {
    title: "Oak floor laid",
    category: "renovation",
    date: "2026-05-19",
    costMinor: 386750,
    description: "Oiled, not lacquered. Two spare packs are in the basement.",
    documentNames: ["oakFloor"],
    photoNames: ["livingRoom"],
  },
  {
    id: DEMO_EVENT_IDS.boiler,
    title: "New boiler installed",
    category: "renovation",
    date: "2026-03-12",
    costMinor: 1149000,
    description:
      "Replaced the oil boiler from 1994. The warranty runs for five years if it is serviced every autumn.",
    documentNames: ["boiler"],
    photoNames: ["boiler", "meter"],
  },
  { title: "Chimney sweep", category: "inspection", date: "2026-02-16" },
  {
    title: "Bathroom retiled",
    category: "renovation",
    date: "2025-03-24",
    costMinor: 352050,
    documentNames: ["tiles"],
    photoNames: ["bathroom"],
  },
  {
    title: "Shower fittings replaced",
    category: "repair",
    date: "2025-03-20",
    costMinor: 64000,
    currency: "CHF",
    documentNames: ["fittings"],
  },
  {
    title: "Kitchen fitted",
    category: "renovation",
    date: "2019-09-24",
    costMinor: 1268000,
    documentNames: ["kitchen"],
  },
  { title: "Keys received", category: "handover", date: "2016-03-01", documentNames: ["purchase"] },
];

/** Links to the demo documents and photos, so it runs after them. */
export async function addDemoEvents({ database }: Services): Promise<void> {
  for (const { documentNames = [], photoNames = [], ...fields } of EVENTS) {
    createTimelineEvent(database, {
      buildingId: DEMO_IDS.lakeHouse,
      currency: fields.costMinor ? "EUR" : null,
      linkedDocIds: documentNames.map(getDemoDocumentId),
      linkedPhotoIds: photoNames.map((name) => DEMO_PHOTO_IDS[name]),
      ...fields,
    });
  }
}
