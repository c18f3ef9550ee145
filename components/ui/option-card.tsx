import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";

interface OptionCardProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice among several, with room for an explanation. */
export function OptionCard({ title, subtitle, isSelected, onPress }: OptionCardProps) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-5 py-3.5"
    >
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} size={24} />
    </Card>
  );
}
