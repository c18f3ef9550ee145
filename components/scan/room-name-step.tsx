import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { AppText } from "@/components/ui/app-text";
import { ButtonPair } from "@/components/ui/button-pair";
import { FilterChips } from "@/components/ui/choice-chips";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { ScreenContainer } from "@/components/ui/screen-container";
import { listRooms, updateRoom } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import { joinLabels } from "@/domain/labels";
import { suggestRoomName } from "@/domain/room-names";
import { ROOM_TYPES } from "@/domain/rooms";
import { createNameSchema } from "@/domain/validation";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { ScanStore } from "@/services/scan/scan-store";

/** Renames room, which is already saved under its default name. */
export default function RoomNameStep({ store, room }: { store: ScanStore; room: Room }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { formatArea, formatLength } = useFormatters();
  const { showError } = useToast();
  const otherRooms = useDatabaseQuery(listRooms, room.floorId).filter(({ id }) => id !== room.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t) })),
    defaultValues: { name: room.name },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  // The type that RoomPlan recognized comes first.
  const usedNames = otherRooms.map(({ name }) => name);
  const suggestions = [...new Set([room.roomType, ...ROOM_TYPES])]
    .filter((roomType) => roomType !== "other")
    .map((roomType) => ({ roomType, name: suggestRoomName(t, roomType, usedNames) }));

  function renameRoom(name: string): void {
    const suggestion = suggestions.find((entry) => entry.name === name);
    updateRoom(database, room.id, suggestion ?? { name });
  }

  const [scanNextRoom] = useAction(async ({ name }: { name: string }) => {
    renameRoom(name);
    await store.getState().startRoom();
  });
  const [completeScan, isCompleting] = useAction(async ({ name }: { name: string }) => {
    renameRoom(name);
    await store.getState().endSession().catch(showError);
    leaveScreen();
  });
  const isBusy = isCompleting || isLeaving;

  return (
    <ScreenContainer
      navigation="close"
      overline={t("scan.naming.overline")}
      title={t("scan.naming.title")}
      footer={
        <ButtonPair
          secondary={{
            label: t("scan.naming.scanNext"),
            disabled: isBusy,
            onPress: handleSubmit(scanNextRoom),
          }}
          primary={{ label: t("common.done"), isBusy, onPress: handleSubmit(completeScan) }}
        />
      }
    >
      <View className="gap-4 pt-1">
        <FormTextInput
          control={control}
          name="name"
          label={t("rooms.form.name")}
          selectTextOnFocus
          enterKeyHint="done"
        />
        <Controller
          control={control}
          name="name"
          render={({ field }) => (
            <FilterChips
              label={t("scan.naming.suggestions")}
              options={suggestions.map(({ name }) => ({ value: name, label: name }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <View className="overflow-hidden rounded-3xl border border-border">
          <View className="h-52 bg-surface">
            <PlanThumbnail rooms={[room]} padding={24} hasGrid />
          </View>
          <AppText variant="rowTitle" isTabular className="p-4 text-center">
            {joinLabels(
              formatArea(room.areaM2, room.isEstimate),
              t("rooms.height", { height: formatLength(room.heightM) }),
            )}
          </AppText>
        </View>
        <NoticeBanner icon="walk-outline" message={t("scan.naming.nextRoomHint")} />
      </View>
    </ScreenContainer>
  );
}
