import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PlanThumbnail from "@/components/floor-plan/plan-thumbnail";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { Icon } from "@/components/ui/icon";
import { PillButton } from "@/components/ui/pill-button";

export default function EmptyFloor({
  canScan,
  onImport,
}: {
  canScan: boolean;
  onImport: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-3xl border border-border bg-surface p-2">
      <PlanThumbnail rooms={[]} hasGrid />
      <EmptyListMessage
        title={t("floors.empty.title")}
        message={t(canScan ? "floors.empty.message" : "floors.empty.messageWithoutLidar")}
        illustration={
          <View className="h-20 w-28 items-center justify-center rounded-md border-2 border-dashed border-muted bg-card">
            <Icon name={canScan ? "scan-outline" : "pencil-outline"} size={32} />
          </View>
        }
      >
        {canScan && (
          <PillButton
            variant="text"
            icon="download-outline"
            label={t("capture.import.action")}
            onPress={onImport}
          />
        )}
      </EmptyListMessage>
    </View>
  );
}
