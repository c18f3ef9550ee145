import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import type { ChoiceProps } from "@/components/ui/choice-chips";
import { TapTarget } from "@/components/ui/tap-target";

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TapTarget
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[13px] px-1 ${isSelected ? "bg-primary" : "bg-surface"}`}
            >
              <AppText
                variant="action"
                color={isSelected ? "background" : "foreground"}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </TapTarget>
        );
      })}
    </View>
  );
}
