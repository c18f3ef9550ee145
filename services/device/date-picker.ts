import type { ComponentType } from "react";
import type { ColorScheme } from "@/constants/tokens";

export interface DatePickerViewProps {
  /** A calendar date, YYYY-MM-DD, like minimumDate and the argument of onChange. */
  value: string;
  minimumDate?: string;
  accessibilityLabel: string;
  language: string;
  colorScheme: ColorScheme;
  onChange(date: string): void;
  /** Called when a dialog closes. An inline picker never calls it. */
  onClose(): void;
}

export interface DatePicker {
  /** True if PickerView draws a calendar in place, false if mounting it opens a dialog. */
  isInline: boolean;
  PickerView: ComponentType<DatePickerViewProps>;
}
