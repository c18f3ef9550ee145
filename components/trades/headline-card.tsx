import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TONES, type Tone } from "@/components/ui/tones";
import { useHasLargeText } from "@/hooks/use-has-large-text";

interface HeadlineCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  trailing?: ReactNode;
}

/** A filled card for the most important fact on a screen. */
export default function HeadlineCard({
  icon,
  title,
  subtitle,
  tone = "neutral",
  trailing,
}: HeadlineCardProps) {
  const hasLargeText = useHasLargeText();
  const { fillClass, color } = TONES[tone];
  const titleColor = tone === "neutral" ? "foreground" : color;
  return (
    <View className={`flex-row items-center gap-3.5 rounded-3xl p-5 ${fillClass}`}>
      {!hasLargeText && <Icon name={icon} size={28} color={titleColor} />}
      <View accessible role="status" className="flex-1 gap-0.5">
        <AppText variant="heading" color={titleColor}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color={color}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
