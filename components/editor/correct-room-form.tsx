import isEqual from "fast-deep-equal";
import { useTranslation } from "react-i18next";
import EditorScreen from "@/components/editor/editor-screen";
import GeometryEditor from "@/components/editor/geometry-editor";
import { useRoomEditor } from "@/components/editor/use-room-editor";
import { PillButton } from "@/components/ui/pill-button";
import type { Room } from "@/database/schema/rooms";
import { createStoredRoomDraft } from "@/domain/editor/room-draft";
import { computeUprightPlacement } from "@/domain/floor-plan/floor-geometry";
import { composePlacements } from "@/domain/geometry/placements";
import { useAction } from "@/hooks/use-action";
import { useConfirm } from "@/hooks/use-confirm";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { resetRoomToScan, updateRoomGeometry } from "@/services/rooms/edit-room";

export default function CorrectRoomForm({ room }: { room: Room }) {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const editor = useRoomEditor(() => createStoredRoomDraft(room));
  const { draft, history, rejectedInputs } = editor;
  const hasChanges = history.length > 0 && !isEqual(draft, history[0]);
  const hasErrors = rejectedInputs.length > 0;
  const { leaveScreen, isLeaving } = useDiscardGuard(hasChanges || hasErrors);

  const [saveRoom, isSaving] = useAction(() => {
    if (hasChanges) updateRoomGeometry(services, room.id, draft.geometry);
    services.haptics.playEffect("save");
    leaveScreen();
  });

  const [resetRoom] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t("editor.reset.title"),
      message: t("editor.reset.message"),
      confirmLabel: t("editor.reset.confirm"),
    });
    if (!isConfirmed) return;
    await resetRoomToScan(services, room.id);
    showSuccess(t("editor.reset.done"));
    leaveScreen();
  });

  return (
    <EditorScreen
      editor={editor}
      overline={room.name}
      title={t("editor.correctTitle")}
      footer={
        <PillButton
          label={t("rooms.form.save")}
          disabled={hasErrors}
          isBusy={isSaving || isLeaving}
          onPress={saveRoom}
        />
      }
    >
      <GeometryEditor
        editor={editor}
        roomType={room.roomType}
        isEstimate={room.isEstimate}
        placement={composePlacements(room.placement, computeUprightPlacement([room]))}
      />
      {room.captureMethod === "corrected" && (
        <PillButton
          variant="danger"
          icon="refresh-outline"
          label={t("editor.reset.action")}
          className="mt-6"
          onPress={resetRoom}
        />
      )}
    </EditorScreen>
  );
}
