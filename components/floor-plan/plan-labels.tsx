import { View } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Text } from "react-native-svg";
import { fontFamilies } from "@/constants/tokens";
import { BASELINE_OFFSET_EM, TEXT_STYLES } from "@/domain/floor-plan/plan-style";
import { convertPlanToView, type PlanViewport } from "@/domain/floor-plan/plan-viewport";
import { estimateTextWidth } from "@/domain/floor-plan/text-width";
import type { PlanText } from "@/domain/floor-plan/types";
import { useColors } from "@/hooks/use-colors";

interface LabelLayout {
  viewport: DerivedValue<PlanViewport>;
  /** The scale for which the texts were laid out. They keep that size while viewport changes. */
  layoutScale: number;
}

function PlanLabel({ text, viewport, layoutScale }: LabelLayout & { text: PlanText }) {
  const colors = useColors();
  const { anchor, position, rotation } = text;
  const { color, isBold } = TEXT_STYLES[text.layer];
  const fontSize = text.fontSizeM * layoutScale;
  const width = Math.ceil(estimateTextWidth(text.text, fontSize, isBold) + fontSize);
  const height = Math.ceil(fontSize * 2);
  const left = (position.x - anchor.x) * layoutScale - width / 2;
  const top = (anchor.y - position.y) * layoutScale - height / 2;

  const anchorStyle = useAnimatedStyle(() => {
    const { x, y } = convertPlanToView(anchor, viewport.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${(-rotation).toFixed(4)}rad` }],
    };
  });

  return (
    <Animated.View style={[{ position: "absolute", left, top }, anchorStyle]}>
      <Svg width={width} height={height}>
        <Text
          x={width / 2}
          y={height / 2 + fontSize * BASELINE_OFFSET_EM}
          textAnchor="middle"
          fontFamily={isBold ? fontFamilies.bold : fontFamilies.medium}
          fontSize={fontSize}
          fill={colors[color]}
        >
          {text.text}
        </Text>
      </Svg>
    </Animated.View>
  );
}

/** Overlays a plan's canvas. Unlike Skia's text, SVG text has system fonts for every script. */
export default function PlanLabels({ texts, ...layout }: LabelLayout & { texts: PlanText[] }) {
  return (
    <View
      aria-hidden
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: "none" }}
    >
      {texts.map((text, index) => (
        <PlanLabel key={`${index}:${text.text}`} text={text} {...layout} />
      ))}
    </View>
  );
}
