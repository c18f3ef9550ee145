import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { IconName } from "@/components/ui/icon";
import { MessageScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import type { ScanErrorCode } from "@/services/device/room-scanner";
import type { ScanFailure, ScanStore } from "@/services/scan/scan-store";

const ERROR_ICONS: Record<ScanErrorCode, IconName> = {
  deviceNotSupported: "phone-portrait-outline",
  deviceTooHot: "thermometer-outline",
  exceedSceneSizeLimit: "expand-outline",
  invalidARConfiguration: "camera-outline",
  worldTrackingFailure: "locate-outline",
  insufficientInput: "scan-outline",
  storageFull: "server-outline",
  internalError: "alert-circle-outline",
};

export function PermissionMessage() {
  const { t } = useTranslation();
  const [openSettings] = useAction(useServices().cameraPermission.openSettings);
  return (
    <MessageScreen
      navigation="close"
      icon="camera-outline"
      title={t("photos.cameraDenied.title")}
      message={t("scan.permissionMessage")}
    >
      <PillButton
        icon="settings-outline"
        label={t("photos.cameraDenied.openSettings")}
        onPress={openSettings}
      />
    </MessageScreen>
  );
}

export function LowCoverageMessage({ store }: { store: ScanStore }) {
  const { t } = useTranslation();
  const [startRoom] = useAction(useStore(store, (state) => state.startRoom));
  const [keepEstimate] = useAction(useStore(store, (state) => state.keepEstimate));
  return (
    <MessageScreen
      navigation="close"
      icon="scan-outline"
      title={t("capture.incomplete")}
      message={t("scan.lowCoverageMessage")}
    >
      <PillButton icon="refresh" label={t("scan.scanAgain")} onPress={startRoom} />
      <PillButton variant="secondary" label={t("capture.keepEstimate")} onPress={keepEstimate} />
    </MessageScreen>
  );
}

export function FailureMessage({
  store,
  failure: { code, hasCapture },
}: {
  store: ScanStore;
  failure: ScanFailure;
}) {
  const { t } = useTranslation();
  const [finishRoom] = useAction(useStore(store, (state) => state.finishRoom));
  const [startRoom] = useAction(useStore(store, (state) => state.startRoom));

  return (
    <MessageScreen
      navigation="close"
      icon={ERROR_ICONS[code]}
      title={t(`scan.errors.${code}.title`)}
      message={t(`scan.errors.${code}.message`)}
    >
      {hasCapture && <PillButton label={t("scan.saveCaptured")} onPress={finishRoom} />}
      <PillButton
        variant={hasCapture ? "secondary" : "primary"}
        icon="refresh"
        label={t("scan.scanAgain")}
        onPress={startRoom}
      />
    </MessageScreen>
  );
}
