import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ButtonPair } from "@/components/ui/button-pair";

interface FloorFooterProps {
  floorId: string;
  canScan: boolean;
  isImporting: boolean;
  onImport: () => void;
}

export default function FloorFooter({ floorId, canScan, isImporting, onImport }: FloorFooterProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const drawButton = {
    label: t("floors.draw"),
    icon: "pencil-outline",
    onPress: () => router.navigate(`/floors/${floorId}/draw`),
  } as const;

  if (!canScan) {
    return (
      <ButtonPair
        secondary={{
          label: t("capture.import.action"),
          icon: "download-outline",
          disabled: isImporting,
          onPress: onImport,
        }}
        primary={drawButton}
      />
    );
  }
  return (
    <ButtonPair
      secondary={drawButton}
      primary={{
        label: t("floors.scan"),
        icon: "scan-outline",
        onPress: () => router.navigate(`/floors/${floorId}/scan`),
      }}
    />
  );
}
