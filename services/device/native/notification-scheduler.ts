import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from "@/services/device/notification-scheduler";

const CHANNEL_ID = "reminders";

async function getPermission(): Promise<NotificationPermission> {
  // Android 13 reports status="denied" even before the first prompt, so canAskAgain decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

async function requestPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

async function configureChannel(channelName: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleNotification({
  id,
  title,
  body,
  triggerAt,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function listNotificationIds(): Promise<string[]> {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  const deliveredNotifications = await Notifications.getPresentedNotificationsAsync();
  const requests = [...pendingRequests, ...deliveredNotifications.map(({ request }) => request)];
  return requests.map(({ identifier }) => identifier);
}

async function removeNotification(notificationId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(notificationId);
  await Notifications.dismissNotificationAsync(notificationId);
}

function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would get the same response from getLastNotificationResponse.
    Notifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that triggers while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    configureChannel,
    scheduleNotification,
    listNotificationIds,
    removeNotification,
    subscribeToTaps,
  };
}
