import { useState, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import type { DevControls } from "@/dev/menu/dev-controls";
import DevMenu from "@/dev/menu/dev-menu";

const MIN_FRAMED_WINDOW_WIDTH = 900;

/**
 * In a wide window, shows the app in a phone-sized frame beside the dev menu. In a narrow one, the
 * app fills the window and a handle on its left edge opens the menu.
 */
export default function DevShell({
  controls,
  children,
}: PropsWithChildren<{ controls: DevControls }>) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={isFramed ? styles.page : styles.fill}>
      <View style={isFramed ? styles.frame : styles.fill}>{children}</View>
      <View testID="dev-menu" style={!isFramed && styles.drawer}>
        {(isFramed || isMenuOpen) && <DevMenu controls={controls} />}
        {!isFramed && (
          <Pressable
            role="button"
            aria-label="Dev menu"
            hitSlop={8}
            style={styles.handle}
            onPress={() => setIsMenuOpen(!isMenuOpen)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 32,
    padding: 16,
    backgroundColor: "#D9DCE3",
  },
  frame: { width: 390, height: "100%", maxHeight: 844, borderRadius: 32, overflow: "hidden" },
  drawer: {
    position: "absolute",
    left: 0,
    top: "22%",
    flexDirection: "row",
    pointerEvents: "box-none",
  },
  handle: {
    width: 12,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: "#F59E0B",
  },
});
