import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionTile, TileGrid } from "@/components/ui/action-tile";
import type { IconName } from "@/components/ui/icon";
import type { ExportFormat } from "@/domain/export/export-options";

interface FormatGridProps {
  formats: readonly ExportFormat[];
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: "document-text-outline",
  dxf: "crop-outline",
  ifc: "business-outline",
  usdz: "cube-outline",
  json: "code-slash-outline",
  zip: "archive-outline",
};

export default function FormatGrid({ formats, value, onChange }: FormatGridProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("export.format")}>
      <TileGrid>
        {formats.map((format) => (
          <ActionTile
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`export.formats.${format}.title`)}
            subtitle={t(`export.formats.${format}.hint`)}
            isSelected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
      </TileGrid>
    </View>
  );
}
