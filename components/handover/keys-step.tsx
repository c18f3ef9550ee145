import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AutosaveTextInput from "@/components/handover/autosave-text-input";
import ChipButton from "@/components/handover/chip-button";
import ItemCard from "@/components/handover/item-card";
import ItemChips from "@/components/handover/item-chips";
import type { HandoverStepProps } from "@/components/handover/step-props";
import { useUpdateHandover } from "@/components/handover/use-update-handover";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { createId } from "@/database/ids";
import { addItems, createKeySet, removeItem, updateItem } from "@/domain/handover/content";
import { countMissingKeys } from "@/domain/handover/findings";
import { describeMoveInCount } from "@/domain/handover/texts";
import type { KeySet } from "@/domain/handover/types";

const KEY_SUGGESTIONS = [
  "frontDoor",
  "flatDoor",
  "letterBox",
  "cellar",
  "garage",
  "other",
] as const;

function KeyStepper({
  name,
  count,
  onChange,
}: {
  name: string;
  count: number | null;
  onChange: (count: number) => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="ml-auto flex-row items-center gap-1">
      <IconButton
        icon="remove"
        label={t("handover.keys.decrease", { name })}
        disabled={count === 0}
        onPress={() => onChange((count ?? 1) - 1)}
      />
      <AppText variant="heading" isTabular aria-live="polite" className="min-w-9 text-center">
        {count ?? "–"}
      </AppText>
      <IconButton
        icon="add"
        label={t("handover.keys.increase", { name })}
        onPress={() => onChange((count ?? 0) + 1)}
      />
    </View>
  );
}

function KeyCard({
  handover,
  errors,
  keySet,
  index,
}: HandoverStepProps & { keySet: KeySet; index: number }) {
  const { t } = useTranslation();
  const { saveUpdate, saveRemoval } = useUpdateHandover(handover);
  const { id, name, count, moveIn } = keySet;
  const title = moveIn ? name : t("handover.keys.numbered", { number: index + 1 });
  const missingCount = countMissingKeys(keySet);
  const saveChanges = (changes: Partial<KeySet>): boolean =>
    saveUpdate(updateItem("keys", id, changes));

  return (
    <ItemCard
      icon="key-outline"
      title={title}
      subtitle={describeMoveInCount(t, keySet)}
      badge={
        missingCount
          ? { tone: "danger", label: t("handover.keys.missing", { count: missingCount }) }
          : undefined
      }
      isRemovable={!moveIn}
      onRemove={() => saveRemoval(removeItem("keys", id), { name, hasInput: name.trim() !== "" })}
    >
      <View className="flex-row flex-wrap items-center gap-3">
        {moveIn ? (
          <ChipButton
            icon={missingCount === 0 ? "checkmark-circle" : "ellipse-outline"}
            label={t("handover.keys.allReturned")}
            isChecked={missingCount === 0}
            onPress={() => saveChanges({ count: missingCount === 0 ? null : moveIn.count })}
            className="grow"
          />
        ) : (
          <AutosaveTextInput
            label={t("handover.keys.name")}
            autoFocus={name === ""}
            initialText={name}
            error={errors[id]}
            onSave={(typedName) => saveChanges({ name: typedName })}
            className="grow basis-36"
          />
        )}
        <KeyStepper
          name={name.trim() || title}
          count={count}
          onChange={(nextCount) => saveChanges({ count: nextCount })}
        />
      </View>
    </ItemCard>
  );
}

export default function KeysStep({ handover, errors }: HandoverStepProps) {
  const { t } = useTranslation();
  const { saveUpdate } = useUpdateHandover(handover);
  return (
    <>
      <AppText variant="secondary">{t("handover.keys.hint")}</AppText>
      {handover.content.keys.map((keySet, index) => (
        <KeyCard
          key={keySet.id}
          handover={handover}
          errors={errors}
          keySet={keySet}
          index={index}
        />
      ))}
      <ItemChips
        title={t("handover.keys.add")}
        actions={KEY_SUGGESTIONS.map((suggestion) => {
          const label = t(`handover.keys.suggestions.${suggestion}`);
          const name = suggestion === "other" ? "" : label;
          return {
            icon: "add",
            label,
            onPress: () => saveUpdate(addItems("keys", [createKeySet(createId(), name)])),
          };
        })}
      />
    </>
  );
}
