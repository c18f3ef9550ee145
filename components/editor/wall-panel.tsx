import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EditorLengthField from "@/components/editor/editor-length-field";
import FieldPair from "@/components/editor/field-pair";
import OpeningList from "@/components/editor/opening-list";
import { useDescribeEditError } from "@/components/editor/use-describe-edit-error";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import { AppText } from "@/components/ui/app-text";
import { FieldError } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TapTarget } from "@/components/ui/tap-target";
import { createId } from "@/database/ids";
import { type EditErrorReason, attemptEdit } from "@/domain/editor/edit-error";
import { mirrorRoom } from "@/domain/editor/mirror-room";
import { addOpening } from "@/domain/editor/openings";
import { getSelectedSide, listSidesClockwise } from "@/domain/editor/selection";
import { type RoomSide, getOppositeEnd } from "@/domain/editor/sides";
import type { OpeningKind } from "@/domain/geometry/types";

const OPENING_KINDS: OpeningKind[] = ["door", "window", "opening"];

function AddOpeningButtons({
  editor: { draft, dispatch },
  side,
}: {
  editor: RoomEditor;
  side: RoomSide;
}) {
  const { t } = useTranslation();
  const describeEditError = useDescribeEditError();
  const [error, setError] = useState<EditErrorReason | null>(null);

  function addOpeningOfKind(kind: OpeningKind): void {
    const id = createId();
    const result = attemptEdit(() => addOpening(draft.geometry, side.walls, { id, kind }));
    setError(result.error);
    if (!result.value) return;
    dispatch({ type: "setGeometry", geometry: result.value });
    dispatch({ type: "select", target: { sideId: side.id, openingId: id } });
  }

  if (side.walls.length === 0)
    return <AppText variant="secondary">{t("editor.wall.openSide")}</AppText>;
  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {OPENING_KINDS.map((kind) => (
          <TapTarget
            key={kind}
            aria-label={t(`editor.add.${kind}`)}
            onPress={() => addOpeningOfKind(kind)}
            className="min-h-11 grow flex-row items-center justify-center gap-0.5 rounded-2xl border border-border bg-card px-1.5"
          >
            <Icon name="add" size={18} />
            <AppText variant="action">{t(`editor.kinds.${kind}`)}</AppText>
          </TapTarget>
        ))}
      </View>
      <FieldError message={describeEditError(error)} />
    </View>
  );
}

export default function WallPanel({ editor }: { editor: RoomEditor }) {
  const { t } = useTranslation();
  const { draft, selection, activeInput, history, dispatch } = editor;
  const sides = listSidesClockwise(draft.geometry);
  const side = getSelectedSide(draft.geometry, selection);
  const sideIndex = sides.findIndex(({ id }) => id === side.id);

  function selectAdjacentSide(indexStep: 1 | -1): void {
    const { id: sideId } = sides[(sideIndex + indexStep + sides.length) % sides.length];
    dispatch({ type: "select", target: { sideId, openingId: null } });
  }

  function handleSubmitLength(): void {
    if (!activeInput?.error) selectAdjacentSide(1);
  }

  const swapEndButton = (
    <TapTarget
      aria-label={t("editor.wall.swapEnd")}
      onPress={() =>
        dispatch({ type: "setMovingEnd", movingEnd: getOppositeEnd(selection.movingEnd) })
      }
      className="h-11 w-11 items-end justify-center"
    >
      <Icon name="swap-horizontal" size={20} color="accent" />
    </TapTarget>
  );

  return (
    <View className="gap-3">
      <FieldPair>
        <EditorLengthField
          editor={editor}
          name="wallLength"
          trailing={swapEndButton}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={handleSubmitLength}
        />
        <EditorLengthField editor={editor} name="ceilingHeight" />
      </FieldPair>
      <View className="flex-row items-center gap-2">
        <AppText variant="rowTitle" aria-live="polite" className="flex-1">
          {t("editor.wall.position", { number: sideIndex + 1, wallCount: sides.length })}
        </AppText>
        {draft.shape === "lShape" && (
          <IconButton
            icon="repeat-outline"
            label={t("editor.wall.mirror")}
            onPress={() => dispatch({ type: "setGeometry", geometry: mirrorRoom(draft.geometry) })}
          />
        )}
        <IconButton
          icon="chevron-back"
          label={t("editor.wall.previous")}
          onPress={() => selectAdjacentSide(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("editor.wall.next")}
          onPress={() => selectAdjacentSide(1)}
        />
      </View>
      {/* The key clears the error after a change of the selection or the room. */}
      <AddOpeningButtons key={`${side.id}:${history.length}`} editor={editor} side={side} />
      <OpeningList editor={editor} side={side} />
      <AppText variant="secondary">{t("editor.wall.hint")}</AppText>
    </View>
  );
}
