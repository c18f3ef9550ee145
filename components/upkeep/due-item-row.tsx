import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import type { DeleteActionProps } from "@/components/ui/swipe-to-delete";
import { TapTarget } from "@/components/ui/tap-target";
import { TONES } from "@/components/ui/tones";
import { STATUS_TONES } from "@/components/upkeep/status-tones";
import { DUE_ITEM_ICONS } from "@/components/upkeep/upkeep-icons";
import { useExpiryDialog } from "@/components/upkeep/use-expiry-dialog";
import { joinLabels } from "@/domain/labels";
import {
  describeDueDate,
  getDueItemPath,
  getDueStatus,
  type DueItem,
} from "@/domain/upkeep/due-items";
import { describeRepeat } from "@/domain/upkeep/maintenance-tasks";
import { useFormatters } from "@/hooks/use-formatters";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useToday } from "@/hooks/use-today";

const MIN_WIDTH_WITH_ICON = 270;

interface DueItemRowProps extends DeleteActionProps {
  item: DueItem;
  hasDivider?: boolean;
}

export default function DueItemRow({
  item,
  hasDivider = true,
  ...deleteActionProps
}: DueItemRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const formatters = useFormatters();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [isNarrow, setIsNarrow] = useState(false);
  const showExpiryDialog = useExpiryDialog();
  const status = getDueStatus(item.dueDate, today);
  const { fillClass, color } = TONES[STATUS_TONES[status]];
  const isTask = item.kind === "task";

  return (
    <View
      className={`flex-row items-center gap-2 border-border ${hasDivider ? "border-b" : ""}`}
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_WIDTH_WITH_ICON)}
    >
      <TapTarget
        onPress={() => router.navigate(getDueItemPath(item))}
        className="flex-1 flex-row items-center gap-3 py-3"
        {...deleteActionProps}
      >
        {!hasLargeText && !isNarrow && (
          <View
            className={`h-[46px] w-[46px] items-center justify-center rounded-2xl ${fillClass}`}
          >
            <Icon name={DUE_ITEM_ICONS[item.kind]} color={color} />
          </View>
        )}
        <View className="flex-1">
          <AppText variant="caption" color={color}>
            {describeDueDate(t, formatters, item, today)}
          </AppText>
          <AppText variant="rowTitle" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {joinLabels(item.buildingName, isTask && describeRepeat(t, item.repeatMonths))}
          </AppText>
        </View>
      </TapTarget>
      {(isTask || status !== "later") && (
        <IconButton
          icon="checkmark"
          label={t("upkeep.completion.actionFor", { title: item.title })}
          onPress={() =>
            isTask ? router.navigate(`/tasks/${item.id}/complete`) : showExpiryDialog(item)
          }
        />
      )}
    </View>
  );
}
