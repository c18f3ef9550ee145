import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNativeNotificationScheduler } from "@/services/device/native/notification-scheduler";

// The mock has no push token function, so calling one would fail these tests.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const RESPONSE = { notification: { request: { identifier: "tapped" } } };

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  scheduler = createNativeNotificationScheduler();
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "requestable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("getPermission maps %j to %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test("requestPermission asks for alerts and sound, but no badge", async () => {
  await scheduler.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test.each([
  ["android", [["reminders", { name: "Upkeep reminders", importance: 5 }]]],
  ["ios", []],
])("configureChannel on %s makes the calls %j", async (systemName, expectedCalls) => {
  jest.replaceProperty(Platform, "OS", systemName);

  await scheduler.configureChannel("Upkeep reminders");

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test("scheduleNotification uses a date trigger on the channel", async () => {
  const triggerAt = new Date("2027-02-10T09:00");

  await scheduler.scheduleNotification({
    id: "first",
    title: "Gutters",
    body: "Due today",
    triggerAt,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "first",
    content: { title: "Gutters", body: "Due today", sound: true },
    trigger: { type: "date", date: triggerAt, channelId: "reminders" },
  });
});

test("listNotificationIds covers pending and delivered notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "pending" }]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: "delivered" } },
  ]);

  expect(await scheduler.listNotificationIds()).toEqual(["pending", "delivered"]);
});

test("removeNotification cancels and dismisses", async () => {
  await scheduler.removeNotification("first");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("first");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("first");
});

test("a notification is shown while the app is open", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test("subscribeToTaps reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([["tapped"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test("subscribeToTaps reports a later tap", () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([["tapped"]]);
});
