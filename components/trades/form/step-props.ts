import type { UseFormReturn } from "react-hook-form";
import type { InquiryWithPhotos } from "@/database/inquiries";
import type { InquiryFormValues } from "@/domain/trades/inquiry-form";

export interface InquiryStepProps {
  form: UseFormReturn<InquiryFormValues>;
  /** The inquiry as the previous step saved it. */
  draft: InquiryWithPhotos;
  /** While a step is busy, the user cannot leave it for another. */
  onBusyChange: (isBusy: boolean) => void;
}
