import { useState } from "react";
import { Pressable, StyleSheet, Switch, Text, View } from "react-native";
import { useStore } from "zustand";
import { colorsByScheme } from "@/constants/tokens";
import { NETWORK_CONDITIONS } from "@/dev/fakes/environment";
import type { DevControls } from "@/dev/menu/dev-controls";

const SWITCHES = [
  { key: "hasLidar", label: "LiDAR" },
  { key: "isScanIncomplete", label: "Scans miss walls" },
  { key: "isCameraAllowed", label: "Camera permission" },
  { key: "areNotificationsAllowed", label: "Notification permission" },
  { key: "isStorageFull", label: "Storage full" },
] as const;

const NETWORK_LABELS = {
  online: "Online",
  offline: "Offline",
  slow: "Slow",
  serverError: "Server error",
  captivePortal: "Captive portal",
};

function MenuButton({
  label,
  isFilled,
  onPress,
}: {
  label: string;
  isFilled: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, isFilled && styles.filledButton]}
    >
      <Text style={[styles.text, isFilled && styles.filledText]}>{label}</Text>
    </Pressable>
  );
}

export default function DevMenu({ controls }: { controls: DevControls }) {
  const state = useStore(controls.simulation);
  const [demoStatus, setDemoStatus] = useState("");

  function loadDemoData(): void {
    setDemoStatus("Loading…");
    controls.loadDemoData().then(
      () => setDemoStatus("Loaded."),
      (error: unknown) => setDemoStatus(String(error)),
    );
  }

  return (
    <View style={styles.menu}>
      <Text style={styles.title}>Dev menu</Text>
      <MenuButton label="Load demo portfolio" isFilled onPress={loadDemoData} />
      {demoStatus ? <Text style={styles.text}>{demoStatus}</Text> : null}
      {SWITCHES.map(({ key, label }) => (
        <View key={key} style={styles.row}>
          <Text style={styles.text}>{label}</Text>
          <Switch
            aria-label={label}
            value={state[key]}
            onValueChange={(value) => controls.simulation.setState({ [key]: value })}
          />
        </View>
      ))}
      <Text style={styles.text}>Network</Text>
      <View style={styles.choices}>
        {NETWORK_CONDITIONS.map((network) => (
          <MenuButton
            key={network}
            label={NETWORK_LABELS[network]}
            isFilled={network === state.network}
            onPress={() => controls.simulation.setState({ network })}
          />
        ))}
      </View>
      <MenuButton
        label="Throw a test error"
        isFilled={false}
        onPress={() => void Promise.reject(new Error("Test error from the dev menu."))}
      />
    </View>
  );
}

// The menu renders outside the app's theme, so it cannot use the token classes.
const colors = colorsByScheme.light;
const styles = StyleSheet.create({
  menu: {
    width: 280,
    gap: 14,
    padding: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { fontSize: 20, fontWeight: "800", color: colors.foreground },
  text: { fontSize: 14, fontWeight: "600", color: colors.foreground },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { alignItems: "center", padding: 12, borderRadius: 14, backgroundColor: colors.surface },
  filledButton: { backgroundColor: colors.primary },
  filledText: { color: colors.background },
});
