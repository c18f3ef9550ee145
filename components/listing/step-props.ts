import type { Control } from "react-hook-form";
import type { Building } from "@/database/schema/buildings";
import type { ListingFormValues, ListingInput } from "@/domain/listing/listing-form";

export interface ListingStepProps {
  control: Control<ListingFormValues, unknown, ListingInput>;
  building: Building;
  /** isBusy is true while new photos are stored. */
  onBusyChange: (isBusy: boolean) => void;
}
