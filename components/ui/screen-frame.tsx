import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FloatingButton, type IconAction } from "@/components/ui/icon-button";
import { NavigationBar, type ScreenHeaderProps } from "@/components/ui/screen-header";
import { layoutSizes } from "@/constants/tokens";

export interface ScreenFrameProps extends Pick<ScreenHeaderProps, "navigation" | "actions"> {
  /** The bar of main actions at the bottom. It stays above the keyboard. */
  footer?: ReactNode;
  floatingAction?: IconAction;
  /** A decoration behind the whole screen, safe areas included. */
  backdrop?: ReactNode;
}

/** Returns the padding that keeps the end of the content clear of the floating button and the home bar. */
export function useContentBottomPadding({
  navigation,
  footer,
  floatingAction,
}: ScreenFrameProps): number {
  const insets = useSafeAreaInsets();
  const clearance = floatingAction ? layoutSizes.floatingButtonClearance : layoutSizes.gutter;
  return clearance + (navigation && !footer ? insets.bottom : 0);
}

/** Safe areas, the centered column on tablets, the navigation bar, footer and floating button. */
export function ScreenFrame({
  navigation,
  actions,
  footer,
  floatingAction,
  backdrop,
  onFooterHeightChange,
  children,
}: PropsWithChildren<ScreenFrameProps & { onFooterHeightChange?: (height: number) => void }>) {
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = navigation ? insets.bottom : 0;
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {backdrop && (
        <View aria-hidden className="absolute inset-0">
          {backdrop}
        </View>
      )}
      <View className="w-full flex-1 self-center" style={{ maxWidth: layoutSizes.maxContentWidth }}>
        <NavigationBar navigation={navigation} actions={actions} />
        <View className="flex-1">{children}</View>
        {floatingAction && (
          <View
            className="absolute right-0 h-24 w-24"
            style={{ bottom: bottomInset, pointerEvents: "box-none" }}
          >
            <FloatingButton {...floatingAction} />
          </View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-background"
            style={{ paddingBottom: bottomInset }}
            onLayout={({ nativeEvent }) => onFooterHeightChange?.(nativeEvent.layout.height)}
          >
            <View
              className="w-full gap-3 self-center px-5 pb-3 pt-3.5"
              style={{ maxWidth: layoutSizes.maxContentWidth }}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
