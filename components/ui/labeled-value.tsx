import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";

export interface Figure {
  label: string;
  value: string;
}

export function LabeledValue({ label, value, className = "" }: Figure & { className?: string }) {
  return (
    <View accessible className={`max-w-full gap-0.5 ${className}`}>
      <AppText variant="label">{label}</AppText>
      <AppText variant="heading" isTabular>
        {value}
      </AppText>
    </View>
  );
}

export function FigureCard({ figures }: { figures: Figure[] }) {
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-3 p-5">
      {figures.map((figure) => (
        <LabeledValue key={figure.label} className="grow" {...figure} />
      ))}
    </Card>
  );
}
