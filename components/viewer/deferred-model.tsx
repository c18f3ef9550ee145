import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import ModelCanvas, { type ModelCanvasProps } from "@/components/viewer/model-canvas";
import { useColors } from "@/hooks/use-colors";

/** Commits a spinner first, because building a furnished floor blocks the JavaScript thread. */
export default function DeferredModel({ geometry, ...canvasProps }: ModelCanvasProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const deferredGeometry = useDeferredValue<typeof geometry | null>(geometry, null);
  return (
    <>
      {deferredGeometry && <ModelCanvas geometry={deferredGeometry} {...canvasProps} />}
      {deferredGeometry !== geometry && (
        <ActivityIndicator
          size="large"
          color={colors.muted}
          aria-label={t("viewer.preparingModel")}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
