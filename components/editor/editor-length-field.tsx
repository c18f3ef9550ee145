import { useState } from "react";
import { useTranslation } from "react-i18next";
import LengthInput from "@/components/editor/length-input";
import { useDescribeEditError } from "@/components/editor/use-describe-edit-error";
import type { RoomEditor } from "@/components/editor/use-room-editor";
import type { LabeledTextInputProps } from "@/components/ui/labeled-text-input";
import { type LengthFieldName, getLengthField } from "@/domain/editor/length-fields";
import { isLengthPrefix } from "@/domain/editor/parse-length";
import { useFormatters } from "@/hooks/use-formatters";

interface EditorLengthFieldProps extends Omit<LabeledTextInputProps, "label"> {
  editor: RoomEditor;
  name: LengthFieldName;
}

/**
 * Applies each keystroke to the plan. On focus, the current length becomes the placeholder, so
 * that a new measurement can be typed without deleting the old one.
 */
export default function EditorLengthField({ editor, name, ...inputProps }: EditorLengthFieldProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const describeEditError = useDescribeEditError();
  const [phase, setPhase] = useState<"idle" | "focused" | "typing">("idle");
  const { draft, selection, activeInput, rejectedInputs, dispatch } = editor;

  const lengthText = formatLength(getLengthField(draft.geometry, selection, name).valueM);
  const isTyping = phase === "typing" && activeInput?.name === name;
  const input = isTyping ? activeInput : rejectedInputs.find((rejected) => rejected.name === name);
  const isErrorPremature = isTyping && isLengthPrefix(activeInput.text);

  function handleFocus(): void {
    setPhase("focused");
    dispatch({ type: "focusField", name });
  }

  function handleChangeText(text: string): void {
    setPhase("typing");
    dispatch({ type: "typeLength", name, text });
  }

  return (
    <LengthInput
      label={t(`editor.fields.${name}`)}
      value={input?.text ?? (phase === "idle" ? lengthText : "")}
      placeholder={lengthText}
      error={isErrorPremature ? undefined : describeEditError(input?.error)}
      onFocus={handleFocus}
      onChangeText={handleChangeText}
      onBlur={() => setPhase("idle")}
      {...inputProps}
    />
  );
}
