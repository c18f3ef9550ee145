import { Canvas, Group } from "@shopify/react-native-skia";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import DotGrid from "@/components/floor-plan/dot-grid";
import PlanLabels from "@/components/floor-plan/plan-labels";
import PlanLayers from "@/components/floor-plan/plan-layers";
import PlanScaleBar from "@/components/floor-plan/plan-scale-bar";
import { usePlanViewport } from "@/components/floor-plan/use-plan-viewport";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MeasuredView } from "@/components/ui/measured-view";
import { TapTarget } from "@/components/ui/tap-target";
import { buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import {
  convertViewToPlan,
  fitAnnotatedFloor,
  type ViewSize,
} from "@/domain/floor-plan/plan-viewport";
import { isPointInPolygon } from "@/domain/geometry/polygons";
import type { Point } from "@/domain/geometry/types";
import type { RoomRecord } from "@/domain/rooms";
import { useColors } from "@/hooks/use-colors";
import { useFormatters } from "@/hooks/use-formatters";

const TOOLBAR_HEIGHT = 60;
const PLAN_INSETS = { top: 12, right: 16, bottom: 4, left: 12 };
const MIN_ASPECT_RATIO = 0.88;
/** Keeps the plan and its toolbar in view on a tablet in landscape. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.62;
const BUTTON_ZOOM_FACTOR = 2.5;

interface FloorPlanProps {
  /** The name of the floor or room, for screen readers. */
  name: string;
  rooms: RoomRecord[];
  onOpenViewer: () => void;
  onRoomPress?: (roomId: string) => void;
}

function PlanContent({
  name,
  rooms,
  onOpenViewer,
  onRoomPress,
  width,
  height,
}: FloorPlanProps & ViewSize) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const size = { width, height };
  const floor = useMemo(() => buildUprightFloorGeometry(rooms), [rooms]);
  const fittedViewport = useMemo(
    () => fitAnnotatedFloor(floor, { width, height }, PLAN_INSETS),
    [floor, width, height],
  );
  const { viewport, scale, transform, pinchGesture, panGesture, zoomFactor, setZoomFactor } =
    usePlanViewport(fittedViewport, size);
  const layoutScale = fittedViewport.scale * zoomFactor;
  const drawing = useMemo(
    () => buildPlanDrawing(floor, { formatters, scale: layoutScale }),
    [floor, formatters, layoutScale],
  );

  function handleTap(viewPoint: Point): void {
    const point = convertViewToPlan(viewPoint, viewport.get());
    const room = floor.rooms.find(({ outline }) => isPointInPolygon(point, outline));
    if (room) onRoomPress?.(room.id);
  }
  const tapGesture = Gesture.Tap()
    .withTestId("plan-tap")
    .maxDistance(10)
    .runOnJS(true)
    .onStart(handleTap);
  const isZoomed = zoomFactor > 1;

  return (
    <>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinchGesture, panGesture), tapGesture)}
      >
        <View
          accessible
          role="img"
          aria-label={t("floors.plan.label", { name })}
          collapsable={false}
          style={size}
        >
          <Canvas style={size}>
            <DotGrid {...size} color={colors["grid-dot"]} />
            <Group transform={transform}>
              <PlanLayers drawing={drawing} colors={colors} scale={scale} />
            </Group>
          </Canvas>
          <PlanLabels texts={drawing.texts} viewport={viewport} layoutScale={layoutScale} />
        </View>
      </GestureDetector>
      <View
        className={`flex-row items-center gap-2 border-t pl-5 pr-2 ${isZoomed ? "border-border" : "border-surface"}`}
        style={{ height: TOOLBAR_HEIGHT }}
      >
        <PlanScaleBar scale={scale} layoutScale={layoutScale} />
        <IconButton
          icon={isZoomed ? "contract-outline" : "expand-outline"}
          label={t(isZoomed ? "floors.plan.fit" : "floors.plan.zoomIn")}
          onPress={() => setZoomFactor(isZoomed ? 1 : BUTTON_ZOOM_FACTOR)}
        />
        <TapTarget
          aria-label={t("floors.view3d")}
          onPress={onOpenViewer}
          className="h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5"
        >
          <Icon name="cube-outline" size={18} />
          <AppText variant="action" maxFontSizeMultiplier={1.4}>
            {t("floors.plan.viewer")}
          </AppText>
        </TapTarget>
      </View>
    </>
  );
}

/** The zoomable plan of rooms, with labels, dimensions and a toolbar below it. */
export default function FloorPlan(props: FloorPlanProps) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const [frameWidth, setFrameWidth] = useState(0);
  return (
    <View
      className="w-full overflow-hidden rounded-3xl border border-border bg-surface"
      style={{ aspectRatio: Math.max(MIN_ASPECT_RATIO, frameWidth / maxHeight) }}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
    >
      <MeasuredView>
        {({ width, height }) => (
          <PlanContent {...props} width={width} height={height - TOOLBAR_HEIGHT} />
        )}
      </MeasuredView>
    </View>
  );
}
