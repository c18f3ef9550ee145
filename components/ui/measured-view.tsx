import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { ViewSize } from "@/domain/floor-plan/plan-viewport";

/** Fills its parent, and renders children with that size once it is known. */
export function MeasuredView({ children }: { children: (size: ViewSize) => ReactNode }) {
  const [size, setSize] = useState<ViewSize | null>(null);
  return (
    <View
      className="absolute inset-0"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports an empty layout, and keeps its content.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
