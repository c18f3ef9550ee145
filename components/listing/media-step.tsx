import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CoverPicker from "@/components/listing/cover-picker";
import type { ListingStepProps } from "@/components/listing/step-props";
import PhotoSelectionField from "@/components/photos/photo-selection-field";
import { AppText } from "@/components/ui/app-text";
import { FieldError } from "@/components/ui/field-frame";
import { CheckboxRow } from "@/components/ui/list-row";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { toggleSelectedId } from "@/components/ui/selection-panel";
import { listFloors } from "@/database/floors";
import { useDatabaseQuery } from "@/hooks/use-database-query";

export default function MediaStep({ control, building, onBusyChange }: ListingStepProps) {
  const { t } = useTranslation();
  const floors = useDatabaseQuery(listFloors, building.id).filter((floor) => floor.roomCount > 0);
  const { field: photoField, fieldState: photoFieldState } = useController({
    control,
    name: "media.photoIds",
  });
  const { field: floorField } = useController({ control, name: "media.floorIds" });
  const photoSelection = {
    buildingId: building.id,
    selectedIds: photoField.value,
    onChange: photoField.onChange,
  };
  return (
    <>
      <View>
        <PhotoSelectionField {...photoSelection} onBusyChange={onBusyChange} />
        <FieldError message={photoFieldState.error?.message} />
      </View>
      {photoField.value.length > 1 && <CoverPicker {...photoSelection} />}
      <View>
        <AppText variant="label" className="pb-2">
          {t("listing.fields.floors")}
        </AppText>
        {floors.length === 0 && <NoticeBanner message={t("listing.hints.noPlans")} />}
        {floors.map((floor) => (
          <CheckboxRow
            key={floor.id}
            title={floor.label}
            subtitle={t("buildings.roomCount", { count: floor.roomCount })}
            isChecked={floorField.value.includes(floor.id)}
            onChange={() => floorField.onChange(toggleSelectedId(floorField.value, floor.id))}
          />
        ))}
      </View>
    </>
  );
}
