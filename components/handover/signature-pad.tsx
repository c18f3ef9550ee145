import { useState, type Dispatch, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import SignatureDrawing from "@/components/handover/signature-drawing";
import { AppText } from "@/components/ui/app-text";
import type { Point } from "@/domain/geometry/types";
import { SIGNATURE_PAD_SIZE } from "@/domain/handover/signatures";
import type { Stroke } from "@/domain/handover/types";

interface SignaturePadProps {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

export default function SignaturePad({ strokes, setStrokes }: SignaturePadProps) {
  const { t } = useTranslation();
  const { width, height } = SIGNATURE_PAD_SIZE;
  const [scale, setScale] = useState(1);

  function toPadPoint({ x, y }: Point): Point {
    return {
      x: clamp(Math.round(x * scale), 0, width),
      y: clamp(Math.round(y * scale), 0, height),
    };
  }

  function startStroke(touch: Point): void {
    setStrokes((previous) => [...previous, [toPadPoint(touch)]]);
  }

  function extendStroke(touch: Point): void {
    setStrokes((previous) => [
      ...previous.slice(0, -1),
      [...(previous.at(-1) ?? []), toPadPoint(touch)],
    ]);
  }

  // The default minimum distance would drop the start of each stroke.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t("handover.signing.pad")}
        collapsable={false}
        className="w-full overflow-hidden rounded-3xl border border-border bg-surface"
        style={{ aspectRatio: width / height }}
        onLayout={({ nativeEvent }) => setScale(width / nativeEvent.layout.width)}
      >
        <View className="absolute bottom-4 left-6 right-6 border-t border-muted pt-1.5">
          <AppText variant="secondary">{t("handover.signing.padHint")}</AppText>
        </View>
        <View className="absolute inset-0" style={{ pointerEvents: "none" }}>
          <SignatureDrawing strokes={strokes} viewBox={`0 0 ${width} ${height}`} />
        </View>
      </View>
    </GestureDetector>
  );
}
