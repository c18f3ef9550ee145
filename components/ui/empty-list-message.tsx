import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

interface EmptyListMessageProps {
  title: string;
  message: string;
  icon?: IconName;
  /** A picture instead of the icon. */
  illustration?: ReactNode;
}

const REGULAR_SIZES = {
  frameClass: "gap-6 px-4 py-10",
  tileClass: "h-24 w-24 rounded-[32px]",
  iconSize: 40,
};
const COMPACT_SIZES = {
  frameClass: "gap-3 py-2",
  tileClass: "h-14 w-14 rounded-2xl",
  iconSize: 26,
};

/** An empty, error or permission state. The children are the buttons for the next step. */
export function EmptyListMessage({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyListMessageProps>) {
  const sizes = useIsShortWindow() ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View className={`w-full max-w-sm items-center self-center ${sizes.frameClass}`}>
      {illustration}
      {icon && (
        <View
          className={`items-center justify-center border border-border bg-surface ${sizes.tileClass}`}
        >
          <Icon name={icon} size={sizes.iconSize} />
        </View>
      )}
      <View className="gap-2 self-stretch">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        <AppText color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {children && <View className="mt-1 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
