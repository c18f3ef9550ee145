import { Canvas, Group } from "@shopify/react-native-skia";
import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import SceneLayers from "@/components/arrange/scene-layers";
import { RotationHandle, ShapeLabel } from "@/components/arrange/shape-overlays";
import type { Arrangement } from "@/components/arrange/use-arrangement";
import { useShapeDrag } from "@/components/arrange/use-shape-drag";
import DotGrid from "@/components/floor-plan/dot-grid";
import { usePlanViewport } from "@/components/floor-plan/use-plan-viewport";
import {
  type MovableShape,
  buildShapeLabels,
  computeHandlePoint,
} from "@/domain/arrange/arrange-scene";
import { findShapeAt } from "@/domain/arrange/drag";
import { computeViewBounds, isFullyVisible } from "@/domain/arrange/view-bounds";
import {
  type ViewSize,
  convertViewToPlan,
  createInsets,
  fitBounds,
} from "@/domain/floor-plan/plan-viewport";
import type { Point } from "@/domain/geometry/types";
import { useColors } from "@/hooks/use-colors";
import { useFormatters } from "@/hooks/use-formatters";

// Sizes are points.
const HANDLE_OFFSET = 5;
const VIEW_INSETS = createInsets(12);

interface ArrangeCanvasProps {
  arrangement: Arrangement;
  selectedShape: MovableShape;
  size: ViewSize;
}

export default function ArrangeCanvas({ arrangement, selectedShape, size }: ArrangeCanvasProps) {
  const colors = useColors();
  const formatters = useFormatters();
  const { scene, selectShape } = arrangement;

  // The view stays still between moves, unless a shape has left it.
  const [fittedBounds, setFittedBounds] = useState(scene.bounds);
  const fittedViewport = fitBounds(computeViewBounds(fittedBounds), size, VIEW_INSETS);
  if (
    fittedBounds !== scene.bounds &&
    !isFullyVisible(scene.bounds, fittedViewport, size, VIEW_INSETS)
  ) {
    setFittedBounds(scene.bounds);
  }
  const { viewport, scale, transform, pinchGesture, panGesture, zoomFactor } = usePlanViewport(
    fittedViewport,
    size,
  );
  const layoutScale = fittedViewport.scale * zoomFactor;

  const handlePoint = computeHandlePoint(selectedShape, HANDLE_OFFSET / layoutScale);
  const { dragGesture, dragPosition } = useShapeDrag(arrangement, viewport, handlePoint);

  function handleTap(viewPoint: Point): void {
    const shape = findShapeAt(
      scene.shapes,
      convertViewToPlan(viewPoint, viewport.get()),
      selectedShape.id,
    );
    if (shape) selectShape(shape.id);
  }
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(handleTap);
  const moveGesture = Gesture.Simultaneous(
    pinchGesture,
    Gesture.Exclusive(dragGesture, panGesture),
  );

  return (
    <GestureDetector gesture={Gesture.Race(moveGesture, tapGesture)}>
      <View collapsable={false} style={size}>
        <Canvas style={size}>
          <DotGrid {...size} color={colors["grid-dot"]} />
          <Group transform={transform}>
            <SceneLayers
              arrangement={arrangement}
              colors={colors}
              scale={scale}
              dragPosition={dragPosition}
            />
          </Group>
        </Canvas>
        {buildShapeLabels(scene, { formatters, scale: layoutScale }).map(({ shape, texts }) => (
          <ShapeLabel
            key={shape.id}
            shape={shape}
            texts={texts}
            layoutScale={layoutScale}
            viewport={viewport}
            dragPosition={dragPosition}
          />
        ))}
        <RotationHandle
          shape={selectedShape}
          point={handlePoint}
          viewport={viewport}
          dragPosition={dragPosition}
        />
      </View>
    </GestureDetector>
  );
}
