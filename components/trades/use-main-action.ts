import { useRouter } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import type { PillButton } from "@/components/ui/pill-button";
import type { InquiryWithPhotos } from "@/database/inquiries";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsSending } from "@/hooks/use-inquiry-queue";
import { useServices } from "@/hooks/use-services";
import { cancelInquiry, copyDeclinedInquiry } from "@/services/trades/inquiries";
import { addInquiryToTimeline } from "@/services/trades/inquiry-event";

/** Returns the button for the user's next step, or null while the company is to act. */
export function useMainAction(
  inquiry: InquiryWithPhotos,
): ComponentProps<typeof PillButton> | null {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const isSending = useIsSending(inquiry.id);

  const [confirmCancellation] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("inquiries.cancel.title"),
      message: t(
        inquiry.hasUnconfirmedAttempt
          ? "inquiries.cancel.unconfirmedMessage"
          : "inquiries.cancel.message",
      ),
      confirmLabel: t("inquiries.cancel.action"),
      cancelLabel: t("inquiries.cancel.keep"),
    });
    if (!isConfirmed) return;
    cancelInquiry(services, inquiry);
    goBack();
  });
  const [askAnotherCompany] = useAction(() => {
    router.navigate(`/inquiries/${copyDeclinedInquiry(services, inquiry)}/edit`);
  });
  const [openEvent] = useAction(() => {
    router.navigate(`/events/${inquiry.eventId ?? addInquiryToTimeline(services, inquiry)}`);
  });

  switch (inquiry.status) {
    case "draft":
      return {
        icon: "create-outline",
        label: t("common.edit"),
        onPress: () => router.navigate(`/inquiries/${inquiry.id}/edit`),
      };
    case "queued":
      return {
        variant: "danger",
        label: t("inquiries.cancel.action"),
        disabled: isSending,
        onPress: confirmCancellation,
      };
    case "declined":
      return { label: t("inquiries.detail.askAnother"), onPress: askAnotherCompany };
    case "done":
      return {
        icon: "time-outline",
        label: t(
          inquiry.eventId ? "inquiries.detail.showInTimeline" : "inquiries.detail.addToTimeline",
        ),
        onPress: openEvent,
      };
    default:
      return null;
  }
}
