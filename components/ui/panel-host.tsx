import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useEffect, type PropsWithChildren } from "react";
import { View } from "react-native";
import { create } from "zustand";

const useOpenPanelCount = create(() => 0);

/** Counts the calling panel as open while isOpen is true. */
export function usePanelRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    useOpenPanelCount.setState((count) => count + 1);
    return () => useOpenPanelCount.setState((count) => count - 1);
  }, [isOpen]);
}

/**
 * Shows panels above children, and hides children from screen readers while one is open.
 * aria-modal alone does not do that: it covers only sibling views, and only on iOS.
 */
export function PanelHost({ children }: PropsWithChildren) {
  const hasOpenPanel = useOpenPanelCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      {/* A flattened view would reparent the native stack whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={hasOpenPanel} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
