import type { TFunction } from "i18next";
import {
  getListedLocation,
  type ListedBuilding,
  type Listing,
  type ListingStep,
} from "@/domain/listing/listing";

type MissingField =
  | "description"
  | "price"
  | "livingArea"
  | "roomCount"
  | "location"
  | "photos"
  | "certificateType"
  | "certificateDate"
  | "finalEnergy"
  | "primaryEnergy"
  | "energySource"
  | "energyClass"
  | "yearBuilt"
  | "contactName"
  | "contactMethod";

/** Returns the fields that readers expect and that are still empty, by form step. */
export function listMissingFields(
  listing: Listing,
  building: ListedBuilding,
): Record<ListingStep, MissingField[]> {
  return {
    offer: listEmptyFields([
      ["description", listing.description],
      ["price", listing.priceMinor],
      ["livingArea", listing.livingAreaM2],
      ["roomCount", listing.roomCount],
      ["location", getListedLocation(listing, building)],
    ]),
    media: listing.photoIds.length === 0 ? ["photos"] : [],
    energy:
      listing.certificateType === "unavailable"
        ? []
        : listEmptyFields([
            ["certificateType", listing.certificateType],
            ["certificateDate", listing.certificateDate],
            ["finalEnergy", listing.finalEnergy],
            ["primaryEnergy", listing.primaryEnergy],
            ["energySource", listing.energySource],
            ["energyClass", listing.energyClass],
            ["yearBuilt", building.yearBuilt],
          ]),
    contact: listEmptyFields([
      ["contactName", listing.contactName],
      ["contactMethod", listing.contactPhone ?? listing.contactEmail],
    ]),
  };
}

function listEmptyFields(entries: [MissingField, string | number | null][]): MissingField[] {
  return entries.filter(([, value]) => value === null).map(([field]) => field);
}

export function describeMissingFields(t: TFunction, fields: MissingField[]): string {
  const fieldNames = fields.map((field) => t(`listing.fields.${field}`)).join(", ");
  return t("listing.missing", { fieldNames });
}
