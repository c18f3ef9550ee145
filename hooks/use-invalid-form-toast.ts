import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { hideToast, useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";

/**
 * Returns an onInvalid handler for a long form, whose invalid field may be scrolled out of view.
 * The toast is hidden when the form unmounts.
 */
export function useInvalidFormToast(): () => void {
  const { t } = useTranslation();
  const { showError } = useToast();
  useEffect(() => () => hideToast(t("inputs.invalidForm")), [t]);
  return () => showError(new UserFacingError("inputs.invalidForm"));
}
