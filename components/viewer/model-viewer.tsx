import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { FilterChips } from "@/components/ui/choice-chips";
import { ScreenFrame, useContentBottomPadding } from "@/components/ui/screen-frame";
import ArButton from "@/components/viewer/ar-button";
import ModelStage from "@/components/viewer/model-stage";
import { useOrbitCamera } from "@/components/viewer/use-orbit-camera";
import type { FloorWithBuilding } from "@/database/floors";
import { joinLabels } from "@/domain/labels";
import { DEFAULT_CAMERA } from "@/domain/mesh/camera";
import type { RoomRecord } from "@/domain/rooms";
import { useIsShortWindow } from "@/hooks/use-is-short-window";
import { useServices } from "@/hooks/use-services";

interface ModelViewerProps {
  floor: FloorWithBuilding;
  rooms: RoomRecord[];
  /** null selects the whole floor. */
  initialRoomId: string | null;
}

function GridBackdrop() {
  return (
    <View className="flex-1 bg-surface">
      <PlanThumbnail rooms={[]} hasGrid />
    </View>
  );
}

export default function ModelViewer({ floor, rooms, initialRoomId }: ModelViewerProps) {
  const { t } = useTranslation();
  const { roomScanner } = useServices();
  const titleVariant = useIsShortWindow() ? "compactTitle" : "title";
  const orbit = useOrbitCamera();
  const [roomId, setRoomId] = useState(initialRoomId);
  const selectedRoom = rooms.find((room) => room.id === roomId);
  const visibleRooms = useMemo(
    () => rooms.filter((room) => roomId === null || room.id === roomId),
    [rooms, roomId],
  );

  // The key cancels a model that is still being written for the previous selection.
  const footer = roomScanner.isQuickLookAvailable() && (
    <ArButton key={roomId} buildingId={floor.buildingId} floorId={floor.id} roomId={roomId} />
  );
  const paddingBottom = useContentBottomPadding({ navigation: "close", footer });

  function resetCamera(): void {
    orbit.animateCamera(DEFAULT_CAMERA);
  }

  function selectRoom(nextRoomId: string | null): void {
    setRoomId(nextRoomId);
    resetCamera();
  }

  return (
    <ScreenFrame
      navigation="close"
      actions={[{ icon: "refresh", label: t("viewer.reset"), onPress: resetCamera }]}
      backdrop={<GridBackdrop />}
      footer={footer}
    >
      <View className="flex-1 px-5" style={{ paddingBottom }}>
        {/* One line each, unlike ScreenTitle, so that long names leave room for the model. */}
        <View className="pt-3">
          <AppText variant="label" numberOfLines={1}>
            {joinLabels(floor.building.name, selectedRoom && floor.label)}
          </AppText>
          <AppText role="heading" variant={titleVariant} numberOfLines={1}>
            {selectedRoom?.name ?? floor.label}
          </AppText>
        </View>
        <ModelStage rooms={visibleRooms} {...orbit} />
        {rooms.length > 1 && (
          <View className="pt-3">
            <FilterChips
              label={t("viewer.scope")}
              options={[
                { value: null, label: t("viewer.wholeFloor") },
                ...rooms.map((room) => ({ value: room.id, label: room.name })),
              ]}
              value={roomId}
              onChange={selectRoom}
            />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}
