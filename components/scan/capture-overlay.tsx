import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { useStore } from "zustand";
import OverlayButton from "@/components/scan/overlay-button";
import ScanGuidance from "@/components/scan/scan-guidance";
import ScanSidePanel from "@/components/scan/scan-side-panel";
import { DarkScreen } from "@/components/ui/dark-screen";
import { PillButton } from "@/components/ui/pill-button";
import { listAttachments } from "@/database/attachments";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useGoBack } from "@/hooks/use-go-back";
import type { ScanStore } from "@/services/scan/scan-store";

/** Keeps the white text legible in front of a white wall. */
function BottomScrim() {
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 -top-24 bottom-0"
      style={{ pointerEvents: "none" }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottomScrim" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0} />
            <Stop offset="0.4" stopColor="black" stopOpacity={0.6} />
            <Stop offset="1" stopColor="black" stopOpacity={0.75} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottomScrim)" />
      </Svg>
    </View>
  );
}

export default function CaptureOverlay({ store }: { store: ScanStore }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const stepName = useStore(store, (state) => state.step.name);
  const scope = useStore(store, (state) => state.scope);
  const hasDraft = useStore(store, (state) => state.draft !== null);
  const isTakingPhoto = useStore(store, (state) => state.isTakingPhoto);
  const attachments = useDatabaseQuery(listAttachments, scope);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  const [togglePanel] = useAction(() => {
    if (store.getState().saveDraft()) setIsPanelOpen(!isPanelOpen);
  });
  const [finishRoom] = useAction(async () => {
    if (store.getState().saveDraft()) await store.getState().finishRoom();
  });

  return (
    <DarkScreen>
      <View className="z-10 flex-1 gap-4 px-5 pb-4" style={{ paddingTop: insets.top + 12 }}>
        <View className="flex-row justify-between">
          <OverlayButton title={t("common.cancel")} disabled={isTakingPhoto} onPress={goBack} />
          <OverlayButton
            icon="create-outline"
            title={attachments.length > 0 ? String(attachments.length) : t("scan.panel.open")}
            aria-label={t("scan.panel.toggle", { attachmentCount: attachments.length })}
            aria-expanded={isPanelOpen}
            disabled={stepName !== "capturing"}
            onPress={togglePanel}
          />
        </View>
        {isPanelOpen && (stepName === "capturing" || hasDraft) && (
          <ScanSidePanel store={store} attachments={attachments} />
        )}
      </View>
      <View className="px-5" style={{ paddingBottom: insets.bottom + 12 }}>
        <BottomScrim />
        <View className="w-full max-w-md gap-5 self-center">
          <ScanGuidance store={store} />
          <PillButton
            icon="checkmark"
            label={t("scan.finish")}
            disabled={stepName === "starting" || isTakingPhoto}
            isBusy={stepName === "processing"}
            onPress={finishRoom}
          />
        </View>
      </View>
    </DarkScreen>
  );
}
