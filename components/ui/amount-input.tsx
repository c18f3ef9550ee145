import { useState, type Ref } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, View, type TextInput } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { CurrencyPanel } from "@/components/ui/currency-panel";
import type { FieldFrameProps } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { LabeledTextInput } from "@/components/ui/labeled-text-input";
import { TapTarget } from "@/components/ui/tap-target";
import {
  createAmountFieldValue,
  describeAmountError,
  type AmountFieldValue,
} from "@/domain/amount-field";
import { parseAmount } from "@/domain/amount-parser";
import { formatAmountDigits } from "@/domain/money";
import { useFormatters } from "@/hooks/use-formatters";

interface AmountInputProps extends FieldFrameProps {
  value: AmountFieldValue;
  onChange: (value: AmountFieldValue) => void;
  ref?: Ref<TextInput>;
}

/** An amount and its currency. On blur it shows the parsed amount, or why the text is not one. */
function AmountInput({ value, onChange, error, className, ...inputProps }: AmountInputProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { text, currency } = value;
  const result = parseAmount(text, currency, language);
  const parseError =
    result.isValid || isEditing
      ? undefined
      : describeAmountError(t, result.error, currency, language);

  function finishEditing(): void {
    setIsEditing(false);
    if (result.isValid) onChange(createAmountFieldValue(result.amountMinor, currency, language));
  }

  return (
    <View className={className}>
      <LabeledTextInput
        value={text}
        onChangeText={(typedText) => onChange({ text: typedText, currency })}
        onFocus={() => setIsEditing(true)}
        onBlur={finishEditing}
        error={parseError ?? error}
        placeholder={formatAmountDigits(0, currency, language)}
        // The decimal pad of iOS has no minus key, which a refund needs.
        keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric"}
        autoCorrect={false}
        trailing={
          <TapTarget
            aria-label={`${t("inputs.currency")}: ${currency}`}
            onPress={() => setIsPanelOpen(true)}
            className="min-h-11 flex-row items-center gap-1.5 pl-3"
          >
            <AppText variant="rowTitle">{currency}</AppText>
            <Icon name="chevron-down" size={20} />
          </TapTarget>
        }
        {...inputProps}
      />
      <CurrencyPanel
        isOpen={isPanelOpen}
        onClose={() => setIsPanelOpen(false)}
        value={currency}
        onChange={(chosenCurrency) => onChange({ text, currency: chosenCurrency })}
      />
    </View>
  );
}

interface FormAmountInputProps<Values extends FieldValues, Output> extends FieldFrameProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, AmountFieldValue>;
}

/** An AmountInput bound to a react-hook-form field, which createAmountSchema validates. */
export function FormAmountInput<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FormAmountInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <AmountInput
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...frameProps}
    />
  );
}
