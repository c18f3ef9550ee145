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
import { findHandover } from "@/database/handovers";
import { createId } from "@/database/ids";
import { addDefect, removeItem, updateItem } from "@/domain/handover/content";
import { CONDITION_TONES, getRoomCondition } from "@/domain/handover/findings";
import { describeCondition, describeMoveInFindings } from "@/domain/handover/texts";
import type { Defect, HandoverRoom } from "@/domain/handover/types";
import { useDatabaseQuery } from "@/hooks/use-database-query";

function MoveInFindings({
  moveInId,
  text,
  defects = [],
}: {
  moveInId: string;
  text: string;
  defects?: Defect[];
}) {
  const moveIn = useDatabaseQuery(findHandover, moveInId);
  return (
    <View className="gap-2 rounded-2xl bg-surface px-4 py-3">
      <AppText variant="secondary">{text}</AppText>
      {moveIn &&
        defects.map(({ id }) => <PhotoThumbnails key={id} handover={moveIn} subjectId={id} />)}
    </View>
  );
}

export default function RoomCard({
  handover,
  errors,
  room,
  index,
}: HandoverStepProps & { room: HandoverRoom; index: number }) {
  const { t } = useTranslation();
  const { saveUpdate, saveRemoval } = useUpdateHandover(handover);
  const title = room.name.trim() || t("handover.rooms.numbered", { number: index + 1 });
  const moveInText = describeMoveInFindings(t, room);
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
      {handover.moveInId !== null && moveInText !== "" && (
        <MoveInFindings
          moveInId={handover.moveInId}
          text={moveInText}
          defects={room.moveIn?.defects}
        />
      )}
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
          label={t("handover.defects.add")}
          onPress={() => saveUpdate(addDefect(room.id, createId()))}
          className="grow"
        />
      </View>
    </ItemCard>
  );
}
