import Svg, { Path, type SvgProps } from "react-native-svg";
import { buildSignaturePath, SIGNATURE_STROKE_WIDTH } from "@/domain/handover/signatures";
import type { Stroke } from "@/domain/handover/types";
import { useColors } from "@/hooks/use-colors";

/** Fills its parent. */
export default function SignatureDrawing({
  strokes,
  ...svgProps
}: { strokes: Stroke[] } & Pick<SvgProps, "viewBox" | "preserveAspectRatio">) {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" {...svgProps}>
      <Path
        d={buildSignaturePath(strokes)}
        fill="none"
        stroke={colors.primary}
        strokeWidth={SIGNATURE_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
