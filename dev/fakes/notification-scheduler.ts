import type { FakeEnvironment } from "@/dev/fakes/environment";
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from "@/services/device/notification-scheduler";

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Returns the pending notifications, earliest first. */
  listPending(): LocalNotification[];
  deliverNotification(notificationId: string): void;
  /** Without a subscriber, this is the tap that launches the app. */
  tapNotification(notificationId: string): void;
  getChannelName(): string | undefined;
  getPromptCount(): number;
  getOpenSettingsCount(): number;
}

/** The permission is undecided until the first prompt. From then on it follows areNotificationsAllowed. */
export function createFakeNotificationScheduler({
  simulation,
}: FakeEnvironment): FakeNotificationScheduler {
  const pendingById = new Map<string, LocalNotification>();
  const deliveredIds = new Set<string>();
  let channelName: string | undefined;
  let promptCount = 0;
  let openSettingsCount = 0;
  let tapListener: ((notificationId: string) => void) | undefined;
  let launchNotificationId: string | undefined;

  function readPermission(): NotificationPermission {
    if (promptCount === 0) return "requestable";
    return simulation.getState().areNotificationsAllowed ? "granted" : "blocked";
  }

  return {
    getPermission: async () => readPermission(),
    async requestPermission() {
      promptCount += 1;
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    async configureChannel(name) {
      channelName = name;
    },
    async scheduleNotification(notification) {
      const { id, triggerAt } = notification;
      if (readPermission() !== "granted" || triggerAt <= new Date()) {
        throw new Error(
          `Cannot schedule id=${id} with permission=${readPermission()}, triggerAt=${triggerAt.toISOString()}.`,
        );
      }
      pendingById.set(id, notification);
    },
    listNotificationIds: async () => [...pendingById.keys(), ...deliveredIds],
    async removeNotification(notificationId) {
      pendingById.delete(notificationId);
      deliveredIds.delete(notificationId);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchNotificationId) listener(launchNotificationId);
      launchNotificationId = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    listPending: () =>
      [...pendingById.values()].sort(
        (first, second) => first.triggerAt.getTime() - second.triggerAt.getTime(),
      ),
    deliverNotification(notificationId) {
      pendingById.delete(notificationId);
      deliveredIds.add(notificationId);
    },
    tapNotification(notificationId) {
      if (tapListener) tapListener(notificationId);
      else launchNotificationId = notificationId;
    },
    getChannelName: () => channelName,
    getPromptCount: () => promptCount,
    getOpenSettingsCount: () => openSettingsCount,
  };
}
