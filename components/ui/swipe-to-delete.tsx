import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityProps } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TapTarget } from "@/components/ui/tap-target";

export type DeleteActionProps = Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
>;

interface SwipeToDeleteProps {
  /** Resets the swipe when a virtualized list reuses the row for another item. */
  itemId: string;
  onDelete: () => void;
  /** Rounds the action to match a card. */
  isCard?: boolean;
  /** Spread the argument onto the row's control: screen readers cannot swipe. */
  children: (deleteActionProps: DeleteActionProps) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, isCard = false, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const label = t("common.delete");
  return (
    <Swipeable
      key={itemId}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <TapTarget
          aria-hidden
          tabIndex={-1}
          className={`w-20 items-center justify-center gap-1 bg-danger ${isCard ? "ml-3 rounded-3xl" : "ml-3"}`}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
        >
          <Icon name="trash-outline" color="background" />
          <AppText variant="caption" color="background" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </TapTarget>
      )}
    >
      <View className={`bg-background ${isCard ? "rounded-3xl" : ""}`}>
        {children({
          accessibilityActions: [{ name: "delete", label }],
          onAccessibilityAction: () => onDelete(),
        })}
      </View>
    </Swipeable>
  );
}
