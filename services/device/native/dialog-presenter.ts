import { Alert } from "react-native";
import type { DialogPresenter } from "@/services/device/dialog-presenter";

export function createNativeDialogPresenter(): DialogPresenter {
  return {
    showDialog: ({ title, message, actions }) =>
      new Promise((resolve) => {
        const buttons = actions.map(({ id, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(id),
        }));
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
      }),
  };
}
