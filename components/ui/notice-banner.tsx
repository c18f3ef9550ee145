import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { TONES, type Tone } from "@/components/ui/tones";

interface NoticeBannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  className?: string;
}

export function NoticeBanner({
  message,
  icon = "information-circle-outline",
  tone = "neutral",
  className = "",
}: NoticeBannerProps) {
  const { fillClass, color } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={`flex-row items-center gap-2.5 rounded-2xl px-4 py-3 ${fillClass} ${className}`}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondary" color={color} className="shrink">
        {message}
      </AppText>
    </View>
  );
}
