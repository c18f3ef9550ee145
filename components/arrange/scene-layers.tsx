import { DashPathEffect, Group, Path, Points } from "@shopify/react-native-skia";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import type { Arrangement } from "@/components/arrange/use-arrangement";
import PlanLayers from "@/components/floor-plan/plan-layers";
import type { ThemePalette } from "@/constants/tokens";
import type { MovableShape } from "@/domain/arrange/arrange-scene";
import { type DragPosition, getCurrentPlacement, listGuideEnds } from "@/domain/arrange/drag";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { formatPolygonPath } from "@/domain/floor-plan/plan-paths";
import type { FloorGeometry } from "@/domain/floor-plan/types";
import type { Point } from "@/domain/geometry/types";

// Sizes are points.
const OUTLINE_WIDTH = 1.5;
const GUIDE_WIDTH = 5;
const DASH_LENGTH = 4;

interface LayerProps {
  colors: ThemePalette;
  /** Points per meter. */
  scale: DerivedValue<number>;
  dragPosition: DerivedValue<DragPosition | null>;
}

function ShapeLayer({
  shape,
  plan,
  colors,
  scale,
  dragPosition,
}: LayerProps & { shape: MovableShape; plan: FloorGeometry }) {
  const { id, placement } = shape;
  const transform = useDerivedValue(() => {
    const { x, y, rotation } = getCurrentPlacement({ id, placement }, dragPosition.get());
    return [{ translateX: x }, { translateY: y }, { rotate: rotation }];
  });
  return (
    <Group transform={transform}>
      <PlanLayers drawing={buildPlanDrawing(plan)} colors={colors} scale={scale} />
    </Group>
  );
}

interface MarkedAreaProps extends Pick<LayerProps, "scale"> {
  polygons: Point[][];
  color: string;
  fillOpacity: number;
}

function MarkedArea({ polygons, color, fillOpacity, scale }: MarkedAreaProps) {
  const strokeWidth = useDerivedValue(() => OUTLINE_WIDTH / scale.get());
  const intervals = useDerivedValue(() => [DASH_LENGTH / scale.get(), DASH_LENGTH / scale.get()]);
  if (polygons.length === 0) return null;
  const path = polygons.map(formatPolygonPath).join("");
  return (
    <Group color={color}>
      <Path path={path} opacity={fillOpacity} />
      <Path path={path} style="stroke" strokeWidth={strokeWidth}>
        <DashPathEffect intervals={intervals} />
      </Path>
    </Group>
  );
}

/** Draws the shapes, the floor below, overlaps and active snap guides, in scene coordinates. */
export default function SceneLayers({
  arrangement,
  ...layerProps
}: LayerProps & { arrangement: Arrangement }) {
  const { scene, overlaps, selectedId } = arrangement;
  const { colors, scale, dragPosition } = layerProps;
  const guideWidth = useDerivedValue(() => GUIDE_WIDTH / scale.get());
  const guideEnds = useDerivedValue(() => listGuideEnds(dragPosition.get()));
  const overlapOpacity = useDerivedValue((): number => (dragPosition.get() ? 0 : 1));
  const shapes = [...scene.shapes].sort(
    (a, b) => Number(a.id === selectedId) - Number(b.id === selectedId),
  );

  return (
    <Group>
      {shapes.map((shape) => (
        <ShapeLayer
          key={shape.id}
          {...layerProps}
          shape={shape}
          plan={scene.plans[shape.id]}
          colors={shape.id === selectedId ? { ...colors, wall: colors.accent } : colors}
        />
      ))}
      <MarkedArea
        polygons={scene.backdropOutlines}
        color={colors.muted}
        fillOpacity={0.1}
        scale={scale}
      />
      <Group opacity={overlapOpacity}>
        <MarkedArea
          polygons={overlaps.flatMap(({ polygons }) => polygons)}
          color={colors.danger}
          fillOpacity={0.35}
          scale={scale}
        />
      </Group>
      <Points
        points={guideEnds}
        mode="lines"
        color={colors["success-text"]}
        strokeWidth={guideWidth}
        strokeCap="round"
      />
    </Group>
  );
}
