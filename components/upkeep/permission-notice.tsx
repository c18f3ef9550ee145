import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { PillButton } from "@/components/ui/pill-button";
import { subscribeToForeground } from "@/hooks/foreground";
import { useAction } from "@/hooks/use-action";
import { useRequestReminderPermission } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import type { NotificationPermission } from "@/services/device/notification-scheduler";

/** Says that reminders cannot arrive, with the way to allow them. Hidden once they are allowed. */
export default function PermissionNotice() {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const requestReminderPermission = useRequestReminderPermission();
  const { showError } = useToast();
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      function refreshPermission(): void {
        notificationScheduler.getPermission().then(setPermission, showError);
      }
      refreshPermission();
      // Answering the system prompt also returns the app to the foreground.
      return subscribeToForeground(refreshPermission);
    }, [notificationScheduler, showError]),
  );

  const [allowNotifications] = useAction(async () => {
    if (permission === "blocked") return notificationScheduler.openSettings();
    await requestReminderPermission();
    setPermission(await notificationScheduler.getPermission());
  });

  if (permission === undefined || permission === "granted") return null;
  return (
    <View className="rounded-2xl bg-surface">
      <NoticeBanner icon="notifications-off-outline" message={t("upkeep.permission.message")} />
      <View className="mx-4 border-t border-border">
        <PillButton
          variant="text"
          label={t(`upkeep.permission.${permission}`)}
          onPress={allowNotifications}
        />
      </View>
    </View>
  );
}
