import { BottomSheetModal } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type PropsWithChildren,
} from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ListScreen } from "@/components/ui/list-screen";
import { usePanelRegistration } from "@/components/ui/panel-host";
import { PillButton } from "@/components/ui/pill-button";
import { useHardwareBack } from "@/hooks/use-hardware-back";

/** The props of a control that selects among the records of one building. */
export interface SelectionProps {
  buildingId: string;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

const FULL_HEIGHT = ["100%"];

/** Closes the enclosing SelectionPanel. */
export const ClosePanelContext = createContext<() => void>(() => undefined);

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
  const [isClosing, setIsClosing] = useState(false);

  function closePanel(): void {
    setIsClosing(true);
    sheetRef.current?.dismiss();
  }

  useHardwareBack(true, closePanel);
  usePanelRegistration(!isClosing);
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
        onAccessibilityEscape={closePanel}
        className="flex-1 bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <ClosePanelContext value={closePanel}>{children}</ClosePanelContext>
      </View>
    </BottomSheetModal>
  );
}

/** The virtualized content of a SelectionPanel, with the button that closes it. */
export function SelectionList<Item>(listProps: ComponentProps<typeof ListScreen<Item>>) {
  const { t } = useTranslation();
  const closePanel = use(ClosePanelContext);
  return (
    <ListScreen
      footer={<PillButton label={t("common.done")} onPress={closePanel} />}
      {...listProps}
    />
  );
}
