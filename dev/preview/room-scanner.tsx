import { View, type ViewProps } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { writeCacheFile } from "@/dev/fakes/cache-files";
import {
  createFakeRoomScanner,
  type FakeRoomScanner,
  type ScannerEnvironment,
} from "@/dev/fakes/room-scanner";
import { renderNextCameraPicture } from "@/dev/preview/camera-picture";
import type { ScanElementCounts, ScanInstruction } from "@/services/device/room-scanner";

const STEP_INTERVAL_MS = 1500;
const CAPTURE_STEPS: (ScanElementCounts & { instruction: ScanInstruction })[] = [
  { instruction: "normal", wallCount: 2, doorCount: 0, windowCount: 0, objectCount: 0 },
  { instruction: "moveCloseToWall", wallCount: 3, doorCount: 0, windowCount: 1, objectCount: 0 },
  { instruction: "slowDown", wallCount: 4, doorCount: 0, windowCount: 1, objectCount: 1 },
  { instruction: "normal", wallCount: 4, doorCount: 1, windowCount: 1, objectCount: 1 },
];

const WALL_EDGES = "M0 170 120 240 390 205M120 240V520M0 610 120 520 390 565";
const WINDOW_EDGES = "M25 290 85 305V430L25 455Z";

function PreviewCaptureView(props: ViewProps) {
  return (
    <View {...props}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id="roomLight" x1="0.4" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor="#6E655B" />
            <Stop offset="0.55" stopColor="#3D3932" />
            <Stop offset="1" stopColor="#171613" />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={844} fill="url(#roomLight)" />
        <Path d="M0 170 120 240V520L0 610Z" fill="black" opacity={0.1} />
        <Path d={WINDOW_EDGES} fill="#DCEBF7" opacity={0.22} />
        {[8, 2].map((strokeWidth) => (
          <Path
            key={strokeWidth}
            d={WALL_EDGES + WINDOW_EDGES}
            fill="none"
            stroke="white"
            strokeLinejoin="round"
            strokeWidth={strokeWidth}
            opacity={strokeWidth === 2 ? 1 : 0.08}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The fake scanner with a drawn camera picture and a scripted sequence of capture events. */
export function createPreviewRoomScanner(environment: ScannerEnvironment): FakeRoomScanner {
  const fakeScanner = createFakeRoomScanner(environment);
  let timers: ReturnType<typeof setTimeout>[] = [];

  function emitStep({ instruction, ...counts }: (typeof CAPTURE_STEPS)[number]): void {
    fakeScanner.emitEvent((listener) => {
      listener.onInstruction(instruction);
      listener.onElementCounts(counts);
    });
  }

  return {
    ...fakeScanner,
    CaptureView: PreviewCaptureView,

    startRoom() {
      timers.forEach(clearTimeout);
      timers = CAPTURE_STEPS.map((step, index) =>
        setTimeout(() => emitStep(step), (index + 0.5) * STEP_INTERVAL_MS),
      );
      return fakeScanner.startRoom();
    },

    takePhoto: async () =>
      writeCacheFile(environment.fileStore, "photo.jpg", renderNextCameraPicture()),
  };
}
