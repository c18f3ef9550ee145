import { useState } from "react";
import { useTranslation } from "react-i18next";
import PlanRoomPicker from "@/components/handover/plan-room-picker";
import RoomCard from "@/components/handover/room-card";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { AppText } from "@/components/ui/app-text";
import { PillButton } from "@/components/ui/pill-button";
import { SelectionPanel } from "@/components/ui/selection-panel";
import { findMoveIn, listPlanRooms } from "@/database/handovers";
import { createId } from "@/database/ids";
import { addItems, createHandoverRoom } from "@/domain/handover/content";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function RoomsStep({ handover, errors }: HandoverStepProps) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  const planRooms = useDatabaseQuery(listPlanRooms, handover.buildingId);
  const moveInHandover = useDatabaseQuery(findMoveIn, handover.moveInId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { rooms } = handover.content;
  const inspectedCount = rooms.filter((room) => room.isInspected).length;

  return (
    <>
      <AppText variant="secondary">
        {rooms.length === 0
          ? t("handover.rooms.hint")
          : t("handover.rooms.progress", { inspectedCount, roomCount: rooms.length })}
      </AppText>
      {rooms.map((room, index) => (
        <RoomCard
          key={room.id}
          handover={handover}
          moveInHandover={moveInHandover}
          errors={errors}
          room={room}
          index={index}
        />
      ))}
      {planRooms.length > 0 && (
        <PillButton
          variant="secondary"
          icon="grid-outline"
          label={t("handover.rooms.pick")}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PillButton
        variant="secondary"
        icon="add"
        label={t("handover.rooms.add")}
        onPress={() => saveUpdate(addItems("rooms", [createHandoverRoom(createId())]))}
      />
      {isPickerOpen && (
        <SelectionPanel label={t("handover.rooms.pick")} onClose={() => setIsPickerOpen(false)}>
          <PlanRoomPicker handover={handover} planRooms={planRooms} />
        </SelectionPanel>
      )}
    </>
  );
}
