import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import CaptureOverlay from "@/components/scan/capture-overlay";
import RoomNameStep from "@/components/scan/room-name-step";
import {
  FailureMessage,
  LowCoverageMessage,
  PermissionMessage,
} from "@/components/scan/scan-messages";
import { useScanCancelGuard } from "@/components/scan/use-scan-cancel-guard";
import { useScanStore } from "@/components/scan/use-scan-store";
import { colorsByScheme } from "@/constants/tokens";
import type { Floor } from "@/database/schema/floors";
import { useServices } from "@/hooks/use-services";
import type { ScanStore } from "@/services/scan/scan-store";

function CurrentStep({ store }: { store: ScanStore }) {
  const step = useStore(store, (state) => state.step);
  const hasDraft = useStore(store, (state) => state.draft !== null);

  if (step.name === "permissionDenied") return <PermissionMessage />;
  if (step.name === "lowCoverage") return <LowCoverageMessage store={store} />;
  if (step.name === "naming") return <RoomNameStep store={store} room={step.room} />;
  // A failure waits until the user has finished typing.
  if (step.name === "failed" && !hasDraft) return <FailureMessage store={store} failure={step} />;
  return <CaptureOverlay store={store} />;
}

export default function ScanFlow({ floor }: { floor: Floor }) {
  const { CaptureView } = useServices().roomScanner;
  const store = useScanStore(floor);
  useScanCancelGuard(store);

  // CaptureView stays mounted under every step, so that tracking continues between rooms.
  return (
    <View className="flex-1" style={{ backgroundColor: colorsByScheme.dark.background }}>
      <CaptureView accessibilityElementsHidden style={StyleSheet.absoluteFill} />
      <CurrentStep store={store} />
    </View>
  );
}
