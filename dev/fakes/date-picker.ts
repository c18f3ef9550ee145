import type { DatePicker, DatePickerViewProps } from "@/services/device/date-picker";

export interface FakeDatePicker extends DatePicker {
  /** Picks date in the most recently rendered calendar. Call it inside act(). */
  pickDate(date: string): void;
}

export function createFakeDatePicker(): FakeDatePicker {
  let latestProps: DatePickerViewProps | undefined;
  return {
    isInline: true,
    PickerView(props: DatePickerViewProps) {
      latestProps = props;
      return null;
    },
    pickDate(date) {
      if (!latestProps) throw new Error(`No calendar is open to pick date=${date}.`);
      latestProps.onChange(date);
      latestProps.onClose();
    },
  };
}
