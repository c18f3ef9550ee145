import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { joinLabels } from "@/domain/labels";
import type { Money } from "@/domain/money";
import { useFormatters } from "@/hooks/use-formatters";

export default function YearHeading({ year, totals }: { year: string; totals: Money[] }) {
  const { formatAmount } = useFormatters();
  return (
    <View className="flex-row items-center justify-between gap-4 pb-4 pt-1">
      <AppText role="heading" variant="heading">
        {year}
      </AppText>
      <AppText variant="secondary" isTabular className="shrink text-right">
        {joinLabels(
          ...totals.map(({ amountMinor, currency }) => formatAmount(amountMinor, currency)),
        )}
      </AppText>
    </View>
  );
}
