import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ChoiceProps } from "@/components/ui/choice-chips";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ChoicePanel } from "@/components/ui/menu-panel";
import { APPEARANCE_SETTINGS, LANGUAGE_SETTINGS } from "@/domain/settings";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

function ChoiceRow<Value>({
  icon,
  label,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ChoicePanel
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  );
}

export default function DisplaySettings() {
  const { t } = useTranslation();
  const { appearance, language } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View className="mt-2">
      <ChoiceRow
        icon="moon-outline"
        label={t("settings.appearance.title")}
        options={APPEARANCE_SETTINGS.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={appearance}
        onChange={(value) => updateSettings({ appearance: value })}
      />
      <ChoiceRow
        icon="language-outline"
        label={t("settings.language.title")}
        options={LANGUAGE_SETTINGS.map((value) => ({
          value,
          label: t(`settings.language.${value}`),
        }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
      />
    </View>
  );
}
