import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import { ListRow } from "@/components/ui/list-row";
import { listSideOpenings } from "@/domain/editor/selection";
import type { RoomSide } from "@/domain/editor/sides";
import { useFormatters } from "@/hooks/use-formatters";

interface OpeningListProps {
  editor: RoomEditor;
  side: RoomSide;
}

/** Selects an opening of side without a tap on the plan, which a screen reader cannot perform. */
export default function OpeningList({ editor: { draft, dispatch }, side }: OpeningListProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const openings = listSideOpenings(draft.geometry, side);
  if (openings.length === 0) return null;
  return (
    <View>
      {openings.map(({ id, kind, widthM, heightM }) => (
        <ListRow
          key={id}
          title={t(`editor.kinds.${kind}`)}
          subtitle={`${formatLength(widthM)} × ${formatLength(heightM)}`}
          hasChevron
          onPress={() => dispatch({ type: "select", target: { sideId: side.id, openingId: id } })}
        />
      ))}
    </View>
  );
}
