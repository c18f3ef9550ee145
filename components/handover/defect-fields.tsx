import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import PhotoField from "@/components/handover/photo-field";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { ClearButton } from "@/components/ui/clear-button";
import { filterPhotos, removeDefect, setDefectDescription } from "@/domain/handover/content";
import type { Defect } from "@/domain/handover/types";

export default function DefectFields({
  handover,
  errors,
  defect,
  index,
}: HandoverStepProps & { defect: Defect; index: number }) {
  const { t } = useTranslation();
  const { saveUpdate, saveRemoval } = useUpdateHandover(handover);
  const label = t("handover.defects.numbered", { number: index + 1 });
  const hasInput = defect.description !== "" || filterPhotos(handover.photos, defect.id).length > 0;
  return (
    <View className="gap-3">
      <AutosaveTextInput
        label={label}
        placeholder={t("handover.defects.placeholder")}
        multiline
        autoFocus={!hasInput}
        style={{ minHeight: 64 }}
        initialText={defect.description}
        error={errors[defect.id]}
        onSave={(description) => saveUpdate(setDefectDescription(defect.id, description))}
        trailing={
          <ClearButton
            label={t("inputs.remove", { label })}
            onPress={() => saveRemoval(removeDefect(defect.id), { name: label, hasInput })}
          />
        }
      />
      <PhotoField handover={handover} subjectId={defect.id} />
    </View>
  );
}
