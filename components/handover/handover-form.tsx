import { useState, type ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import AgreementsStep from "@/components/handover/agreements-step";
import DetailsStep from "@/components/handover/details-step";
import KeysStep from "@/components/handover/keys-step";
import MetersStep from "@/components/handover/meters-step";
import RoomsStep from "@/components/handover/rooms-step";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { UnsavedTextContext } from "@/components/handover/unsaved-text-context";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { StepForm } from "@/components/ui/step-form";
import type { Handover } from "@/database/handovers";
import { hasAnySignature } from "@/domain/handover/signatures";
import { HANDOVER_STEPS, type HandoverStep } from "@/domain/handover/types";
import { hasErrors, validateContent } from "@/domain/handover/validation";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useInvalidFormToast } from "@/hooks/use-invalid-form-toast";
import { useToast } from "@/hooks/use-toast";
import { UserFacingError } from "@/services/errors";

interface HandoverFormProps {
  handover: Handover;
  step: HandoverStep;
  onStepChange: (step: HandoverStep) => void;
  onReview: () => void;
}

const STEP_COMPONENTS: Record<HandoverStep, ComponentType<HandoverStepProps>> = {
  details: DetailsStep,
  rooms: RoomsStep,
  meters: MetersStep,
  keys: KeysStep,
  agreements: AgreementsStep,
};

export default function HandoverForm({
  handover,
  step,
  onStepChange,
  onReview,
}: HandoverFormProps) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const showInvalidFormToast = useInvalidFormToast();
  const isSigned = hasAnySignature(handover.signatures);
  const [wasSigned] = useState(isSigned);
  const [rejectedStep, setRejectedStep] = useState<HandoverStep>();
  const [unsavedCount, setUnsavedCount] = useState(0);
  useDiscardGuard(unsavedCount > 0);
  const errors = validateContent(t, handover.content)[step];
  const stepIndex = HANDOVER_STEPS.indexOf(step);
  const isLastStep = stepIndex === HANDOVER_STEPS.length - 1;
  const StepFields = STEP_COMPONENTS[step];

  function leaveStepIfSaved(leaveStep: () => void): void {
    if (unsavedCount > 0) showError(new UserFacingError("handover.form.notSaved"));
    else leaveStep();
  }

  function leaveStepIfValid(leaveStep: () => void): void {
    if (hasErrors(errors)) {
      setRejectedStep(step);
      // The decimal pad of iOS has no key to close it, and would cover the question about a reading.
      Keyboard.dismiss();
      showInvalidFormToast();
    } else {
      setRejectedStep(undefined);
      leaveStepIfSaved(leaveStep);
    }
  }

  return (
    <StepForm
      title={t(`handover.steps.${step}`)}
      subject={t(`handover.kinds.${handover.kind}`)}
      stepIndex={stepIndex}
      stepCount={HANDOVER_STEPS.length}
      actions={[
        {
          icon: "checkmark",
          label: t("handover.form.skipToReview"),
          onPress: () => leaveStepIfValid(onReview),
        },
      ]}
      nextLabel={isLastStep ? t("handover.form.review") : undefined}
      onBack={() => leaveStepIfSaved(() => onStepChange(HANDOVER_STEPS[stepIndex - 1]))}
      onNext={() =>
        leaveStepIfValid(isLastStep ? onReview : () => onStepChange(HANDOVER_STEPS[stepIndex + 1]))
      }
    >
      <View className="gap-3">
        {wasSigned && (
          <NoticeBanner
            tone="warning"
            icon="warning-outline"
            message={t(
              isSigned ? "handover.form.signatureWarning" : "handover.form.signaturesCleared",
            )}
          />
        )}
        <UnsavedTextContext value={setUnsavedCount}>
          <StepFields handover={handover} errors={rejectedStep === step ? errors : {}} />
        </UnsavedTextContext>
      </View>
    </StepForm>
  );
}
