import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { NoticeBanner } from "@/components/ui/notice-banner";

function ToastMessage({ message, isError }: { message: string; isError: boolean }) {
  return (
    <View
      className="mx-5 max-w-md rounded-2xl"
      style={{ boxShadow: "0 6px 20px rgba(0, 0, 0, 0.18)" }}
    >
      <NoticeBanner
        message={message}
        tone={isError ? "danger" : "primary"}
        icon={isError ? "alert-circle" : "checkmark-circle"}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? <ToastMessage message={text1} isError={false} /> : null,
  error: ({ text1, isVisible }) =>
    isVisible && text1 ? <ToastMessage message={text1} isError /> : null,
};

/** Toasts appear below the navigation bar, so that its buttons stay within reach. */
const NAVIGATION_BAR_HEIGHT = 64;

export function ToastHost() {
  return (
    <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + NAVIGATION_BAR_HEIGHT} />
  );
}
