import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { StoredImage } from "@/components/ui/stored-image";
import { updatePhotoCaption } from "@/database/photos";
import type { Photo } from "@/database/schema/photos";
import { createCaptionSchema } from "@/domain/attachments";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useLocationLabel } from "@/hooks/use-location-label";
import { useServices } from "@/hooks/use-services";

export default function CaptionForm({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const locationLabel = useLocationLabel(photo);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ caption: createCaptionSchema(t) })),
    defaultValues: { caption: photo.caption ?? "" },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  const [saveCaption, isSaving] = useAction(({ caption }: Pick<Photo, "caption">) => {
    updatePhotoCaption(database, photo.id, caption);
    haptics.playEffect("save");
    leaveScreen();
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={locationLabel}
      title={t("photos.photo")}
      footer={
        <PillButton
          label={t("common.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveCaption)}
        />
      }
    >
      <StoredImage path={photo.path} className="mb-6 h-48 rounded-3xl" />
      <FormTextInput
        control={control}
        name="caption"
        label={t("photos.caption")}
        placeholder={t("photos.captionPlaceholder")}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleSubmit(saveCaption)}
      />
    </ScreenContainer>
  );
}
