import { useRouter } from "expo-router";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import HandoverScreenContainer from "@/components/handover/handover-screen-container";
import HandoverSummary from "@/components/handover/handover-summary";
import SignatureSection from "@/components/handover/signature-section";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { TaskFooter } from "@/components/ui/task-footer";
import type { Handover } from "@/database/handovers";
import { findPendingParty } from "@/domain/handover/signatures";
import type { HandoverStep, Party } from "@/domain/handover/types";
import { findInvalidStep } from "@/domain/handover/validation";
import { useAction } from "@/hooks/use-action";
import { useCancelableTask } from "@/hooks/use-cancelable-task";
import { useConfirm } from "@/hooks/use-confirm";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { deleteDraft } from "@/services/handover/drafts";
import { finishHandover } from "@/services/handover/finish-handover";
import type { TaskControl } from "@/services/tasks/progress-tracker";

/** The draft as both parties read it before they sign. */
export default function DraftReview({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const { showSuccess } = useToast();
  const task = useCancelableTask();
  const invalidStep = findInvalidStep(t, handover.content);
  const pendingParty = findPendingParty(handover.signatures);

  const openForm = (step: HandoverStep): void =>
    router.navigate(`/handovers/${handover.id}/edit?step=${step}&origin=review`);
  const openSignatureForm = (party: Party): void =>
    router.navigate(`/handovers/${handover.id}/sign?party=${party}`);

  async function finishDraft(control: TaskControl): Promise<void> {
    await finishHandover(services, handover.id, { control });
    services.haptics.playEffect("save");
    showSuccess(t("handover.finishing.done"));
  }

  const [confirmFinishing] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("handover.finishing.title"),
      message: t("handover.finishing.message"),
      confirmLabel: t("handover.finishing.confirm"),
    });
    if (isConfirmed) void task.run(finishDraft);
  });

  const [confirmDeletion] = useAction(async () => {
    if (
      !(await confirm({
        title: t("handover.review.deleteTitle"),
        message: t("handover.review.deleteMessage"),
      }))
    )
      return;
    deleteDraft(services, handover.id);
    goBack();
  });

  function getNextAction(): ComponentProps<typeof PillButton> {
    if (invalidStep) {
      return {
        icon: "create-outline",
        label: t("handover.review.continue"),
        onPress: () => openForm(invalidStep),
      };
    }
    if (pendingParty) {
      return {
        label: t(`handover.signing.signAs.${pendingParty}`),
        onPress: () => openSignatureForm(pendingParty),
      };
    }
    return {
      icon: "lock-closed-outline",
      label: t("handover.finishing.action"),
      onPress: confirmFinishing,
    };
  }

  return (
    <HandoverScreenContainer
      handover={handover}
      actions={[
        {
          icon: "trash-outline",
          label: t("handover.review.deleteDraft"),
          onPress: confirmDeletion,
        },
      ]}
      footer={
        <TaskFooter task={task}>
          <PillButton {...getNextAction()} />
        </TaskFooter>
      }
    >
      {invalidStep ? (
        <NoticeBanner
          tone="warning"
          icon="warning-outline"
          message={t("handover.review.incomplete", { step: t(`handover.steps.${invalidStep}`) })}
        />
      ) : (
        <NoticeBanner
          tone="info"
          message={t(pendingParty ? "handover.review.hint" : "handover.review.readyToFinish")}
        />
      )}
      <HandoverSummary handover={handover} onEdit={openForm} />
      <SignatureSection handover={handover} onSign={invalidStep ? undefined : openSignatureForm} />
    </HandoverScreenContainer>
  );
}
