import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { joinLabels } from "@/domain/labels";
import type { ScanStore } from "@/services/scan/scan-store";

const COUNT_NAMES = ["wallCount", "doorCount", "windowCount", "objectCount"] as const;

/** RoomPlan's current instruction, and the elements that it has found so far. */
export default function ScanGuidance({ store }: { store: ScanStore }) {
  const { t } = useTranslation();
  const instructionText = useStore(store, ({ step, instruction }) =>
    step.name === "processing" ? t("scan.processing") : t(`scan.instructions.${instruction}`),
  );
  const countsText = useStore(store, ({ counts }) =>
    joinLabels(
      ...COUNT_NAMES.map(
        (name) => counts && counts[name] > 0 && t(`scan.counts.${name}`, { count: counts[name] }),
      ),
    ),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(instructionText);
  }, [instructionText]);

  return (
    <View className="gap-2.5">
      <AppText role="heading" variant="heading" className="text-center">
        {instructionText}
      </AppText>
      <AppText variant="label" color="foreground" className="text-center">
        {countsText || t("scan.searching")}
      </AppText>
    </View>
  );
}
