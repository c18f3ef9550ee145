import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import FloorArranger from "@/components/arrange/floor-arranger";
import { MessageScreen, MissingRecordScreen } from "@/components/ui/message-screen";
import { PillButton } from "@/components/ui/pill-button";
import { findFloorStack } from "@/database/floor-stack";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function ArrangeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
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
      <PillButton
        icon="pencil-outline"
        label={t("floors.drawRoom")}
        onPress={() => router.replace(`/floors/${floorId}/draw`)}
      />
    </MessageScreen>
  );
}
