import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import type { ExportFormat } from "@/domain/export/export-options";
import { useHasLargeText } from "@/hooks/use-has-large-text";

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
  const basisClass = useHasLargeText() ? "basis-full" : "basis-[45%]";
  return (
    <View role="radiogroup" aria-label={t("export.format")} className="flex-row flex-wrap gap-3">
      {formats.map((format) => (
        <Card
          key={format}
          role="radio"
          aria-checked={format === value}
          isSelected={format === value}
          onPress={() => onChange(format)}
          className={`grow px-4 py-3.5 ${basisClass}`}
        >
          <Icon name={FORMAT_ICONS[format]} size={24} />
          <AppText variant="rowTitle" className="mt-1.5">
            {t(`export.formats.${format}.title`)}
          </AppText>
          <AppText variant="secondary">{t(`export.formats.${format}.hint`)}</AppText>
        </Card>
      ))}
    </View>
  );
}
