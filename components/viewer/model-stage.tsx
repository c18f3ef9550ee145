import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { MeasuredView } from "@/components/ui/measured-view";
import DeferredModel from "@/components/viewer/deferred-model";
import { describeModel, summarizeModel } from "@/components/viewer/model-description";
import OrbitGestureArea from "@/components/viewer/orbit-gesture-area";
import type { OrbitCamera } from "@/components/viewer/use-orbit-camera";
import { buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { orbitCamera } from "@/domain/mesh/camera";
import type { RoomRecord } from "@/domain/rooms";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-has-large-text";

const TURN_ANGLE = Math.PI / 2;

/** The model with its caption, and buttons that turn it without a gesture. */
export default function ModelStage({
  rooms,
  camera,
  target,
  animateCamera,
}: OrbitCamera & { rooms: RoomRecord[] }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasLargeText = useHasLargeText();
  const geometry = useMemo(() => buildUprightFloorGeometry(rooms), [rooms]);

  function turnCamera(azimuthDelta: number): void {
    animateCamera(orbitCamera(target.get(), azimuthDelta, 0));
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeModel(geometry, t, formatters)}
        className="-mx-5 flex-1"
      >
        <MeasuredView>
          {(viewport) => (
            <OrbitGestureArea target={target} animateCamera={animateCamera} viewport={viewport}>
              <DeferredModel geometry={geometry} camera={camera} viewport={viewport} />
            </OrbitGestureArea>
          )}
        </MeasuredView>
      </View>
      <View className="flex-row items-center gap-2 pt-1">
        <IconButton
          icon="chevron-back"
          label={t("viewer.turnLeft")}
          onPress={() => turnCamera(-TURN_ANGLE)}
        />
        <View className="flex-1">
          <AppText variant="action" isTabular className="text-center">
            {summarizeModel(geometry, t, formatters)}
          </AppText>
          {!hasLargeText && (
            <AppText variant="secondary" className="text-center">
              {t("viewer.gestureHint")}
            </AppText>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t("viewer.turnRight")}
          onPress={() => turnCamera(TURN_ANGLE)}
        />
      </View>
    </>
  );
}
