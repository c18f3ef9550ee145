import { Platform } from "react-native";
import { LabeledTextInput, type LabeledTextInputProps } from "@/components/ui/labeled-text-input";

const MAX_TEXT_LENGTH = 24;

/** Both keyboards show digits first and, unlike a decimal pad, also have units and quote marks. */
const KEYBOARD_TYPE = Platform.OS === "android" ? "visible-password" : "numbers-and-punctuation";

export default function LengthInput(inputProps: LabeledTextInputProps) {
  return (
    <LabeledTextInput
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      enterKeyHint="done"
      {...inputProps}
    />
  );
}
