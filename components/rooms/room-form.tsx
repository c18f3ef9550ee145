import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import RoomFields from "@/components/rooms/room-fields";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { updateRoom } from "@/database/rooms";
import type { Room } from "@/database/schema/rooms";
import { createRoomSchema, type RoomFormValues } from "@/domain/room-names";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";

export default function RoomForm({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRoomSchema(t)),
    defaultValues: { name: room.name, roomType: room.roomType },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);
  const [saveRoom, isSaving] = useAction((changes: RoomFormValues) => {
    updateRoom(database, room.id, changes);
    haptics.playEffect("save");
    leaveScreen();
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={room.name}
      title={t("rooms.edit")}
      footer={
        <PillButton
          label={t("rooms.form.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveRoom)}
        />
      }
    >
      <View className="gap-6 pt-3">
        <RoomFields control={control} />
      </View>
    </ScreenContainer>
  );
}
