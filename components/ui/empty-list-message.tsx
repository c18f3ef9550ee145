import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";

interface EmptyListMessageProps {
  title: string;
  message: string;
  icon?: IconName;
  /** A picture instead of the icon. */
  illustration?: ReactNode;
}

/** An empty, error or permission state. The children are the buttons for the next step. */
export function EmptyListMessage({
  title,
  message,
  icon,
  illustration,
  children,
}: PropsWithChildren<EmptyListMessageProps>) {
  return (
    <View className="w-full max-w-sm items-center self-center px-4 py-10">
      {illustration}
      {icon && (
        <View className="h-24 w-24 items-center justify-center rounded-[32px] border border-border bg-surface">
          <Icon name={icon} size={40} />
        </View>
      )}
      <AppText role="heading" variant="heading" className="mt-6 text-center">
        {title}
      </AppText>
      <AppText color="muted" className="mt-2 text-center">
        {message}
      </AppText>
      {children && <View className="mt-7 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
