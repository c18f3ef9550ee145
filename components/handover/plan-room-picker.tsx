import { useTranslation } from "react-i18next";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { CheckboxRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { SelectionList } from "@/components/ui/selection-panel";
import type { Handover, PlanRoom } from "@/database/handovers";
import { createId } from "@/database/ids";
import { addItems, createHandoverRoom, removeItem } from "@/domain/handover/content";
import { joinLabels } from "@/domain/labels";

/** Selects among the rooms of the floor plans, inside a SelectionPanel. */
export default function PlanRoomPicker({
  handover,
  planRooms,
}: {
  handover: Handover;
  planRooms: PlanRoom[];
}) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  const roomsByPlanRoomId = new Map(handover.content.rooms.map((room) => [room.planRoomId, room]));
  const unselectedRooms = planRooms.filter(({ id }) => !roomsByPlanRoomId.has(id));
  const hasSeveralFloors = planRooms.some(({ floorId }) => floorId !== planRooms[0].floorId);

  function addPlanRooms(selectedRooms: PlanRoom[]): void {
    const rooms = selectedRooms.map(({ id, name, floorLabel }) =>
      createHandoverRoom(createId(), joinLabels(name, hasSeveralFloors && floorLabel), id),
    );
    saveUpdate(addItems("rooms", rooms));
  }

  return (
    <SelectionList
      overline={t("inputs.selectedCount", { count: planRooms.length - unselectedRooms.length })}
      title={t("handover.steps.rooms")}
      data={planRooms}
      keyExtractor={({ id }) => id}
      renderItem={({ item: planRoom, index }) => {
        const room = roomsByPlanRoomId.get(planRoom.id);
        const hasFindings = Boolean(room?.isInspected || room?.moveIn);
        const unselectedFloorRooms = unselectedRooms.filter(
          ({ floorId }) => floorId === planRoom.floorId,
        );
        return (
          <>
            {planRooms[index - 1]?.floorId !== planRoom.floorId && (
              <SectionHeader
                title={planRoom.floorLabel}
                action={{
                  label: t("handover.rooms.pickAll"),
                  icon: "add",
                  disabled: unselectedFloorRooms.length === 0,
                  onPress: () => addPlanRooms(unselectedFloorRooms),
                }}
              />
            )}
            <CheckboxRow
              title={planRoom.name}
              subtitle={hasFindings ? t("handover.rooms.hasFindings") : undefined}
              isChecked={room !== undefined}
              disabled={hasFindings}
              onChange={() =>
                room ? saveUpdate(removeItem("rooms", room.id)) : addPlanRooms([planRoom])
              }
            />
          </>
        );
      }}
    />
  );
}
