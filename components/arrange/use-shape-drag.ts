import { useEffect } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type DerivedValue, type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Arrangement } from "@/components/arrange/use-arrangement";
import {
  type DragPosition,
  type DragStart,
  collectGuides,
  computeDragPosition,
  findShapeAt,
  hasNewSnap,
} from "@/domain/arrange/drag";
import { type PlanViewport, convertViewToPlan } from "@/domain/floor-plan/plan-viewport";
import { computeDistance } from "@/domain/geometry/points";
import type { Point } from "@/domain/geometry/types";
import { useServices } from "@/hooks/use-services";

// Sizes are points.
const SNAP_DISTANCE = 14;
const HANDLE_TOUCH_RADIUS = 24;
const MIN_DRAG_DISTANCE = 4;

interface ShapeDrag {
  /** Fails at once if the touch starts outside every shape, which leaves it to the viewport. */
  dragGesture: PanGesture;
  /** Overrides the placement of one shape until its move is stored. */
  dragPosition: SharedValue<DragPosition | null>;
}

/** Moves a shape, or turns the selected one by its handle, on the UI thread. Writes on release. */
export function useShapeDrag(
  { scene, selectedId, selectShape, moveShape }: Arrangement,
  viewport: DerivedValue<PlanViewport>,
  handlePoint: Point,
): ShapeDrag {
  const { haptics } = useServices();
  const { shapes, backdropGuides } = scene;
  const dragStart = useSharedValue<DragStart | null>(null);
  const dragPosition = useSharedValue<DragPosition | null>(null);

  useEffect(() => dragPosition.set(null), [dragPosition, shapes]);

  function playSnapEffect(): void {
    haptics.playEffect("snap");
  }

  function storePosition({ shapeId, placement }: DragPosition): void {
    if (!moveShape(shapeId, placement)) dragPosition.set(null);
  }

  function findDragStart(viewPoint: Point): DragStart | null {
    "worklet";
    const point = convertViewToPlan(viewPoint, viewport.get());
    const isOnHandle =
      computeDistance(point, handlePoint) * viewport.get().scale < HANDLE_TOUCH_RADIUS;
    const shape = isOnHandle
      ? shapes.find(({ id }) => id === selectedId)
      : findShapeAt(shapes, point, selectedId);
    if (!shape) return null;
    const guides = collectGuides(shapes, shape.id, backdropGuides);
    return { kind: isOnHandle ? "rotate" : "move", shape, point, guides };
  }

  const dragGesture = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onTouchesDown(({ allTouches }, stateManager) => {
      dragStart.set(allTouches.length === 1 ? findDragStart(allTouches[0]) : null);
      if (!dragStart.get()) stateManager.fail();
    })
    .onStart(() => {
      const start = dragStart.get();
      if (start) scheduleOnRN(selectShape, start.shape.id);
    })
    .onUpdate((viewPoint) => {
      const start = dragStart.get();
      if (!start) return;
      const point = convertViewToPlan(viewPoint, viewport.get());
      const position = computeDragPosition(start, point, SNAP_DISTANCE / viewport.get().scale);
      if (hasNewSnap(dragPosition.get(), position)) scheduleOnRN(playSnapEffect);
      dragPosition.set(position);
    })
    .onEnd((_, isCompleted) => {
      const position = dragPosition.get();
      if (isCompleted && position) scheduleOnRN(storePosition, position);
      else dragPosition.set(null);
    });

  return { dragGesture, dragPosition };
}
