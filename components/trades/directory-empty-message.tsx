import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ServerRefresh } from "@/components/trades/use-server-refresh";
import { Card } from "@/components/ui/card";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import type { IconAction } from "@/components/ui/icon-button";
import { PillButton } from "@/components/ui/pill-button";
import type { CachedDirectory } from "@/database/companies";

interface DirectoryEmptyMessageProps {
  directory: CachedDirectory & ServerRefresh;
  addAction: IconAction;
}

const PLACEHOLDER_COUNT = 3;

function LoadingPlaceholder() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("trades.loading")} className="gap-3">
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <Card key={index} className="gap-2.5 p-5">
          <View className="h-4 w-1/2 rounded-full bg-border" />
          <View className="h-3 w-2/3 rounded-full bg-surface" />
          <View className="h-6 w-24 rounded-full bg-surface" />
        </Card>
      ))}
    </View>
  );
}

/** Says why the list has no company: there is none, it is loading, or it cannot be loaded. */
export default function DirectoryEmptyMessage({
  directory,
  addAction,
}: DirectoryEmptyMessageProps) {
  const { t } = useTranslation();
  if (directory.fetchedAt) {
    return (
      <EmptyListMessage
        icon="people-outline"
        title={t("trades.empty.title")}
        message={t("trades.empty.message")}
      >
        <PillButton {...addAction} />
      </EmptyListMessage>
    );
  }
  if (!directory.failure) return <LoadingPlaceholder />;
  return (
    <EmptyListMessage
      icon="cloud-offline-outline"
      title={t("trades.unreachable.title")}
      message={t("trades.unreachable.message")}
    >
      <PillButton {...addAction} />
      <PillButton
        variant="text"
        label={t("common.retry")}
        isBusy={directory.isRefreshing}
        onPress={directory.onRefresh}
      />
    </EmptyListMessage>
  );
}
