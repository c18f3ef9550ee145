import { useTheme } from "@react-navigation/native";
import {
  BlendMode,
  Canvas,
  createPicture,
  mixColors,
  Picture,
  type SkColor,
  Skia,
  VertexMode,
} from "@shopify/react-native-skia";
import { useMemo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { modelColorsByScheme } from "@/constants/model-colors";
import type { ColorScheme } from "@/constants/tokens";
import type { ViewSize } from "@/domain/floor-plan/plan-viewport";
import type { FloorGeometry } from "@/domain/floor-plan/types";
import type { Camera } from "@/domain/mesh/camera";
import { createProjection, projectScene } from "@/domain/mesh/projection";
import { buildScene } from "@/domain/mesh/scene";
import type { Surface } from "@/domain/mesh/solid";
import { buildTriangleBatches } from "@/domain/mesh/triangle-batches";

export interface ModelCanvasProps {
  geometry: FloorGeometry;
  camera: DerivedValue<Camera>;
  viewport: ViewSize;
}

/** Skia does not anti-alias vertices, so low-density screens get a larger canvas, scaled down. */
const SUPERSAMPLING_FACTOR = PixelRatio.get() > 2 ? 1 : 2;
const SHADE_COUNT = 25;
const MAX_SHADOW_RATIO = 0.36;

function createShades(scheme: ColorScheme): Record<Surface, SkColor[]> {
  const { surfaces, shadow } = modelColorsByScheme[scheme];
  const entries = Object.entries(surfaces).map(([surface, color]) => [
    surface,
    Array.from({ length: SHADE_COUNT }, (_, index) =>
      mixColors(MAX_SHADOW_RATIO * (1 - index / (SHADE_COUNT - 1)), color, shadow),
    ),
  ]);
  return Object.fromEntries(entries);
}

/** Projects and draws the scene on the UI thread whenever the camera changes. */
export default function ModelCanvas({ geometry, camera, viewport }: ModelCanvasProps) {
  const scheme = useTheme().dark ? "dark" : "light";
  const shades = useMemo(() => createShades(scheme), [scheme]);
  const scene = useMemo(() => buildScene(geometry), [geometry]);

  const canvasSize = {
    width: viewport.width * SUPERSAMPLING_FACTOR,
    height: viewport.height * SUPERSAMPLING_FACTOR,
  };

  const picture = useDerivedValue(() => {
    const faces = projectScene(scene, createProjection(scene, camera.get(), viewport));
    return createPicture((canvas) => {
      canvas.scale(SUPERSAMPLING_FACTOR, SUPERSAMPLING_FACTOR);
      const paint = Skia.Paint();
      for (const { positions, colors, indices } of buildTriangleBatches(faces, shades)) {
        const vertices = Skia.MakeVertices(VertexMode.Triangles, positions, null, colors, indices);
        // Dst selects the vertex colors instead of the paint's color.
        canvas.drawVertices(vertices, BlendMode.Dst, paint);
        vertices.dispose();
      }
    }, canvasSize);
  });

  return (
    <View
      style={{
        ...canvasSize,
        pointerEvents: "none",
        transformOrigin: "top left",
        transform: [{ scale: 1 / SUPERSAMPLING_FACTOR }],
      }}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
