import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { dismissExpiry } from "@/database/due-items";
import type { DueItem } from "@/domain/upkeep/due-items";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";

/** Returns a function that offers to change an expiring document's date or to dismiss the expiry. */
export function useExpiryDialog(): (document: DueItem) => Promise<void> {
  const { t } = useTranslation();
  const router = useRouter();
  const { database, dialogPresenter, haptics } = useServices();
  const [showExpiryDialog] = useAction(async ({ id, title, dueDate }: DueItem) => {
    const actionId = await dialogPresenter.showDialog({
      title,
      message: t("upkeep.expiry.message"),
      actions: [
        { id: "cancel", label: t("common.cancel"), style: "cancel" },
        { id: "dismiss", label: t("upkeep.expiry.dismiss") },
        { id: "changeDate", label: t("upkeep.expiry.changeDate") },
      ],
    });
    if (actionId === "changeDate") router.navigate(`/documents/${id}/edit`);
    if (actionId === "dismiss") {
      dismissExpiry(database, id, dueDate);
      haptics.playEffect("save");
    }
  });
  return showExpiryDialog;
}
