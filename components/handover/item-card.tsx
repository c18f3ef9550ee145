import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ClearButton } from "@/components/ui/clear-button";
import { IconTile, type IconName } from "@/components/ui/icon";
import { StatusBadge } from "@/components/ui/status-badge";
import type { Tone } from "@/components/ui/tones";

interface ItemCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  badge?: { label: string; tone: Tone };
  /** An item of the move-in is not removable, so that the move-out accounts for all of them. */
  isRemovable: boolean;
  onRemove: () => void;
}

/** The card that edits one room, meter or key set. */
export default function ItemCard({
  title,
  subtitle,
  icon,
  badge,
  isRemovable,
  onRemove,
  children,
}: PropsWithChildren<ItemCardProps>) {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="group" aria-label={title} className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          {icon && <IconTile name={icon} />}
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <AppText role="heading" variant="rowTitle" className="max-w-full">
                {title}
              </AppText>
              {badge && <StatusBadge {...badge} />}
            </View>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
          </View>
          {isRemovable && (
            <View className="-m-2.5">
              <ClearButton label={t("inputs.remove", { label: title })} onPress={onRemove} />
            </View>
          )}
        </View>
        {children}
      </View>
    </Card>
  );
}
