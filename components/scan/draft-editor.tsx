import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import NoteCounter from "@/components/notes/note-counter";
import OverlayButton from "@/components/scan/overlay-button";
import { LabeledTextInput } from "@/components/ui/labeled-text-input";
import { useAction } from "@/hooks/use-action";
import type { ScanDraft } from "@/services/scan/scan-draft";
import type { ScanStore } from "@/services/scan/scan-store";

/** Edits in the side panel, since a route on top would take the camera view off the screen. */
export default function DraftEditor({ store, draft }: { store: ScanStore; draft: ScanDraft }) {
  const { t } = useTranslation();
  const setDraft = useStore(store, (state) => state.setDraft);
  const [saveDraft] = useAction(useStore(store, (state) => state.saveDraft));
  const isCaption = draft.kind === "photo";

  return (
    <View className="gap-3">
      <LabeledTextInput
        label={t(isCaption ? "photos.caption" : "notes.text")}
        placeholder={t(isCaption ? "photos.captionPlaceholder" : "notes.placeholder")}
        value={draft.text}
        error={draft.error}
        onChangeText={(text) => setDraft({ ...draft, text, error: undefined })}
        onSubmitEditing={isCaption ? () => saveDraft() : undefined}
        multiline={!isCaption}
        autoFocus
        keyboardAppearance="dark"
        style={{ maxHeight: 112 }}
      />
      {!isCaption && <NoteCounter text={draft.text} />}
      <View className="flex-row flex-wrap gap-2">
        <OverlayButton
          title={t("common.discard.confirm")}
          className="grow px-2"
          onPress={() => setDraft(null)}
        />
        <OverlayButton
          icon="checkmark"
          title={t("common.save")}
          className="grow px-2"
          onPress={saveDraft}
        />
      </View>
    </View>
  );
}
