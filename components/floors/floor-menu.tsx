import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuPanel } from "@/components/ui/menu-panel";
import type { Floor } from "@/database/schema/floors";
import { useDeleteFloor } from "@/hooks/use-deletion";
import { useGoBack } from "@/hooks/use-go-back";

interface FloorMenuProps {
  floor: Floor;
  isOpen: boolean;
  onClose: () => void;
  onImport: () => void;
}

export default function FloorMenu({ floor, onImport, ...panelProps }: FloorMenuProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const deleteFloor = useDeleteFloor(useGoBack());
  return (
    <MenuPanel
      title={floor.label}
      items={[
        {
          title: t("capture.import.action"),
          subtitle: t("capture.import.hint"),
          icon: "download-outline",
          onPress: onImport,
        },
        {
          title: t("floors.rename"),
          icon: "pencil-outline",
          onPress: () => router.navigate(`/floors/${floor.id}/rename`),
        },
        {
          title: t("floors.delete"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: () => deleteFloor(floor),
        },
      ]}
      {...panelProps}
    />
  );
}
