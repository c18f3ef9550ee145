import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EditorLengthField from "@/components/editor/editor-length-field";
import FieldPair from "@/components/editor/field-pair";
import SwingPicker from "@/components/editor/swing-picker";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { removeOpening, setDoorSwing } from "@/domain/editor/openings";
import type { Opening } from "@/domain/geometry/types";
import { useServices } from "@/hooks/use-services";

interface OpeningPanelProps {
  editor: RoomEditor;
  opening: Opening;
  /** The direction of the opening's wall in the plan. */
  wallAngle: number;
}

export default function OpeningPanel({ editor, opening, wallAngle }: OpeningPanelProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const {
    draft: { geometry },
    selection,
    dispatch,
  } = editor;

  function selectWall(): void {
    dispatch({ type: "select", target: { sideId: selection.sideId, openingId: null } });
  }

  function removeSelectedOpening(): void {
    selectWall();
    dispatch({ type: "setGeometry", geometry: removeOpening(geometry, opening) });
    haptics.playEffect("delete");
  }

  return (
    <View className="-mt-2 gap-4">
      <View className="flex-row items-center gap-2">
        <AppText role="heading" variant="heading" className="flex-1">
          {t(`editor.kinds.${opening.kind}`)}
        </AppText>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t(`editor.remove.${opening.kind}`)}
          onPress={removeSelectedOpening}
        />
        <IconButton icon="checkmark" label={t("editor.opening.done")} onPress={selectWall} />
      </View>
      <FieldPair>
        <EditorLengthField editor={editor} name="width" />
        <EditorLengthField editor={editor} name="height" />
      </FieldPair>
      <FieldPair>
        <EditorLengthField editor={editor} name="fromLeft" />
        <EditorLengthField editor={editor} name="fromRight" />
      </FieldPair>
      {opening.kind === "window" && <EditorLengthField editor={editor} name="sill" />}
      {opening.kind === "door" && (
        <SwingPicker
          value={opening.swing}
          wallAngle={wallAngle}
          onChange={(swing) =>
            dispatch({ type: "setGeometry", geometry: setDoorSwing(geometry, opening, swing) })
          }
        />
      )}
      <AppText variant="secondary">{t("editor.opening.hint")}</AppText>
    </View>
  );
}
