import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import ArrangeCanvas from "@/components/arrange/arrange-canvas";
import { useArrangement } from "@/components/arrange/use-arrangement";
import { AppText } from "@/components/ui/app-text";
import { FilterChips } from "@/components/ui/choice-chips";
import { Icon } from "@/components/ui/icon";
import { type IconAction, IconButton } from "@/components/ui/icon-button";
import { MeasuredView } from "@/components/ui/measured-view";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { ScreenTitle } from "@/components/ui/screen-header";
import type { FloorStack } from "@/database/floor-stack";
import { rotateShape, translateShape } from "@/domain/arrange/drag";
import type { RoomOverlap } from "@/domain/arrange/overlaps";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

/** Screen readers cannot drag, so they move the selection by these distances in meters. */
const ACCESSIBLE_MOVES = [
  { name: "left", x: -0.1, y: 0 },
  { name: "right", x: 0.1, y: 0 },
  { name: "up", x: 0, y: 0.1 },
  { name: "down", x: 0, y: -0.1 },
] as const;

/** On a short screen the title moves up into the navigation bar, to leave the space to the plan. */
function ArrangeTitle({ floorLabel }: { floorLabel: string }) {
  const { t } = useTranslation();
  if (!useIsShortWindow()) {
    return <ScreenTitle navigation="close" overline={floorLabel} title={t("floors.arrange")} />;
  }
  return (
    <View className="-mt-12 mb-3 ml-14 h-11 justify-center" style={{ pointerEvents: "none" }}>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.1}>
        {t("floors.arrange")}
      </AppText>
    </View>
  );
}

/** Has a constant height, so that a warning does not resize the plan above it. */
function StatusLine({ overlaps, hint }: { overlaps: RoomOverlap[]; hint: string }) {
  const { t } = useTranslation();
  const hasOverlap = overlaps.length > 0;
  const [first, second] = overlaps[0]?.roomNames ?? [];
  const warning =
    overlaps.length === 1
      ? t("arrange.overlap", { first, second })
      : t("arrange.overlapCount", { overlapCount: overlaps.length });
  const color = hasOverlap ? "danger-text" : "muted";
  return (
    <View
      role="status"
      aria-live="polite"
      className={`h-14 flex-row items-center gap-2.5 px-4 ${hasOverlap ? "bg-danger-fill" : "bg-surface"}`}
    >
      <Icon name={hasOverlap ? "warning-outline" : "move-outline"} size={20} color={color} />
      <AppText
        variant="secondary"
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {hasOverlap ? warning : hint}
      </AppText>
    </View>
  );
}

export default function FloorArranger({ stack }: { stack: FloorStack }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { floor, floorBelow } = stack;
  const arrangement = useArrangement(stack);
  const { scene, selectedId, moveShape } = arrangement;
  const selectedShape = scene.shapes.find(({ id }) => id === selectedId) ?? scene.shapes[0];
  const isFloorSelected = selectedId === floor.id;
  const options = [
    ...(floorBelow ? [{ value: floor.id, label: t("arrange.wholeFloor") }] : []),
    ...floor.rooms.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const alignAction: IconAction = {
    icon: "locate-outline",
    label: t("arrange.alignAutomatically"),
    disabled: floor.storedPlacement === null,
    onPress: arrangement.resetFloorPlacement,
  };
  const undoAction: IconAction = {
    icon: "arrow-undo-outline",
    label: t("editor.undo"),
    disabled: !arrangement.canUndo,
    onPress: arrangement.undoMove,
  };

  function rotateSelection(angle: number): void {
    moveShape(selectedShape.id, rotateShape(selectedShape, angle));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = ACCESSIBLE_MOVES.find(({ name }) => name === nativeEvent.actionName);
    if (move) moveShape(selectedShape.id, translateShape(selectedShape, move));
  }

  return (
    <ScreenFrame
      navigation="close"
      actions={isFloorSelected ? [alignAction, undoAction] : [undoAction]}
      footer={
        <View className="flex-row items-center gap-2.5">
          <View style={{ transform: [{ scaleX: -1 }] }}>
            <IconButton
              icon="reload-outline"
              label={t("arrange.rotateLeft")}
              onPress={() => rotateSelection(Math.PI / 2)}
            />
          </View>
          <IconButton
            icon="reload-outline"
            label={t("arrange.rotateRight")}
            onPress={() => rotateSelection(-Math.PI / 2)}
          />
          <PillButton label={t("common.done")} className="flex-1" onPress={goBack} />
        </View>
      }
    >
      <View className="flex-1 px-5 pb-4">
        <ArrangeTitle floorLabel={floor.label} />
        <FilterChips
          label={t("arrange.selection")}
          options={options}
          value={selectedId}
          onChange={arrangement.selectShape}
        />
        <View className="mt-4 flex-1 overflow-hidden rounded-3xl border border-border bg-surface">
          <View
            accessible
            role="img"
            aria-label={t("arrange.plan", {
              name: options.find(({ value }) => value === selectedId)?.label,
            })}
            accessibilityActions={ACCESSIBLE_MOVES.map(({ name }) => ({
              name,
              label: t(`arrange.moves.${name}`),
            }))}
            onAccessibilityAction={handleAccessibilityAction}
            className="flex-1"
          >
            {/* Rooms and the whole floor have different coordinates, so each gets a fresh view. */}
            <MeasuredView>
              {(size) => (
                <ArrangeCanvas
                  key={String(isFloorSelected)}
                  arrangement={arrangement}
                  selectedShape={selectedShape}
                  size={size}
                />
              )}
            </MeasuredView>
          </View>
          <StatusLine
            overlaps={arrangement.overlaps}
            hint={
              isFloorSelected
                ? t("arrange.floorHint", { name: floorBelow?.label })
                : t("arrange.roomHint")
            }
          />
        </View>
      </View>
    </ScreenFrame>
  );
}
