import { findBuilding } from "@/database/buildings";
import { addDemoBuildings } from "@/dev/demo/buildings";
import { addDemoDocuments } from "@/dev/demo/documents";
import { addDemoHandovers } from "@/dev/demo/handovers";
import { DEMO_IDS } from "@/dev/demo/ids";
import { addDemoInquiries } from "@/dev/demo/inquiries";
import { addDemoListing } from "@/dev/demo/listing";
import { addDemoNotesAndPhotos } from "@/dev/demo/notes-and-photos";
import { addDemoEvents } from "@/dev/demo/timeline";
import { addDemoUpkeep } from "@/dev/demo/upkeep";
import type { Services } from "@/services/services";

/** Adds the demo portfolio, unless one of its buildings is already there. */
export async function loadDemoData(services: Services): Promise<void> {
  if ([DEMO_IDS.lakeHouse, DEMO_IDS.cityFlat].some((id) => findBuilding(services.database, id)))
    return;
  await addDemoBuildings(services);
  await addDemoNotesAndPhotos(services);
  await addDemoDocuments(services);
  await addDemoEvents(services);
  addDemoListing(services);
  addDemoInquiries(services);
  addDemoUpkeep(services);
  await addDemoHandovers(services);
}
