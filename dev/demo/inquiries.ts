import { listInquiryPhotos, setUploadState } from "@/database/inquiry-photos";
import { markInquirySent } from "@/database/inquiry-queue";
import { listPhotos } from "@/database/photos";
import { DEMO_IDS } from "@/dev/demo/ids";
import { DEMO_INQUIRY_IDS, DEMO_INQUIRY_STATUSES } from "@/dev/demo/inquiry-statuses";
import { DEMO_PHOTO_IDS } from "@/dev/demo/notes-and-photos";
import type { InquiryInput } from "@/domain/trades/inquiry-form";
import type { Services } from "@/services/services";
import { saveDraft } from "@/services/trades/inquiries";
import { applyServerStatus } from "@/services/trades/refresh-inquiries";

type RequiredFields = Pick<InquiryInput, "tradeCategory" | "description">;
type DemoInquiry = RequiredFields & Partial<InquiryInput> & { id: string; photoIds: string[] };

const DEFAULT_FIELDS: Omit<InquiryInput, keyof RequiredFields> = {
  buildingId: DEMO_IDS.lakeHouse,
  floorId: DEMO_IDS.lakeHouseGround,
  siteAddress: "Seeweg 4, Starnberg",
  postalCode: "82319",
  urgency: "normal",
  preferredDates: [],
  companyId: null,
  companyName: null,
  contactName: "Anna Berger",
  contactPhone: "+49 89 99998 120",
};

const INQUIRIES: DemoInquiry[] = [
  {
    id: DEMO_INQUIRY_IDS.done,
    tradeCategory: "heating",
    floorId: DEMO_IDS.lakeHouseBasement,
    urgency: "urgent",
    description: "The boiler loses pressure overnight and switches itself off.",
    photoIds: [DEMO_PHOTO_IDS.boiler],
  },
  {
    id: DEMO_INQUIRY_IDS.declined,
    tradeCategory: "painting",
    urgency: "low",
    description: "The wall under the kitchen window has dried out and needs sealing and painting.",
    photoIds: [DEMO_PHOTO_IDS.dampPatch],
  },
  {
    id: DEMO_INQUIRY_IDS.draft,
    tradeCategory: "carpentry",
    buildingId: DEMO_IDS.cityFlat,
    floorId: DEMO_IDS.cityFlatFloor,
    siteAddress: "Lindenstraße 12, München",
    postalCode: "81545",
    description: "The bathroom door scrapes the floor and no longer closes.",
    photoIds: [],
  },
  {
    id: DEMO_INQUIRY_IDS.scheduled,
    tradeCategory: "electrical",
    description: "The kitchen fuse trips whenever the oven and the dishwasher run together.",
    photoIds: [DEMO_PHOTO_IDS.kitchen, DEMO_PHOTO_IDS.meter],
  },
];

/** None of them is queued, so loading the demo sends nothing. */
export function addDemoInquiries(services: Services): void {
  const { database } = services;
  for (const { id, photoIds, ...fields } of INQUIRIES) {
    const initialPhotoPaths = listPhotos(database, { ids: photoIds }).map(({ path }) => path);
    saveDraft(services, {
      id,
      input: { ...DEFAULT_FIELDS, ...fields },
      step: "details",
      initialPhotoPaths,
    });
    const status = DEMO_INQUIRY_STATUSES[id];
    if (status) {
      markInquirySent(database, id, id);
      applyServerStatus(database, id, status);
      for (const photo of listInquiryPhotos(database, id))
        setUploadState(database, photo.id, "uploaded");
    }
  }
}
