import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TileGrid } from "@/components/ui/action-tile";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { CurrencyPanel, getCurrencyLabel } from "@/components/ui/currency-panel";
import { Icon } from "@/components/ui/icon";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { AREA_UNITS, UNIT_SYSTEMS } from "@/domain/units";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

export default function FormatSettings() {
  const { t } = useTranslation();
  const { unitSystem, currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <>
      <TileGrid>
        <Card className="grow gap-2 p-4">
          <AppText variant="label">{t("settings.units")}</AppText>
          <SegmentedControl
            label={t("settings.units")}
            options={UNIT_SYSTEMS.map((value) => ({ value, label: AREA_UNITS[value] }))}
            value={unitSystem}
            onChange={(value) => updateSettings({ unitSystem: value })}
          />
        </Card>
        <Card className="grow gap-2 p-4" onPress={() => setIsPanelOpen(true)}>
          <AppText variant="label">{t("settings.currency")}</AppText>
          <View className="min-h-11 flex-row items-center justify-between">
            <AppText variant="heading">{getCurrencyLabel(currency)}</AppText>
            <Icon name="chevron-down" size={18} />
          </View>
        </Card>
      </TileGrid>
      <CurrencyPanel
        isOpen={isPanelOpen}
        onClose={() => setIsPanelOpen(false)}
        value={currency}
        onChange={(value) => updateSettings({ currency: value })}
      />
    </>
  );
}
