import { type Control, Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LabeledChips } from "@/components/ui/choice-chips";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import type { RoomFormValues } from "@/domain/room-names";
import { ROOM_TYPES } from "@/domain/rooms";

interface RoomFieldsProps {
  control: Control<RoomFormValues>;
  namePlaceholder?: string;
}

export default function RoomFields({ control, namePlaceholder }: RoomFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextInput
        control={control}
        name="name"
        label={t("rooms.form.name")}
        placeholder={namePlaceholder}
      />
      <Controller
        control={control}
        name="roomType"
        render={({ field }) => (
          <LabeledChips
            label={t("rooms.form.type")}
            options={ROOM_TYPES.map((value) => ({ value, label: t(`rooms.types.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
