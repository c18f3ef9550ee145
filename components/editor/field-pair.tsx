import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasLargeText } from "@/hooks/use-has-large-text";

/** Two fields side by side, or stacked if the text is large. */
export default function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}) {
  const isStacked = useHasLargeText();
  const cellClass = isStacked ? "" : "flex-1";
  return (
    <View className={`gap-5 ${isStacked ? "" : "flex-row"}`}>
      <View className={cellClass}>{first}</View>
      <View className={cellClass}>{second}</View>
    </View>
  );
}
