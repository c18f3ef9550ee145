import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { PillButton } from "@/components/ui/pill-button";

interface DrawRoomButtonProps {
  floorId: string;
  variant?: "primary" | "secondary";
}

/** Replaces the current screen with the room editor. */
export default function DrawRoomButton({ floorId, variant }: DrawRoomButtonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <PillButton
      icon="pencil-outline"
      variant={variant}
      label={t("floors.drawRoom")}
      onPress={() => router.replace(`/floors/${floorId}/draw`)}
    />
  );
}
