import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { useColors } from "@/hooks/use-colors";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

const ROOM_SHAPES = [
  { color: "room-living", path: "M30 32h78v64H30z" },
  { color: "room-kitchen", path: "M108 32h52v46h-52z" },
  { color: "room-bedroom", path: "M30 96h58v56H30z" },
  { color: "room-other", path: "M108 78h52v40H88V96h20z" },
  { color: "room-bath", path: "M88 118h42v34H88z" },
] as const;
const WALLS =
  "M160 88V32H30v120h100v-34M160 102v16h-54M94 118h-6M88 152v-40M88 100v-4M30 96h78v-4M108 80V32M108 78h10M130 78h30";
const DOORS =
  "M108 92H96a12 12 0 0 1 12-12M88 100H76a12 12 0 0 0 12 12M130 78V66a12 12 0 0 0-12 12M94 118v12a12 12 0 0 0 12-12M160 88h-14a14 14 0 0 0 14 14";
const WINDOWS = "M46 32h44M122 32h24M30 52v26M100 152h16";

/** The picture of the first screen. */
export default function PlanIllustration() {
  const colors = useColors();
  const scale = useIsShortWindow() ? 0.7 : 1;
  return (
    <View aria-hidden className="overflow-hidden rounded-3xl border border-border bg-surface">
      <PlanThumbnail rooms={[]} hasGrid />
      <View>
        <Svg width={190 * scale} height={184 * scale} viewBox="0 0 190 184" fill="none">
          {ROOM_SHAPES.map(({ color, path }) => (
            <Path key={color} d={path} fill={colors[color]} />
          ))}
          <Path d={DOORS} stroke={colors.muted} strokeWidth={0.7} />
          <Path d={WALLS} stroke={colors.wall} strokeWidth={3} />
          <Path d={WINDOWS} stroke={colors.accent} strokeWidth={3} />
          <Path d={WINDOWS} stroke={colors.card} strokeWidth={1.6} />
        </Svg>
      </View>
    </View>
  );
}
