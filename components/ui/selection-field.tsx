import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { IconAction } from "@/components/ui/icon-button";
import { SelectionPanel, type SelectionProps } from "@/components/ui/selection-panel";
import { TapTarget } from "@/components/ui/tap-target";

/** The props of a field that selects among the records of one building, and adds new ones. */
export interface RecordFieldProps extends SelectionProps {
  /** isBusy is true while new records are stored. A form that saves then would miss them. */
  onBusyChange?: (isBusy: boolean) => void;
}

interface SelectionFieldProps {
  label: string;
  /** false hides chooseAction, whose picker would be empty. */
  hasRecords: boolean;
  /** Side by side, the buttons show one word, and the labels are for screen readers. */
  chooseAction: Omit<IconAction, "onPress">;
  addAction: IconAction;
  /** The SelectionList that chooseAction opens. */
  picker: ReactNode;
}

function SelectionButton({ text, icon, label, ...targetProps }: IconAction & { text: string }) {
  return (
    <TapTarget
      aria-label={label}
      className="min-h-11 grow basis-28 flex-row items-center justify-center gap-2 rounded-2xl border border-dashed border-muted px-3"
      {...targetProps}
    >
      <Icon name={icon} size={18} />
      <AppText variant="action" className="shrink">
        {text}
      </AppText>
    </TapTarget>
  );
}

/** A form field that shows the selected records as its children, and offers to choose or add more. */
export function SelectionField({
  label,
  hasRecords,
  chooseAction,
  addAction,
  picker,
  children,
}: PropsWithChildren<SelectionFieldProps>) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View className="gap-2.5">
      <AppText variant="label">{label}</AppText>
      {children}
      <View className="flex-row flex-wrap gap-2">
        {hasRecords && (
          <SelectionButton
            text={t("inputs.choose")}
            onPress={() => setIsPickerOpen(true)}
            {...chooseAction}
          />
        )}
        <SelectionButton text={hasRecords ? t("inputs.new") : addAction.label} {...addAction} />
      </View>
      {isPickerOpen && (
        <SelectionPanel label={chooseAction.label} onClose={() => setIsPickerOpen(false)}>
          {picker}
        </SelectionPanel>
      )}
    </View>
  );
}
