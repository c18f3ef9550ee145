import type { DatePicker, DatePickerViewProps } from "@/services/device/date-picker";

function BrowserDateField({ value, minimumDate, colorScheme, onChange }: DatePickerViewProps) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      required
      defaultValue={value}
      min={minimumDate ?? "1000-01-01"}
      max="9999-12-31"
      style={{
        colorScheme,
        font: "18px Inter_500Medium",
        padding: 12,
        borderRadius: 16,
        border: "1px solid gray",
      }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export function createPreviewDatePicker(): DatePicker {
  return { isInline: true, PickerView: BrowserDateField };
}
