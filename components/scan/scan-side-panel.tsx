import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import DraftEditor from "@/components/scan/draft-editor";
import OverlayButton from "@/components/scan/overlay-button";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { StoredImage } from "@/components/ui/stored-image";
import { TapTarget } from "@/components/ui/tap-target";
import type { Attachment } from "@/database/attachments";
import { useAction } from "@/hooks/use-action";
import { useDeleteAttachment } from "@/hooks/use-delete-attachment";
import type { ScanStore } from "@/services/scan/scan-store";

interface ScanSidePanelProps {
  store: ScanStore;
  attachments: Attachment[];
}

function AttachmentRow({ store, attachment }: { store: ScanStore; attachment: Attachment }) {
  const { t } = useTranslation();
  const setDraft = useStore(store, (state) => state.setDraft);
  const [deleteAttachment] = useAction(useDeleteAttachment());
  const { kind, id } = attachment;
  const text = attachment.kind === "note" ? attachment.text : (attachment.caption ?? "");

  return (
    <View className="flex-row items-center border-b border-border">
      <TapTarget
        accessibilityHint={t(kind === "note" ? "notes.edit" : "photos.editCaption")}
        onPress={() => setDraft({ kind, id, text })}
        className="min-h-11 flex-1 flex-row items-center gap-3 py-2.5"
      >
        {attachment.kind === "photo" && (
          <StoredImage path={attachment.path} className="h-12 w-12 rounded-2xl" />
        )}
        <AppText
          variant="secondary"
          color={text ? "foreground" : "muted"}
          numberOfLines={3}
          className="flex-1"
        >
          {text || t("photos.addCaption")}
        </AppText>
      </TapTarget>
      <TapTarget
        aria-label={t(kind === "note" ? "notes.delete" : "photos.delete")}
        onPress={() => deleteAttachment(kind, id)}
        className="h-11 w-11 items-end justify-center"
      >
        <Icon name="trash-outline" size={18} />
      </TapTarget>
    </View>
  );
}

function AttachmentList({ store, attachments }: ScanSidePanelProps) {
  const { t } = useTranslation();
  const setDraft = useStore(store, (state) => state.setDraft);
  const [takePhoto, isTakingPhoto] = useAction(useStore(store, (state) => state.takePhoto));
  return (
    <>
      <AppText role="heading" variant="label">
        {t("scan.panel.title")}
      </AppText>
      <ScrollView className="grow-0">
        {attachments.length === 0 && (
          <AppText variant="secondary" className="pt-2">
            {t("scan.panel.empty")}
          </AppText>
        )}
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} store={store} attachment={attachment} />
        ))}
      </ScrollView>
      <View className="flex-row flex-wrap gap-2 pt-3.5">
        <OverlayButton
          icon="create-outline"
          title={t("notes.note")}
          aria-label={t("notes.add")}
          className="grow px-2"
          onPress={() => setDraft({ kind: "newNote", text: "" })}
        />
        <OverlayButton
          icon="camera-outline"
          title={t("photos.photo")}
          aria-label={t("photos.sources.camera")}
          className="grow px-2"
          disabled={isTakingPhoto}
          onPress={takePhoto}
        />
      </View>
    </>
  );
}

export default function ScanSidePanel({ store, attachments }: ScanSidePanelProps) {
  const draft = useStore(store, (state) => state.draft);
  return (
    <View
      className={`max-w-full shrink self-end rounded-3xl border border-border bg-surface/95 p-4 ${draft ? "w-[350px]" : "w-[240px]"}`}
    >
      {draft ? (
        <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
          <DraftEditor store={store} draft={draft} />
        </ScrollView>
      ) : (
        <AttachmentList store={store} attachments={attachments} />
      )}
    </View>
  );
}
