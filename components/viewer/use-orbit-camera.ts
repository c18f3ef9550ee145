import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { type Camera, DEFAULT_CAMERA, interpolateCamera } from "@/domain/mesh/camera";

export interface OrbitCamera {
  /** The camera to draw with. It equals `target` unless an animation is running. */
  camera: DerivedValue<Camera>;
  target: SharedValue<Camera>;
  /** Callable from either thread. */
  animateCamera: (end: Camera) => void;
}

export function useOrbitCamera(): OrbitCamera {
  const start = useSharedValue(DEFAULT_CAMERA);
  const target = useSharedValue(DEFAULT_CAMERA);
  const progress = useSharedValue(1);
  const camera = useDerivedValue(() =>
    interpolateCamera(start.get(), target.get(), progress.get()),
  );

  const animateCamera = (end: Camera): void => {
    "worklet";
    start.set(camera.get());
    progress.set(0);
    target.set(end);
    progress.set(withTiming(1));
  };

  return { camera, target, animateCamera };
}
