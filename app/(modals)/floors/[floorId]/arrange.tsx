import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import FloorArranger from "@/components/arrange/floor-arranger";
import DrawRoomButton from "@/components/editor/draw-room-button";
import { MessageScreen, MissingRecordScreen } from "@/components/ui/message-screen";
import { findFloorStack } from "@/database/floor-stack";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function ArrangeScreen() {
  const { t } = useTranslation();
  const { floorId } = useLocalSearchParams<{ floorId: string }>();
  const stack = useDatabaseQuery(findFloorStack, floorId);
  if (!stack) return <MissingRecordScreen />;
  if (stack.floor.rooms.length > 0) return <FloorArranger stack={stack} />;
  return (
    <MessageScreen
      navigation="close"
      icon="move-outline"
      title={t("arrange.empty.title")}
      message={t("arrange.empty.message")}
    >
      <DrawRoomButton floorId={floorId} />
    </MessageScreen>
  );
}
