import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { ThemeScope } from "@/context/theme-provider";

/** The props of a control that selects among the records of one building. */
export interface SelectionProps {
  buildingId: string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function toggleSelectedId(selectedIds: string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id];
}

/** A full-screen, virtualized list above a form. It is open while it is mounted. */
export function SelectionModal<Item>({
  onClose,
  ...listProps
}: ComponentProps<typeof ListScreen<Item>> & { onClose: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
          <ListScreen
            footer={<PillButton label={t("common.done")} onPress={onClose} />}
            {...listProps}
          />
        </View>
      </ThemeScope>
    </Modal>
  );
}
