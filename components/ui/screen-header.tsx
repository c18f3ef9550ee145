import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { IconButton, type IconAction } from "@/components/ui/icon-button";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsShortWindow } from "@/hooks/use-is-short-window";

export interface ScreenHeaderProps {
  title: string;
  /** The small uppercase line above the title. */
  overline?: string;
  /** "back" on a detail screen, "close" on a modal one, none on a tab. */
  navigation?: "back" | "close";
  actions?: IconAction[];
  /** Shown at the end of the title row. */
  titleAccessory?: ReactNode;
}

const MAX_LARGE_TITLE_LENGTH = 17;

function HeaderActions({ actions = [] }: Pick<ScreenHeaderProps, "actions">) {
  return (
    <View className="flex-row gap-3">
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </View>
  );
}

/** The row of round buttons, which stays in view while the screen scrolls. */
export function NavigationBar({
  navigation,
  actions,
}: Pick<ScreenHeaderProps, "navigation" | "actions">) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (!navigation) return null;
  return (
    <View className="flex-row justify-between px-5 pb-1 pt-3">
      <IconButton
        icon={navigation === "back" ? "arrow-back" : "close"}
        label={t(`common.${navigation}`)}
        onPress={goBack}
      />
      <HeaderActions actions={actions} />
    </View>
  );
}

export function ScreenTitle({
  title,
  overline,
  navigation,
  actions,
  titleAccessory,
}: ScreenHeaderProps) {
  const isCompact = useIsShortWindow() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-2 pb-4 pt-3">
      <View className="max-w-full">
        <AppText variant="label" numberOfLines={2} className="min-h-4">
          {overline}
        </AppText>
        <AppText role="heading" variant={isCompact ? "compactTitle" : "title"} numberOfLines={3}>
          {title}
        </AppText>
      </View>
      {titleAccessory}
      {!navigation && actions && <HeaderActions actions={actions} />}
    </View>
  );
}
