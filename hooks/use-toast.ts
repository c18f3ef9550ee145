import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { describeError } from "@/services/errors";

interface ToastActions {
  showSuccess(message: string): void;
  /** Shows the user's message for a thrown error. */
  showError(error: unknown): void;
}

const VISIBILITY_MS = { success: 3000, error: 6000 };

let latestMessage: string | null = null;

function showToast(type: "success" | "error", message: string): void {
  latestMessage = message;
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Hides the toast that shows message. A toast that has replaced it stays. */
export function hideToast(message: string): void {
  if (message === latestMessage) Toast.hide();
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      showSuccess: (message) => showToast("success", message),
      showError: (error) => showToast("error", describeError(t, error)),
    }),
    [t],
  );
}
