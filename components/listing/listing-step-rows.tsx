import { useTranslation } from "react-i18next";
import type { ListingProps } from "@/components/listing/listing-card";
import { Icon, type IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import type { FloorSummary } from "@/database/floors";
import { joinLabels } from "@/domain/labels";
import { LISTING_STEPS, type ListingStep } from "@/domain/listing/listing";
import { describeMissingFields, listMissingFields } from "@/domain/listing/missing-fields";

interface ListingStepRowsProps extends ListingProps {
  floorsWithRooms: FloorSummary[];
  onEdit: (step: ListingStep) => void;
}

const STEP_ICONS: Record<ListingStep, IconName> = {
  offer: "pricetag-outline",
  media: "images-outline",
  energy: "flash-outline",
  contact: "person-outline",
};

/** One row per form step, with its summary or with what it still lacks. */
export default function ListingStepRows({
  building,
  listing,
  floorsWithRooms,
  onEdit,
}: ListingStepRowsProps) {
  const { t } = useTranslation();
  const missingFields = listMissingFields(listing, building);
  const floorCount = floorsWithRooms.filter((floor) => listing.floorIds.includes(floor.id)).length;
  const summaries: Record<ListingStep, string> = {
    offer: joinLabels(
      t(`listing.offerTypes.${listing.offerType}`),
      t(listing.isStreetShown ? "listing.streetShown" : "listing.streetHidden"),
    ),
    media: joinLabels(
      t("listing.photoCount", { count: listing.photoIds.length }),
      t("buildings.floorCount", { count: floorCount }),
    ),
    energy: joinLabels(
      listing.certificateType && t(`listing.certificateTypes.${listing.certificateType}`),
      listing.energyClass,
    ),
    contact: joinLabels(listing.contactName, listing.contactPhone ?? listing.contactEmail),
  };

  return LISTING_STEPS.map((step) => {
    const isComplete = missingFields[step].length === 0;
    return (
      <ListRow
        key={step}
        icon={STEP_ICONS[step]}
        title={t(`listing.steps.${step}`)}
        subtitle={isComplete ? summaries[step] : describeMissingFields(t, missingFields[step])}
        trailing={!isComplete && <Icon name="alert-circle" color="warning-text" />}
        hasChevron
        onPress={() => onEdit(step)}
      />
    );
  });
}
