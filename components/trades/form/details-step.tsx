import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import PhotoPicker from "@/components/photos/photo-picker";
import type { InquiryStepProps } from "@/components/trades/form/step-props";
import { DateInput } from "@/components/ui/date-input";
import { RemovableThumbnail } from "@/components/ui/removable-thumbnail";
import { SelectionField } from "@/components/ui/selection-field";
import { listPhotos } from "@/database/photos";
import type { CalendarDate } from "@/domain/dates";
import { MAX_PHOTO_COUNT } from "@/domain/trades/inquiries";
import { MAX_PREFERRED_DATE_COUNT } from "@/domain/trades/inquiry-form";
import { useAction } from "@/hooks/use-action";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useImagePicker } from "@/hooks/use-image-picker";
import { useServices } from "@/hooks/use-services";
import { useToday } from "@/hooks/use-today";
import { withPendingTarget } from "@/services/photos/pending-photos";
import {
  addInquiryImages,
  removeInquiryPhoto,
  selectBuildingPhotos,
} from "@/services/trades/inquiry-photos";

function PhotoField({ draft, onBusyChange }: Pick<InquiryStepProps, "draft" | "onBusyChange">) {
  const { t } = useTranslation();
  const services = useServices();
  const selectImages = useImagePicker();
  const photoCount = draft.photos.length;
  const hasBuildingPhotos =
    useDatabaseQuery(listPhotos, { buildingId: draft.buildingId }, 1).length > 0;

  const [addNewPhotos, isAdding] = useAction(async () => {
    const inquiry = { id: draft.id, buildingId: draft.buildingId };
    const images = await withPendingTarget(services, { inquiry }, () =>
      selectImages({ maxCount: MAX_PHOTO_COUNT - photoCount }),
    );
    onBusyChange(true);
    await addInquiryImages(services, inquiry, images).finally(() => onBusyChange(false));
  });
  const [selectPhotos] = useAction((photoIds: string[]) =>
    selectBuildingPhotos(services, draft, photoIds),
  );
  const [removePhoto] = useAction((photoId: string) => removeInquiryPhoto(services, photoId));

  return (
    <SelectionField
      label={t("inquiries.form.photos", { photoCount, maxCount: MAX_PHOTO_COUNT })}
      hasRecords={hasBuildingPhotos}
      chooseAction={{
        icon: "images-outline",
        label: t("inputs.photos.choose"),
        disabled: isAdding,
      }}
      addAction={{
        icon: "camera-outline",
        label: t("inputs.photos.addNew"),
        disabled: isAdding || photoCount >= MAX_PHOTO_COUNT,
        onPress: addNewPhotos,
      }}
      picker={
        <PhotoPicker
          buildingId={draft.buildingId}
          selectedIds={draft.photos.flatMap(({ sourcePhotoId }) => sourcePhotoId ?? [])}
          onChange={selectPhotos}
        />
      }
    >
      {photoCount > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {draft.photos.map(({ id, path }, index) => (
            <RemovableThumbnail
              key={id}
              path={path}
              label={t("inquiries.photoLabel", { number: index + 1 })}
              onRemove={() => removePhoto(id)}
            />
          ))}
        </View>
      )}
    </SelectionField>
  );
}

/** Shows the chosen dates, and one empty input while there is room for another. */
function PreferredDateFields({ form: { control } }: Pick<InquiryStepProps, "form">) {
  const { t } = useTranslation();
  const { value: dates, onChange } = useController({ control, name: "preferredDates" }).field;
  const { errors } = useFormState({ control });
  const today = useToday();

  function replaceDate(index: number, replacement: CalendarDate[]): void {
    onChange([...dates.slice(0, index), ...replacement, ...dates.slice(index + 1)]);
  }

  return [...dates, null]
    .slice(0, MAX_PREFERRED_DATE_COUNT)
    .map((date, index) => (
      <DateInput
        key={index}
        label={t("inquiries.form.preferredDate", { number: index + 1 })}
        value={date}
        minimumDate={today}
        hint={date ? undefined : t("inquiries.form.datesHint")}
        error={errors.preferredDates?.[index]?.message}
        onChange={(chosenDate) => replaceDate(index, [chosenDate])}
        onClear={() => replaceDate(index, [])}
      />
    ));
}

export default function DetailsStep({ form, draft, onBusyChange }: InquiryStepProps) {
  return (
    <>
      <PhotoField draft={draft} onBusyChange={onBusyChange} />
      <PreferredDateFields form={form} />
    </>
  );
}
