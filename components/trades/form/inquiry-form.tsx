import { useRouter } from "expo-router";
import { useState, type ComponentType } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ContactStep from "@/components/trades/form/contact-step";
import DetailsStep from "@/components/trades/form/details-step";
import JobStep from "@/components/trades/form/job-step";
import ReviewStep from "@/components/trades/form/review-step";
import SiteStep from "@/components/trades/form/site-step";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import { useInquiryForm } from "@/components/trades/form/use-inquiry-form";
import type { IconAction } from "@/components/ui/icon-button";
import { StepForm } from "@/components/ui/step-form";
import { findInquiry } from "@/database/inquiries";
import { INQUIRY_STEPS, STEP_FIELDS, type InquiryStep } from "@/domain/trades/inquiry-form";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { deleteInquiry, saveDraft, sendDraft } from "@/services/trades/inquiries";
import type { InquiryFormSeed } from "@/services/trades/inquiry-prefill";

const STEP_COMPONENTS: Record<InquiryStep, ComponentType<InquiryStepProps>> = {
  site: SiteStep,
  job: JobStep,
  details: DetailsStep,
  contact: ContactStep,
  review: ReviewStep,
};

/** Saves a draft at every change of step. The stored draft determines which step is shown. */
export default function InquiryForm({
  inquiryId,
  initialValues,
  initialPhotoPaths,
}: InquiryFormSeed) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const draft = useDatabaseQuery(findInquiry, inquiryId);
  const form = useInquiryForm(initialValues, draft);
  const { leaveScreen, isLeaving } = useDiscardGuard(
    useFormState({ control: form.control }).isDirty,
  );
  const [isStepBusy, setIsStepBusy] = useState(false);
  const step = draft?.draftStep ?? "site";
  const stepIndex = INQUIRY_STEPS.indexOf(step);

  function saveAtStep(targetStep: InquiryStep): void {
    const values = form.getValues();
    const { tradeCategory } = values;
    if (!tradeCategory) throw new Error(`inquiryId=${inquiryId} has no tradeCategory to save.`);
    saveDraft(services, {
      id: inquiryId,
      input: { ...values, tradeCategory },
      step: targetStep,
      initialPhotoPaths,
    });
    form.reset(values, { keepErrors: true });
  }

  const [showPreviousStep] = useAction(() => saveAtStep(INQUIRY_STEPS[stepIndex - 1]));
  const [showNextStep] = useAction(async () => {
    const isValid = await form.trigger(STEP_FIELDS[step], { shouldFocus: true });
    if (isValid) saveAtStep(INQUIRY_STEPS[stepIndex + 1]);
  });
  const [sendInquiry] = useAction(async () => {
    // An old draft can have become invalid, for example through a date that has passed.
    for (const earlierStep of INQUIRY_STEPS.slice(0, stepIndex)) {
      if (!(await form.trigger(STEP_FIELDS[earlierStep]))) return saveAtStep(earlierStep);
    }
    sendDraft(services, inquiryId);
    services.haptics.playEffect("save");
    leaveScreen(() => router.dismissTo("/inquiries"));
  });
  const [saveAndClose] = useAction(() => {
    saveAtStep(step);
    showSuccess(t("inquiries.form.draftSaved"));
    leaveScreen();
  });
  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("inquiries.deleteDraft.title"),
      message: t(
        draft?.hasUnconfirmedAttempt
          ? "inquiries.deleteDraft.unconfirmedMessage"
          : "inquiries.deleteDraft.message",
      ),
    });
    if (!isConfirmed) return;
    deleteInquiry(services, inquiryId);
    leaveScreen();
  });

  const isBusy = isLeaving || isStepBusy;
  const saveAction: IconAction = {
    icon: "bookmark-outline",
    label: t("inquiries.form.saveDraft"),
    disabled: isBusy,
    onPress: saveAndClose,
  };
  const deleteAction: IconAction = {
    icon: "trash-outline",
    label: t("inquiries.deleteDraft.action"),
    disabled: isBusy,
    onPress: confirmDeletion,
  };
  const StepFields = STEP_COMPONENTS[step];
  return (
    <StepForm
      title={t(`inquiries.steps.${step}`)}
      subject={
        draft && step !== "site"
          ? t(`trades.categories.${draft.tradeCategory}`)
          : t("inquiries.add")
      }
      stepIndex={stepIndex}
      stepCount={INQUIRY_STEPS.length}
      actions={draft ? [deleteAction, saveAction] : undefined}
      nextLabel={step === "review" ? t("inquiries.form.send") : undefined}
      isBusy={isBusy}
      onBack={showPreviousStep}
      onNext={step === "review" ? sendInquiry : showNextStep}
    >
      <View className="gap-6 pt-1">
        {draft ? (
          <StepFields form={form} draft={draft} onBusyChange={setIsStepBusy} />
        ) : (
          <SiteStep form={form} />
        )}
      </View>
    </StepForm>
  );
}
