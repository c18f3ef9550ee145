import type { Handover } from "@/database/handovers";
import type { FieldErrors } from "@/domain/handover/validation";

export interface HandoverStepProps {
  handover: Handover;
  /** Empty until the user tries to continue with an invalid field. */
  errors: FieldErrors;
}
