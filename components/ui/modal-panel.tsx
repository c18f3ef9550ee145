import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/app-text";
import { usePanelRegistration } from "@/components/ui/panel-host";
import { useHardwareBack } from "@/hooks/use-hardware-back";

export interface ModalPanelProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

function PanelBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.close")}
    />
  );
}

function PanelBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[32px] border-t border-border bg-card" />;
}

function PanelHandle() {
  return <View className="my-3 h-1 w-10 self-center rounded-full bg-border" />;
}

/**
 * A sheet that slides up over the screen. Its children render outside the route, so they cannot
 * use navigation hooks. Text input belongs on a modal route instead.
 */
export function ModalPanel({
  title,
  isOpen,
  onClose,
  children,
}: PropsWithChildren<ModalPanelProps>) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useHardwareBack(isOpen, onClose);
  usePanelRegistration(isOpen);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    const sheet = sheetRef.current;
    sheet?.present();
    isPresentedRef.current = true;
    return () => {
      // Dismissing a sheet that the user has dragged shut would block its next presentation.
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      sheet?.dismiss();
    };
  }, [isOpen]);

  // A closing sheet keeps the props of its last open render, so isOpen would be stale here.
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + 56}
      onDismiss={handleDismiss}
      backdropComponent={PanelBackdrop}
      backgroundComponent={PanelBackground}
      handleComponent={PanelHandle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          className="w-full max-w-[680px] self-center px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <AppText role="heading" variant="heading" className="mb-2 mt-1">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
