import { type ComponentProps, useState } from "react";
import { View } from "react-native";
import { PillButton } from "@/components/ui/pill-button";

type ButtonProps = ComponentProps<typeof PillButton>;

const MIN_WIDTH_WITH_ICONS = 340;

/** Two footer buttons in one row. They lose their icons on a narrow phone and stack at large text sizes. */
export function ButtonPair({
  secondary,
  primary,
}: {
  secondary: ButtonProps;
  primary: ButtonProps;
}) {
  const [hasIcons, setHasIcons] = useState(true);
  return (
    <View
      className="flex-row flex-wrap gap-2.5"
      onLayout={({ nativeEvent }) => setHasIcons(nativeEvent.layout.width >= MIN_WIDTH_WITH_ICONS)}
    >
      {[secondary, primary].map(({ icon, ...buttonProps }, index) => (
        <PillButton
          key={buttonProps.label}
          variant={index === 0 ? "secondary" : "primary"}
          icon={hasIcons ? icon : undefined}
          style={{ flexGrow: index === 0 ? 1 : 3, paddingLeft: 16, paddingRight: 16 }}
          {...buttonProps}
        />
      ))}
    </View>
  );
}
