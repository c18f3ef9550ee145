import { use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { UnsavedTextContext } from "@/components/handover/unsaved-text-context";
import { LabeledTextInput, type LabeledTextInputProps } from "@/components/ui/labeled-text-input";

interface AutosaveTextInputProps extends LabeledTextInputProps {
  initialText: string;
  /** Called for every keystroke. Returns false if the text could not be saved. */
  onSave: (text: string) => boolean;
}

/** Holds its own text, because a value that returns from the database a frame later moves the cursor. */
export default function AutosaveTextInput({
  initialText,
  onSave,
  error,
  ...inputProps
}: AutosaveTextInputProps) {
  const { t } = useTranslation();
  const [{ text, isSaved }, setState] = useState({ text: initialText, isSaved: true });
  const setUnsavedCount = use(UnsavedTextContext);

  useEffect(() => {
    if (isSaved) return;
    setUnsavedCount((count) => count + 1);
    return () => setUnsavedCount((count) => count - 1);
  }, [isSaved, setUnsavedCount]);

  return (
    <LabeledTextInput
      value={text}
      onChangeText={(typedText) => setState({ text: typedText, isSaved: onSave(typedText) })}
      error={isSaved ? error : t("handover.form.notSaved")}
      {...inputProps}
    />
  );
}
