import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import type { Inquiry } from "@/database/schema/inquiries";
import { listStatusSteps, type StatusStep } from "@/domain/trades/inquiries";
import { useFormatters } from "@/hooks/use-formatters";

function getStepIcon({ status, at }: StatusStep): IconName {
  if (!at) return "ellipsis-horizontal";
  if (status === "queued") return "time-outline";
  return status === "declined" ? "close" : "checkmark";
}

function StepRow({ step, isLast }: { step: StatusStep; isLast: boolean }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const label = t(`inquiries.statuses.${step.status}`);
  return (
    <View
      accessible
      role="listitem"
      aria-label={step.at ? undefined : t("inquiries.detail.stepAhead", { status: label })}
      className="flex-row gap-3.5"
    >
      <View className="items-center">
        <View
          className={`h-9 w-9 items-center justify-center rounded-full ${step.at ? "bg-primary" : "bg-surface"}`}
        >
          <Icon name={getStepIcon(step)} size={18} color={step.at ? "background" : "muted"} />
        </View>
        {!isLast && <View className="w-0.5 grow bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? "" : "pb-4"}`}>
        {step.at ? (
          <>
            <AppText variant="rowTitle" className="-mt-0.5">
              {label}
            </AppText>
            <AppText variant="secondary">{formatDateTime(step.at)}</AppText>
          </>
        ) : (
          <AppText color="muted" className="py-1.5">
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}

export default function StatusHistory({ inquiry }: { inquiry: Inquiry }) {
  const steps = listStatusSteps(inquiry.status, inquiry.statusHistory);
  return (
    <View role="list">
      {steps.map((step, index) => (
        <StepRow key={step.status} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
