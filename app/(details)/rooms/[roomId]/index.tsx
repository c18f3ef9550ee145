import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FloorPlan from "@/components/floor-plan/floor-plan";
import NotesAndPhotosStrip from "@/components/photos/notes-and-photos-strip";
import RoomFigures from "@/components/rooms/room-figures";
import { useDeleteRoom } from "@/components/rooms/use-delete-room";
import { LabeledValue } from "@/components/ui/labeled-value";
import { ListRow } from "@/components/ui/list-row";
import { MissingRecordScreen } from "@/components/ui/message-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { StatusBadge } from "@/components/ui/status-badge";
import { findFloor } from "@/database/floors";
import { findRoom } from "@/database/rooms";
import { joinLabels } from "@/domain/labels";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useServices } from "@/hooks/use-services";
import { useShareFile } from "@/hooks/use-share-file";
import { createRoomModel } from "@/services/export/create-room-model";

export default function RoomDetailScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { formatArea, formatDate } = useFormatters();
  const room = useDatabaseQuery(findRoom, roomId);
  const floor = useDatabaseQuery(findFloor, room?.floorId ?? "");
  const deleteRoom = useDeleteRoom(useGoBack());
  const shareFile = useShareFile();
  const [shareModel, isSharing] = useAction(async () =>
    shareFile(await createRoomModel(services, roomId)),
  );
  if (!room || !floor) return <MissingRecordScreen />;

  const scanDate = room.captureMethod === "scanned" && room.scannedAt && formatDate(room.scannedAt);

  return (
    <ScreenContainer
      navigation="back"
      overline={joinLabels(floor.building.name, floor.label)}
      title={room.name}
      titleAccessory={
        <LabeledValue
          label={t("buildings.detail.floorArea")}
          value={formatArea(room.areaM2, room.isEstimate)}
        />
      }
      actions={[
        {
          icon: "create-outline",
          label: t("rooms.edit"),
          onPress: () => router.navigate(`/rooms/${roomId}/edit`),
        },
      ]}
      footer={
        <PillButton
          icon="resize-outline"
          label={t("rooms.detail.correct")}
          onPress={() => router.navigate(`/rooms/${roomId}/correct`)}
        />
      }
    >
      <View className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <StatusBadge label={t(`rooms.types.${room.roomType}`)} />
          <StatusBadge
            tone="info"
            label={joinLabels(t(`rooms.methods.${room.captureMethod}`), scanDate)}
          />
        </View>
        {room.isEstimate && <NoticeBanner tone="warning" message={t("rooms.detail.estimate")} />}
        <FloorPlan
          name={room.name}
          rooms={[room]}
          onOpenViewer={() => router.navigate(`/floors/${floor.id}/viewer?roomId=${roomId}`)}
        />
        <RoomFigures room={room} />
      </View>
      <NotesAndPhotosStrip buildingId={floor.buildingId} floorId={floor.id} roomId={roomId} />
      <View className="mt-4">
        <ListRow
          icon="share-outline"
          title={t("rooms.detail.shareModel")}
          subtitle={t("rooms.detail.shareModelHint")}
          disabled={isSharing}
          onPress={shareModel}
        />
        <ListRow
          icon="trash-outline"
          title={t("rooms.delete")}
          color="danger"
          onPress={() => deleteRoom(room)}
        />
      </View>
    </ScreenContainer>
  );
}
