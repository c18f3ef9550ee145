import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/icon";
import { fontFamilies } from "@/constants/tokens";
import { useColors } from "@/hooks/use-colors";

const TABS = [
  { routeName: "index", labelKey: "buildings", icon: "business" },
  { routeName: "timeline", labelKey: "timeline", icon: "time" },
  { routeName: "trades", labelKey: "trades", icon: "construct" },
  { routeName: "settings", labelKey: "settings", icon: "settings" },
] as const;

const TAB_BAR_HEIGHT = 60;

export default function TabsLayout() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.foreground,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: 4,
      backgroundColor: colors.background,
    },
    tabBarLabelStyle: {
      fontFamily: fontFamilies.bold,
      fontSize: 10,
      lineHeight: 14,
      letterSpacing: 0.4,
      textTransform: "uppercase",
    },
  };
  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map(({ routeName, labelKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "foreground" : "muted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
