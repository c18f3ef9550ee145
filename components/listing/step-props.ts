import type { Control } from "react-hook-form";

import type { Building } from "@/database/schema/buildings";
import type { Listing } from "@/domain/listing/listing";
import type { ListingFormValues } from "@/domain/listing/listing-form";

export interface ListingStepProps {
  control: Control<ListingFormValues, unknown, Listing>;
  building: Building;
}
