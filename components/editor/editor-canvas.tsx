import { Canvas, Group } from "@shopify/react-native-skia";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import HighlightLayer from "@/components/editor/highlight-layer";
import DotGrid from "@/components/floor-plan/dot-grid";
import PlanLabels from "@/components/floor-plan/plan-labels";
import PlanLayers from "@/components/floor-plan/plan-layers";
import { usePlanViewport } from "@/components/floor-plan/use-plan-viewport";
import { AppText } from "@/components/ui/app-text";
import { MeasuredView } from "@/components/ui/measured-view";
import type { Highlight } from "@/domain/editor/highlight";
import {
  type ViewSize,
  convertViewToPlan,
  createInsets,
  fitBounds,
} from "@/domain/floor-plan/plan-viewport";
import type { PlanAnnotationOptions, PlanDrawing } from "@/domain/floor-plan/types";
import type { Bounds, Point } from "@/domain/geometry/types";
import { joinLabels } from "@/domain/labels";
import { useColors } from "@/hooks/use-colors";
import { useFormatters } from "@/hooks/use-formatters";

// Sizes are points.
const PLAN_PADDING = 34;
const TAP_RADIUS = 38;
const MIN_HEIGHT = 170;

const WINDOW_HEIGHT_FRACTION = 0.31;
/** The part of the canvas that scrolls out of view above a focused field. */
const KEYBOARD_HIDDEN_FRACTION = 0.26;

interface EditorCanvasProps {
  bounds: Bounds;
  buildDrawing: (options: PlanAnnotationOptions) => PlanDrawing;
  highlight: Highlight;
  /** null while the walls enclose no area. */
  areaText: string | null;
  onTap: (point: Point, toleranceM: number) => void;
}

function CanvasContent({
  bounds,
  buildDrawing,
  highlight,
  areaText,
  onTap,
  size,
}: EditorCanvasProps & { size: ViewSize }) {
  const colors = useColors();
  const formatters = useFormatters();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const top = PLAN_PADDING + (isKeyboardVisible ? size.height * KEYBOARD_HIDDEN_FRACTION : 0);
  const fittedViewport = fitBounds(bounds, size, { ...createInsets(PLAN_PADDING), top });
  const { viewport, scale, transform, pinchGesture, panGesture, zoomFactor } = usePlanViewport(
    fittedViewport,
    size,
  );
  const layoutScale = fittedViewport.scale * zoomFactor;
  const drawing = buildDrawing({ formatters, scale: layoutScale });
  const needsAreaBadge = areaText !== null && !drawing.texts.some(({ text }) => text === areaText);

  function handleTap(viewPoint: Point): void {
    onTap(convertViewToPlan(viewPoint, viewport.get()), TAP_RADIUS / layoutScale);
  }
  const tapGesture = Gesture.Tap().maxDistance(10).runOnJS(true).onStart(handleTap);

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinchGesture, panGesture), tapGesture)}
    >
      <View collapsable={false} style={size}>
        <Canvas style={size}>
          <DotGrid {...size} color={colors["grid-dot"]} />
          <Group transform={transform}>
            <PlanLayers drawing={drawing} colors={colors} scale={scale} />
            <HighlightLayer highlight={highlight} colors={colors} scale={scale} />
          </Group>
        </Canvas>
        <PlanLabels texts={drawing.texts} viewport={viewport} layoutScale={layoutScale} />
        {needsAreaBadge && (
          <AppText variant="rowTitle" isTabular className="absolute bottom-2 right-4">
            {areaText}
          </AppText>
        )}
      </View>
    </GestureDetector>
  );
}

/** The live plan of the room editor. It zooms, and reports taps in plan coordinates. */
export default function EditorCanvas(props: EditorCanvasProps) {
  const { t } = useTranslation();
  const height = Math.max(
    Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION),
    MIN_HEIGHT,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels(t("editor.plan"), props.areaText)}
      className="w-full overflow-hidden rounded-3xl border border-border bg-surface"
      style={{ height }}
    >
      <MeasuredView>{(size) => <CanvasContent {...props} size={size} />}</MeasuredView>
    </View>
  );
}
