import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import type { ColorName } from "@/constants/tokens";
import { useColors } from "@/hooks/use-colors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = "foreground" }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export function IconTile({ name, color }: Omit<IconProps, "size">) {
  return (
    <View className="h-[46px] w-[46px] items-center justify-center rounded-2xl bg-surface">
      <Icon name={name} color={color} />
    </View>
  );
}
