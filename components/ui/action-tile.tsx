import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card, type CardProps } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { useHasLargeText } from "@/hooks/use-has-large-text";

interface ActionTileProps extends CardProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** A link, or with isSelected one choice among several. */
export function ActionTile({ icon, title, subtitle, isSelected, ...cardProps }: ActionTileProps) {
  return (
    <Card
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      isSelected={isSelected}
      className="grow p-4"
      {...cardProps}
    >
      <Icon name={icon} size={24} />
      <AppText variant="rowTitle" className="mt-2">
        {title}
      </AppText>
      <AppText variant="secondary">{subtitle}</AppText>
    </Card>
  );
}

/** Two columns, or one with large text. */
export function TileGrid({ children }: PropsWithChildren) {
  const widthClass = useHasLargeText() ? "w-full" : "w-1/2";
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        (child) => child && <View className={`grow p-1.5 ${widthClass}`}>{child}</View>,
      )}
    </View>
  );
}
