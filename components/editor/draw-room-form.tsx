import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EditorScreen from "@/components/editor/editor-screen";
import GeometryEditor from "@/components/editor/geometry-editor";
import { useRoomEditor } from "@/components/editor/use-room-editor";
import { type WallTrace, useWallTrace } from "@/components/editor/use-wall-trace";
import WallTraceEditor from "@/components/editor/wall-trace-editor";
import RoomFields from "@/components/rooms/room-fields";
import { ButtonPair } from "@/components/ui/button-pair";
import { FilterChips } from "@/components/ui/choice-chips";
import { ChoicePanel } from "@/components/ui/menu-panel";
import { PillButton } from "@/components/ui/pill-button";
import { listRooms } from "@/database/rooms";
import type { Floor } from "@/database/schema/floors";
import { ROOM_SHAPES, type RoomShape, createShapeDraft } from "@/domain/editor/room-draft";
import { IDENTITY_PLACEMENT } from "@/domain/geometry/placements";
import { type RoomFormValues, createRoomSchema, suggestRoomName } from "@/domain/room-names";
import { ROOM_TYPES, type RoomType } from "@/domain/rooms";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";
import { saveDrawnRoom } from "@/services/rooms/save-rooms";

function TraceButtons({ trace }: { trace: WallTrace }) {
  const { t } = useTranslation();
  return (
    <ButtonPair
      secondary={{ label: t("editor.trace.close"), onPress: trace.submitOutline }}
      primary={{
        label: t(trace.isNewWall ? "editor.trace.add" : "editor.trace.change"),
        onPress: trace.submitWall,
      }}
    />
  );
}

export default function DrawRoomForm({ floor }: { floor: Floor }) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const rooms = useDatabaseQuery(listRooms, floor.id);
  const editor = useRoomEditor(() =>
    createShapeDraft("rectangle", rooms[rooms.length - 1]?.heightM),
  );
  const trace = useWallTrace(editor);
  const [isNamePanelOpen, setIsNamePanelOpen] = useState(false);
  const { shape, geometry, openSteps } = editor.draft;

  function getDefaultName(type: RoomType): string {
    return suggestRoomName(
      t,
      type,
      rooms.map(({ name }) => name),
    );
  }

  const validateRoom = zodResolver(createRoomSchema(t));
  const { control, handleSubmit } = useForm<RoomFormValues>({
    resolver: (values, context, options) =>
      validateRoom(
        { ...values, name: values.name.trim() || getDefaultName(values.roomType) },
        context,
        options,
      ),
    defaultValues: { name: "", roomType: "other" },
  });
  const roomType = useWatch({ control, name: "roomType" });
  const hasNameOrType = useFormState({ control }).isDirty;
  const { leaveScreen, isLeaving } = useDiscardGuard(hasNameOrType || editor.history.length > 0);

  const [saveRoom, isSaving] = useAction((values: RoomFormValues) => {
    saveDrawnRoom(services, floor.id, { ...values, geometry });
    services.haptics.playEffect("save");
    // Every room but the first is saved apart from the others and still needs its position.
    if (rooms.length === 0) leaveScreen();
    else leaveScreen(() => router.replace(`/floors/${floor.id}/arrange`));
  });

  function changeShape(nextShape: RoomShape | null): void {
    if (!nextShape || nextShape === shape) return;
    editor.dispatch({ type: "setDraft", draft: createShapeDraft(nextShape, geometry.heightM) });
  }

  const saveButton = (
    <PillButton
      label={t("rooms.form.save")}
      disabled={editor.rejectedInputs.length > 0}
      isBusy={isSaving || isLeaving}
      onPress={hasNameOrType ? handleSubmit(saveRoom) : () => setIsNamePanelOpen(true)}
    />
  );

  return (
    <EditorScreen
      editor={editor}
      overline={floor.label}
      title={t("floors.drawRoom")}
      footer={openSteps ? <TraceButtons trace={trace} /> : saveButton}
    >
      <View className="gap-[18px]">
        <FilterChips
          label={t("editor.shape")}
          options={ROOM_SHAPES.map((value) => ({ value, label: t(`editor.shapes.${value}`) }))}
          value={shape}
          onChange={changeShape}
        />
        {openSteps ? (
          <WallTraceEditor trace={trace} />
        ) : (
          <View className="gap-6">
            <GeometryEditor
              editor={editor}
              roomType={roomType}
              placement={IDENTITY_PLACEMENT}
              isEstimate={false}
            />
            <RoomFields control={control} namePlaceholder={getDefaultName(roomType)} />
          </View>
        )}
      </View>
      <ChoicePanel
        title={t("scan.naming.title")}
        isOpen={isNamePanelOpen}
        onClose={() => setIsNamePanelOpen(false)}
        options={ROOM_TYPES.map((value) => ({ value, label: getDefaultName(value) }))}
        value={roomType}
        onChange={(type) => saveRoom({ name: getDefaultName(type), roomType: type })}
      />
    </EditorScreen>
  );
}
