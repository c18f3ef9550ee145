import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/app-text";
import { MAX_NOTE_LENGTH } from "@/domain/attachments";
import { useFormatters } from "@/hooks/use-formatters";

const MIN_COUNTED_LENGTH = 0.9 * MAX_NOTE_LENGTH;

/** Appears once text is near the length limit. */
export default function NoteCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { length } = text.trim();
  if (length < MIN_COUNTED_LENGTH) return null;
  return (
    <AppText
      variant="secondary"
      color={length > MAX_NOTE_LENGTH ? "danger" : "muted"}
      isTabular
      className="text-right"
    >
      {t("notes.counter", {
        length: formatNumber(length, 0),
        maxLength: formatNumber(MAX_NOTE_LENGTH, 0),
      })}
    </AppText>
  );
}
