import { DashPathEffect, Group, Path } from "@shopify/react-native-skia";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import type { ThemePalette } from "@/constants/tokens";
import { buildPlanPaths } from "@/domain/floor-plan/plan-paths";
import type { PlanStroke } from "@/domain/floor-plan/plan-style";
import type { PlanDrawing } from "@/domain/floor-plan/types";

interface LayerProps {
  /** A prop, because React context does not reach into a Skia canvas. */
  colors: ThemePalette;
  /** Points per meter. Keeps the width of hairlines constant. */
  scale: DerivedValue<number>;
}

function Hairline({
  data,
  stroke,
  colors,
  scale,
}: LayerProps & { data: string; stroke: PlanStroke }) {
  const { color, width, opacity = 1, dash = 0 } = stroke;
  const strokeWidth = useDerivedValue(() => width / scale.get());
  const intervals = useDerivedValue(() => [dash / scale.get(), dash / scale.get()]);
  return (
    <Path
      path={data}
      color={colors[color]}
      opacity={opacity}
      style="stroke"
      strokeJoin="round"
      strokeWidth={strokeWidth}
    >
      {dash > 0 && <DashPathEffect intervals={intervals} />}
    </Path>
  );
}

/** Draws the shapes of drawing in meters, y up. The enclosing Group maps them to the canvas. */
export default function PlanLayers({
  drawing,
  colors,
  scale,
}: LayerProps & { drawing: PlanDrawing }) {
  return (
    <Group>
      {buildPlanPaths(drawing).map(({ data, fill, stroke }, index) => (
        <Group key={index}>
          {fill && <Path path={data} color={colors[fill]} />}
          {stroke && <Hairline data={data} stroke={stroke} colors={colors} scale={scale} />}
        </Group>
      ))}
    </Group>
  );
}
