import type { Transforms3d } from "@shopify/react-native-skia";
import { useState } from "react";
import { Gesture, type PanGesture, type PinchGesture } from "react-native-gesture-handler";
import {
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { PlanViewport, ViewSize } from "@/domain/floor-plan/plan-viewport";
import { applyZoom, INITIAL_ZOOM, panZoom, scaleZoom } from "@/domain/floor-plan/plan-zoom";

interface PlanViewportControls {
  viewport: DerivedValue<PlanViewport>;
  /** Points per meter. */
  scale: DerivedValue<number>;
  /** For the Skia Group around PlanLayers. */
  transform: DerivedValue<Transforms3d>;
  pinchGesture: PinchGesture;
  /** Enabled only while zoomed in, so that an enclosing list can scroll. */
  panGesture: PanGesture;
  /** The zoom factor after the last gesture. 1 shows fittedViewport. */
  zoomFactor: number;
  setZoomFactor(zoomFactor: number): void;
}

/** Zooms and pans fittedViewport on the UI thread, inside a view of size. */
export function usePlanViewport(
  fittedViewport: PlanViewport,
  size: ViewSize,
): PlanViewportControls {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [zoomFactor, setSettledFactor] = useState(INITIAL_ZOOM.factor);

  const viewport = useDerivedValue(() => applyZoom(fittedViewport, zoom.get()));
  const scale = useDerivedValue(() => viewport.get().scale);
  const transform = useDerivedValue((): Transforms3d => {
    const current = viewport.get();
    return [
      { translateX: current.x },
      { translateY: current.y },
      { scaleX: current.scale },
      { scaleY: -current.scale },
    ];
  });

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleZoom(zoom.get(), zoom.get().factor * scaleChange, { x: focalX, y: focalY }, size),
      );
    })
    .onEnd(() => {
      scheduleOnRN(setSettledFactor, zoom.get().factor);
    });
  const panGesture = Gesture.Pan()
    .enabled(zoomFactor > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  function setZoomFactor(factor: number): void {
    const target = scaleZoom(zoom.get(), factor, { x: size.width / 2, y: size.height / 2 }, size);
    zoom.set(withTiming(target));
    setSettledFactor(target.factor);
  }

  return { viewport, scale, transform, pinchGesture, panGesture, zoomFactor, setZoomFactor };
}
