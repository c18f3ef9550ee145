import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HANDOVER_ICONS } from "@/components/handover/handover-icons";
import HandoverStatusBadge from "@/components/handover/handover-status-badge";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, IconTile } from "@/components/ui/icon";
import type { HandoverRow } from "@/database/schema/handovers";
import { summarizeFindings } from "@/domain/handover/texts";
import { joinLabels } from "@/domain/labels";
import { useFormatters } from "@/hooks/use-formatters";

/** A card that opens the handover. */
export default function HandoverCard({ handover }: { handover: HandoverRow }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDate } = useFormatters();
  const { kind, content } = handover;
  const subtitle =
    joinLabels(content.tenantName.trim(), content.unitLabel.trim()) || content.buildingName;
  const summary = summarizeFindings(t, content);
  return (
    <Card onPress={() => router.navigate(`/handovers/${handover.id}`)} className="mb-3 gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <AppText variant="label">{formatDate(content.date)}</AppText>
        <HandoverStatusBadge handover={handover} />
      </View>
      <View className="flex-row items-center gap-3">
        <IconTile name={HANDOVER_ICONS[kind]} />
        <View className="flex-1">
          <AppText variant="heading">{t(`handover.kinds.${kind}`)}</AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      {summary !== "" && (
        <View className="mt-1 border-t border-border pt-3">
          <AppText variant="secondary">{summary}</AppText>
        </View>
      )}
    </Card>
  );
}
