import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextInput } from "@/components/ui/labeled-text-input";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenContainer } from "@/components/ui/screen-container";
import { type FloorWithBuilding, updateFloor } from "@/database/floors";
import { createNameSchema } from "@/domain/validation";
import { useAction } from "@/hooks/use-action";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useServices } from "@/hooks/use-services";

export default function FloorForm({ floor }: { floor: FloorWithBuilding }) {
  const { t } = useTranslation();
  const { database, haptics } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ label: createNameSchema(t) })),
    defaultValues: { label: floor.label },
  });
  const { leaveScreen, isLeaving } = useDiscardGuard(useFormState({ control }).isDirty);
  const [saveFloor, isSaving] = useAction((changes: { label: string }) => {
    updateFloor(database, floor.id, changes);
    haptics.playEffect("save");
    leaveScreen();
  });

  return (
    <ScreenContainer
      navigation="close"
      overline={floor.building.name}
      title={t("floors.rename")}
      footer={
        <PillButton
          label={t("common.save")}
          isBusy={isSaving || isLeaving}
          onPress={handleSubmit(saveFloor)}
        />
      }
    >
      <FormTextInput
        control={control}
        name="label"
        label={t("floors.name")}
        className="pt-3"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={handleSubmit(saveFloor)}
      />
    </ScreenContainer>
  );
}
