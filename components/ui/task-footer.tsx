import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Bar as ProgressBar } from "react-native-progress";
import { useReducedMotion } from "react-native-reanimated";
import { AppText } from "@/components/ui/app-text";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import type { CancelableTask } from "@/hooks/use-cancelable-task";
import { useColors } from "@/hooks/use-colors";
import type { TaskProgress } from "@/services/tasks/progress-tracker";

function ProgressSummary({ label, stepNumber, stepCount, fraction }: TaskProgress) {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="gap-2 pb-1"
    >
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="rowTitle" className="shrink">
          {label}
        </AppText>
        {stepCount > 1 && (
          <AppText variant="secondary" isTabular>
            {t("export.progress.step", { stepNumber, stepCount })}
          </AppText>
        )}
      </View>
      <ProgressBar
        progress={fraction}
        animated={!isMotionReduced}
        width={null}
        height={6}
        borderWidth={0}
        borderRadius={3}
        color={colors.primary}
        unfilledColor={colors.border}
      />
    </View>
  );
}

/** A screen's footer: progress and Cancel while task runs, otherwise its error and children. */
export function TaskFooter({ task, children }: PropsWithChildren<{ task: CancelableTask }>) {
  const { t } = useTranslation();
  const { state } = task;
  if (state.status === "running") {
    return (
      <>
        <ProgressSummary {...state.progress} />
        <PillButton variant="secondary" label={t("common.cancel")} onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {state.status === "failed" && (
        <NoticeBanner tone="danger" icon="alert-circle-outline" message={state.message} />
      )}
      {children}
    </>
  );
}
