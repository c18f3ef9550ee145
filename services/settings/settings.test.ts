import { createTestServices } from "@/dev/testing/test-services";
import { createDefaultSettings, loadSettings, updateSettings } from "@/services/settings/settings";

test("currency and units default to the phone's region", async () => {
  const { deviceInfo } = await createTestServices();

  const settings = createDefaultSettings({
    ...deviceInfo,
    currencyCode: "USD",
    usesImperialUnits: true,
  });

  expect(settings).toMatchObject({ currency: "USD", unitSystem: "imperial" });
});

test("the deviceId is the same after a restart", async () => {
  const services = await createTestServices();

  expect((await loadSettings(services)).getState().deviceId).toBe(
    services.settings.getState().deviceId,
  );
});

test("a change that cannot be stored is reverted", async () => {
  const services = await createTestServices();
  jest.spyOn(services.settingsStore, "setItem").mockRejectedValue(new Error("ENOSPC"));

  await expect(updateSettings(services, { currency: "CHF" })).rejects.toThrow();
  expect(services.settings.getState().currency).toBe("EUR");
});
