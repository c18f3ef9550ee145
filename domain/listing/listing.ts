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
  /** The town or district, shown instead of the building's address unless isStreetShown. */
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

export function getListedLocation(listing: Listing, building: ListedBuilding): string | null {
  return (listing.isStreetShown ? building.addressLabel : null) ?? listing.locality;
}
