import { useState, type PropsWithChildren, type ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import {
  ScreenFrame,
  useContentBottomPadding,
  type ScreenFrameProps,
} from "@/components/ui/screen-frame";
import { ScreenTitle, type ScreenHeaderProps } from "@/components/ui/screen-header";
import { ScrollIntoViewContext, useScrollIntoView } from "@/components/ui/use-scroll-into-view";
import { layoutSizes } from "@/constants/tokens";

export interface ScreenProps extends ScreenHeaderProps, ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

interface ScreenContainerProps extends ScreenProps {
  aboveTitle?: ReactNode;
}

/** Room for the error message under the focused input. */
const INPUT_CLEARANCE = 48;

/** A screen whose content scrolls and keeps the focused input above the keyboard. */
export function ScreenContainer({
  children,
  aboveTitle,
  onRefresh,
  isRefreshing = false,
  ...screenProps
}: PropsWithChildren<ScreenContainerProps>) {
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useContentBottomPadding(screenProps);
  const { viewportRef, scrollViewRef, onScroll, scrollIntoView } = useScrollIntoView();
  return (
    <ScreenFrame {...screenProps} onFooterHeightChange={setFooterHeight}>
      <View ref={viewportRef} collapsable={false} className="flex-1">
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          onScroll={onScroll}
          bottomOffset={footerHeight + INPUT_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: layoutSizes.gutter,
            paddingBottom,
          }}
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
          }
        >
          {aboveTitle}
          <ScreenTitle {...screenProps} />
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </KeyboardAwareScrollView>
      </View>
    </ScreenFrame>
  );
}
