import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { AppText } from "@/components/ui/app-text";
import { TapTarget } from "@/components/ui/tap-target";
import { DOOR_SWINGS, getSwingIndex } from "@/domain/editor/openings";
import { convertToDegrees } from "@/domain/geometry/angles";
import type { DoorSwing } from "@/domain/geometry/types";
import { useColors } from "@/hooks/use-colors";

interface SwingPickerProps {
  value: DoorSwing | null;
  /** The direction of the door's wall in the plan, so that each symbol looks as it will there. */
  wallAngle: number;
  onChange: (swing: DoorSwing) => void;
}

function SwingSymbol({
  swing,
  wallAngle,
  color,
}: {
  swing: DoorSwing;
  wallAngle: number;
  color: string;
}) {
  const degrees = Math.round(convertToDegrees(-wallAngle));
  const scaleX = swing.hinge === "start" ? 1 : -1;
  const scaleY = swing.side === "left" ? 1 : -1;
  return (
    <Svg width={36} height={36} viewBox="-18 -18 36 36">
      <G transform={`rotate(${degrees}) scale(${scaleX} ${scaleY})`} stroke={color} fill="none">
        <Path d="M-15 8H-8M8 8H15" strokeWidth={4} />
        <Path d="M-8 8V-9A16 16 0 0 1 8 7" strokeWidth={1.5} />
      </G>
    </Svg>
  );
}

export default function SwingPicker({ value, wallAngle, onChange }: SwingPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="gap-2.5">
      <AppText variant="label">{t("editor.swing.label")}</AppText>
      <View role="radiogroup" aria-label={t("editor.swing.label")} className="flex-row gap-2">
        {DOOR_SWINGS.map((swing, index) => {
          const isSelected = index === getSwingIndex(value);
          const label = t(`editor.swing.${swing.side}.${swing.hinge}`);
          return (
            <TapTarget
              key={label}
              role="radio"
              aria-checked={isSelected}
              aria-label={label}
              onPress={() => onChange(swing)}
              className={`h-14 flex-1 items-center justify-center rounded-2xl border ${isSelected ? "border-primary bg-primary" : "border-border bg-card"}`}
            >
              <SwingSymbol
                swing={swing}
                wallAngle={wallAngle}
                color={isSelected ? colors.background : colors.foreground}
              />
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
}
