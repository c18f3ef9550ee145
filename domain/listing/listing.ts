import type { BuildingType } from "@/domain/buildings";
import type { CalendarDate } from "@/domain/dates";

export const OFFER_TYPES = ["sale", "rent"] as const;
export type OfferType = (typeof OFFER_TYPES)[number];

export const CERTIFICATE_TYPES = ["demand", "consumption", "unavailable"] as const;
export type CertificateType = (typeof CERTIFICATE_TYPES)[number];

export const LISTING_STEPS = ["offer", "media", "energy", "contact"] as const;
export type ListingStep = (typeof LISTING_STEPS)[number];

export interface Listing {
  offerType: OfferType;
  headline: string;
  description: string | null;
  /** The purchase price, or the monthly rent. */
  priceMinor: number | null;
  currency: string | null;
  /** Typed by the user. It follows other rules than the measured floor area. */
  livingAreaM2: number | null;
  /** Can include a half room. */
  roomCount: number | null;
  /** The town or district. The building's address is shown only if isStreetShown. */
  locality: string | null;
  isStreetShown: boolean;
  /** The first photo is the cover. */
  photoIds: string[];
  floorIds: string[];
  certificateType: CertificateType | null;
  certificateDate: CalendarDate | null;
  /** kWh per m² and year. */
  finalEnergy: number | null;
  primaryEnergy: number | null;
  energySource: string | null;
  /** As printed on the certificate. Scales differ by country and year, so it is never derived. */
  energyClass: string | null;
  contactName: string | null;
  contactPhone: string | null;
  contactEmail: string | null;
}

/** What an exposé may know of its building. The name is left out: it often contains the street. */
export interface ListedBuilding {
  type: BuildingType;
  addressLabel: string | null;
  yearBuilt: number | null;
}

/** Returns the locality, preceded by the address if isStreetShown. It is not named twice. */
export function getListedLocation(
  { isStreetShown, locality }: Listing,
  { addressLabel }: ListedBuilding,
): string | null {
  if (!isStreetShown || addressLabel === null) return locality;
  if (locality === null || addressLabel.toLowerCase().endsWith(locality.toLowerCase())) {
    return addressLabel;
  }
  return `${addressLabel}, ${locality}`;
}

/** If listing hides the street, replaces the building's name and address with what it shows. */
export function redactStreet<Building extends { name: string; addressLabel: string | null }>(
  building: Building,
  listing: Listing | undefined,
): Building {
  if (!listing || listing.isStreetShown) return building;
  return { ...building, name: listing.headline, addressLabel: listing.locality };
}
