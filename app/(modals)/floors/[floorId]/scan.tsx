import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import DrawRoomButton from "@/components/editor/draw-room-button";
import ScanFlow from "@/components/scan/scan-flow";
import { MessageScreen, MissingRecordScreen } from "@/components/ui/message-screen";
import { findFloor } from "@/database/floors";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useServices } from "@/hooks/use-services";

export default function ScanScreen() {
  const { t } = useTranslation();
  const { floorId } = useLocalSearchParams<{ floorId: string }>();
  const { roomScanner } = useServices();
  const floor = useDatabaseQuery(findFloor, floorId);

  if (!floor) return <MissingRecordScreen />;
  if (roomScanner.isSupported()) return <ScanFlow floor={floor} />;
  return (
    <MessageScreen
      navigation="close"
      icon="scan-outline"
      title={t("floors.noLidar.title")}
      message={t("floors.noLidar.message")}
    >
      <DrawRoomButton floorId={floorId} />
    </MessageScreen>
  );
}
