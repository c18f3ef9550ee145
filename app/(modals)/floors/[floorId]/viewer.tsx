import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import DrawRoomButton from "@/components/editor/draw-room-button";
import { MessageScreen, MissingRecordScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import ModelViewer from "@/components/viewer/model-viewer";
import { findFloor } from "@/database/floors";
import { listRooms } from "@/database/rooms";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

function NoRoomsScreen({ floorId }: { floorId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canScan = useServices().roomScanner.isSupported();
  return (
    <MessageScreen
      navigation="close"
      icon="cube-outline"
      title={t("viewer.empty.title")}
      message={t("viewer.empty.message")}
    >
      {canScan && (
        <PillButton
          icon="scan-outline"
          label={t("floors.scan")}
          onPress={() => router.replace(`/floors/${floorId}/scan`)}
        />
      )}
      <DrawRoomButton floorId={floorId} variant={canScan ? "secondary" : "primary"} />
    </MessageScreen>
  );
}

export default function ViewerScreen() {
  const { floorId, roomId } = useLocalSearchParams<{ floorId: string; roomId?: string }>();
  const floor = useDatabaseQuery(findFloor, floorId);
  const rooms = useDatabaseQuery(listRooms, floorId);

  const isRoomMissing = roomId !== undefined && !rooms.some((room) => room.id === roomId);
  if (!floor || isRoomMissing) return <MissingRecordScreen />;
  if (rooms.length === 0) return <NoRoomsScreen floorId={floorId} />;
  return (
    <ModelViewer
      key={roomId ?? floorId}
      floor={floor}
      rooms={rooms}
      initialRoomId={roomId ?? null}
    />
  );
}
