import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/hooks/use-services";

interface Confirmation {
  title: string;
  message?: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to the answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogPresenter, haptics } = useDeviceServices();
  return async ({ title, message, confirmLabel, cancelLabel }) => {
    const actionId = await dialogPresenter.showDialog({
      title,
      message,
      actions: [
        { id: "cancel", label: cancelLabel ?? t("common.cancel"), style: "cancel" },
        { id: "confirm", label: confirmLabel ?? t("common.delete"), style: "destructive" },
      ],
    });
    if (actionId === "confirm") haptics.playEffect("delete");
    return actionId === "confirm";
  };
}
