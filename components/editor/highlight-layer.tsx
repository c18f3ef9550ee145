import { Circle, DashPathEffect, Group, Line } from "@shopify/react-native-skia";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import type { ThemePalette } from "@/constants/tokens";
import type { Highlight } from "@/domain/editor/highlight";
import { getOppositeEnd } from "@/domain/editor/sides";
import { EXTERIOR_WALL_THICKNESS_M } from "@/domain/floor-plan/wall-thickness";

// Sizes are points.
const MIN_WALL_WIDTH = 6;
const HALO_WIDTH = 14;
const HANDLE_RADIUS = 10;
const HANDLE_HOLE_RADIUS = 6.5;
const DASH_LENGTH = 6;

interface HighlightLayerProps {
  highlight: Highlight;
  colors: ThemePalette;
  /** Points per meter. */
  scale: DerivedValue<number>;
}

export default function HighlightLayer({ highlight, colors, scale }: HighlightLayerProps) {
  const wallWidth = useDerivedValue(() =>
    Math.max(EXTERIOR_WALL_THICKNESS_M + 1 / scale.get(), MIN_WALL_WIDTH / scale.get()),
  );
  const haloWidth = useDerivedValue(() => wallWidth.get() + HALO_WIDTH / scale.get());
  const handleRadius = useDerivedValue(() => HANDLE_RADIUS / scale.get());
  const holeRadius = useDerivedValue(() => HANDLE_HOLE_RADIUS / scale.get());
  const intervals = useDerivedValue(() => [DASH_LENGTH / scale.get(), DASH_LENGTH / scale.get()]);
  const { segment } = highlight;
  const lineProps = {
    p1: segment.start,
    p2: segment.end,
    color: colors.accent,
    strokeWidth: wallWidth,
  };

  switch (highlight.kind) {
    case "wall":
      return (
        <Group>
          <Line {...lineProps} strokeWidth={haloWidth} opacity={0.12} />
          {highlight.solidSegments.map(({ start, end }, index) => (
            <Line key={index} {...lineProps} p1={start} p2={end} />
          ))}
          <Circle c={segment.start} r={handleRadius} color={colors.accent} />
          <Circle c={segment.end} r={handleRadius} color={colors.accent} />
          <Circle
            c={segment[getOppositeEnd(highlight.movingEnd)]}
            r={holeRadius}
            color={colors.card}
          />
        </Group>
      );
    case "opening":
      return (
        <Group>
          <Line {...lineProps} strokeWidth={haloWidth} opacity={0.3} />
          <Line
            {...lineProps}
            p1={highlight.measuredSegment.start}
            p2={highlight.measuredSegment.end}
          />
        </Group>
      );
    case "nextWall":
      return (
        <Line {...lineProps} opacity={0.45}>
          <DashPathEffect intervals={intervals} />
        </Line>
      );
  }
}
