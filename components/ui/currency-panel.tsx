import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyListMessage } from "@/components/ui/empty-list-message";
import { RadioRow } from "@/components/ui/list-row";
import { SearchInput } from "@/components/ui/search-input";
import { ClosePanelContext, SelectionList, SelectionPanel } from "@/components/ui/selection-panel";
import { CURRENCY_CODES, getCurrencySymbol } from "@/domain/money";
import { createSearchMatcher } from "@/domain/search-text";
import { useSettings } from "@/hooks/use-settings";

interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
}

interface CurrencyPanelProps extends CurrencyListProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Returns "EUR €", or the bare code for a currency without a distinct symbol. */
export function getCurrencyLabel(currency: string): string {
  const symbol = getCurrencySymbol(currency);
  return symbol === currency ? currency : `${currency} ${symbol}`;
}

/** Lists every currency, the initial value and the user's default first. */
function CurrencyList({ value, onChange }: CurrencyListProps) {
  const { t } = useTranslation();
  const closePanel = use(ClosePanelContext);
  const settings = useSettings();
  const [query, setQuery] = useState("");
  const [codes] = useState(() => [...new Set([value, settings.currency, ...CURRENCY_CODES])]);
  const names: Record<string, string> = t("inputs.currencyNames", { returnObjects: true });
  const isMatch = createSearchMatcher(query);

  function selectCurrency(code: string): void {
    onChange(code);
    closePanel();
  }

  return (
    <SelectionList
      title={t("inputs.currency")}
      listHeader={
        <View className="pb-2">
          <SearchInput label={t("inputs.searchCurrencies")} value={query} onChange={setQuery} />
        </View>
      }
      data={codes.filter((code) => isMatch(`${names[code]} ${getCurrencyLabel(code)}`))}
      keyExtractor={(code) => code}
      renderItem={({ item: code }) => (
        <RadioRow
          isSelected={code === value}
          title={getCurrencyLabel(code)}
          subtitle={names[code]}
          onPress={() => selectCurrency(code)}
        />
      )}
      emptyMessage={
        <EmptyListMessage
          icon="search-outline"
          title={t("search.noMatches.title")}
          message={t("search.noMatches.message")}
        />
      }
    />
  );
}

export function CurrencyPanel({ isOpen, onClose, ...listProps }: CurrencyPanelProps) {
  const { t } = useTranslation();
  if (!isOpen) return null;
  return (
    <SelectionPanel label={t("inputs.currency")} onClose={onClose}>
      <CurrencyList {...listProps} />
    </SelectionPanel>
  );
}
