import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";

interface SectionHeaderProps {
  title: string;
  action?: { label: string; icon?: IconName; disabled?: boolean; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View className="mt-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText role="heading" variant="label" className="shrink">
        {title}
      </AppText>
      {action && (
        <TapTarget
          aria-label={action.label}
          disabled={action.disabled}
          onPress={action.onPress}
          className="min-h-11 min-w-11 flex-row items-center justify-end gap-1"
        >
          {action.icon && <Icon name={action.icon} size={18} />}
          <AppText variant="action">{action.label}</AppText>
        </TapTarget>
      )}
    </View>
  );
}
