import { createContext, useRef, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

/** Scrolls down until the bottom of view is visible, or its top reaches the top of the viewport. */
type ScrollIntoView = (view: View | null) => void;

interface ScrollControl {
  /** For the view that the scroll view fills. */
  viewportRef: RefObject<View | null>;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollIntoView: ScrollIntoView;
}

const BOTTOM_MARGIN = 8;

export const ScrollIntoViewContext = createContext<ScrollIntoView>(() => undefined);

export function useScrollIntoView(): ScrollControl {
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetRef = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = nativeEvent.contentOffset.y;
  }

  function scrollIntoView(view: View | null): void {
    viewportRef.current?.measureInWindow(
      (_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        view?.measureInWindow((_x, y, _width, height) => {
          const top = y - viewportY;
          const distance = Math.min(top, top + height + BOTTOM_MARGIN - viewportHeight);
          if (distance > 0) scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance });
        });
      },
    );
  }

  return { viewportRef, scrollViewRef, onScroll, scrollIntoView };
}
