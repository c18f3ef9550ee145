import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconAction } from "@/components/ui/icon-button";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { joinLabels } from "@/domain/labels";

interface StepFormProps {
  title: string;
  /** Follows "Step 2 of 5" above the title. */
  subject?: string;
  stepIndex: number;
  stepCount: number;
  actions?: IconAction[];
  nextLabel?: string;
  isBusy?: boolean;
  onBack: () => void;
  onNext: () => void;
}

/** One step of a form with several steps. */
export function StepForm({
  title,
  subject,
  stepIndex,
  stepCount,
  actions,
  nextLabel,
  isBusy,
  onBack,
  onNext,
  children,
}: PropsWithChildren<StepFormProps>) {
  const { t } = useTranslation();
  return (
    <ScreenContainer
      key={stepIndex}
      navigation="close"
      actions={actions}
      title={title}
      overline={joinLabels(
        t("common.stepProgress", { stepNumber: stepIndex + 1, stepCount }),
        subject,
      )}
      aboveTitle={
        <View className="mb-2 mt-3 flex-row gap-1.5">
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              className={`h-1.5 flex-1 rounded-full ${index <= stepIndex ? "bg-primary" : "bg-border"}`}
            />
          ))}
        </View>
      }
      footer={
        <View className="flex-row gap-2.5">
          {stepIndex > 0 && (
            <PillButton
              variant="secondary"
              label={t("common.back")}
              className="min-w-[104px]"
              disabled={isBusy}
              onPress={onBack}
            />
          )}
          <PillButton
            label={nextLabel ?? t("common.next")}
            className="flex-1"
            isBusy={isBusy}
            onPress={onNext}
          />
        </View>
      }
    >
      {children}
    </ScreenContainer>
  );
}
