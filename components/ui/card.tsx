import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { TapTarget, type TapTargetProps } from "@/components/ui/tap-target";

export interface CardProps extends Omit<TapTargetProps, "children"> {
  isSelected?: boolean;
}

/** A bordered container without padding. With onPress it is a control. */
export function Card({
  isSelected = false,
  className = "",
  children,
  ...targetProps
}: PropsWithChildren<CardProps>) {
  const classes = `rounded-3xl border ${isSelected ? "border-primary bg-surface" : "border-border bg-card"} ${className}`;
  if (!targetProps.onPress) return <View className={classes}>{children}</View>;
  return (
    <TapTarget className={classes} {...targetProps}>
      {/* A second border inside the first, so that selecting does not move the content. */}
      {isSelected && <View className="absolute inset-0 rounded-[23px] border border-primary" />}
      {children}
    </TapTarget>
  );
}
