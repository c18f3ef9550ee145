import { useTranslation } from "react-i18next";
import type { IconAction } from "@/components/ui/icon-button";
import type { Inquiry } from "@/database/schema/inquiries";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { deleteInquiry } from "@/services/trades/inquiries";

/** Returns the action that deletes a closed inquiry, or null while its status can still change. */
export function useDeleteAction({ id, status, isMissingOnServer }: Inquiry): IconAction | null {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("inquiries.deleteClosed.title"),
      message: t("inquiries.deleteClosed.message"),
    });
    if (!isConfirmed) return;
    deleteInquiry(services, id);
    goBack();
  });

  const isClosed = status === "done" || status === "declined" || isMissingOnServer;
  if (!isClosed) return null;
  return {
    icon: "trash-outline",
    label: t("inquiries.deleteClosed.action"),
    onPress: confirmDeletion,
  };
}
