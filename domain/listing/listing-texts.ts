import type { TFunction } from "i18next";
import type { Formatters } from "@/domain/formatters";
import { joinLabels } from "@/domain/labels";
import { getListedLocation, type ListedBuilding, type Listing } from "@/domain/listing/listing";
import { AREA_UNITS_PER_M2, formatQuantity } from "@/domain/listing/quantities";
import { getCurrencyExponent } from "@/domain/money";
import type { Figure } from "@/domain/pdf/parts/figures";
import { AREA_UNITS } from "@/domain/units";

export interface ListingContext {
  listing: Listing;
  building: ListedBuilding;
  t: TFunction;
  formatters: Formatters;
}

/** Returns a line such as "House for sale · Starnberg". */
export function describeOffer({ listing, building, t }: ListingContext): string {
  const buildingType = t(`buildings.types.${building.type}`);
  return joinLabels(
    t(`listing.offers.${listing.offerType}`, { buildingType }),
    getListedLocation(listing, building),
  );
}

export function describeContact({ contactName, contactPhone, contactEmail }: Listing): string {
  return joinLabels(contactName, contactPhone, contactEmail);
}

export function listKeyFigures({ listing, building, t, formatters }: ListingContext): Figure[] {
  const { offerType, priceMinor, currency, livingAreaM2, roomCount } = listing;
  return listFilledFigures([
    [
      t(`listing.prices.${offerType}`),
      priceMinor === null || currency === null
        ? null
        : formatPrice(priceMinor, currency, formatters),
    ],
    [
      t("listing.fields.livingArea"),
      livingAreaM2 === null ? null : formatLivingArea(livingAreaM2, formatters),
    ],
    [
      t("listing.fields.roomCount"),
      roomCount === null ? null : formatQuantity(roomCount, formatters),
    ],
    [t("report.built"), building.yearBuilt?.toString() ?? null],
  ]);
}

export function listFilledFigures(entries: [label: string, value: string | null][]): Figure[] {
  return entries.flatMap(([label, value]) => (value === null ? [] : { label, value }));
}

/** Omits the minor digits of a whole amount: "€890,000". */
function formatPrice(priceMinor: number, currency: string, formatters: Formatters): string {
  const text = formatters.formatAmount(priceMinor, currency);
  return getCurrencyExponent(currency) === 0 ? text : text.replace(/[.,]0+(?=\D*$)/, "");
}

function formatLivingArea(livingAreaM2: number, formatters: Formatters): string {
  const { unitSystem } = formatters;
  return `${formatQuantity(livingAreaM2 * AREA_UNITS_PER_M2[unitSystem], formatters)} ${AREA_UNITS[unitSystem]}`;
}
