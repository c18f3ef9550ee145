import { useMemo } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { buildDotGridPath, DOT_DIAMETER } from "@/components/floor-plan/dot-grid";
import { MeasuredView } from "@/components/ui/measured-view";
import { buildUprightFloorGeometry } from "@/domain/floor-plan/floor-geometry";
import { buildPlanDrawing } from "@/domain/floor-plan/plan-drawing";
import { buildPlanPaths } from "@/domain/floor-plan/plan-paths";
import { createInsets, fitBounds, type ViewSize } from "@/domain/floor-plan/plan-viewport";
import type { RoomRecord } from "@/domain/rooms";
import { useColors } from "@/hooks/use-colors";

interface PlanThumbnailProps {
  rooms: RoomRecord[];
  padding?: number;
  hasGrid?: boolean;
}

function ThumbnailSvg({
  rooms,
  padding = 8,
  hasGrid = false,
  size,
}: PlanThumbnailProps & { size: ViewSize }) {
  const colors = useColors();
  const drawing = useMemo(
    () =>
      buildPlanDrawing(
        buildUprightFloorGeometry(rooms.map((room) => ({ ...room, furniture: [] }))),
      ),
    [rooms],
  );
  const { x, y, scale } = fitBounds(drawing.bounds, size, createInsets(padding));
  return (
    <Svg width={size.width} height={size.height}>
      {hasGrid && (
        <Path
          d={buildDotGridPath(size)}
          stroke={colors["grid-dot"]}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap="round"
        />
      )}
      <G transform={`matrix(${scale} 0 0 ${-scale} ${x} ${y})`} strokeLinejoin="round">
        {buildPlanPaths(drawing).map(({ data, fill, stroke }, index) => (
          <Path
            key={index}
            d={data}
            fill={fill ? colors[fill] : "none"}
            stroke={stroke && colors[stroke.color]}
            strokeWidth={stroke && stroke.width / scale}
            strokeDasharray={stroke?.dash && stroke.dash / scale}
          />
        ))}
      </G>
    </Svg>
  );
}

/** A static plan without text or furniture. It fills its parent. */
export default function PlanThumbnail(props: PlanThumbnailProps) {
  return (
    <View aria-hidden className="absolute inset-0" style={{ pointerEvents: "none" }}>
      <MeasuredView>{(size) => <ThumbnailSvg {...props} size={size} />}</MeasuredView>
    </View>
  );
}
