import { useState, type ReactNode, type Ref } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/field-frame";
import { useSelectionColors } from "@/hooks/use-selection-colors";

export interface LabeledTextInputProps extends TextInputProps, FieldFrameProps {
  /** The unit of measure, shown at the end of the line. */
  unit?: string;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function LabeledTextInput({
  label,
  error,
  hint,
  className,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledTextInputProps) {
  const selectionColors = useSelectionColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        // iOS has no live regions, so VoiceOver reads the message with the field.
        accessibilityHint={error ?? hint}
        className={`min-w-0 flex-1 px-0 py-2 font-medium text-[18px] text-foreground outline-none placeholder:text-muted ${inputProps.multiline ? "min-h-28" : "min-h-11"}`}
        {...selectionColors}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {unit ? (
        <AppText variant="rowTitle" color="muted">
          {unit}
        </AppText>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

interface FormTextInputProps<Values extends FieldValues, Output> extends LabeledTextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A LabeledTextInput bound to a react-hook-form field. */
export function FormTextInput<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FormTextInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledTextInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
