import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { IconName } from "@/components/ui/icon";
import { CheckboxRow } from "@/components/ui/list-row";
import { SectionHeader } from "@/components/ui/section-header";
import { DEFAULT_EXPORT_SECTIONS, type ExportSection } from "@/domain/export/export-options";

interface SectionChecklistProps {
  sections: ExportSection[];
  selectedSections: readonly ExportSection[];
  onChange: (selectedSections: ExportSection[]) => void;
}

const SECTION_ICONS: Record<ExportSection, IconName> = {
  plans: "grid-outline",
  photos: "image-outline",
  notes: "create-outline",
  timeline: "time-outline",
  documents: "documents-outline",
  costs: "cash-outline",
};

export default function SectionChecklist({
  sections,
  selectedSections,
  onChange,
}: SectionChecklistProps) {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t("export.include")} />
      {sections.map((section) => (
        <CheckboxRow
          key={section}
          icon={SECTION_ICONS[section]}
          title={t(`export.sections.${section}`)}
          subtitle={DEFAULT_EXPORT_SECTIONS.includes(section) ? undefined : t("export.private")}
          isChecked={selectedSections.includes(section)}
          onChange={(isChecked) =>
            onChange(
              isChecked
                ? [...selectedSections, section]
                : selectedSections.filter((other) => other !== section),
            )
          }
        />
      ))}
    </View>
  );
}
