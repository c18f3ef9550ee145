import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { layoutSizes } from "@/constants/tokens";

/** As wide and high as a screen's title, so that it covers all of it rather than a part. */
function ToastMessage({ message, isError }: { message: string; isError: boolean }) {
  return (
    <View className="w-full px-3" style={{ maxWidth: layoutSizes.maxContentWidth }}>
      <View className="rounded-2xl" style={{ boxShadow: "0 6px 20px rgba(0, 0, 0, 0.18)" }}>
        <NoticeBanner
          message={message}
          tone={isError ? "danger" : "primary"}
          icon={isError ? "alert-circle" : "checkmark-circle"}
          className="min-h-[68px]"
        />
      </View>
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
