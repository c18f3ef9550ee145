import { useState } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

export interface TapTargetProps extends Omit<
  PressableProps,
  "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a button that shows its pressed and disabled states. */
export function TapTarget({ style, disabled, onPress, ...pressableProps }: TapTargetProps) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedScale = useReducedMotion() ? 1 : 0.98;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress?.()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      // NativeWind appends to a style array in place, which would corrupt a memoized one.
      style={StyleSheet.flatten([
        style,
        isPressed && { opacity: 0.75, transform: [{ scale: pressedScale }] },
        disabled && { opacity: 0.5 },
      ])}
      {...pressableProps}
    />
  );
}
