import { useTranslation } from "react-i18next";
import { ChoicePanel } from "@/components/ui/menu-panel";
import { CURRENCY_CODES, getCurrencySymbol } from "@/domain/money";
import { useSettings } from "@/hooks/use-settings";

interface CurrencyPanelProps {
  isOpen: boolean;
  onClose: () => void;
  value: string;
  onChange: (currency: string) => void;
}

/** Returns "EUR €", or the bare code for a currency without a distinct symbol. */
export function getCurrencyLabel(currency: string): string {
  const symbol = getCurrencySymbol(currency);
  return symbol === currency ? currency : `${currency} ${symbol}`;
}

/** Lists every currency, the user's default first. */
export function CurrencyPanel(props: CurrencyPanelProps) {
  const { t } = useTranslation();
  const codes = [...new Set([useSettings().currency, ...CURRENCY_CODES])];
  const options = codes.map((value) => ({ value, label: getCurrencyLabel(value) }));
  return <ChoicePanel title={t("inputs.currency")} options={options} {...props} />;
}
