/** "blocked" means that only the system settings can grant it. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Must be in the future. */
  triggerAt: Date;
}

/** Local notifications only: no push token is requested and no host is contacted. */
export interface NotificationScheduler {
  /** Reads the current state without prompting. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt and resolves once it is answered. */
  requestPermission(): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Creates or renames the Android channel. Call it before requesting or scheduling. */
  configureChannel(channelName: string): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Returns the ids of the pending notifications and of the delivered ones that are still shown. */
  listNotificationIds(): Promise<string[]>;
  /** Cancels a pending notification, or dismisses a delivered one. */
  removeNotification(notificationId: string): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
