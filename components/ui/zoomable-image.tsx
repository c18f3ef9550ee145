import { Image, type ImageStyle } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { useDisplayUri } from "@/hooks/use-display-uri";

interface ZoomableImageProps {
  /** Relative to the data directory. */
  path: string;
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** A scale about the view's center, followed by a translation in points. */
type Zoom = { scale: number; x: number; y: number };

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * expo-image decodes at the layout size, so twice the view's size keeps detail for zooming. With
 * allowDownscaling=false, a 50-megapixel file would exceed Android's bitmap limit and crash.
 */
const OVERSAMPLED_STYLE: ImageStyle = {
  position: "absolute",
  left: "-50%",
  top: "-50%",
  width: "200%",
  height: "200%",
  transform: [{ scale: 0.5 }],
};

/** Fills its parent with a stored image that zooms by pinch and double tap. */
export function ZoomableImage({ path, label, onZoomChange }: ZoomableImageProps) {
  const { t } = useTranslation();
  const uri = useDisplayUri(path);
  const [isZoomed, setIsZoomed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const viewSize = useSharedValue({ width: 0, height: 0 });
  const aspectRatio = useSharedValue(1);
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  /** Limits the translation so that no edge of the image moves inside the view. */
  const clampTranslation = ({ scale, x, y }: Zoom): Zoom => {
    "worklet";
    const { width, height } = viewSize.get();
    const imageWidth = Math.min(width, height * aspectRatio.get()) * scale;
    const maxX = Math.max(0, imageWidth - width) / 2;
    const maxY = Math.max(0, imageWidth / aspectRatio.get() - height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Returns the zoom at scale that keeps the pixel under the focal point in place. */
  const computeZoom = (scale: number, focalX: number, focalY: number): Zoom => {
    "worklet";
    const previous = zoom.get();
    const offsetX = focalX - viewSize.get().width / 2;
    const offsetY = focalY - viewSize.get().height / 2;
    return clampTranslation({
      scale,
      x: offsetX + ((previous.x - offsetX) * scale) / previous.scale,
      y: offsetY + ((previous.y - offsetY) * scale) / previous.scale,
    });
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(computeZoom(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(reportScale, zoom.get().scale));
  // At scale 1, a horizontal drag belongs to the pager around the image.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(30)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(computeZoom(scale, x, y)));
      scheduleOnRN(reportScale, scale);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (hasFailed) {
    return (
      <View className="flex-1 justify-center">
        <EmptyListMessage
          icon="image-outline"
          title={t("photos.loadFailed.title")}
          message={t("photos.loadFailed.message")}
        />
      </View>
    );
  }
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          viewSize.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            style={OVERSAMPLED_STYLE}
            onLoad={({ source }) => aspectRatio.set(source.width / source.height)}
            onError={() => setHasFailed(true)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
