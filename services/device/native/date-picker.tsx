import DateTimePicker, { type DateTimePickerEvent } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { toCalendarDate, toLocalDate } from "@/domain/dates";
import type { DatePicker, DatePickerViewProps } from "@/services/device/date-picker";

/** Both calendars open a year list from their header. */
function NativeDatePickerView({
  value,
  minimumDate,
  accessibilityLabel,
  language,
  colorScheme,
  onChange,
  onClose,
}: DatePickerViewProps) {
  function handleChange(event: DateTimePickerEvent, date?: Date): void {
    if (Platform.OS === "android") onClose();
    if (event.type === "set" && date) onChange(toCalendarDate(date));
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={toLocalDate(value)}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      locale={language}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onChange={handleChange}
    />
  );
}

export function createNativeDatePicker(): DatePicker {
  return { isInline: Platform.OS === "ios", PickerView: NativeDatePickerView };
}
