import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { TONES, type Tone } from "@/components/ui/tones";

export function StatusBadge({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  return (
    <View className={`rounded-full px-3 py-[5px] ${TONES[tone].fillClass}`}>
      <AppText variant="label" color={TONES[tone].color} style={{ letterSpacing: 0.5 }}>
        {label}
      </AppText>
    </View>
  );
}
