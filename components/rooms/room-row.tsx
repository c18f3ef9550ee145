import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteRoom } from "@/components/rooms/use-delete-room";
import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import type { Room } from "@/database/schema/rooms";
import { ROOM_COLOR_NAMES } from "@/domain/floor-plan/plan-style";
import { formatRoomSize } from "@/domain/floor-plan/room-size";
import { joinLabels } from "@/domain/labels";
import { useColors } from "@/hooks/use-colors";
import { useFormatters } from "@/hooks/use-formatters";

interface RoomRowProps {
  room: Room;
  /** The number that the plan shows where the name does not fit. */
  roomNumber: number;
  onPress: () => void;
}

export default function RoomRow({ room, roomNumber, onPress }: RoomRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const { formatArea, formatLength } = formatters;
  const deleteRoom = useDeleteRoom();
  const subtitle = joinLabels(
    formatRoomSize(room.outline, formatters),
    t("rooms.height", { height: formatLength(room.heightM) }).replaceAll(" ", "\u00A0"),
  );
  const numberTile = (
    <View
      className="h-8 w-8 items-center justify-center rounded-[10px] border border-border"
      style={{ backgroundColor: colors[ROOM_COLOR_NAMES[room.roomType]] }}
    >
      <AppText variant="caption" isTabular maxFontSizeMultiplier={1.3}>
        {roomNumber}
      </AppText>
    </View>
  );
  return (
    <SwipeToDelete itemId={room.id} onDelete={() => deleteRoom(room)}>
      {(deleteActionProps) => (
        <ListRow
          title={room.name}
          subtitle={subtitle}
          value={formatArea(room.areaM2, room.isEstimate)}
          leading={numberTile}
          hasChevron
          onPress={onPress}
          {...deleteActionProps}
        />
      )}
    </SwipeToDelete>
  );
}
