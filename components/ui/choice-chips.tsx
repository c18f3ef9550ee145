import { useRef } from "react";
import { ScrollView, View, type LayoutRectangle } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { TapTarget } from "@/components/ui/tap-target";

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Chips<Value>({
  label,
  options,
  value,
  onChange,
  className,
  onSelectedLayout,
}: ChoiceProps<Value> & {
  className: string;
  onSelectedLayout?: (layout: LayoutRectangle) => void;
}) {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-2 ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TapTarget
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onLayout={({ nativeEvent }) => isSelected && onSelectedLayout?.(nativeEvent.layout)}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-[280px] justify-center rounded-2xl border px-[18px] ${isSelected ? "border-primary bg-primary" : "border-border bg-card"}`}
          >
            <AppText
              variant="action"
              color={isSelected ? "background" : "foreground"}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

/** The width of the narrowest supported phone, less one gutter. */
const MIN_VISIBLE_WIDTH = 300;

/** One row of chips that scrolls sideways, through the screen's gutters. */
export function FilterChips<Value>(props: ChoiceProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);

  function revealChip({ x, width }: LayoutRectangle): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, x + width - MIN_VISIBLE_WIDTH),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      <Chips className="px-5" onSelectedLayout={revealChip} {...props} />
    </ScrollView>
  );
}

/** A form field whose chips wrap under a visible label. */
export function LabeledChips<Value>(props: ChoiceProps<Value>) {
  return (
    <View className="gap-2.5">
      <AppText variant="label">{props.label}</AppText>
      <Chips className="flex-wrap" {...props} />
    </View>
  );
}
