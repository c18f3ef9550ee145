import { saveListing } from "@/database/listings";
import { DEMO_IDS } from "@/dev/demo/ids";
import { DEMO_PHOTO_IDS } from "@/dev/demo/notes-and-photos";
import type { Listing } from "@/domain/listing/listing";
import type { Services } from "@/services/services";

const { facade, livingRoom, kitchen, bathroom } = DEMO_PHOTO_IDS;

export const DEMO_LISTING: Listing = {
  offerType: "sale",
  headline: "Light-filled home by the lake",
  description:
    "Three levels on a quiet lane, five minutes from the shore. The heating was replaced in 2026 and the bathroom was retiled in 2025.",
  priceMinor: 89_000_000,
  currency: "EUR",
  livingAreaM2: 128,
  roomCount: 5,
  locality: "Starnberg",
  isStreetShown: false,
  photoIds: [facade, livingRoom, kitchen, bathroom],
  floorIds: [DEMO_IDS.lakeHouseGround, DEMO_IDS.lakeHouseUpper],
  certificateType: "demand",
  certificateDate: "2026-10-06",
  finalEnergy: 112.5,
  primaryEnergy: 124,
  energySource: "Natural gas",
  energyClass: "D",
  contactName: "Anna Berger",
  contactPhone: "+49 89 99998 120",
  contactEmail: "anna.berger@example.com",
};

export function addDemoListing({ database }: Services): void {
  saveListing(database, DEMO_IDS.lakeHouse, DEMO_LISTING);
}
