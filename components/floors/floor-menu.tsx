import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useDeleteFloor } from "@/components/floors/use-delete-floor";
import { useSharePlanImage } from "@/components/listing/use-share-plan-image";
import { type MenuItem, MenuPanel } from "@/components/ui/menu-panel";
import type { Floor } from "@/database/schema/floors";
import { useGoBack } from "@/hooks/use-go-back";

interface FloorMenuProps {
  floor: Floor;
  hasRooms: boolean;
  isOpen: boolean;
  onClose: () => void;
  onImport: () => void;
}

export default function FloorMenu({ floor, hasRooms, onImport, ...panelProps }: FloorMenuProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const deleteFloor = useDeleteFloor(useGoBack());
  const sharePlanImage = useSharePlanImage();
  const shareItem: MenuItem = {
    title: t("listing.planImage.shareThis"),
    icon: "image-outline",
    onPress: () => sharePlanImage(floor),
  };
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
        ...(hasRooms ? [shareItem] : []),
        {
          title: t("inquiries.requestRepair"),
          icon: "construct-outline",
          onPress: () => router.navigate(`/inquiries/new?floorId=${floor.id}`),
        },
        {
          title: t("floors.rename"),
          icon: "create-outline",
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
