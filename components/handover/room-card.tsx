import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import ChipButton from "@/components/handover/chip-button";
import DefectFields from "@/components/handover/defect-fields";
import ItemCard from "@/components/handover/item-card";
import PhotoThumbnails from "@/components/handover/photo-thumbnails";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { AppText } from "@/components/ui/app-text";
import type { Handover } from "@/database/handovers";
import { createId } from "@/database/ids";
import { addDefect, removeItem, updateItem } from "@/domain/handover/content";
import { CONDITION_TONES, getRoomCondition } from "@/domain/handover/findings";
import { describeCondition, describeMoveInFindings } from "@/domain/handover/texts";
import type { HandoverRoom } from "@/domain/handover/types";

interface RoomCardProps extends HandoverStepProps {
  /** The finished handover that this move-out was started from. */
  moveInHandover?: Handover;
  room: HandoverRoom;
  index: number;
}

function MoveInFindings({
  handover,
  moveInHandover,
  room,
}: Pick<RoomCardProps, "handover" | "moveInHandover" | "room">) {
  const { t } = useTranslation();
  const text = describeMoveInFindings(t, handover.content, room);
  if (text === "") return null;
  return (
    <View className="gap-2 rounded-2xl bg-surface px-4 py-3">
      <AppText variant="secondary">{text}</AppText>
      {moveInHandover &&
        room.moveIn?.defects.map(({ id }) => (
          <PhotoThumbnails key={id} handover={moveInHandover} subjectId={id} />
        ))}
    </View>
  );
}

export default function RoomCard({ handover, moveInHandover, errors, room, index }: RoomCardProps) {
  const { t } = useTranslation();
  const { saveUpdate, saveRemoval } = useUpdateHandover(handover);
  const title = room.name.trim() || t("handover.rooms.numbered", { number: index + 1 });
  return (
    <ItemCard
      title={title}
      badge={{ label: describeCondition(t, room), tone: CONDITION_TONES[getRoomCondition(room)] }}
      isRemovable={!room.moveIn}
      onRemove={() =>
        saveRemoval(removeItem("rooms", room.id), { name: title, hasInput: room.isInspected })
      }
    >
      {!room.moveIn && !room.planRoomId && (
        <AutosaveTextInput
          label={t("handover.rooms.name")}
          placeholder={t("handover.rooms.namePlaceholder")}
          autoFocus={room.name === ""}
          initialText={room.name}
          error={errors[room.id]}
          onSave={(name) => saveUpdate(updateItem("rooms", room.id, { name }))}
        />
      )}
      <MoveInFindings handover={handover} moveInHandover={moveInHandover} room={room} />
      {room.defects.map((defect, defectIndex) => (
        <DefectFields
          key={defect.id}
          handover={handover}
          errors={errors}
          defect={defect}
          index={defectIndex}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {room.defects.length === 0 && (
          <ChipButton
            icon={room.isInspected ? "checkmark-circle" : "ellipse-outline"}
            label={describeCondition(t, { ...room, isInspected: true })}
            isChecked={room.isInspected}
            onPress={() =>
              saveUpdate(updateItem("rooms", room.id, { isInspected: !room.isInspected }))
            }
            className="grow"
          />
        )}
        <ChipButton
          icon="add"
          label={t(
            room.moveIn?.defects.length ? "handover.defects.addNew" : "handover.defects.add",
          )}
          onPress={() => saveUpdate(addDefect(room.id, createId()))}
          className="grow"
        />
      </View>
    </ItemCard>
  );
}
