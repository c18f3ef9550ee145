import { findBuilding } from "@/database/buildings";
import type { Services } from "@/services/services";
import { addDemoBuildings } from "./buildings";
import { addDemoDocuments } from "./documents";
import { addDemoHandovers } from "./handovers";
import { DEMO_IDS } from "./ids";
import { addDemoInquiries } from "./inquiries";
import { addDemoListing } from "./listing";
import { addDemoNotesAndPhotos } from "./notes-and-photos";
import { addDemoEvents } from "./timeline";
import { addDemoUpkeep } from "./upkeep";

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
