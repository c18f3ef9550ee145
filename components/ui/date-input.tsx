import { useTheme } from "@react-navigation/native";
import { useState } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { ClearButton } from "@/components/ui/clear-button";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";
import type { CalendarDate } from "@/domain/dates";
import { useFormatters } from "@/hooks/use-formatters";
import { useServices } from "@/hooks/use-services";
import { useToday } from "@/hooks/use-today";

interface DateFieldProps extends FieldFrameProps {
  minimumDate?: CalendarDate;
}

interface DateInputProps extends DateFieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional: a set date gets a clear button. */
  onClear?: () => void;
}

/** A date field that opens the system's calendar. */
export function DateInput({
  value,
  minimumDate,
  onChange,
  onClear,
  className,
  ...frameProps
}: DateInputProps) {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const { formatDate, language } = useFormatters();
  const { isInline, PickerView } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const pickerDate = value ?? (minimumDate && minimumDate > today ? minimumDate : today);
  const text = value ? formatDate(value) : t("inputs.chooseDate");

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline calendar reports no change for the day that it opens on.
    if (!value && isInline) onChange(pickerDate);
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <View className={className}>
      <FieldFrame {...frameProps} isFocused={isOpen}>
        <TapTarget
          aria-label={`${frameProps.label}: ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          className="min-h-11 flex-1 flex-row items-center gap-2"
        >
          <AppText
            variant="secondary"
            color={value ? "foreground" : "muted"}
            className="flex-1"
            style={{ fontSize: 18, lineHeight: 24 }}
          >
            {text}
          </AppText>
          <Icon name="calendar-outline" size={20} />
        </TapTarget>
        {value && onClear ? (
          <ClearButton label={t("inputs.clear", { label: frameProps.label })} onPress={clearDate} />
        ) : null}
      </FieldFrame>
      {isOpen && (
        // The iOS calendar is 320 points wide, so it extends into the gutters.
        <View className={isInline ? "-mx-5 items-center pt-2" : ""}>
          <PickerView
            value={pickerDate}
            minimumDate={minimumDate}
            accessibilityLabel={frameProps.label}
            language={language}
            colorScheme={isDark ? "dark" : "light"}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

interface FormDateInputProps<Values extends FieldValues, Output> extends DateFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDate | null>;
  /** Lets the user reset the field to null. */
  isOptional?: boolean;
}

/** A DateInput bound to a react-hook-form field. */
export function FormDateInput<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...fieldProps
}: FormDateInputProps<Values, Output>) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateInput
      value={value}
      onChange={onChange}
      onClear={isOptional ? () => onChange(null) : undefined}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
