import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { OrbitCamera } from "@/components/viewer/use-orbit-camera";
import type { ViewSize } from "@/domain/floor-plan/plan-viewport";
import { DEFAULT_CAMERA, orbitCamera, panCamera, zoomCamera } from "@/domain/mesh/camera";

interface OrbitGestureAreaProps extends Pick<OrbitCamera, "target" | "animateCamera"> {
  viewport: ViewSize;
}

const RADIANS_PER_POINT = 0.008;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

/** One finger orbits, two fingers pan and zoom, and a double tap zooms in or out. */
export default function OrbitGestureArea({
  target,
  animateCamera,
  viewport,
  children,
}: PropsWithChildren<OrbitGestureAreaProps>) {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      target.set(
        numberOfPointers > 1
          ? panCamera(target.get(), { x: changeX, y: changeY }, viewport)
          : orbitCamera(target.get(), -changeX * RADIANS_PER_POINT, changeY * RADIANS_PER_POINT),
      );
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    target.set(zoomCamera(target.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const { azimuth, elevation, zoom } = target.get();
      animateCamera(
        zoom > DEFAULT_CAMERA.zoom
          ? { ...DEFAULT_CAMERA, azimuth, elevation }
          : zoomCamera(target.get(), DOUBLE_TAP_ZOOM_FACTOR, { x, y }, viewport),
      );
    });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch))}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        {children}
      </View>
    </GestureDetector>
  );
}
