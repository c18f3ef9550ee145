import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";

/** Returns an onInvalid handler for a long form, whose invalid field may be scrolled out of view. */
export function useInvalidFormToast(): () => void {
  const { showError } = useToast();
  return () => showError(new UserFacingError("inputs.invalidForm"));
}
