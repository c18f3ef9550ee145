import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { createNativeHaptics } from "@/services/device/native/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));

test("a snap is a light impact", () => {
  createNativeHaptics().playEffect("snap");

  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
