import { View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { AppText } from "@/components/ui/app-text";
import { computeScaleBar } from "@/domain/floor-plan/scale-bar";
import { useFormatters } from "@/hooks/use-formatters";

const MAX_BAR_WIDTH = 100;

interface PlanScaleBarProps {
  /** Points per meter. */
  scale: DerivedValue<number>;
  /** The scale that decides the bar's length in meters. During a pinch, the bar stretches. */
  layoutScale: number;
}

export default function PlanScaleBar({ scale, layoutScale }: PlanScaleBarProps) {
  const { width, segmentCount, label } = computeScaleBar(
    layoutScale,
    MAX_BAR_WIDTH,
    useFormatters(),
  );
  const widthStyle = useAnimatedStyle(() => ({ width: (width * scale.get()) / layoutScale }));
  return (
    <View aria-hidden className="flex-1 gap-0.5 overflow-hidden">
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <Animated.View style={widthStyle}>
        <View className="h-[5px] flex-row border border-wall">
          {Array.from({ length: segmentCount }, (_, index) => (
            <View key={index} className={`flex-1 ${index % 2 === 0 ? "bg-wall" : "bg-card"}`} />
          ))}
        </View>
      </Animated.View>
    </View>
  );
}
