import { BottomSheetModal, useBottomSheetModal } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ComponentProps, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListScreen } from "@/components/ui/list-screen";
import { PillButton } from "@/components/ui/pill-button";
import { useHardwareBack } from "@/hooks/use-hardware-back";

/** The props of a control that selects among the records of one building. */
export interface SelectionProps {
  buildingId: string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

const FULL_HEIGHT = ["100%"];

export function toggleSelectedId(selectedIds: string[], id: string): string[] {
  return selectedIds.includes(id)
    ? selectedIds.filter((selectedId) => selectedId !== id)
    : [...selectedIds, id];
}

/** Slides a SelectionList over the whole screen. It opens when it is mounted. */
export function SelectionPanel({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  useHardwareBack(true, () => sheetRef.current?.dismiss());
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={FULL_HEIGHT}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={null}
      backgroundComponent={null}
      onDismiss={onClose}
    >
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        className="flex-1 bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </BottomSheetModal>
  );
}

/** The virtualized content of a SelectionPanel, with the button that closes it. */
export function SelectionList<Item>(listProps: ComponentProps<typeof ListScreen<Item>>) {
  const { t } = useTranslation();
  const { dismiss } = useBottomSheetModal();
  return (
    <ListScreen footer={<PillButton label={t("common.done")} onPress={dismiss} />} {...listProps} />
  );
}
