import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import NoteCounter from "@/components/notes/note-counter";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { createNote, updateNoteText } from "@/database/notes";
import type { Note } from "@/database/schema/notes";
import { createNoteTextSchema } from "@/domain/attachments";
import { useAction } from "@/hooks/use-action";
import { useDeleteAttachment } from "@/hooks/use-delete-attachment";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormatters } from "@/hooks/use-formatters";
import { useLocationLabel } from "@/hooks/use-location-label";
import { useServices } from "@/hooks/use-services";

interface NoteFormProps {
  floorId: string;
  roomId?: string | null;
  /** The note to edit. Without it, the form adds one. */
  note?: Note;
}

export default function NoteForm({ floorId, roomId, note }: NoteFormProps) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { formatDateTime } = useFormatters();
  const deleteAttachment = useDeleteAttachment();
  const locationLabel = useLocationLabel({ floorId, roomId });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ text: createNoteTextSchema(t) })),
    defaultValues: { text: note?.text ?? "" },
  });
  const typedText = useWatch({ control, name: "text" });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [saveNote, isSaving] = useAction(({ text }: { text: string }) => {
    if (!note) createNote(database, { floorId, roomId, text });
    else if (text !== note.text) updateNoteText(database, note.id, text);
    haptics.playEffect("save");
    leaveScreen();
  });

  const [confirmDeletion] = useAction(async (noteId: string) => {
    if (await deleteAttachment("note", noteId)) leaveScreen();
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={locationLabel}
      title={t(note ? "notes.note" : "notes.newTitle")}
      actions={
        note && [
          {
            icon: "trash-outline",
            label: t("notes.delete"),
            onPress: () => confirmDeletion(note.id),
          },
        ]
      }
      footer={
        <>
          <NoteCounter text={typedText} />
          <PillButton
            label={t("notes.save")}
            isBusy={isSaving || isLeaving}
            onPress={handleSubmit(saveNote)}
          />
        </>
      }
    >
      <FormTextInput
        control={control}
        name="text"
        label={t("notes.text")}
        placeholder={t("notes.placeholder")}
        hint={note && t("notes.updatedAt", { time: formatDateTime(note.updatedAt) })}
        multiline
        autoFocus={!note}
        className="pt-3"
        style={{ minHeight: 180 }}
      />
    </ScreenContainer>
  );
}
