import { View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import PlanLabels from "@/components/floor-plan/plan-labels";
import { Icon } from "@/components/ui/icon";
import type { MovableShape } from "@/domain/arrange/arrange-scene";
import { type DragPosition, getCurrentPlacement } from "@/domain/arrange/drag";
import { type PlanViewport, convertPlanToView } from "@/domain/floor-plan/plan-viewport";
import type { PlanText } from "@/domain/floor-plan/types";
import { invertPlacement, transformPoint } from "@/domain/geometry/placements";
import { subtractPoints } from "@/domain/geometry/points";
import type { Point } from "@/domain/geometry/types";

const HANDLE_SIZE = 32;

interface OverlayProps {
  shape: MovableShape;
  viewport: DerivedValue<PlanViewport>;
  dragPosition: DerivedValue<DragPosition | null>;
}

/** Returns a viewport whose origin is at scenePoint and follows shape while it is dragged. */
function useAttachedViewport(
  { shape, viewport, dragPosition }: OverlayProps,
  scenePoint: Point,
): DerivedValue<PlanViewport> {
  const { id, placement } = shape;
  const localPoint = transformPoint(scenePoint, invertPlacement(placement));
  return useDerivedValue(() => {
    const point = transformPoint(
      localPoint,
      getCurrentPlacement({ id, placement }, dragPosition.get()),
    );
    return { ...convertPlanToView(point, viewport.get()), scale: viewport.get().scale };
  });
}

/** texts are the lines of one label, which share their anchor. They stay upright. */
export function ShapeLabel({
  texts,
  layoutScale,
  ...overlayProps
}: OverlayProps & { texts: PlanText[]; layoutScale: number }) {
  const viewport = useAttachedViewport(overlayProps, texts[0].anchor);
  const relativeTexts = texts.map((text) => ({
    ...text,
    anchor: { x: 0, y: 0 },
    position: subtractPoints(text.position, text.anchor),
  }));
  return <PlanLabels texts={relativeTexts} viewport={viewport} layoutScale={layoutScale} />;
}

export function RotationHandle({ point, ...overlayProps }: OverlayProps & { point: Point }) {
  const viewport = useAttachedViewport(overlayProps, point);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: viewport.get().x }, { translateY: viewport.get().y }],
  }));
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          left: -HANDLE_SIZE / 2,
          top: -HANDLE_SIZE / 2,
          pointerEvents: "none",
        },
        positionStyle,
      ]}
    >
      <View
        testID="rotation-handle"
        className="items-center justify-center rounded-full border-2 border-card bg-accent"
        style={{ width: HANDLE_SIZE, height: HANDLE_SIZE }}
      >
        <Icon name="sync-outline" size={17} color="background" />
      </View>
    </Animated.View>
  );
}
